import { addDays, differenceInCalendarDays } from 'date-fns';
import { fsrs, Rating } from 'ts-fsrs';

import type { ReviewState } from '../word/word';

// Without short-term steps, repeating a word on the same day does not lengthen its interval.
const scheduler = fsrs({ enable_short_term: false });

/** Counts elapsed days by local date; `scheduler.next` would count them by UTC date. */
export function scheduleReview(
  { stability, difficulty, lastPracticedAt }: ReviewState,
  isCorrect: boolean,
  answeredAt: number,
): ReviewState {
  // The difference is negative after the device's clock is set back.
  const elapsedDays = Math.max(
    0,
    differenceInCalendarDays(answeredAt, lastPracticedAt ?? answeredAt),
  );
  const memoryState = scheduler.next_state(
    stability === null || difficulty === null ? null : { stability, difficulty },
    elapsedDays,
    isCorrect ? Rating.Good : Rating.Again,
  );
  const intervalDays = scheduler.next_interval(memoryState.stability, elapsedDays);
  return {
    ...memoryState,
    intervalDays,
    dueAt: addDays(answeredAt, intervalDays).getTime(),
    lastPracticedAt: answeredAt,
  };
}
