import { expect, it } from 'vitest';
import { conjugateWord } from './conjugation';

it.each([
  ['いく', '行く', 'verb1', 'te', 'いって', '行って'],
  ['かえる', '帰る', 'verb1', 'te', 'かえって', '帰って'],
  ['およぐ', '泳ぐ', 'verb1', 'te', 'およいで', '泳いで'],
  ['とう', '問う', 'verb1', 'te', 'とうて', '問うて'],
  ['はげます', '励ます', 'verb1', 'te', 'はげまして', '励まして'],
  ['のむ', '飲む', 'verb1', 'ta', 'のんだ', '飲んだ'],
  ['ある', null, 'verb1', 'nai', 'ない', null],
  ['かう', '買う', 'verb1', 'nai', 'かわない', '買わない'],
  ['いらっしゃる', null, 'verb1', 'masu', 'いらっしゃいます', null],
  ['かえる', '変える', 'verb2', 'potential', 'かえられる', '変えられる'],
  ['くれる', null, 'verb2', 'imperative', 'くれ', null],
  ['くる', '来る', 'verb3', 'nai', 'こない', '来ない'],
  ['もってくる', '持ってくる', 'verb3', 'ta', 'もってきた', '持ってきた'],
  ['する', null, 'verb3', 'potential', 'できる', null],
  ['あいする', '愛する', 'verb3', 'nai', 'あいさない', '愛さない'],
  ['べんきょう', '勉強', 'verb3', 'masu', 'べんきょうします', '勉強します'],
  ['コピー（する）', null, 'verb3', 'te', 'コピーして', null],
  ['いい', null, 'i-adj', 'ta', 'よかった', null],
  ['いい', '良い', 'i-adj', 'nai', 'よくない', '良くない'],
  ['かっこいい', null, 'i-adj', 'ta', 'かっこよかった', null],
  ['かわいい', null, 'i-adj', 'ta', 'かわいかった', null],
  ['きれい［な］', null, 'na-adj', 'ta', 'きれいだった', null],
  ['しずかな', '静かな', 'na-adj', 'te', 'しずかで', '静かで'],
] as const)(
  'conjugates %s (%s, %s) in the %s form as %s',
  (kana, kanji, pos, form, expectedKana, expectedKanji) => {
    expect(conjugateWord({ kana, kanji, pos })).toContainEqual({
      form,
      kana: expectedKana,
      kanji: expectedKanji,
    });
  },
);

it.each([
  ['かきます', '書きます', 'verb1'],
  ['べんきょうします', '勉強します', 'verb3'],
  ['つくえ', '机', 'verb1'],
  ['かく', '書く', 'verb2'],
  ['わかる', '分かる', 'verb2'],
  ['たべる', '食べる', 'verb3'],
  ['かく', '書く', 'verb3'],
  ['しずか', '静か', 'i-adj'],
  ['くつ', '靴', 'noun'],
] as const)('has no table for %s (%s, %s)', (kana, kanji, pos) => {
  expect(conjugateWord({ kana, kanji, pos })).toBeNull();
});

it("starts a verb's table with the forms that are taught first", () => {
  const table = conjugateWord({ kana: 'かく', kanji: '書く', pos: 'verb1' });

  expect(table?.slice(0, 4).map(({ form }) => form)).toEqual(['masu', 'te', 'nai', 'ta']);
});

it('omits the potential form of ある', () => {
  const table = conjugateWord({ kana: 'ある', kanji: null, pos: 'verb1' });

  expect(table?.map(({ form }) => form)).not.toContain('potential');
});
