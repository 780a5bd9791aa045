import type { PracticeAnswer, PracticeSession } from '../src/models/practice/practice-session';
import type { Library } from '../src/services/library';
import { recordAnswer } from '../src/services/practice/practice-answers';

/** `correctCount` correct answers followed by `wrongCount` wrong ones. */
export function buildAnswers({ correctCount = 0, wrongCount = 0 }) {
  return Array.from({ length: correctCount + wrongCount }, (_, index) => ({
    isCorrect: index < correctCount,
  }));
}

/** Records a practice session. By default an answer is correct, at `startedAt` and has no word. */
export async function insertSession(
  library: Library,
  {
    answers = [{}],
    startedAt = library.clock.getTime(),
    ...overrides
  }: Partial<Omit<PracticeSession, 'startedAt'>> & {
    startedAt?: number | Date;
    answers?: Partial<PracticeAnswer>[];
  } = {},
) {
  const session: PracticeSession = {
    id: library.generateId(),
    mode: 'A',
    filters: '{}',
    plannedCount: answers.length,
    startedAt: Number(startedAt),
    ...overrides,
  };
  const defaultAnswer = { wordId: '', isCorrect: true, answerText: null, at: session.startedAt };
  for (const answer of answers) {
    await recordAnswer(library, session, { ...defaultAnswer, ...answer });
  }
  return session;
}
