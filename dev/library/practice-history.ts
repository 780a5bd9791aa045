import { insertRows } from '@wakaba/mobile/src/database/bulk';
import { PRACTICE_MODES } from '@wakaba/mobile/src/models/practice/practice-session';
import type { Library } from '@wakaba/mobile/src/services/library';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import { createRandom } from './random';

const ANSWERS_PER_SESSION = 20;
const ANSWER_DURATION_MS = 8000;

/** Stores one practice session per start time, and gives the answered words matching counters. */
export async function seedPracticeHistory(
  { database, generateId }: Library,
  wordIds: string[],
  startTimes: number[],
): Promise<void> {
  const { drawInteger, drawItem } = createRandom(7);
  const history = startTimes.map((startedAt) => {
    const id = generateId();
    const answers = Array.from({ length: ANSWERS_PER_SESSION }, (_, index) => ({
      id: generateId(),
      sessionId: id,
      wordId: drawItem(wordIds),
      correct: drawInteger(5) === 0 ? (0 as const) : (1 as const),
      answerText: null,
      at: startedAt + (index + 1) * ANSWER_DURATION_MS,
    }));
    const session = {
      id,
      mode: drawItem(PRACTICE_MODES),
      filters: '{}',
      plannedCount: drawInteger(6) === 0 ? 30 : ANSWERS_PER_SESSION,
      answeredCount: ANSWERS_PER_SESSION,
      correctCount: answers.filter((answer) => answer.correct).length,
      startedAt,
      endedAt: startedAt + ANSWERS_PER_SESSION * ANSWER_DURATION_MS,
    };
    return { session, answers };
  });

  await insertRows(
    database,
    'practiceSessions',
    history.map(({ session }) => session),
  );
  await insertRows(
    database,
    'practiceAnswers',
    history.flatMap(({ answers }) => answers),
  );
  await sql`
    update words set
      attemptCount = totals.attemptCount, correctCount = totals.correctCount,
      lastPracticedAt = totals.lastAt, intervalDays = totals.days, stability = totals.days,
      difficulty = 5, dueAt = totals.lastAt + totals.days * ${sql.lit(millisecondsInDay)}
    from (
      select wordId, count(*) as attemptCount, sum(correct) as correctCount, max(at) as lastAt,
        iif(avg(correct) > 0.8, 4 * sum(correct), 1) as days
      from practiceAnswers group by wordId
    ) as totals
    where words.id = totals.wordId
  `.execute(database);
}

/** Spreads `answerCount` answers over the days before `now`, at five practice sessions a day. */
export function listSessionStartTimes(answerCount: number, now: number): number[] {
  const sessionCount = answerCount / ANSWERS_PER_SESSION;
  return Array.from(
    { length: sessionCount },
    (_, index) => now - ((sessionCount - index) * millisecondsInDay) / 5,
  );
}
