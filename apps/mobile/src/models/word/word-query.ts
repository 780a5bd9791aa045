import type { PartOfSpeech } from '@wakaba/japanese';

import type { Stars, Word } from './word';

export const SORT_KEYS = ['createdAt', 'kana', 'stars', 'accuracy', 'pos'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export const SORT_DIRECTIONS = ['asc', 'desc'] as const;
export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export interface WordSort {
  sortKey: SortKey;
  sortDir: SortDirection;
}

/** The part of the library that a list covers. "Unfiled" words are in no wordbook. */
export type WordScope =
  | { kind: 'all' }
  | { kind: 'unfiled' }
  | { kind: 'inWordbook'; wordbookId: string }
  | { kind: 'notInWordbook'; wordbookId: string };

/** A missing or empty condition matches every word. */
export interface WordFilter {
  scope?: WordScope;
  searchQuery?: string;
  stars?: Stars[];
  partsOfSpeech?: PartOfSpeech[];
}

export function hasAttributeFilter({ stars = [], partsOfSpeech = [] }: WordFilter): boolean {
  return stars.length > 0 || partsOfSpeech.length > 0;
}

export interface WordListItem extends Pick<
  Word,
  'id' | 'kana' | 'kanji' | 'meaning' | 'pos' | 'stars'
> {
  accuracy: number | null;
  firstWordbookName: string | null;
  wordbookCount: number;
}
