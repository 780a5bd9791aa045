import type { NewWord } from '../word/word';
import type { Wordbook } from '../wordbook/wordbook';

/** Wordbook names are unique, so `name` identifies an existing wordbook or names a new one. */
export type ImportTarget = Pick<Wordbook, 'name' | 'isTextbook'>;

export interface ImportRequest {
  words: readonly NewWord[];
  target: ImportTarget;
}

export interface ImportReport {
  wordbook: Pick<Wordbook, 'id' | 'name' | 'color' | 'isTextbook'>;
  addedCount: number;
  /** Words that the library already had, or that came earlier in the same import. */
  skippedCount: number;
}
