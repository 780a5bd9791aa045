import type { BackupDocument } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';

import type { Backup, BackupSummary } from '../../models/backup/backup';
import { downloadDocument, type OperationContext } from '../../services/backup/backup-operations';
import { findSnapshot, readSnapshot } from '../../services/backup/library-snapshot';
import { restoreLibrary } from '../../services/backup/restore-library';
import { countWords } from '../../services/word/word-list';
import { requestConfirmation } from '../../stores/dialog-store';
import { showToast } from '../../stores/toast-store';
import { useLibrary, useLibraryMutation } from '../useLibrary';
import { useBackupLabels } from './useBackupLabels';
import type { RunOperation } from './useBackupOperation';

type DocumentLoader = (context: OperationContext) => Promise<BackupDocument>;

/** The mutation cache retains variables, so they hold a loader and not the whole document. */
function useLibraryReplacement() {
  return useLibraryMutation(
    async (
      library,
      { context, loadDocument }: { context: OperationContext; loadDocument: DocumentLoader },
    ) => {
      const backup = await loadDocument(context);
      await restoreLibrary(library, backup, {
        appVersion: context.appVersion,
        onProgress: (ratio) => context.onProgress({ phase: 'restoring', ratio }),
      });
      return { wordCount: backup.words.length };
    },
    { meta: { handlesError: true } },
  );
}

/** Replaces the library with an online backup or with the snapshot. Both functions ask first. */
export function useBackupRestore(runOperation: RunOperation) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { formatName } = useBackupLabels();
  const replacement = useLibraryReplacement();

  function loadSnapshot({ onProgress }: OperationContext): Promise<BackupDocument> {
    onProgress({ phase: 'validating', ratio: 0 });
    return readSnapshot(library);
  }

  function startRestore(loadDocument: DocumentLoader): void {
    runOperation(async (context) => {
      const { wordCount } = await replacement.mutateAsync({ context, loadDocument });
      showToast({
        message: t('backup.restore.done', { count: wordCount }),
        action: { label: t('common.undo'), onPress: () => startRestore(loadSnapshot) },
      });
    });
  }

  async function confirmRestore(name: string, { wordCount }: BackupSummary): Promise<boolean> {
    const currentCount = await countWords(library);
    const notice = (await findSnapshot(library)) ? 'snapshotOverwriteNotice' : 'snapshotNotice';
    return requestConfirmation({
      title: t('backup.restore.title'),
      message: [
        t('backup.restore.message', { name, currentCount, count: wordCount }),
        t(`backup.restore.${notice}`),
      ].join('\n\n'),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });
  }

  async function restoreBackup(backup: Backup): Promise<void> {
    if (await confirmRestore(formatName(backup), backup)) {
      startRestore((context) => downloadDocument(context, backup.id));
    }
  }

  async function restoreSnapshot(snapshot: BackupSummary): Promise<void> {
    if (await confirmRestore(t('backup.snapshot.name'), snapshot)) startRestore(loadSnapshot);
  }

  return { restoreBackup, restoreSnapshot };
}
