import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../hooks/csv/useCsvExport';
import { usePurchase } from '../../hooks/purchase/usePurchase';
import type { Product } from '../../models/purchase/purchase';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const OUTCOME_TONES = {
  cancelled: 'info',
  pending: 'info',
  notFound: 'warning',
  revoked: 'warning',
} as const;

function FreeExportActions() {
  const { t } = useTranslation();
  const exportCsv = useCsvExport();
  return (
    <>
      <Banner tone="warning" message={t('purchase.storeUnavailable')} />
      <Button icon="share-outline" label={t('purchase.exportCsv')} onPress={exportCsv} />
    </>
  );
}

/** Purchase and Restore purchase, under the outcome of the last attempt. */
export function PurchaseActions({ product }: { product: UseQueryResult<Product | null> }) {
  const { t } = useTranslation();
  const { mutate, variables: method, data: outcome, isPending, isIdle, isError } = usePurchase();
  if (product.data === null) return <FreeExportActions />;

  const price = product.data?.displayPrice;
  const isStoreUnreachable = isError || (isIdle && product.isError);
  const pendingMethod = isPending ? method : null;
  return (
    <>
      {isStoreUnreachable && <Banner tone="error" message={t('purchase.storeUnreachable')} />}
      {outcome !== undefined && outcome !== 'owned' && (
        <Banner tone={OUTCOME_TONES[outcome]} message={t(`purchase.outcomes.${outcome}`)} />
      )}
      <Button
        label={price === undefined ? t('purchase.buy') : t('purchase.buyWithPrice', { price })}
        isLoading={product.isPending || pendingMethod === 'purchase'}
        isDisabled={pendingMethod === 'restore'}
        onPress={() => mutate('purchase')}
      />
      <Button
        variant="secondary"
        label={t('purchase.restore')}
        isLoading={pendingMethod === 'restore'}
        isDisabled={pendingMethod === 'purchase'}
        onPress={() => mutate('restore')}
      />
    </>
  );
}
