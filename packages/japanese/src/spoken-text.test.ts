import { expect, it } from 'vitest';
import { getSpokenText } from './spoken-text';

it.each([
  ['ゲーム', 'ゲーム'],
  ['～さん', 'さん'],
  ['きれい［な］', 'きれい'],
  ['すいます［たばこを～］', 'すいます'],
  ['（はい）', 'はい'],
  ['なん／なに', 'なん、なに'],
])('speaks %s as %s', (kana, expected) => {
  expect(getSpokenText(kana)).toBe(expected);
});
