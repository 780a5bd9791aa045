import type { WordFilter, WordListItem } from './word-query';

/** A window moves in steps of this many rows, and keeps at least as many above the viewport. */
const WINDOW_STEP = 50;
export const WORD_WINDOW_SIZE = 3 * WINDOW_STEP;

/** The words around a list's viewport. A change re-reads only these, wherever the list is. */
export interface WordWindow {
  filter: WordFilter;
  matchCount: number;
  /** The index of the first of `words` among all matches. */
  offset: number;
  words: WordListItem[];
}

export function calculateWindowOffset(firstVisibleIndex: number): number {
  return Math.max(0, Math.floor(firstVisibleIndex / WINDOW_STEP) - 1) * WINDOW_STEP;
}

/** Null stands for each row above the window, so that moving the window moves no row. */
export function listWindowRows({ offset, words }: WordWindow): (WordListItem | null)[] {
  return [...Array<null>(offset).fill(null), ...words];
}
