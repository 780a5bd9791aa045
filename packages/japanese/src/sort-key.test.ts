import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSortKey } from './sort-key';

const HIRAGANA = Array.from({ length: 86 }, (_, index) => String.fromCharCode(0x3041 + index));
const KATAKANA = Array.from({ length: 86 }, (_, index) => String.fromCharCode(0x30a1 + index));

/** Compares UTF-8 bytes, as SQLite's BINARY collation does. */
function compareKana(left: string, right: string): number {
  return Buffer.compare(Buffer.from(buildSortKey(left)), Buffer.from(buildSortKey(right)));
}

it('sorts words in gojūon order', () => {
  const expected =
    'アイス カード かい がか かき かぎ ガス カップ かつら こうこう コーヒー こおり はは ばば パパ びょういん びよういん わたし'.split(
      ' ',
    );

  expect([...expected].reverse().sort(compareKana)).toEqual(expected);
});

it.each([
  ['～さん', 'さん'],
  ['ｶﾞｽ', 'ガス'],
  ['ノ-ト', 'ノート'],
  ['きれい［な］', 'きれい'],
  ['なん／なに', 'なん'],
])('sorts %s as %s', (kana, plainKana) => {
  expect(buildSortKey(kana)).toBe(buildSortKey(plainKana));
});

it.each([
  ['all kana', [...HIRAGANA, ...KATAKANA]],
  ['kana that differ only in voicing, size or script', [...'あぁアはばぱハパ']],
])('agrees with Intl.Collator on words of %s', (_, alphabet) => {
  const collator = new Intl.Collator('ja');
  const longMorae = alphabet.filter((kana) => !'んン'.includes(kana)).map((kana) => `${kana}ー`);
  const word = fc.string({ unit: fc.constantFrom(...alphabet, ...longMorae), maxLength: 4 });

  fc.assert(
    fc.property(fc.array(word, { minLength: 200, maxLength: 200 }), (words) => {
      expect([...words].sort(compareKana)).toEqual([...words].sort(collator.compare));
    }),
  );
});
