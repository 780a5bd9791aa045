import { generateWords } from '@wakaba/dev/library/generated-words';

import { createTestLibrary, insertWords, TEST_TIME } from '../../../testing/factories';
import { WORD_WINDOW_SIZE } from '../../models/word/word-window';
import { listWords, readWordWindow } from './word-list';

const NEWEST_FIRST = { sortKey: 'createdAt', sortDir: 'desc' };

async function listKana(words, filter, sort = NEWEST_FIRST) {
  const library = await createTestLibrary();
  await insertWords(library, words);
  return (await listWords(library, filter, sort)).map((word) => word.kana);
}

describe('search', () => {
  const WORDS = [
    { kana: 'つくえ', kanji: '机', meaning: '桌子', pos: 'noun', note: '第三课' },
    { kana: 'しんぶん', kanji: '新聞', meaning: '报纸', pos: 'noun' },
    { kana: 'アパート', kanji: null, meaning: '公寓', pos: 'noun' },
    { kana: 'たべる', kanji: '食べる', meaning: '吃', pos: 'verb2' },
    { kana: 'としょかん', kanji: '図書館', meaning: '图书馆', pos: 'noun' },
    { kana: 'パーセント', kanji: null, meaning: '百分比（%）', pos: 'noun' },
    { kana: 'かせん', kanji: '下線', meaning: '下划线 _', pos: 'noun' },
  ];
  const QUERIES = {
    つくえ: ['tsukue', 'tukue', 'ツクエ', 'ＴＳＵＫＵＥ', '第三课'],
    しんぶん: ['shinbun', 'shimbun', 'sinnbunn', '新闻'],
    アパート: ['apaato', 'apa-to', 'apāto', 'apato', 'あぱーと'],
    たべる: ['tab', '食', '吃', '食べます'],
    としょかん: ['圖書館', '図書', 'toshokan'],
    パーセント: ['%'],
    かせん: ['_'],
  };

  it.each(
    Object.entries(QUERIES).flatMap(([kana, queries]) => queries.map((query) => [query, kana])),
  )('finds by %s only %s', async (searchQuery, expectedKana) => {
    expect(await listKana(WORDS, { searchQuery })).toEqual([expectedKana]);
  });

  it('puts an exact match before a newer partial match', async () => {
    const words = [
      { kana: 'はな', kanji: '花', createdAt: TEST_TIME },
      { kana: 'はなび', kanji: '花火', createdAt: TEST_TIME + 1 },
    ];

    expect(await listKana(words, { searchQuery: 'hana' })).toEqual(['はな', 'はなび']);
  });
});

describe('sort', () => {
  const WORDS = [
    { kana: 'い', stars: 5, pos: 'adverb', createdAt: 1, attemptCount: 0, correctCount: 0 },
    { kana: 'う', stars: 1, pos: 'verb1', createdAt: 2, attemptCount: 2, correctCount: 2 },
    { kana: 'あ', stars: 3, pos: 'noun', createdAt: 3, attemptCount: 2, correctCount: 0 },
  ];

  it.each([
    ['createdAt', 'asc', 'いうあ'],
    ['createdAt', 'desc', 'あうい'],
    ['kana', 'asc', 'あいう'],
    ['kana', 'desc', 'ういあ'],
    ['stars', 'asc', 'うあい'],
    ['stars', 'desc', 'いあう'],
    ['accuracy', 'asc', 'あうい'],
    ['accuracy', 'desc', 'うあい'],
    ['pos', 'asc', 'あうい'],
    ['pos', 'desc', 'いうあ'],
  ])('orders by %s %s as %s', async (sortKey, sortDir, expectedOrder) => {
    expect(await listKana(WORDS, {}, { sortKey, sortDir })).toEqual([...expectedOrder]);
  });

  it('uses gojūon order for kana', async () => {
    const expectedOrder = ['アイス', 'カード', 'がか', 'かき', '～さん', 'わたし'];
    const words = [...expectedOrder].reverse().map((kana) => ({ kana }));

    expect(await listKana(words, {}, { sortKey: 'kana', sortDir: 'asc' })).toEqual(expectedOrder);
  });

  it.each(['asc', 'desc'])(
    'keeps words added together in source order under createdAt %s',
    async (sortDir) => {
      const words = [...'うあい'].map((kana) => ({ kana }));

      expect(await listKana(words, {}, { sortKey: 'createdAt', sortDir })).toEqual([...'うあい']);
    },
  );
});

it('combines filters with OR inside one and AND across them', async () => {
  const words = [
    { kana: 'あ', stars: 4, pos: 'noun' },
    { kana: 'い', stars: 5, pos: 'noun' },
    { kana: 'う', stars: 5, pos: 'adverb' },
    { kana: 'え', stars: 1, pos: 'noun' },
  ];

  expect(await listKana(words, { stars: [4, 5], partsOfSpeech: ['noun'] })).toEqual(['あ', 'い']);
});

describe('window', () => {
  it.each([
    ['starts at the requested offset', 50, 50],
    ['ends at the last match when the offset is beyond it', 5_000, 60],
  ])('%s', async (_title, requestedOffset, expectedOffset) => {
    const library = await createTestLibrary();
    const words = await insertWords(library, generateWords(WORD_WINDOW_SIZE + 60));
    const expectedWords = words.slice(expectedOffset, expectedOffset + WORD_WINDOW_SIZE);

    expect(await readWordWindow(library, {}, NEWEST_FIRST, requestedOffset)).toMatchObject({
      matchCount: words.length,
      offset: expectedOffset,
      words: expectedWords.map(({ id }) => ({ id })),
    });
  });
});
