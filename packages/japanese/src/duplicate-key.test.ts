import { expect, it } from 'vitest';
import { buildDuplicateKey } from './duplicate-key';

it.each([
  ['ガス', null, 'ｶﾞｽ', null, true],
  ['たべる', '食べる', '\u3000たべる\u3000', '\u3000食べる\u3000', true],
  ['これ', null, 'これ', '', true],
  ['テレビ', null, 'テレビ', 'テレビ', true],
  ['\uff5eさん', null, '\u301cさん', null, true],
  ['はし', '橋', 'はし', '箸', false],
  ['はし', '橋', 'はし', null, false],
  ['かき', null, 'カキ', null, false],
])(
  'compares %s (%s) with %s (%s) as duplicate: %s',
  (kana, kanji, otherKana, otherKanji, expected) => {
    const otherKey = buildDuplicateKey({ kana: otherKana, kanji: otherKanji });

    expect(buildDuplicateKey({ kana, kanji }) === otherKey).toBe(expected);
  },
);
