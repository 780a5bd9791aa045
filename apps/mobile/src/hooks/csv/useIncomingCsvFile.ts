import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../useServices';

/** Shows CSV Import for a file that another app opens with this one, also on a cold start. */
export function useIncomingCsvFile(): void {
  const { files } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      files.subscribeToIncomingFiles((fileUri) => navigation.navigate('CsvImport', { fileUri })),
    [files, navigation],
  );
}
