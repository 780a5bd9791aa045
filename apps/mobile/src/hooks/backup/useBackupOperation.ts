import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupProgress } from '../../models/backup/backup';
import { isRetryable } from '../../services/backup/backup-failure';
import type { OperationContext } from '../../services/backup/backup-operations';
import { hideToast, showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';
import { useLocalSignOut } from './useAccount';
import { useBackupCache } from './useBackupQueries';

type Operation = (context: OperationContext) => Promise<void>;
export type RunOperation = (operation: Operation) => void;

/** Runs one operation of the Backup screen at a time, and holds its progress and its error. */
export function useBackupOperation() {
  const { t } = useTranslation();
  const { backupClient: client, config } = useServices();
  const { signOutIfUnauthorized } = useLocalSignOut();
  const { refreshBackups } = useBackupCache();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  // Null while no operation is running.
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, variables, error, isPending } = useMutation({
    async mutationFn({ operation, signal }: { operation: Operation; signal: AbortSignal }) {
      try {
        await operation({ client, appVersion: config.appVersion, signal, onProgress: setProgress });
      } catch (operationError) {
        await signOutIfUnauthorized(operationError);
        // A request that timed out or was aborted can still have reached the server.
        refreshBackups();
        if (!signal.aborted) throw operationError;
      } finally {
        controllerRef.current = null;
        setProgress(null);
      }
    },
    meta: { handlesError: true },
  });

  usePreventRemove(progress !== null, () =>
    showToast({ tone: 'info', message: t('backup.waitForCompletion') }),
  );

  function runOperation(operation: Operation): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    hideToast();
    mutate({ operation, signal: controllerRef.current.signal });
  }

  return {
    progress,
    isPending,
    error,
    runOperation,
    cancelTransfer: () => controllerRef.current?.abort(),
    /** Null unless the last operation failed and a retry can succeed. */
    retryOperation: error && isRetryable(error) ? () => runOperation(variables.operation) : null,
  };
}
