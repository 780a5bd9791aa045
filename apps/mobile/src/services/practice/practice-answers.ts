import { endOfDay, startOfDay } from 'date-fns';

import type { PracticeAnswer, PracticeSession } from '../../models/practice/practice-session';
import { scheduleReview } from '../../models/practice/review-schedule';
import { runInTransaction, type Library } from '../library';
import { findWord } from '../word/words';

/**
 * Stores `answer` with the counters of its session and word, and the word's next review. The first
 * answer creates the session's row, and each one sets `endedAt`, so a killed app loses nothing.
 */
export function recordAnswer(
  library: Library,
  session: PracticeSession,
  { wordId, isCorrect, answerText, at }: PracticeAnswer,
): Promise<void> {
  const correct = isCorrect ? 1 : 0;

  return runInTransaction(library, async (transaction) => {
    const { database, generateId } = transaction;
    await database
      .insertInto('practiceSessions')
      .values({ ...session, answeredCount: 1, correctCount: correct, endedAt: at })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((builder) => ({
          plannedCount: session.plannedCount,
          answeredCount: builder('practiceSessions.answeredCount', '+', 1),
          correctCount: builder('practiceSessions.correctCount', '+', correct),
          endedAt: at,
        })),
      )
      .execute();

    // A reminder can open Word Detail over the session, where the word can be deleted.
    const word = await findWord(transaction, wordId);
    await database
      .insertInto('practiceAnswers')
      .values({
        id: generateId(),
        sessionId: session.id,
        wordId: word?.id,
        correct,
        answerText,
        at,
      })
      .execute();
    if (!word) return;

    await database
      .updateTable('words')
      .set({
        attemptCount: word.attemptCount + 1,
        correctCount: word.correctCount + correct,
        ...scheduleReview(word, isCorrect, at),
      })
      .where('id', '=', wordId)
      .execute();
  });
}

export async function updatePlannedCount(
  { database }: Library,
  { id, plannedCount }: PracticeSession,
): Promise<void> {
  await database
    .updateTable('practiceSessions')
    .set({ plannedCount })
    .where('id', '=', id)
    .execute();
}

export async function countTodayAnswers({ database, clock }: Library): Promise<number> {
  const { answerCount } = await database
    .selectFrom('practiceAnswers')
    .select(({ fn }) => fn.countAll<number>().as('answerCount'))
    .where('at', '>=', startOfDay(clock.getTime()).getTime())
    .where('at', '<=', endOfDay(clock.getTime()).getTime())
    .executeTakeFirstOrThrow();
  return answerCount;
}
