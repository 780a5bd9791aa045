import { access, open } from 'node:fs/promises';
import type { Database } from '../../database/connection';
import type { Entry } from '../entry';
import { importEntries } from '../import';
import { convertRecord, type SkipReason } from './record';

const PROGRESS_INTERVAL_LINES = 10_000;

type ImportReport = {
  importedCount: number;
  /** `duplicate` counts entries; the other reasons count lines. */
  skippedCounts: Record<SkipReason | 'duplicate', number>;
};

/** Streams wiktextract JSONL files into the dictionary. A failure leaves the dictionary unchanged. */
export async function importWiktionaryFiles(
  database: Database,
  filePaths: string[],
  onProgress: (filePath: string, lineCount: number) => void,
): Promise<ImportReport> {
  // A mistyped last path must not fail the import after minutes of work.
  await Promise.all(filePaths.map((filePath) => access(filePath)));
  const skippedCounts = { malformed: 0, otherLanguage: 0, noMeaning: 0, noReading: 0 };

  async function* readEntries(): AsyncIterable<Entry> {
    for (const filePath of filePaths) {
      const file = await open(filePath);
      let lineCount = 0;
      for await (const line of file.readLines()) {
        if (++lineCount % PROGRESS_INTERVAL_LINES === 0) onProgress(filePath, lineCount);
        if (line.trim() === '') continue;
        const result = convertRecord(line.trim());
        if (Array.isArray(result)) yield* result;
        else skippedCounts[result]++;
      }
      onProgress(filePath, lineCount);
    }
  }

  const { importedCount, duplicateCount } = await importEntries(database, readEntries());
  return { importedCount, skippedCounts: { ...skippedCounts, duplicate: duplicateCount } };
}
