import type { Word } from '../word/word';

export const CHOICE_MODES = ['B_zhToKana', 'B_kanaToZh'] as const;
export type ChoiceMode = (typeof CHOICE_MODES)[number];

/** A is recall, B is multiple choice and C is writing. */
export const PRACTICE_MODES = ['A', ...CHOICE_MODES, 'C'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

export function isChoiceMode(mode: PracticeMode): mode is ChoiceMode {
  return CHOICE_MODES.some((choiceMode) => choiceMode === mode);
}

export type PracticeWord = Pick<Word, 'id' | 'kana' | 'kanji' | 'meaning' | 'pos' | 'stars'>;

export interface PracticeSession {
  id: string;
  mode: PracticeMode;
  /** JSON text that records how the words were selected. */
  filters: string;
  /** The number of rounds, less those that were skipped by deleting a word. */
  plannedCount: number;
  startedAt: number;
}

export interface GradedAnswer {
  isCorrect: boolean;
  /** The typed text or the chosen option. Null in mode A and for "I don't know". */
  answerText: string | null;
}

export interface PracticeAnswer extends GradedAnswer {
  wordId: string;
  at: number;
}
