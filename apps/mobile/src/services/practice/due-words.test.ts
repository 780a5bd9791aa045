import { endOfDay } from 'date-fns';

import { createTestLibrary, insertWords, TEST_TIME } from '../../../testing/factories';
import { getReviewStatus, listReviewWords } from './due-words';

const END_OF_TODAY = endOfDay(TEST_TIME).getTime();

async function createReviewLibrary() {
  const library = await createTestLibrary();
  await insertWords(library, [
    { id: 'new-first', stars: 3 },
    { id: 'new-second', stars: 3 },
    { id: 'new-five-stars', stars: 5 },
    { id: 'overdue', stars: 1, attemptCount: 1, dueAt: 1000 },
    { id: 'due-tonight', stars: 4, attemptCount: 1, dueAt: END_OF_TODAY },
    { id: 'due-tomorrow', stars: 5, attemptCount: 1, dueAt: END_OF_TODAY + 1 },
  ]);
  return library;
}

it('counts the words due by the end of the local day, apart from new words', async () => {
  const status = await getReviewStatus(await createReviewLibrary());

  expect(status).toEqual({ dueCount: 2, newCount: 3, nextDueAt: 1000 });
});

it.each([
  [1, ['due-tonight']],
  [3, ['due-tonight', 'overdue', 'new-five-stars']],
  [20, ['due-tonight', 'overdue', 'new-five-stars', 'new-first', 'new-second']],
])('with limit %i, lists due and then new words, higher stars first', async (limit, expected) => {
  const words = await listReviewWords(await createReviewLibrary(), limit);

  expect(words.map(({ id }) => id)).toEqual(expected);
});
