import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of `ip`. One IPv6 subscriber controls a whole /64 network. */
export function buildAddressKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
    : address.toString();
}
