import { sql } from 'kysely';

import type { PracticeWord } from '../../models/practice/practice-session';
import type { SessionDetail, SessionRecord } from '../../models/statistics/practice-history';
import type { Library } from '../library';
import { listWordsByIds } from '../practice/practice-words';

export const SESSION_PAGE_SIZE = 30;

function selectSessions({ database }: Library) {
  return database
    .selectFrom('practiceSessions')
    .select(['id', 'mode', 'plannedCount', 'answeredCount', 'correctCount', 'startedAt']);
}

/** Returns one page of practice sessions, newest first. */
export function listSessions(library: Library, offset = 0): Promise<SessionRecord[]> {
  return selectSessions(library)
    .orderBy('startedAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(SESSION_PAGE_SIZE)
    .offset(offset)
    .execute();
}

/** Returns the session with its answers in the order given, or null when `sessionId` is unknown. */
export async function findSessionDetail(
  library: Library,
  sessionId: string,
): Promise<SessionDetail | null> {
  const session = await selectSessions(library).where('id', '=', sessionId).executeTakeFirst();
  if (!session) return null;

  const rows = await library.database
    .selectFrom('practiceAnswers')
    .select(['id', 'wordId', 'correct', 'answerText', 'at'])
    .where('sessionId', '=', sessionId)
    .orderBy('sequence')
    .execute();
  const wordIds = rows.flatMap(({ wordId }) => wordId ?? []);
  const words = await listWordsByIds(library, wordIds);
  const wordsById = new Map<string | null, PracticeWord>(words.map((word) => [word.id, word]));

  const answers = rows.map(({ correct, ...answer }) => ({
    ...answer,
    word: wordsById.get(answer.wordId) ?? null,
    isCorrect: correct === 1,
  }));
  return { ...session, answers };
}
