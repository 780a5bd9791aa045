import type { GradedAnswer, PracticeSession, PracticeWord } from '../practice/practice-session';

export interface SessionRecord extends Omit<PracticeSession, 'filters'> {
  answeredCount: number;
  correctCount: number;
}

export interface AnswerRecord extends GradedAnswer {
  id: string;
  /** `wordId` and `word` are null once the word is deleted. */
  wordId: string | null;
  word: PracticeWord | null;
  at: number;
}

export interface SessionDetail extends SessionRecord {
  answers: AnswerRecord[];
}

export function isPartialSession({ answeredCount, plannedCount }: SessionRecord): boolean {
  return answeredCount < plannedCount;
}
