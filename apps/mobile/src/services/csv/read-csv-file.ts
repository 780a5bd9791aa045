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
import type { NewWord } from '../../models/word/word';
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

/** Returns, for each word, whether the library or an earlier word has its duplicate key. */
async function flagDuplicates(library: Library, words: readonly NewWord[]): Promise<boolean[]> {
  const keys = words.map(buildDuplicateKey);
  const knownKeys = await findExistingKeys(library, keys);
  return keys.map((key) => {
    const isDuplicate = knownKeys.has(key);
    knownKeys.add(key);
    return isDuplicate;
  });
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

  const validRows = result.rows.filter((row) => row.code === null);
  const words = result.words.map((word): NewWord => ({
    source: 'csv',
    sourceRef: file.name,
    ...word,
  }));
  const duplicateFlags = await flagDuplicates(library, words);
  const duplicateRows = validRows.filter((_, index) => duplicateFlags[index]);
  return {
    ...result,
    status: 'parsed',
    words,
    newWords: words.filter((_, index) => !duplicateFlags[index]),
    duplicateRowNumbers: new Set(duplicateRows.map((row) => row.rowNumber)),
  };
}
