import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupOverview } from '../../components/backup/BackupOverview';
import { CodeStep } from '../../components/backup/CodeStep';
import { EmailStep } from '../../components/backup/EmailStep';
import { PurchaseStep } from '../../components/backup/PurchaseStep';
import { StackScreen } from '../../components/layouts/StackScreen';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useAccountEmail } from '../../hooks/backup/useAccount';
import { useEntitlement } from '../../hooks/purchase/useEntitlement';
import { useProduct } from '../../hooks/purchase/usePurchase';
import { useAccountStore } from '../../stores/account-store';
import { hideToast } from '../../stores/toast-store';

/** Shows the first step that is still open: purchase, sign-in, then the backups. */
export function BackupScreen() {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const product = useProduct();
  const account = useAccountEmail();
  const signInStep = useAccountStore((state) => state.step);

  // The toast's undo action starts a restore, whose progress and errors only this screen shows.
  useEffect(() => hideToast, []);

  if (!entitlement.isSuccess || !account.isSuccess) {
    return (
      <StackScreen title={t('backup.title')}>
        <QueryFallback query={entitlement.isSuccess ? account : entitlement} />
      </StackScreen>
    );
  }
  if (!entitlement.data?.fullVersion)
    return <PurchaseStep product={product} email={account.data} />;
  if (account.data !== null) return <BackupOverview email={account.data} />;
  return signInStep === 'email' ? <EmailStep /> : <CodeStep />;
}
