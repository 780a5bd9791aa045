import { expect, it } from 'vitest';
import { findWordInSentence } from './sentence-match';

it.each([
  ['たべる', '食べる', 'verb2', 'もう昼ご飯を<食べました>か。'],
  ['たべる', '食べる', 'verb2', '食べ物を<食べた>。'],
  ['わかる', '分かる', 'verb1', 'よく<わかりません>。'],
  ['かう', '買う', 'verb1', 'パンを<買い>に行く。'],
  ['みる', '見る', 'verb2', '映画を<見>に行く。'],
  ['しかる', '叱る', 'verb1', '母に<叱られていた>。'],
  ['くる', '来る', 'verb3', '来年も<来て>ください。'],
  ['ある', null, 'verb1', '時間が<ない>。'],
  ['かきます', '書きます', 'verb1', '名前を<書いて>ください。'],
  ['べんきょう', '勉強', 'verb3', '毎日<勉強しています>。'],
  ['べんきょうする', '勉強する', 'verb3', '日本語の<勉強>をする。'],
  ['いい', null, 'i-adj', '天気が<よかった>。'],
  ['たかい', '高い', 'i-adj', '値段が<高すぎる>。'],
  ['きれい［な］', null, 'na-adj', '<きれいな>花だ。'],
  ['はし', '橋', 'noun', '私はしばらく<橋>を見た。'],
  ['ごみ', null, 'noun', '<ゴミ>を出す。'],
  ['Tシャツ', null, 'noun', '白い<Ｔシャツ>を着る。'],
  ['～にん', '～人', 'other', '人が三<人>いる。'],
  ['～こむ', '～込む', 'other', '海に飛び<込んだ>。'],
  ['あまり～ない', null, 'expression', '肉は<あまり食べない>。'],
  ['あまり～ない', null, 'expression', '肉は<あまり食べません>。'],
  ['きをつける', '気をつける', 'expression', '車に<気をつけて>ください。'],
  ['しかたがない', '仕方がない', 'expression', 'それは<仕方がありません>。'],
  ['おねがいします', 'お願いします', 'expression', '友達に<お願いした>。'],
] as const)('finds %s (%s, %s) in %s', (kana, kanji, pos, markedSentence) => {
  const expected = { start: markedSentence.indexOf('<'), end: markedSentence.indexOf('>') - 1 };

  expect(findWordInSentence({ kana, kanji, pos }, markedSentence.replace(/[<>]/g, ''))).toEqual(
    expected,
  );
});

it.each([
  ['はし', '橋', 'noun', '箸で食べる。'],
  ['くる', '来る', 'verb3', '来年は忙しい。'],
  ['みる', '見る', 'verb2', '意見を言う。'],
  ['いる', null, 'verb2', '高い山だ。'],
  ['あまり～ない', null, 'expression', 'お金がないのであまり困る。'],
  ['～', null, 'other', 'これは本です。'],
] as const)('does not find %s (%s, %s) in %s', (kana, kanji, pos, sentence) => {
  expect(findWordInSentence({ kana, kanji, pos }, sentence)).toBeNull();
});
