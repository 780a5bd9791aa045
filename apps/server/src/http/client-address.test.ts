import { expect, it } from 'vitest';
import { buildAddressKey } from './client-address';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['unknown', 'unknown'],
])('keys %s as %s', (ip, expected) => {
  expect(buildAddressKey(ip)).toBe(expected);
});
