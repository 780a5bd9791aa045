import { addDays } from 'date-fns';

import { TEST_TIME } from '../../../testing/factories';
import { MASTERED_INTERVAL_DAYS } from '../word/word';
import { scheduleReview } from './review-schedule';

const NEW_STATE = {
  dueAt: null,
  intervalDays: 0,
  stability: null,
  difficulty: null,
  lastPracticedAt: null,
};

function passReviews(reviewCount) {
  let state = NEW_STATE;
  for (let index = 0; index < reviewCount; index += 1) {
    state = scheduleReview(state, true, state.dueAt ?? TEST_TIME);
  }
  return state;
}

it.each([
  [false, 1],
  [true, 2],
])('schedules a first answer with isCorrect %s after %i days', (isCorrect, intervalDays) => {
  expect(scheduleReview(NEW_STATE, isCorrect, TEST_TIME)).toMatchObject({
    intervalDays,
    dueAt: addDays(TEST_TIME, intervalDays).getTime(),
    lastPracticedAt: TEST_TIME,
  });
});

it('reaches the mastered interval after three reviews passed on their due dates', () => {
  expect(passReviews(3).intervalDays).toBeGreaterThanOrEqual(MASTERED_INTERVAL_DAYS);
});

it('returns a mastered word within a week after a wrong answer', () => {
  const state = passReviews(3);

  expect(scheduleReview(state, false, state.dueAt).intervalDays).toBeLessThan(7);
});

it('does not lengthen the interval for a repeat on the same local date', () => {
  const state = scheduleReview(NEW_STATE, true, new Date(2027, 0, 8, 0, 1).getTime());

  const nextState = scheduleReview(state, true, new Date(2027, 0, 8, 23, 59).getTime());

  expect(nextState.intervalDays).toBe(state.intervalDays);
});

it('accepts an answer that is dated before the previous one', () => {
  const state = passReviews(2);

  expect(scheduleReview(state, true, TEST_TIME).intervalDays).toBe(state.intervalDays);
});
