/**
 * Santiago is behind UTC, and its clocks skip from 00:00 to 01:00 on 6 September 2026.
 *
 * @jest-environment ./testing/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { createTestLibrary, insertWords } from '../../../testing/factories';
import { insertSession } from '../../../testing/practice-history';
import { readLearningProgress } from './learning-progress';

it('counts nothing in an empty library', async () => {
  expect(await readLearningProgress(await createTestLibrary())).toEqual({
    wordCount: 0,
    dayCount: 0,
  });
});

it('counts every word', async () => {
  const library = await createTestLibrary();
  await insertWords(library);

  expect(await readLearningProgress(library)).toMatchObject({ wordCount: 5 });
});

it.each([
  ['the ends of one local day', 1, ['2027-01-05T00:00', '2027-01-05T23:59:59.999']],
  ['both sides of midnight', 2, ['2027-01-05T23:59:59.999', '2027-01-06T00:00']],
  ['dates with gaps between them', 3, ['2027-01-05T08:00', '2025-01-05T08:00', '2026-06-01T21:00']],
  [
    'both sides of a skipped midnight',
    2,
    ['2026-09-05T10:00', '2026-09-05T23:30', '2026-09-06T01:00'],
  ],
])('counts answers on %s as %i', async (_description, expectedDayCount, localTimes) => {
  const library = await createTestLibrary();
  await insertSession(library, { answers: localTimes.map((time) => ({ at: Date.parse(time) })) });

  expect(await readLearningProgress(library)).toMatchObject({ dayCount: expectedDayCount });
});
