import { PARTS_OF_SPEECH } from '@wakaba/japanese';
import { STAR_LEVELS, type NewWord } from '@wakaba/mobile/src/models/word/word';

import { createRandom } from './random';

const HIRAGANA = [
  ...'あいうえおかきくけこさしすせそたちつてとなにのはひふほまみめもやよらりるれろわがぎごじぞだどばぶ',
  'きょう',
  'しゅう',
  'かん',
  'せい',
  'けっか',
];
const KATAKANA = [
  ...'アイウカキクコサシスタテトナニハフマミメラリルレロバビブパプ',
  'ター',
  'ショ',
  'ティ',
  'コン',
];
const KANJI = [
  ...'日本語学校図書館電車駅会社経済歴史発表練習旅行料理音楽映画天気時間家族友達仕事勉強病院銀行新聞読売買乗降',
];
const HANZI = [
  ...'学习工作生活朋友时间经济历史发表练习旅行做饭音乐电影天气家人医院银行报纸读卖买安静漂亮简单困难准备决定',
];

/** Generates invented words with the lengths and the mix of scripts that real ones have. */
export function generateWords(wordCount: number, seed = 1): NewWord[] {
  const { drawInteger, drawItem } = createRandom(seed);

  function drawText(units: string[], minLength: number, maxLength: number): string {
    const length = minLength + drawInteger(maxLength - minLength + 1);
    return Array.from({ length }, () => drawItem(units)).join('');
  }

  return Array.from({ length: wordCount }, () => {
    const isLoanword = drawInteger(8) === 0;
    const senses = Array.from({ length: 1 + drawInteger(3) }, () => drawText(HANZI, 2, 4));
    return {
      kana: isLoanword ? drawText(KATAKANA, 3, 7) : drawText(HIRAGANA, 2, 6),
      kanji: isLoanword ? null : drawText(KANJI, 1, 3),
      meaning: senses.join('；'),
      pos: drawInteger(2) === 0 ? 'noun' : drawItem(PARTS_OF_SPEECH),
      stars: drawItem(STAR_LEVELS),
      note: drawInteger(10) === 0 ? drawText(HANZI, 5, 40) : null,
      source: 'csv',
      sourceRef: null,
    };
  });
}
