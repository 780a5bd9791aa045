import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildDuplicateKey, PARTS_OF_SPEECH, type Headword } from '@wakaba/japanese';
import { z } from 'zod';
import { kanaCellSchema, kanjiCellSchema, textCellSchema } from './cell-schemas';
import { readTsvRows } from './tsv';
import type { Located } from './validation';

/** `meaning` and `exampleZh` are in Simplified Chinese. */
export type DictionaryEntry = Located<
  Headword & { meaning: string; exampleJa: string; exampleZh: string }
>;

/** Entries by `buildDuplicateKey`. */
export type EntryIndex = Map<string, DictionaryEntry>;

const entryRowSchema = z.object({
  kana: kanaCellSchema,
  kanji: kanjiCellSchema,
  pos: z.enum(PARTS_OF_SPEECH),
  meaning: textCellSchema,
  example_ja: textCellSchema,
  example_zh: textCellSchema,
});

/** Reads every `dictionary/*.tsv`, in order of file name. */
export function readDictionaryEntries(dataDirectory: string): DictionaryEntry[] {
  return readdirSync(join(dataDirectory, 'dictionary'))
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readTsvRows(dataDirectory, `dictionary/${fileName}`, entryRowSchema))
    .map(({ example_ja: exampleJa, example_zh: exampleZh, ...entry }) => ({
      ...entry,
      exampleJa,
      exampleZh,
    }));
}

export function buildEntryIndex(entries: DictionaryEntry[]): EntryIndex {
  return new Map(entries.map((entry) => [buildDuplicateKey(entry), entry]));
}
