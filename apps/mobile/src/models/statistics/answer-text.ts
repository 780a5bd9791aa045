import { convertTypedRomaji } from '../practice/answer-grading';
import type { PracticeMode, PracticeWord } from '../practice/practice-session';

/** Puts the graded kana before romaji typed in mode C: "kipu" gives "きぷ（kipu）". */
export function formatAnswerText(
  word: PracticeWord | null,
  answerText: string,
  mode: PracticeMode,
): string {
  const typedKana = mode === 'C' ? convertTypedRomaji(word, answerText) : null;
  return typedKana === null ? answerText : `${typedKana}（${answerText}）`;
}
