import { buildSearchPatterns } from '@wakaba/japanese';
import { sql } from 'kysely';

import type { WordFilter, WordListItem, WordSort } from '../../models/word/word-query';
import { WORD_WINDOW_SIZE, type WordWindow } from '../../models/word/word-window';
import type { Library } from '../library';
import { buildSearchCondition, selectMatchingWords } from './word-filter';

export const SORT_COLUMNS = {
  createdAt: 'createdAt',
  kana: 'kanaSortKey',
  stars: 'stars',
  accuracy: 'accuracy',
  pos: 'posRank',
} as const;

const firstWordbookName = sql<string | null>`(
  select name from wordbookWords join wordbooks on wordbooks.id = wordbookId
  where wordId = words.id order by wordbooks.createdAt, nameKey limit 1
)`.as('firstWordbookName');

const wordbookCount = sql<number>`(
  select count(*) from wordbookWords where wordId = words.id
)`.as('wordbookCount');

/** Orders exact search matches first, then by `sort`, then as added. Returns one window. */
export function listWords(
  { database }: Library,
  filter: WordFilter,
  { sortKey, sortDir }: WordSort,
  offset = 0,
): Promise<WordListItem[]> {
  const exactPatterns = buildSearchPatterns(filter.searchQuery ?? '').exact;

  let query = selectMatchingWords(database, filter);
  if (exactPatterns.length > 0) query = query.orderBy(buildSearchCondition(exactPatterns), 'desc');
  const windowRows = query
    .select(['id', 'kana', 'kanji', 'meaning', 'pos', 'stars', 'accuracy'])
    .orderBy(SORT_COLUMNS[sortKey], (order) => order[sortDir]().nullsLast())
    .orderBy('sequence')
    .limit(WORD_WINDOW_SIZE)
    .offset(offset);

  // The outer query looks up wordbooks for the rows of the window only, not for every match.
  return database
    .selectFrom(windowRows.as('words'))
    .selectAll()
    .select([firstWordbookName, wordbookCount])
    .execute();
}

export async function countWords({ database }: Library, filter: WordFilter = {}): Promise<number> {
  const { wordCount } = await selectMatchingWords(database, filter)
    .select(database.fn.countAll<number>().as('wordCount'))
    .executeTakeFirstOrThrow();
  return wordCount;
}

/** Reads the last window when `offset` is beyond it, as it is after many words were deleted. */
export async function readWordWindow(
  library: Library,
  filter: WordFilter,
  sort: WordSort,
  offset: number,
): Promise<WordWindow> {
  const words = await listWords(library, filter, sort, offset);
  // Most searches fit in one window, and counting them would scan every word again.
  const hasAllMatches = offset === 0 && words.length < WORD_WINDOW_SIZE;
  const matchCount = hasAllMatches ? words.length : await countWords(library, filter);
  const maxOffset = Math.max(0, matchCount - WORD_WINDOW_SIZE);
  if (offset > maxOffset) return readWordWindow(library, filter, sort, maxOffset);
  return { filter, matchCount, offset, words };
}

export async function listWordIds({ database }: Library, filter: WordFilter): Promise<string[]> {
  const rows = await selectMatchingWords(database, filter).select('id').execute();
  return rows.map((row) => row.id);
}
