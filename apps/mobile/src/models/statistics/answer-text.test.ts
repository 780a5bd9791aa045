import { buildPracticeWord } from '../../../testing/practice-words';
import { formatAnswerText } from './answer-text';

const WORD = buildPracticeWord('きっぷ', '票');

it.each([
  ['kipu', 'C', 'きぷ（kipu）'],
  ['きぷ', 'C', 'きぷ'],
  ['切手', 'C', '切手'],
  ['T恤', 'B_kanaToZh', 'T恤'],
  ['卡拉OK', 'B_kanaToZh', '卡拉OK'],
])('formats %s in mode %s as %s', (answerText, mode, expectedText) => {
  expect(formatAnswerText(WORD, answerText, mode)).toBe(expectedText);
});
