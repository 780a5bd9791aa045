import { convertTypedRomaji } from '../practice/answer-grading';
import type { PracticeMode } from '../practice/practice-session';

/** Puts the graded kana before romaji typed in mode C: "kipu" gives "きぷ（kipu）". */
export function formatAnswerText(answerText: string, mode: PracticeMode): string {
  const typedKana = mode === 'C' ? convertTypedRomaji(answerText) : null;
  return typedKana === null ? answerText : `${typedKana}（${answerText}）`;
}
