import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DEFAULT_COLUMNS } from '../../models/csv/csv-columns';
import { buildCsvFileName, formatWordCsv } from '../../models/csv/word-csv-writer';
import type { WordInput } from '../../models/word/word';
import type { Wordbook } from '../../models/wordbook/wordbook';
import { listWordsForExport } from '../../services/csv/export-words';
import { showToast } from '../../stores/toast-store';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';

interface CsvShareRequest {
  /** The file name without its extension. */
  title: string;
  listWords: () => Promise<readonly WordInput[]>;
}

/** Returns a function that hands words to the share sheet as a CSV file. */
export function useCsvShare(): (request: CsvShareRequest) => void {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  return useMutation({
    async mutationFn({ title, listWords }: CsvShareRequest) {
      const words = await listWords();
      if (words.length === 0) return showToast({ tone: 'info', message: t('csv.export.empty') });
      const headers = DEFAULT_COLUMNS.map((field) => t(`csv.fields.${field}`));
      const text = formatWordCsv(words, headers);
      await sharing.shareFile(await files.writeCacheFile(buildCsvFileName(title), text), 'csv');
    },
    meta: { errorMessage: t('csv.export.failed') },
  }).mutate;
}

/** Returns a function that shares one wordbook, or the whole library, as a CSV file. */
export function useCsvExport(): (wordbook?: Wordbook) => void {
  const { t } = useTranslation();
  const library = useLibrary();
  const shareCsv = useCsvShare();
  return (wordbook) =>
    shareCsv({
      title: wordbook?.name ?? t('common.appName'),
      listWords: () => listWordsForExport(library, wordbook?.id),
    });
}
