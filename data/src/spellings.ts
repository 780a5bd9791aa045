import { containsKanji, type Spelling } from '@wakaba/japanese';
import { z } from 'zod';
import { kanaCellSchema, kanjiCellSchema } from './cell-schemas';
import { readTsvRows } from './tsv';
import type { Located } from './validation';

/** `kana` and `kanji` reference the entry that can also be written as `spelling`. */
export type AlternativeSpelling = Located<Spelling & { spelling: string }>;

const spellingRowSchema = z.object({
  kana: kanaCellSchema,
  kanji: kanjiCellSchema,
  spelling: z.string().trim().refine(containsKanji, 'must have kanji'),
});

export function readAlternativeSpellings(dataDirectory: string): AlternativeSpelling[] {
  return readTsvRows(dataDirectory, 'spellings.tsv', spellingRowSchema);
}
