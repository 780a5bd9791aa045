import { endOfDay } from 'date-fns';

import type { PracticeWord } from '../../models/practice/practice-session';
import type { Library } from '../library';
import { PRACTICE_WORD_COLUMNS } from './practice-words';

export interface ReviewStatus {
  dueCount: number;
  /** The number of words that have never been practised. */
  newCount: number;
  /** The earliest review, or null when no word has been answered. */
  nextDueAt: number | null;
}

function selectDueWords({ database, clock }: Library) {
  return database.selectFrom('words').where('dueAt', '<=', endOfDay(clock.getTime()).getTime());
}

function selectNewWords({ database }: Library) {
  return database.selectFrom('words').where('accuracy', 'is', null);
}

/** Counts the words whose review is due on or before the current local date. */
export async function countDueWords(library: Library): Promise<number> {
  const { dueCount } = await selectDueWords(library)
    .select(({ fn }) => fn.countAll<number>().as('dueCount'))
    .executeTakeFirstOrThrow();
  return dueCount;
}

export async function getReviewStatus(library: Library): Promise<ReviewStatus> {
  const { newCount } = await selectNewWords(library)
    .select(({ fn }) => fn.countAll<number>().as('newCount'))
    .executeTakeFirstOrThrow();
  const { nextDueAt } = await library.database
    .selectFrom('words')
    .select(({ fn }) => fn.min('dueAt').as('nextDueAt'))
    .where('dueAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return { dueCount: await countDueWords(library), newCount, nextDueAt };
}

/** Lists up to `limit` words: those that are due, then those that have never been practised. */
export async function listReviewWords(library: Library, limit: number): Promise<PracticeWord[]> {
  const dueWords = await selectDueWords(library)
    .select(PRACTICE_WORD_COLUMNS)
    .orderBy('stars', 'desc')
    .orderBy('dueAt')
    .limit(limit)
    .execute();
  const newWords = await selectNewWords(library)
    .select(PRACTICE_WORD_COLUMNS)
    .orderBy('stars', 'desc')
    .orderBy('createdAt')
    .orderBy('sequence')
    .limit(limit - dueWords.length)
    .execute();
  return [...dueWords, ...newWords];
}
