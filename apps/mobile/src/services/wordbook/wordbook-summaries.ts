import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import type { Database } from '../../database/tables';
import { MASTERED_INTERVAL_DAYS } from '../../models/word/word';
import type { WordbookDetail, WordbookOverview } from '../../models/wordbook/wordbook';
import type { Library } from '../library';

function selectSummaries(database: Database) {
  return database
    .selectFrom('wordbooks')
    .leftJoin('wordbookWords', 'wordbookId', 'wordbooks.id')
    .leftJoin('words', 'words.id', 'wordId')
    .groupBy('wordbooks.id')
    .select([
      'wordbooks.id',
      'name',
      'color',
      'isTextbook',
      'wordbooks.createdAt',
      sql<number>`count(wordId)`.as('wordCount'),
      sql<number>`count(*) filter (where intervalDays >= ${MASTERED_INTERVAL_DAYS})`.as(
        'masteredCount',
      ),
    ]);
}

/** Reads every wordbook, oldest first, and the library's totals in one query. */
export async function getWordbookOverview({ database }: Library): Promise<WordbookOverview> {
  const summaries = selectSummaries(database).orderBy('wordbooks.createdAt').orderBy('nameKey');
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
  const row = await selectSummaries(database)
    .select([
      sql<number>`total(correctCount)`.as('correctCount'),
      sql<number>`total(attemptCount)`.as('attemptCount'),
    ])
    .where('wordbooks.id', '=', wordbookId)
    .executeTakeFirst();
  return row ? { ...row, isTextbook: row.isTextbook === 1 } : null;
}
