import { expect, it } from 'vitest';
import { normalizeSearchText } from './normalization';

it.each([
  ['ｹﾞｰﾑ', 'げーむ'],
  ['か\u309b', 'が'],
  ['ノ-ト', 'のーと'],
  ['ＣＤ-ＲＯＭ', 'cd-rom'],
  ['〜歳', '~岁'],
  [' a\u3000\nb ', 'a b'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
