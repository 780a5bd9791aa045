import { expect, it } from 'vitest';
import { alignFurigana } from './furigana';

it.each([
  ['乗り換える', 'のりかえる', '乗(の)り換(か)える'],
  ['お父さん', 'おとうさん', 'お父(とう)さん'],
  ['今日', 'きょう', '今日(きょう)'],
  ['言い方', 'いいかた', '言(い)い方(かた)'],
  ['可愛い', 'かわいい', '可愛(かわい)い'],
  ['消しゴム', 'けしごむ', '消(け)しゴム'],
  ['一ヶ月', 'いっかげつ', '一ヶ月(いっかげつ)'],
  ['～歳', '〜さい', '～歳(さい)'],
  ['Tシャツ', 'ティーシャツ', 'T(ティー)シャツ'],
  ['お元気ですか。', 'おげんきですか', 'お元気(げんき)ですか。'],
  ['お元気ですか', 'おげんきですか？', 'お元気(げんき)ですか'],
  ['乾杯！', 'かんぱい', '乾杯(かんぱい)！'],
  [null, 'これ', 'これ'],
])('aligns %s with %s as %s', (kanji, kana, expected) => {
  const segments = alignFurigana({ kana, kanji });

  expect(
    segments.map(({ text, reading }) => (reading ? `${text}(${reading})` : text)).join(''),
  ).toBe(expected);
});

it.each([
  ['食べる', 'たべます'],
  ['お金', 'かね'],
  ['物の怪', 'もののけ'],
])('puts the kana over the whole of %s for %s', (kanji, kana) => {
  expect(alignFurigana({ kana, kanji })).toEqual([{ text: kanji, reading: kana }]);
});
