import { describe, expect, it } from 'vitest';
import { listAcceptedAnswers, normalizeAnswer } from './answers';
import type { Headword, PartOfSpeech } from './headword';
import { convertRomajiToHiragana } from './romaji-input';

type AnswerCase = [
  kana: string,
  kanji: string | null,
  pos: PartOfSpeech,
  correct: string[],
  wrong: string[],
];

function isAccepted(headword: Headword, answer: string): boolean {
  return [answer, convertRomajiToHiragana(answer)].some((text) =>
    listAcceptedAnswers(headword).includes(normalizeAnswer(text)),
  );
}

describe.each<AnswerCase>([
  [
    'たべる',
    '食べる',
    'verb2',
    ['たべる', 'タベル', 'ﾀﾍﾞﾙ', '食べる', 'taberu', 'たべます', '食べます', ' たべる\u3000'],
    ['たべた', '食る', '', ' '],
  ],
  [
    'ダイエット',
    null,
    'noun',
    ['タ\u3099イエット', 'タ\u309bイエット', 'ﾀﾞｲｴｯﾄ'],
    ['タイエット', 'ダイエツト'],
  ],
  ['びょういん', '病院', 'noun', ['byouin', 'ビョウイン'], ['びよういん', 'byoin']],
  ['こんにちは', null, 'expression', ['konnichiha', 'konnnitiha'], ['konichiha']],
  ['ゲーム', null, 'noun', ['げーむ', 'ge-mu', 'ゲ-ム', 'ゲ－ム'], ['げむ']],
  ['ノ-ト', null, 'noun', ['ノート'], ['ノト']],
  ['\uff5eさん', null, 'other', ['さん', '〜さん'], ['～']],
  ['\u301cさん', null, 'other', ['さん', '〜さん'], ['～']],
  ['~さん', null, 'other', ['さん', '〜さん'], ['～']],
  ['きれい［な］', null, 'na-adj', ['きれい', 'きれいな'], ['な']],
  ['なん／なに', '何', 'noun', ['なん', 'なに', '何', 'なん／なに'], ['なんなに']],
  ['おはようございます。', null, 'expression', ['おはようございます'], ['おはよう']],
  ['かきます', '書きます', 'verb1', ['かきます', 'かく', '書く'], ['かきる', 'かいて']],
  ['かきます', '書きます', 'other', ['かきます'], ['かく']],
  ['きます', '来ます', 'verb3', ['くる', '来る'], ['きる']],
  ['いらっしゃいます', null, 'verb1', ['いらっしゃる'], ['いらっしゃう']],
  ['すいます［たばこを～］', null, 'verb1', ['すう', 'たばこをすいます'], ['たばこを']],
  ['べんきょう', '勉強', 'verb3', ['べんきょう', '勉強する', 'べんきょうします'], ['勉强']],
  ['あめ①', '雨', 'noun', ['あめ'], ['1']],
  ['Tシャツ', null, 'noun', ['ｔシャツ'], ['シャツ']],
])('typed answers for %s (%s, %s)', (kana, kanji, pos, correct, wrong) => {
  it.each(correct)('accepts "%s"', (answer) => {
    expect(isAccepted({ kana, kanji, pos }, answer)).toBe(true);
  });

  it.each(wrong)('rejects "%s"', (answer) => {
    expect(isAccepted({ kana, kanji, pos }, answer)).toBe(false);
  });
});
