import { sql } from 'kysely';

import type { Statistics, WrongWord } from '../../models/statistics/statistics';
import type { Library } from '../library';
import { PRACTICE_WORD_COLUMNS } from '../practice/practice-words';
import { countStreakDays, listDailyCounts } from './daily-answers';

const WRONG_WORD_LIMIT = 10;

/** Ranks words by their wrong answers of all time. In a tie the lower accuracy comes first. */
export function listMostWrongWords({ database }: Library): Promise<WrongWord[]> {
  return database
    .selectFrom('words')
    .select(PRACTICE_WORD_COLUMNS)
    .select(sql<number>`attemptCount - correctCount`.as('wrongCount'))
    .whereRef('attemptCount', '>', 'correctCount')
    .orderBy('wrongCount', 'desc')
    .orderBy('correctCount')
    .orderBy('sequence')
    .limit(WRONG_WORD_LIMIT)
    .execute();
}

export async function getStatistics(library: Library): Promise<Statistics> {
  return {
    days: await listDailyCounts(library),
    streakDayCount: await countStreakDays(library),
    mostWrongWords: await listMostWrongWords(library),
  };
}
