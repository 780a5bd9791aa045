import { useTranslation } from 'react-i18next';

import { useBackupDeletion } from '../../hooks/backup/useBackupDeletion';
import { useBackupOperation } from '../../hooks/backup/useBackupOperation';
import { useBackups } from '../../hooks/backup/useBackupQueries';
import { useBackupRestore } from '../../hooks/backup/useBackupRestore';
import { useBackupUpload } from '../../hooks/backup/useBackupUpload';
import { useFailureMessage } from '../../hooks/backup/useFailureMessage';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { StackScreen } from '../layouts/StackScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { AccountMenu } from './AccountMenu';
import { BackupLimitSheet } from './BackupLimitSheet';
import { BackupList } from './BackupList';
import { BackupProgressPanel } from './BackupProgressPanel';
import { BackupStatusCard } from './BackupStatusCard';
import { SnapshotSection } from './SnapshotSection';

/** The Backup screen of a signed-in account. */
export function BackupOverview({ email }: { email: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const backups = useBackups();
  const limitSheet = useDisclosure();
  const { progress, isPending, error, runOperation, retryOperation, cancelTransfer } =
    useBackupOperation();
  const { startUpload, confirmReplacement } = useBackupUpload(runOperation, limitSheet.open);
  const { restoreBackup, restoreSnapshot } = useBackupRestore(runOperation);
  const { confirmBackupDeletion, confirmSnapshotDeletion } = useBackupDeletion(runOperation);
  const failureMessage = useFailureMessage(error);

  const uploadControls = (
    <>
      {failureMessage !== undefined && (
        <Banner
          tone="error"
          message={failureMessage}
          action={
            retryOperation ? { label: t('common.retry'), onPress: retryOperation } : undefined
          }
        />
      )}
      <Button
        icon="cloud-upload-outline"
        label={t(isPending ? 'backup.pending' : 'backup.upload.start')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={startUpload}
      />
    </>
  );

  return (
    <StackScreen
      title={t('backup.title')}
      actions={<AccountMenu email={email} isDisabled={isPending} runOperation={runOperation} />}
      footerVariant={progress ? 'raised' : 'plain'}
      footer={
        progress ? (
          <BackupProgressPanel progress={progress} onCancel={cancelTransfer} />
        ) : (
          uploadControls
        )
      }
    >
      <BackupStatusCard email={email} backups={backups.data} />
      <BackupList
        query={backups}
        isDisabled={isPending}
        onRestore={restoreBackup}
        onDelete={confirmBackupDeletion}
      />
      <SnapshotSection
        isDisabled={isPending}
        onRestore={restoreSnapshot}
        onDelete={confirmSnapshotDeletion}
      />
      <BackupLimitSheet {...limitSheet.props} query={backups} onSelect={confirmReplacement} />
    </StackScreen>
  );
}
