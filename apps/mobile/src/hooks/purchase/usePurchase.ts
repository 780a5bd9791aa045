import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';
import { useEntitlement, useUpdateEntitlement } from './useEntitlement';

/**
 * The data is null when this build has no store. The query runs again in the foreground, which
 * picks up an approved pending purchase and a refund.
 */
export function useProduct() {
  const { billing } = useServices();
  const updateEntitlement = useUpdateEntitlement();
  return useQuery({
    queryKey: ['product'],
    async queryFn() {
      const product = await billing.getProduct();
      if (product) await updateEntitlement(product.ownership);
      return product;
    },
    // Otherwise a slow read of the cache could overwrite the store's response.
    enabled: useEntitlement().isFetched,
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

export function usePurchase() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const updateEntitlement = useUpdateEntitlement();
  return useMutation({
    mutationFn: (method: 'purchase' | 'restore') => billing[method](),
    async onSuccess(outcome) {
      await updateEntitlement(outcome);
      if (outcome === 'owned') showToast({ message: t('purchase.unlocked') });
    },
    meta: { handlesError: true },
  });
}
