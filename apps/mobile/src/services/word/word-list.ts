import { buildSearchPatterns } from '@wakaba/japanese';
import { sql } from 'kysely';

import type { WordFilter, WordListItem, WordSort } from '../../models/word/word-query';
import type { Library } from '../library';
import { buildSearchCondition, selectMatchingWords } from './word-filter';

export const WORD_PAGE_SIZE = 50;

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

/** Returns one page: exact search matches first, then in `sort` order, then in the order added. */
export function listWords(
  { database }: Library,
  filter: WordFilter,
  { sortKey, sortDir }: WordSort,
  offset = 0,
): Promise<WordListItem[]> {
  const exactPatterns = buildSearchPatterns(filter.searchQuery ?? '').exact;

  let query = selectMatchingWords(database, filter);
  if (exactPatterns.length > 0) query = query.orderBy(buildSearchCondition(exactPatterns), 'desc');
  const page = query
    .select(['id', 'kana', 'kanji', 'meaning', 'pos', 'stars', 'accuracy'])
    .orderBy(SORT_COLUMNS[sortKey], (order) => order[sortDir]().nullsLast())
    .orderBy('sequence')
    .limit(WORD_PAGE_SIZE)
    .offset(offset);

  // The outer query looks up wordbooks for the rows of the page only, not for every match.
  return database
    .selectFrom(page.as('words'))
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

export async function listWordIds({ database }: Library, filter: WordFilter): Promise<string[]> {
  const rows = await selectMatchingWords(database, filter).select('id').execute();
  return rows.map((row) => row.id);
}
