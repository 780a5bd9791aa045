/**
 * In New York, 14 March 2027 has 23 hours and 7 November 2027 has 25.
 *
 * @jest-environment ./testing/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { subDays } from 'date-fns';

import { createTestLibrary, TEST_TIME } from '../../../testing/factories';
import { buildAnswers, insertSession } from '../../../testing/practice-history';
import { countStreakDays, listDailyCounts } from './daily-answers';

async function createLibraryWithAnswers(answerTimes, now = TEST_TIME) {
  const library = await createTestLibrary();
  library.clock.setTime(new Date(now));
  await insertSession(library, {
    answers: answerTimes.map((time) => ({ at: new Date(time).getTime() })),
  });
  return library;
}

async function listAttemptCounts(library) {
  return (await listDailyCounts(library)).map((day) => day.attemptCount);
}

describe('listDailyCounts', () => {
  it('lists seven empty days, ending with today, for a library without answers', async () => {
    expect(await listDailyCounts(await createTestLibrary())).toEqual(
      [2, 3, 4, 5, 6, 7, 8].map((date) => ({
        startAt: new Date(2027, 0, date).getTime(),
        attemptCount: 0,
        correctCount: 0,
      })),
    );
  });

  it('sums the answers of a day across practice sessions', async () => {
    const library = await createTestLibrary();
    await insertSession(library, { answers: buildAnswers({ correctCount: 1 }) });
    await insertSession(library, { answers: buildAnswers({ wrongCount: 9 }) });

    const days = await listDailyCounts(library);

    expect(days.at(-1)).toMatchObject({ attemptCount: 10, correctCount: 1 });
  });

  it('splits a practice session at local midnight', async () => {
    const library = await createLibraryWithAnswers([
      '2027-01-07T23:59:59.999-05:00',
      '2027-01-08T00:00-05:00',
      '2027-01-08T00:01-05:00',
    ]);

    expect(await listAttemptCounts(library)).toEqual([0, 0, 0, 0, 0, 1, 2]);
  });

  it('excludes answers before the first day and after today', async () => {
    const library = await createLibraryWithAnswers([
      '2027-01-01T23:59:59.999-05:00',
      '2027-01-02T00:00-05:00',
      '2027-01-09T00:00-05:00',
    ]);

    expect(await listAttemptCounts(library)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('keeps the neighbouring hours out of a 23-hour day', async () => {
    const library = await createLibraryWithAnswers(
      ['2027-03-13T23:30-05:00', '2027-03-15T00:30-04:00'],
      '2027-03-15T10:00-04:00',
    );

    expect(await listAttemptCounts(library)).toEqual([0, 0, 0, 0, 1, 0, 1]);
  });

  it('includes the first and last hour of a 25-hour day', async () => {
    const library = await createLibraryWithAnswers(
      ['2027-11-07T00:30-04:00', '2027-11-07T23:30-05:00'],
      '2027-11-08T10:00-05:00',
    );

    expect(await listAttemptCounts(library)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });
});

describe('countStreakDays', () => {
  it.each([
    [[], 0],
    [[0], 1],
    [[0, 0, 0], 1],
    [[0, 1, 2], 3],
    [[1, 2], 2],
    [[2, 3], 0],
    [[0, 2, 3], 1],
    [[-1, 0], 1],
  ])('with answers %j days ago is %i', async (dayOffsets, expectedDayCount) => {
    const library = await createLibraryWithAnswers(
      dayOffsets.map((dayOffset) => subDays(TEST_TIME, dayOffset)),
    );

    expect(await countStreakDays(library)).toBe(expectedDayCount);
  });

  it.each([99, 100, 101, 250])('ends a streak of %i days at its gap', async (dayCount) => {
    const dayOffsets = [...Array(dayCount).keys(), dayCount + 1];
    const library = await createLibraryWithAnswers(
      dayOffsets.map((dayOffset) => subDays(TEST_TIME, dayOffset)),
    );

    expect(await countStreakDays(library)).toBe(dayCount);
  });

  it('ends at a 23-hour day without answers', async () => {
    const library = await createLibraryWithAnswers(
      ['2027-03-13T23:30-05:00', '2027-03-15T00:15-04:00'],
      '2027-03-15T00:20-04:00',
    );

    expect(await countStreakDays(library)).toBe(1);
  });
});
