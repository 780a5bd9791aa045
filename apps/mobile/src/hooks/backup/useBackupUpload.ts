import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '../../models/backup/backup';
import { getBackupFailure } from '../../services/backup/backup-failure';
import {
  deleteBackup,
  uploadLibrary,
  type OperationContext,
} from '../../services/backup/backup-operations';
import { countWords } from '../../services/word/word-list';
import { requestConfirmation } from '../../stores/dialog-store';
import { useLibraryRevisionStore } from '../../stores/library-revision-store';
import { showToast } from '../../stores/toast-store';
import { useLibrary } from '../useLibrary';
import { useDeletionConfirmation } from './useBackupDeletion';
import { useBackupLabels } from './useBackupLabels';
import type { RunOperation } from './useBackupOperation';
import { useBackupCache } from './useBackupQueries';

/** `onLimitReached` runs when the server answers 409. Continue with `confirmReplacement`. */
export function useBackupUpload(runOperation: RunOperation, onLimitReached: () => void) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { addCachedBackup, removeCachedBackup, refreshBackups } = useBackupCache();
  const { formatName } = useBackupLabels();
  const confirmDeletion = useDeletionConfirmation();
  const pendingUploadIdRef = useRef<string | null>(null);

  /** Stays the same until an upload succeeds or the library changes, so a retry takes one slot. */
  function getIdempotencyKey(): string {
    pendingUploadIdRef.current ??= library.generateId();
    return `${pendingUploadIdRef.current}:${useLibraryRevisionStore.getState().revision}`;
  }

  async function uploadBackup(context: OperationContext): Promise<void> {
    try {
      const backup = await uploadLibrary(context, library, getIdempotencyKey());
      pendingUploadIdRef.current = null;
      addCachedBackup(backup);
      showToast({ message: t('backup.upload.done', { count: backup.wordCount }) });
    } catch (error) {
      if (getBackupFailure(error).kind !== 'limitReached') throw error;
      onLimitReached();
    }
    refreshBackups();
  }

  function confirmEmptyUpload(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.upload.emptyTitle'),
      message: t('backup.upload.emptyMessage'),
      confirmLabel: t('backup.upload.emptyConfirm'),
    });
  }

  async function startUpload(): Promise<void> {
    if ((await countWords(library)) > 0 || (await confirmEmptyUpload())) runOperation(uploadBackup);
  }

  async function confirmReplacement(backup: Backup): Promise<void> {
    if (!(await confirmDeletion(formatName(backup), backup, t('backup.upload.replace')))) return;
    runOperation(async (context) => {
      await deleteBackup(context, backup.id);
      removeCachedBackup(backup.id);
      await uploadBackup(context);
    });
  }

  return { startUpload, confirmReplacement };
}
