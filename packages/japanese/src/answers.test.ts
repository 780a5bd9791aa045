import { expect, it } from 'vitest';
import { getPrimaryAnswer, listAcceptedAnswers, normalizeAnswer } from './answers';
import type { PartOfSpeech } from './headword';

it.each([
  [' ﾀﾍﾞﾙ\u3000', 'たべる'],
  ['タ\u309bイエット', 'だいえっと'],
  ['ゲ－ム', 'げーむ'],
  ['ｔシャツ', 'tしゃつ'],
  ['〜さん。', 'さん'],
])('normalizes the answer "%s" to %s', (text, expected) => {
  expect(normalizeAnswer(text)).toBe(expected);
});

it.each<[kana: string, kanji: string | null, pos: PartOfSpeech, expected: string[]]>([
  ['たべる', '食べる', 'verb2', ['たべる', '食べる', 'たべます', '食べます']],
  ['かきます', '書きます', 'verb1', ['かきます', '書きます', 'かく', '書く']],
  ['かきます', '書きます', 'other', ['かきます', '書きます']],
  ['きます', '来ます', 'verb3', ['きます', '来ます', 'くる', '来る']],
  ['いらっしゃいます', null, 'verb1', ['いらっしゃいます', 'いらっしゃる']],
  [
    'べんきょう',
    '勉強',
    'verb3',
    ['べんきょう', '勉強', 'べんきょうする', '勉強する', 'べんきょうします', '勉強します'],
  ],
  ['きれい［な］', null, 'na-adj', ['きれい', 'きれいな']],
  ['なん／なに', '何', 'noun', ['なん', 'なに', '何', 'なん/なに']],
  ['Tシャツ', null, 'noun', ['tしゃつ']],
])('for %s (%s, %s), accepts exactly %j', (kana, kanji, pos, expected) => {
  expect(listAcceptedAnswers({ kana, kanji, pos })).toEqual(expected);
});

it.each<[kana: string, pos: PartOfSpeech, expected: string]>([
  ['すいます［たばこを～］', 'verb1', 'すう'],
  ['すいます［たばこを～］', 'verb1', 'たばこをすいます'],
  ['あめ①', 'noun', 'あめ'],
])('for the notation %s (%s), accepts %s', (kana, pos, expected) => {
  expect(listAcceptedAnswers({ kana, kanji: null, pos })).toContain(expected);
});

it.each([
  ['ノ-ト', 'ノート'],
  ['なん／なに', 'なん'],
  ['きれい［な］', 'きれい'],
  ['おはようございます。', 'おはようございます'],
])('gives %s the primary answer %s', (kana, expected) => {
  expect(getPrimaryAnswer(kana)).toBe(expected);
});
