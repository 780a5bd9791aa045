import { buildDuplicateKey } from '@wakaba/japanese';

import {
  decodeCsvBytes,
  hasWorkbookExtension,
  hasWorkbookSignature,
  MAX_FILE_BYTES,
  type CsvFileError,
} from '../../models/csv/csv-file';
import type { CsvReadOptions, CsvReadResult } from '../../models/csv/csv-preview';
import { parseWordCsv } from '../../models/csv/word-csv-parser';
import type { WordRow } from '../../models/csv/word-row-parser';
import type { LocalFile } from '../../platform/files';
import type { Library } from '../library';
import { findExistingKeys } from '../word-import/existing-words';

async function readFileBytes(file: LocalFile): Promise<Uint8Array | CsvFileError> {
  if (hasWorkbookExtension(file.name)) return 'workbook';
  if (file.byteCount > MAX_FILE_BYTES) return 'tooLarge';

  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return 'unreadable';
  // An Android content provider can omit both the extension and the size.
  if (hasWorkbookSignature(bytes)) return 'workbook';
  return bytes.length > MAX_FILE_BYTES ? 'tooLarge' : bytes;
}

/** Returns the numbers of the valid rows whose word is in the library or in an earlier row. */
async function findDuplicateRowNumbers(library: Library, rows: WordRow[]): Promise<Set<number>> {
  const keyedRows = rows
    .filter((row) => row.code === null)
    .map(({ rowNumber, word }) => ({ rowNumber, key: buildDuplicateKey(word) }));
  const keys = keyedRows.map((row) => row.key);
  const knownKeys = await findExistingKeys(library, keys);
  const rowNumbers = new Set<number>();
  for (const { rowNumber, key } of keyedRows) {
    if (knownKeys.has(key)) rowNumbers.add(rowNumber);
    knownKeys.add(key);
  }
  return rowNumbers;
}

/** Reads, decodes and parses `file`, and compares its words with the library. Changes nothing. */
export async function readCsvFile(
  library: Library,
  file: LocalFile,
  { encoding, columnMapping }: CsvReadOptions,
): Promise<CsvReadResult> {
  const bytesOrError = await readFileBytes(file);
  if (typeof bytesOrError === 'string') return { status: 'rejected', fileError: bytesOrError };

  const text = decodeCsvBytes(bytesOrError, encoding);
  if (text === null) return { status: 'undecodable' };

  const { fileError, ...result } = parseWordCsv(text, columnMapping);
  if (fileError) return { status: 'rejected', fileError };

  const duplicateRowNumbers = await findDuplicateRowNumbers(library, result.rows);
  return {
    ...result,
    status: 'parsed',
    words: result.words.map((word) => ({ source: 'csv', sourceRef: file.name, ...word })),
    newWordCount: result.words.length - duplicateRowNumbers.size,
    duplicateRowNumbers,
  };
}
