import { useEntitlement } from './useEntitlement';

export function useIsFullVersion(): boolean {
  return useEntitlement().data?.fullVersion ?? false;
}
