import { buildDuplicateKey, buildSearchText, buildSortKey } from '@wakaba/japanese';

import type { WordKeys } from '../../database/tables';
import type { NewWord, Word, WordInput } from '../../models/word/word';

/** The columns that make up a `Word`. */
export const WORD_COLUMNS = [
  'id',
  'kana',
  'kanji',
  'meaning',
  'pos',
  'stars',
  'note',
  'source',
  'sourceRef',
  'createdAt',
  'updatedAt',
  'correctCount',
  'attemptCount',
  'lastPracticedAt',
  'dueAt',
  'intervalDays',
  'stability',
  'difficulty',
] as const satisfies (keyof Word)[];

export function buildWordKeys(word: WordInput): WordKeys {
  return {
    duplicateKey: buildDuplicateKey(word),
    kanaSortKey: buildSortKey(word.kana),
    searchText: buildSearchText(word),
  };
}

/** Builds the row of a word that has never been practised. */
export function buildNewWordRow(word: NewWord, id: string, createdAt: number): Word & WordKeys {
  return {
    id,
    kana: word.kana,
    kanji: word.kanji,
    meaning: word.meaning,
    pos: word.pos,
    stars: word.stars,
    note: word.note,
    source: word.source,
    sourceRef: word.sourceRef,
    createdAt,
    updatedAt: createdAt,
    correctCount: 0,
    attemptCount: 0,
    lastPracticedAt: null,
    dueAt: null,
    intervalDays: 0,
    stability: null,
    difficulty: null,
    ...buildWordKeys(word),
  };
}
