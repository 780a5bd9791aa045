import fc from 'fast-check';

import {
  buildDistinctWords,
  buildPracticeWord,
  PROPERTY_OPTIONS,
  randomSourceArbitrary,
} from '../../../testing/practice-words';
import { buildOptions, canBuildOptions, getOptionText } from './choice-options';
import { CHOICE_MODES } from './practice-session';

/** Few readings and senses, so that most pools have homophones and synonyms. */
const poolArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('はな', 'はし', 'かき', 'あめ', 'くも', 'かみ', 'さけ'),
      fc.subarray(['花', '桥', '雨', '云', '纸', '酒', '票'], { minLength: 1, maxLength: 2 }),
      fc.constantFrom('noun', 'adverb'),
    ),
    { minLength: 1, maxLength: 14, size: 'max' },
  )
  .map((rows) =>
    rows.map(([kana, senses, pos], index) =>
      buildPracticeWord(kana, senses.join('，'), { id: String(index), pos }),
    ),
  );

describe.each(CHOICE_MODES)('mode %s', (mode) => {
  function assertOptionsProperty(assertOptions) {
    fc.assert(
      fc.property(poolArbitrary, randomSourceArbitrary, (pool, random) => {
        assertOptions(buildOptions(pool[0], pool, mode, random), pool[0], pool);
      }),
      PROPERTY_OPTIONS,
    );
  }

  it.each([
    ['とても', '很，非常', 'たいへん', '非常，很'],
    ['とても', '很，非常', 'ひじょうに', '非常'],
    ['はな', '花', 'はな', '鼻子'],
    ['かき', '柿子', 'カキ', '牡蛎'],
    ['なん／なに', '什么', 'なん', '困难'],
    ['きる', '穿', 'はく', '穿（鞋、裤子）'],
    ['ちいさい', '小；年幼', 'ちいさな', '小的'],
    ['じゅうぶん', '足够，充分', 'よく', '经常；充分地'],
    ['としょかん', '图书馆', 'ライブラリー', '圖書館'],
  ])('for %s (%s), never offers %s (%s)', (kana, meaning, otherKana, otherMeaning) => {
    const answer = buildPracticeWord(kana, meaning);
    const pool = [answer, buildPracticeWord(otherKana, otherMeaning)];

    expect(buildOptions(answer, pool, mode, Math.random)).toEqual([answer]);
  });

  it.each([
    ['世辞', 'せじ', 'お世辞', 'おせじ'],
    ['安心', 'あんしん', '安心する', 'あんしんする'],
    ['毎月', 'まいつき', '毎月', 'まいげつ'],
  ])('for %s (%s), never offers its other form %s (%s)', (kanji, kana, otherKanji, otherKana) => {
    const answer = buildPracticeWord(kana, '释义', { kanji });
    const pool = [answer, buildPracticeWord(otherKana, '另一种说法', { kanji: otherKanji })];

    expect(buildOptions(answer, pool, mode, Math.random)).toEqual([answer]);
  });

  it('offers exactly one option that has the kana or a sense of the answer', () => {
    assertOptionsProperty((options, answer) => {
      const senses = answer.meaning.split('，');
      const correctOptions = options.filter(
        ({ kana, meaning }) =>
          kana === answer.kana || senses.some((sense) => meaning.includes(sense)),
      );
      expect(correctOptions).toEqual([answer]);
    });
  });

  it('offers no text twice', () => {
    assertOptionsProperty((options) => {
      expect(new Set(options.map((word) => getOptionText(word, mode))).size).toBe(options.length);
    });
  });

  it('builds four options exactly when canBuildOptions is true', () => {
    assertOptionsProperty((options, answer, pool) => {
      expect(options.length === 4).toBe(canBuildOptions(answer, pool, mode));
    });
  });

  it('takes distractors of the same part of speech first', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8 }), randomSourceArbitrary, (adverbCount, random) => {
        const pool = buildDistinctWords(12).map((word, index) =>
          index < adverbCount ? { ...word, pos: 'adverb' } : word,
        );
        const options = buildOptions(pool[0], pool, mode, random);
        expect(options.filter(({ pos }) => pos === 'adverb')).toHaveLength(
          Math.min(4, adverbCount),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts the answer at every index', () => {
    const pool = buildDistinctWords(4);
    const indexes = fc
      .sample(randomSourceArbitrary, PROPERTY_OPTIONS)
      .map((random) => buildOptions(pool[0], pool, mode, random).indexOf(pool[0]));

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
  });
});

it.each([
  ['B_zhToKana', ['かき', '柿子'], ['カキ', '牡蛎']],
  ['B_zhToKana', ['きれい［な］', '漂亮'], ['きれい', '干净']],
  ['B_kanaToZh', ['とても', '很，非常'], ['たいへん', '非常；很']],
])('mode %s offers only one of %j and %j, which read the same', (mode, first, second) => {
  const pool = [buildPracticeWord(...first), buildPracticeWord(...second)];

  expect(buildOptions(buildPracticeWord('ほん', '书'), pool, mode, Math.random)).toHaveLength(2);
});
