import type { PracticeSummary } from '../practice/practice-results';
import type { GradedAnswer, PracticeSession, PracticeWord } from '../practice/practice-session';

export interface SessionRecord extends Omit<PracticeSession, 'filters'> {
  answeredCount: number;
  correctCount: number;
}

export interface AnswerRecord extends GradedAnswer {
  id: string;
  /** Null once the word is deleted. */
  word: PracticeWord | null;
  at: number;
}

export interface SessionDetail extends SessionRecord {
  answers: AnswerRecord[];
}

export function isPartialSession({ answeredCount, plannedCount }: SessionRecord): boolean {
  return answeredCount < plannedCount;
}

/** The counts include deleted words; `wrongWordIds` does not. */
export function summarizeSession(session: SessionDetail): PracticeSummary {
  const { answeredCount, correctCount, startedAt, answers } = session;
  const wrongWordIds = answers.flatMap(({ word, isCorrect }) =>
    word && !isCorrect ? word.id : [],
  );
  return {
    attemptCount: answeredCount,
    correctCount,
    wrongCount: answeredCount - correctCount,
    wrongWordIds: [...new Set(wrongWordIds)],
    durationMs: answers.reduce((maximum, { at }) => Math.max(maximum, at - startedAt), 0),
  };
}
