import { createTestLibrary, insertWord } from '../../../testing/factories';
import { seedWordbooks } from '../../../testing/wordbooks';
import { findWordbookDetail, getWordbookOverview } from './wordbook-summaries';
import { createWordbook } from './wordbooks';

it('counts all words and those in no wordbook', async () => {
  const library = await createTestLibrary();
  await seedWordbooks(library);

  expect(await getWordbookOverview(library)).toMatchObject({ wordCount: 5, unfiledCount: 2 });
});

it('lists an empty wordbook with a count of 0', async () => {
  const library = await createTestLibrary();
  const wordbook = await createWordbook(library, { name: '标日初级上', isTextbook: true });

  expect((await getWordbookOverview(library)).wordbooks).toEqual([
    { ...wordbook, wordCount: 0, masteredCount: 0 },
  ]);
});

it.each([
  [20, 0],
  [21, 1],
])('with intervalDays %i, counts %i mastered words', async (intervalDays, masteredCount) => {
  const library = await createTestLibrary();
  const { id } = await createWordbook(library, { name: '旅行' });
  await insertWord(library, { intervalDays, wordbookIds: [id] });

  expect(await findWordbookDetail(library, id)).toMatchObject({ masteredCount });
});

it('adds up the answers to the words of one wordbook', async () => {
  const library = await createTestLibrary();
  const { id } = await createWordbook(library, { name: '旅行' });
  await insertWord(library, { correctCount: 1, attemptCount: 1, wordbookIds: [id] });
  await insertWord(library, { correctCount: 0, attemptCount: 9, wordbookIds: [id] });
  await insertWord(library, { correctCount: 5, attemptCount: 5 });

  expect(await findWordbookDetail(library, id)).toMatchObject({
    correctCount: 1,
    attemptCount: 10,
  });
});
