import { createTestLibrary, insertWord, insertWords, TEST_WORDS } from '../../../testing/factories';
import { buildDistinctWords } from '../../../testing/practice-words';
import { ACCURACY_BANDS, EMPTY_FILTERS } from '../../models/practice/practice-setup';
import { createWordbook } from '../wordbook/wordbooks';
import { getPoolStatus } from './pool-status';

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

async function countMatches(filters) {
  return (await getPoolStatus(library, { ...EMPTY_FILTERS, ...filters }, 'A')).matchCount;
}

it.each([
  [0, 0, 'neverPracticed'],
  [0, 1, 'low'],
  [49, 100, 'low'],
  [1, 2, 'middle'],
  [4, 5, 'middle'],
  [12, 15, 'middle'],
  [81, 100, 'high'],
])('puts %i correct of %i in the band %s only', async (correctCount, attemptCount, expected) => {
  await insertWord(library, { correctCount, attemptCount });

  for (const band of ACCURACY_BANDS) {
    expect(await countMatches({ accuracyBands: [band] })).toBe(band === expected ? 1 : 0);
  }
});

it.each([
  [{}, 3],
  [{ stars: [1, 5] }, 2],
  [{ stars: [1, 5], partsOfSpeech: ['noun'] }, 1],
  [{ stars: [5], accuracyBands: ['low', 'neverPracticed'] }, 1],
])('applies OR within a filter and AND across filters: %j', async (filters, expected) => {
  await insertWords(library, [
    { stars: 1, pos: 'noun' },
    { stars: 3, pos: 'noun' },
    { stars: 5, pos: 'verb2' },
  ]);

  expect(await countMatches(filters)).toBe(expected);
});

it('counts a word in two selected wordbooks once', async () => {
  const first = await createWordbook(library, { name: '旅行' });
  const second = await createWordbook(library, { name: '日剧' });
  const wordbookIds = [first.id, second.id];
  await insertWords(library, [{ wordbookIds }, { wordbookIds: [second.id] }, {}]);

  expect(await countMatches({ wordbookIds })).toBe(2);
});

const SYNONYMS = buildDistinctWords(40).map((word) => ({ ...word, meaning: '票' }));
const THREE_WORDS = TEST_WORDS.slice(0, 3);

it.each([
  ['no words', 'A', 'noWords', []],
  ['three words', 'C', null, THREE_WORDS],
  ['three words', 'B_zhToKana', 'tooFewWords', THREE_WORDS],
  ['four words', 'B_kanaToZh', null, TEST_WORDS.slice(0, 4)],
  [
    'two synonyms among four',
    'B_zhToKana',
    'tooFewOptions',
    [...SYNONYMS.slice(0, 2), ...TEST_WORDS.slice(0, 2)],
  ],
  ['40 synonyms', 'B_zhToKana', 'tooFewOptions', SYNONYMS],
  ['40 synonyms and three other words', 'B_zhToKana', null, [...SYNONYMS, ...THREE_WORDS]],
])('with %s, mode %s has the blocker %s', async (_description, mode, expected, words) => {
  await insertWords(library, words);

  expect((await getPoolStatus(library, EMPTY_FILTERS, mode)).blocker).toBe(expected);
});

it.each([
  ['biaori-elementary-1/1', 'lessonsNotImported'],
  ['biaori-elementary-1/7', 'noWords'],
])(
  'with only 食べる of lesson 7, an empty pool of %s has the blocker %s',
  async (lessonId, expected) => {
    await insertWord(library, { kana: 'たべる', kanji: '食べる', stars: 3 });
    const filters = { ...EMPTY_FILTERS, lessonIds: [lessonId], stars: [5] };

    expect((await getPoolStatus(library, filters, 'A')).blocker).toBe(expected);
  },
);
