import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRequest } from '../../models/word-import/word-import';
import { importWords } from '../../services/word-import/import-words';
import { showToast } from '../../stores/toast-store';
import { useWordImportStore } from '../../stores/word-import-store';
import { useHaptics } from '../useHaptics';
import { useLibraryMutation } from '../useLibrary';

export type WordImport = ReturnType<typeof useWordImport>;

/** The state of `ImportBar` and `ImportReportDialog`. `onImported` runs after the commit. */
export function useWordImport(onImported?: () => void) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [progressRatio, setProgressRatio] = useState(0);
  const mutation = useLibraryMutation(
    (library, request: ImportRequest) => importWords(library, request, setProgressRatio),
    {
      meta: { handlesError: true },
      onSuccess() {
        playHaptic('success');
        onImported?.();
      },
    },
  );

  // The report and the error render on this screen, so it stays mounted until the import settles.
  usePreventRemove(mutation.isPending, () =>
    showToast({ tone: 'info', message: t('wordImport.navigationBlocked') }),
  );

  const { status } = mutation;
  useEffect(() => {
    if (status === 'idle') return;
    useWordImportStore.setState({ status });
    return () => useWordImportStore.setState({ status: 'idle' });
  }, [status]);

  function startImport(request: ImportRequest) {
    setProgressRatio(0);
    mutation.mutate(request);
  }

  return {
    startImport,
    isPending: mutation.isPending,
    isError: mutation.isError,
    progressRatio,
    report: mutation.data,
    /** Clears `report` and `isError`. */
    resetImport: mutation.reset,
  };
}
