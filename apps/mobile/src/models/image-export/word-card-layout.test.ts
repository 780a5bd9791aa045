import fc from 'fast-check';

import { buildNewWord } from '../../../testing/factories';
import { MAX_FIELD_LENGTHS } from '../word/word';
import { calculateWordCardLayout, CARD_TEXT_AREA } from './word-card-layout';

const MIN_LEGIBLE_FONT_SIZE = 16;

function createTextArbitrary(characters: string[], maxLength: number) {
  return fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength, size: 'max' });
}

const fittedTextsArbitrary = fc
  .record({
    kana: createTextArbitrary(['あ'], MAX_FIELD_LENGTHS.kana),
    kanji: fc.option(createTextArbitrary(['語'], MAX_FIELD_LENGTHS.kanji)),
    meaning: createTextArbitrary([...'义'.repeat(60), '\n'], MAX_FIELD_LENGTHS.meaning),
  })
  .map((word) => Object.values(calculateWordCardLayout(word)).filter(Boolean));

it('keeps the text of any valid word inside the text area', () => {
  fc.assert(
    fc.property(fittedTextsArbitrary, (texts) => {
      const totalHeight = texts.reduce((total, { height }) => total + height, 0);
      expect(totalHeight).toBeLessThanOrEqual(CARD_TEXT_AREA.height);
    }),
  );
});

it('keeps the longest valid word legible', () => {
  const { meaning } = calculateWordCardLayout({
    kana: 'あ'.repeat(MAX_FIELD_LENGTHS.kana),
    kanji: '語'.repeat(MAX_FIELD_LENGTHS.kanji),
    meaning: '义'.repeat(MAX_FIELD_LENGTHS.meaning),
  });

  expect(meaning.fontSize).toBeGreaterThanOrEqual(MIN_LEGIBLE_FONT_SIZE);
});

it.each(['雨', '乗り換える', 'ありがとうございました'])('keeps %s on one line', (kanji) => {
  const { headword } = calculateWordCardLayout(buildNewWord({ kanji }));

  expect(headword.fontSize * kanji.length).toBeLessThanOrEqual(CARD_TEXT_AREA.width);
});

it('wraps a headword that would be too small on one line', () => {
  const { headword } = calculateWordCardLayout(buildNewWord({ kanji: '語'.repeat(20) }));

  expect(headword.fontSize).toBeGreaterThanOrEqual(70);
});

it.each([null, 'コンビニ'])('does not repeat the kana as a reading when kanji is %j', (kanji) => {
  expect(calculateWordCardLayout(buildNewWord({ kana: 'コンビニ', kanji }))).toMatchObject({
    reading: null,
    headword: { text: 'コンビニ' },
  });
});

it('keeps the lines of a meaning and drops the blank ones', () => {
  const { meaning } = calculateWordCardLayout(buildNewWord({ meaning: '吃\r\n\r\n生活' }));

  expect(meaning.text).toBe('吃\n生活');
});

it('joins the lines of a meaning that has more than eight', () => {
  const { meaning } = calculateWordCardLayout(
    buildNewWord({ meaning: [...'一二三四五六七八九'].join('\n') }),
  );

  expect(meaning.text).toBe('一 二 三 四 五 六 七 八 九');
});
