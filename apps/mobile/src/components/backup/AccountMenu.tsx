import { useTranslation } from 'react-i18next';

import { useAccountActions } from '../../hooks/backup/useAccountActions';
import type { RunOperation } from '../../hooks/backup/useBackupOperation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

interface AccountMenuProps {
  email: string;
  isDisabled: boolean;
  runOperation: RunOperation;
}

export function AccountMenu({ email, isDisabled, runOperation }: AccountMenuProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { signOut, confirmAccountDeletion } = useAccountActions(runOperation, email);

  const actions: SheetAction[] = [
    {
      icon: 'log-out',
      label: t('backup.account.signOut'),
      description: t('backup.account.signOutDescription'),
      onPress: signOut,
    },
    {
      icon: 'trash',
      accent: 'rose',
      labelColor: 'danger',
      label: t('backup.account.delete'),
      description: t('backup.account.deleteDescription'),
      onPress: confirmAccountDeletion,
    },
  ];

  return (
    <>
      <IconButton
        variant="surface"
        icon="person-outline"
        label={t('backup.account.title')}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ActionSheet {...sheet.props} title={email} actions={actions} />
    </>
  );
}
