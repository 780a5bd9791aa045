import { differenceInCalendarDays } from 'date-fns';

import { MASTERED_INTERVAL_DAYS, type Word } from './word';

export function getLearningStage({
  attemptCount,
  intervalDays,
}: Pick<Word, 'attemptCount' | 'intervalDays'>): 'new' | 'learning' | 'mastered' {
  if (intervalDays >= MASTERED_INTERVAL_DAYS) return 'mastered';
  return attemptCount === 0 ? 'new' : 'learning';
}

/** Counts local dates, as today's review does. An overdue word gives 0. */
export function countDaysUntilReview(dueAt: number, currentTime: number): number {
  return Math.max(0, differenceInCalendarDays(dueAt, currentTime));
}
