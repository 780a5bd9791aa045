import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast-store';
import { useWordImportStore } from '../../stores/word-import-store';
import { useServices } from '../useServices';

/**
 * Shows CSV Import for a file that another app opens with this one, also on a cold start. A file
 * that arrives during an import is queued until the result of that import has been dismissed.
 */
export function useIncomingCsvFile(): void {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const sheets = useBottomSheetModal();
  const importStatus = useWordImportStore((state) => state.status);
  const queuedUriRef = useRef<string>(null);

  const openFile = useEffectEvent((fileUri: string) => {
    if (importStatus === 'pending' || importStatus === 'success') {
      queuedUriRef.current = fileUri;
      showToast({ tone: 'info', message: t('csv.fileQueued') });
      return;
    }
    queuedUriRef.current = null;
    sheets.dismissAll();
    navigation.navigate('CsvImport', { fileUri });
  });

  useEffect(() => files.subscribeToIncomingFiles((fileUri) => openFile(fileUri)), [files]);
  useEffect(() => {
    if (importStatus === 'idle' && queuedUriRef.current) openFile(queuedUriRef.current);
  }, [importStatus]);
}
