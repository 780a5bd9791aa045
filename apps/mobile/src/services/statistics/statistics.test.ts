import { subDays } from 'date-fns';

import { createTestLibrary, insertWord, insertWords, TEST_TIME } from '../../../testing/factories';
import { insertSession } from '../../../testing/practice-history';
import { deleteWords } from '../word/words';
import { getStatistics, listMostWrongWords } from './statistics';

async function rankWords(words) {
  const library = await createTestLibrary();
  await insertWords(library, words);
  return listMostWrongWords(library);
}

describe('listMostWrongWords', () => {
  it('ranks by the number of wrong answers, not by accuracy', async () => {
    const words = await rankWords([
      { kana: 'あめ', attemptCount: 1, correctCount: 0 },
      { kana: 'はし', attemptCount: 20, correctCount: 15 },
    ]);

    expect(words).toMatchObject([
      { kana: 'はし', wrongCount: 5 },
      { kana: 'あめ', wrongCount: 1 },
    ]);
  });

  it('breaks a tie by the lower accuracy', async () => {
    const words = await rankWords([
      { kana: 'あめ', attemptCount: 10, correctCount: 8 },
      { kana: 'はし', attemptCount: 3, correctCount: 1 },
    ]);

    expect(words.map((word) => word.kana)).toEqual(['はし', 'あめ']);
  });

  it('excludes words without a wrong answer', async () => {
    expect(await rankWords([{ attemptCount: 0 }, { attemptCount: 3, correctCount: 3 }])).toEqual(
      [],
    );
  });

  it('lists at most ten words', async () => {
    expect(await rankWords(Array(11).fill({ attemptCount: 1 }))).toHaveLength(10);
  });
});

it('keeps the daily counts and the streak when the answered word is deleted', async () => {
  const library = await createTestLibrary();
  const { id: wordId } = await insertWord(library);
  await insertSession(library, { startedAt: subDays(TEST_TIME, 1), answers: [{ wordId }] });
  await insertSession(library, { answers: [{ wordId }, { wordId, isCorrect: false }] });
  const { days } = await getStatistics(library);

  await deleteWords(library, [wordId]);

  expect(await getStatistics(library)).toEqual({ days, streakDayCount: 2, mostWrongWords: [] });
});
