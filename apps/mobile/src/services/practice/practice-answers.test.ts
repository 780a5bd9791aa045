import { startOfDay } from 'date-fns';
import { sql } from 'kysely';

import { createTestLibrary, insertWord, TEST_TIME } from '../../../testing/factories';
import { findWord } from '../word/words';
import { countTodayAnswers, recordAnswer } from './practice-answers';

const SESSION = { id: 'session', mode: 'C', filters: '{}', plannedCount: 5, startedAt: TEST_TIME };
const ANSWER = { wordId: 'word', isCorrect: true, answerText: 'たべる', at: TEST_TIME };

let library;
beforeEach(async () => {
  library = await createTestLibrary();
  await insertWord(library, { id: ANSWER.wordId });
});

function listRows(tableName) {
  return library.database.selectFrom(tableName).selectAll().execute();
}

it('updates the counters of the session and the word with each answer', async () => {
  await recordAnswer(library, SESSION, ANSWER);
  await recordAnswer(library, SESSION, { ...ANSWER, isCorrect: false, at: TEST_TIME + 1 });

  expect(await listRows('practiceSessions')).toEqual([
    { ...SESSION, answeredCount: 2, correctCount: 1, endedAt: TEST_TIME + 1 },
  ]);
  expect(await findWord(library, 'word')).toMatchObject({ attemptCount: 2, correctCount: 1 });
});

it('schedules the next review of the word', async () => {
  await recordAnswer(library, SESSION, ANSWER);

  expect((await findWord(library, 'word')).dueAt).toBeGreaterThan(TEST_TIME);
});

it('stores nothing when the last write fails', async () => {
  await sql`
    create trigger rejectUpdate before update on words begin select raise(abort, 'rejected'); end
  `.execute(library.database);

  await expect(recordAnswer(library, SESSION, ANSWER)).rejects.toMatchObject({
    message: 'rejected',
  });

  expect(await listRows('practiceSessions')).toEqual([]);
  expect(await listRows('practiceAnswers')).toEqual([]);
});

it('stores an answer to a deleted word with a null wordId', async () => {
  await recordAnswer(library, SESSION, { ...ANSWER, wordId: 'deleted' });

  expect(await listRows('practiceAnswers')).toMatchObject([{ wordId: null, correct: 1 }]);
});

it('counts the answers since local midnight', async () => {
  const midnight = startOfDay(TEST_TIME).getTime();
  for (const at of [midnight - 1, midnight]) {
    await recordAnswer(library, SESSION, { ...ANSWER, at });
  }

  expect(await countTodayAnswers(library)).toBe(1);
});
