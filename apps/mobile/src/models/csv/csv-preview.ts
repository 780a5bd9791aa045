import type { NewWord } from '../word/word';
import type { ColumnMapping } from './csv-columns';
import type { CsvEncoding, CsvFileError } from './csv-file';
import type { WordCsvResult } from './word-csv-parser';

export const PREVIEW_ROW_COUNT = 20;

export interface CsvReadOptions {
  encoding: CsvEncoding;
  columnMapping?: ColumnMapping;
}

export interface CsvPreview extends Omit<WordCsvResult, 'fileError'> {
  status: 'parsed';
  words: NewWord[];
  /** The valid rows whose word is in the library or in an earlier row. */
  duplicateRowNumbers: ReadonlySet<number>;
  newWordCount: number;
}

export type CsvReadResult =
  CsvPreview | { status: 'undecodable' } | { status: 'rejected'; fileError: CsvFileError };

/** Counts the errors that the first `PREVIEW_ROW_COUNT` rows do not show. */
export function countLaterErrors({ rows }: CsvPreview): number {
  return rows.slice(PREVIEW_ROW_COUNT).filter((row) => row.code !== null).length;
}
