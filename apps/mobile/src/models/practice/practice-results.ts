import { millisecondsToSeconds } from 'date-fns';

interface ScoredAnswer {
  /** Null once the word is deleted. */
  wordId: string | null;
  isCorrect: boolean;
  at: number;
}

/** The counts include the answers of deleted words; `wrongWordIds` does not. */
export function summarizeAnswers(answers: ScoredAnswer[], startedAt: number) {
  const wrongAnswers = answers.filter((answer) => !answer.isCorrect);
  return {
    attemptCount: answers.length,
    correctCount: answers.length - wrongAnswers.length,
    wrongCount: wrongAnswers.length,
    wrongWordIds: [...new Set(wrongAnswers.flatMap((answer) => answer.wordId ?? []))],
    durationMs: answers.reduce((maximum, { at }) => Math.max(maximum, at - startedAt), 0),
  };
}
export type PracticeSummary = ReturnType<typeof summarizeAnswers>;

/** Formats 161,000 ms as "2:41". */
export function formatDuration(durationMs: number): string {
  const seconds = millisecondsToSeconds(durationMs);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
