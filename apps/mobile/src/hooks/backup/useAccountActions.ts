import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../stores/dialog-store';
import { showToast } from '../../stores/toast-store';
import { useLocalSignOut } from './useAccount';
import type { RunOperation } from './useBackupOperation';

export function useAccountActions(runOperation: RunOperation, email: string) {
  const { t } = useTranslation();
  const { signOutLocally } = useLocalSignOut();

  function signOut(): void {
    runOperation(async ({ client }) => {
      // The phone has the only copy of the token, so sign-out completes even if revocation fails.
      await Promise.allSettled([client.signOut()]);
      await signOutLocally();
      showToast({ message: t('backup.account.signedOut') });
    });
  }

  async function confirmAccountDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.account.deleteTitle'),
      message: t('backup.account.deleteMessage', { email }),
      confirmLabel: t('backup.account.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runOperation(async ({ client }) => {
      await client.deleteAccount();
      await signOutLocally();
      showToast({ message: t('backup.account.deleted') });
    });
  }

  return { signOut, confirmAccountDeletion };
}
