import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CsvReadOptions } from '../../models/csv/csv-preview';
import type { LocalFile } from '../../platform/files';
import { readCsvFile } from '../../services/csv/read-csv-file';
import { useLibrary } from '../useLibrary';

/** Not a library query, which would parse the file again after the import. */
export function useCsvPreview(selectionId: string, file: LocalFile, options: CsvReadOptions) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['csvPreview', selectionId, options],
    queryFn: () => readCsvFile(library, file, options),
    gcTime: 0,
    structuralSharing: false,
    // Keeps the column sheet mounted while a new mapping is applied.
    placeholderData: options.columnMapping ? keepPreviousData : undefined,
  });
}
