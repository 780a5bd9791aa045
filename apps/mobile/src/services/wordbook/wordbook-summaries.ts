import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import { MASTERED_INTERVAL_DAYS } from '../../models/word/word';
import type { WordbookDetail, WordbookOverview } from '../../models/wordbook/wordbook';
import type { Library } from '../library';

const WORDBOOK_COLUMNS = [
  'wordbooks.id',
  'name',
  'color',
  'isTextbook',
  'wordbooks.createdAt',
] as const;

const isMastered = sql<boolean>`intervalDays >= ${MASTERED_INTERVAL_DAYS}`;

/** Reads every wordbook, oldest first, and the library's totals in one query. */
export async function getWordbookOverview({ database }: Library): Promise<WordbookOverview> {
  // `cross join` makes SQLite start from the mastered words and not look up every linked word.
  const masteredCounts = database
    .selectFrom('words')
    .crossJoin('wordbookWords')
    .whereRef('wordId', '=', 'words.id')
    .where(isMastered)
    .groupBy('wordbookId')
    .select(['wordbookId', sql<number>`count(*)`.as('masteredCount')]);

  const summaries = database
    .selectFrom('wordbooks')
    .leftJoin(masteredCounts.as('mastered'), 'mastered.wordbookId', 'wordbooks.id')
    .select(WORDBOOK_COLUMNS)
    .select([
      sql<number>`(select count(*) from wordbookWords where wordbookId = wordbooks.id)`.as(
        'wordCount',
      ),
      sql<number>`coalesce(masteredCount, 0)`.as('masteredCount'),
    ])
    .orderBy('wordbooks.createdAt')
    .orderBy('nameKey');

  const { wordCount, filedCount, wordbooks } = await database
    .selectNoFrom([
      sql<number>`(select count(*) from words)`.as('wordCount'),
      sql<number>`(select count(distinct wordId) from wordbookWords)`.as('filedCount'),
      jsonArrayFrom(summaries).as('wordbooks'),
    ])
    .executeTakeFirstOrThrow();

  // SQLite returns a JSON array as text.
  const rows: typeof wordbooks = JSON.parse(String(wordbooks));
  return {
    wordCount,
    unfiledCount: wordCount - filedCount,
    wordbooks: rows.map((row) => ({ ...row, isTextbook: row.isTextbook === 1 })),
  };
}

export async function findWordbookDetail(
  { database }: Library,
  wordbookId: string,
): Promise<WordbookDetail | null> {
  const row = await database
    .selectFrom('wordbooks')
    .leftJoin('wordbookWords', 'wordbookId', 'wordbooks.id')
    .leftJoin('words', 'words.id', 'wordId')
    .where('wordbooks.id', '=', wordbookId)
    .groupBy('wordbooks.id')
    .select(WORDBOOK_COLUMNS)
    .select([
      sql<number>`count(wordId)`.as('wordCount'),
      sql<number>`total(${isMastered})`.as('masteredCount'),
      sql<number>`total(correctCount)`.as('correctCount'),
      sql<number>`total(attemptCount)`.as('attemptCount'),
    ])
    .executeTakeFirst();
  return row ? { ...row, isTextbook: row.isTextbook === 1 } : null;
}
