import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBackupOperation } from '../../hooks/backup/useBackupOperation';
import { useFailureMessage } from '../../hooks/backup/useFailureMessage';
import type { Product } from '../../models/purchase/purchase';
import { StackScreen } from '../layouts/StackScreen';
import { FullVersionIntro } from '../purchase/FullVersionIntro';
import { PurchaseActions } from '../purchase/PurchaseActions';
import { Banner } from '../ui/Banner';
import { AccountMenu } from './AccountMenu';

interface PurchaseStepProps {
  product: UseQueryResult<Product | null>;
  /** The account that is still signed in after a refund, or null. */
  email: string | null;
}

/** The Backup screen without the full version. */
export function PurchaseStep({ product, email }: PurchaseStepProps) {
  const { t } = useTranslation();
  const { isPending, error, runOperation } = useBackupOperation();
  const failureMessage = useFailureMessage(error);
  return (
    <StackScreen
      title={t('backup.title')}
      actions={
        email !== null && (
          <AccountMenu email={email} isDisabled={isPending} runOperation={runOperation} />
        )
      }
      footer={
        <>
          {isPending && <Banner tone="info" message={t('backup.pending')} />}
          {failureMessage !== undefined && <Banner tone="error" message={failureMessage} />}
          <PurchaseActions product={product} />
        </>
      }
    >
      <FullVersionIntro />
    </StackScreen>
  );
}
