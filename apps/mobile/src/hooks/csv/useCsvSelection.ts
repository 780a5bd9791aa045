import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { StackParamList } from '../../models/navigation';
import type { LocalFile } from '../../platform/files';
import { useServices } from '../useServices';

interface CsvSelection {
  /** Differs for each selection, because a file can change between two selections of it. */
  id: string;
  /** Null when the file could not be opened. */
  file: LocalFile | null;
}

/** The file from the picker or from `params`. Cancelling the picker keeps the current file. */
export function useCsvSelection(params: StackParamList['CsvImport']) {
  const { files, generateId } = useServices();
  const [selection, setSelection] = useState<CsvSelection | null>(null);
  const { mutate: selectFile, isPending } = useMutation({
    mutationFn: (openFile: () => Promise<LocalFile | null>) => openFile(),
    meta: { handlesError: true },
    onSuccess: (file) => file && setSelection({ id: generateId(), file }),
    onError: () => setSelection({ id: generateId(), file: null }),
  });

  // `params` is a new object for each incoming file, even when `fileUri` is the same.
  useEffect(() => {
    const fileUri = params?.fileUri;
    if (fileUri) selectFile(() => files.openIncomingFile(fileUri));
  }, [params, files, selectFile]);

  function pickFile() {
    if (!isPending) selectFile(files.pickFile);
  }

  return { selection, isOpening: isPending, pickFile };
}
