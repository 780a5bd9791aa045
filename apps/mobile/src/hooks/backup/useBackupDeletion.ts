import { useTranslation } from 'react-i18next';

import type { Backup, BackupSummary } from '../../models/backup/backup';
import { deleteBackup } from '../../services/backup/backup-operations';
import { deleteSnapshot } from '../../services/backup/library-snapshot';
import { requestConfirmation } from '../../stores/dialog-store';
import { showToast } from '../../stores/toast-store';
import { useLibraryMutation } from '../useLibrary';
import { useBackupLabels } from './useBackupLabels';
import type { RunOperation } from './useBackupOperation';
import { useBackupCache } from './useBackupQueries';

/** Returns a function that asks before the backup called `name` is deleted. */
export function useDeletionConfirmation() {
  const { t } = useTranslation();
  return (name: string, { wordCount }: BackupSummary, confirmLabel: string = t('common.delete')) =>
    requestConfirmation({
      title: t('backup.deletion.title'),
      message: t('backup.deletion.message', { name, count: wordCount }),
      confirmLabel,
      isDestructive: true,
    });
}

export function useBackupDeletion(runOperation: RunOperation) {
  const { t } = useTranslation();
  const { formatName } = useBackupLabels();
  const { removeCachedBackup } = useBackupCache();
  const confirmDeletion = useDeletionConfirmation();
  const showResult = () => showToast({ message: t('backup.deletion.done') });
  const snapshotDeletion = useLibraryMutation(deleteSnapshot, { onSuccess: showResult });

  async function confirmBackupDeletion(backup: Backup): Promise<void> {
    if (!(await confirmDeletion(formatName(backup), backup))) return;
    runOperation(async (context) => {
      await deleteBackup(context, backup.id);
      removeCachedBackup(backup.id);
      showResult();
    });
  }

  async function confirmSnapshotDeletion(snapshot: BackupSummary): Promise<void> {
    if (await confirmDeletion(t('backup.snapshot.name'), snapshot)) snapshotDeletion.mutate();
  }

  return { confirmBackupDeletion, confirmSnapshotDeletion };
}
