import type { PracticeWord } from '../practice/practice-session';
import type { AnswerCounts } from '../word/word';

/** The answers of the local date that begins at `startAt`, across practice sessions. */
export interface DailyCounts extends AnswerCounts {
  startAt: number;
}

export interface WrongWord extends PracticeWord {
  wrongCount: number;
}

export interface Statistics {
  /** The last seven days, ending with today. */
  days: DailyCounts[];
  streakDayCount: number;
  mostWrongWords: WrongWord[];
}

export function sumAnswerCounts(counts: AnswerCounts[]): AnswerCounts {
  return {
    attemptCount: counts.reduce((sum, { attemptCount }) => sum + attemptCount, 0),
    correctCount: counts.reduce((sum, { correctCount }) => sum + correctCount, 0),
  };
}
