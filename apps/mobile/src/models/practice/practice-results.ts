import { millisecondsToSeconds } from 'date-fns';

import type { PracticeRun } from './practice-run';

export function summarizeRun({ answers, session }: Pick<PracticeRun, 'answers' | 'session'>) {
  const wrongAnswers = answers.filter((answer) => !answer.isCorrect);
  return {
    attemptCount: answers.length,
    correctCount: answers.length - wrongAnswers.length,
    wrongCount: wrongAnswers.length,
    wrongWordIds: [...new Set(wrongAnswers.map((answer) => answer.wordId))],
    durationMs: Math.max(0, ...answers.map((answer) => answer.at - session.startedAt)),
  };
}
export type PracticeSummary = ReturnType<typeof summarizeRun>;

/** Formats 161,000 ms as "2:41". */
export function formatDuration(durationMs: number): string {
  const seconds = millisecondsToSeconds(durationMs);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
