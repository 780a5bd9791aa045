import { useQuery, useQueryClient } from '@tanstack/react-query';

import { buildEntitlement, type PurchaseOutcome } from '../../models/purchase/purchase';
import { loadEntitlement, saveEntitlement } from '../../services/purchase/entitlement-storage';
import { useServices } from '../useServices';

const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** Reads the cached entitlement without contacting the store. The data is null before a purchase. */
export function useEntitlement() {
  const { keyValueStorage } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => loadEntitlement(keyValueStorage),
  });
}

/** Returns a function that updates the cached entitlement from a response of the store. */
export function useUpdateEntitlement(): (outcome: PurchaseOutcome) => Promise<void> {
  const { keyValueStorage, clock } = useServices();
  const queryClient = useQueryClient();

  return async (outcome) => {
    const entitlement = buildEntitlement(outcome, clock.getTime());
    if (!entitlement) return;
    // Applied before it is stored, so that a full disk does not withhold a paid purchase.
    queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
    await saveEntitlement(keyValueStorage, entitlement);
  };
}
