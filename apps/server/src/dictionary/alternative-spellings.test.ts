import { describe, expect, it } from 'vitest';
import { buildEntry } from '../../testing/entries';
import { setUpTestServer } from '../../testing/test-server';
import { readBuiltInEntries } from './built-in';
import { listExamples } from './examples';
import { searchEntries } from './search';

const READ_TIMEOUT_MS = 60_000;

// Most common first.
const ENTRIES = [
  ['きれい|', 'na-adj', 'きれいな花です。', ['綺麗', '奇麗']],
  ['おいしい|', 'i-adj', 'おいしい店です。', ['美味しい']],
  ['できる|', 'verb2', '運転ができます。', ['出来る']],
  ['コーヒー|', 'noun', 'コーヒーを飲む。', ['珈琲']],
  ['たまご|卵', 'noun', '卵を割る。', ['玉子']],
  ['つらい|', 'i-adj', '早起きはつらい。', ['辛い']],
  ['からい|辛い', 'i-adj', 'カレーは辛い。', []],
  ['いれる|入れる', 'verb2', '箱に入れる。', []],
  ['いれる|', 'verb2', 'お茶をいれる。', ['淹れる']],
  ['ほうび|褒美', 'noun', '褒美をもらう。', []],
  ['～こむ|～込む', 'verb1', '海に飛び込む。', []],
  ['こむ|混む', 'verb1', '道が混む。', ['込む']],
  ['くださる|', 'verb1', '先生がくださった。', ['下さる']],
  ['ください|', 'expression', '水をください。', ['下さい']],
] as const;

const { database } = await setUpTestServer(
  ENTRIES.map(([entryKey, pos, sentence, spellings]) => ({
    ...buildEntry(entryKey, pos, undefined, sentence),
    alternativeSpellings: [...spellings],
  })),
);

describe('search', () => {
  it.each([
    ['an alternative spelling', '綺麗', 'きれい|'],
    ['a second alternative spelling', '奇麗', 'きれい|'],
    ['Simplified character forms', '绮丽', 'きれい|'],
    ['a prefix', '美味', 'おいしい|'],
    ['an inflected adjective', '美味しかった', 'おいしい|'],
    ['an inflected verb', '出来ません', 'できる|'],
    ['other kanji', '玉子', 'たまご|卵'],
  ])("returns the entry's own kana and kanji for %s", async (_description, query, entryKey) => {
    const { kana, kanji } = buildEntry(entryKey);

    expect(await searchEntries(database, query)).toMatchObject([{ kana, kanji }]);
  });

  it.each([
    ['辛い', ['からい', 'つらい']],
    ['辛かった', ['からい', 'つらい']],
    ['美', ['ほうび', 'おいしい']],
  ])('ranks an own spelling before a more common alternative for %s', async (query, expected) => {
    const hits = await searchEntries(database, query);

    expect(hits.map(({ kana }) => kana)).toEqual(expected);
  });

  it('ranks an alternative as typed before an inflected one', async () => {
    const [firstHit] = await searchEntries(database, '下さい');

    expect(firstHit?.kana).toBe('ください');
  });
});

describe('examples', () => {
  it.each([
    ['きれい|綺麗', 'きれいな花です。'],
    ['できます|出来ます', '運転ができます。'],
    ['こーひー|珈琲', 'コーヒーを飲む。'],
    ['たまご|玉子', '卵を割る。'],
    ['いれる|淹れる', 'お茶をいれる。'],
    ['こみます|込みます', '道が混む。'],
  ])('resolves %s to the entry with that alternative spelling', async (entryKey, ja) => {
    expect(await listExamples(database, buildEntry(entryKey))).toMatchObject([{ ja }]);
  });

  it('does not resolve an alternative spelling with another reading', async () => {
    expect(await listExamples(database, buildEntry('たまこ|玉子'))).toEqual([]);
  });
});

it('attaches data/spellings.tsv to the built-in entries', { timeout: READ_TIMEOUT_MS }, () => {
  const entry = readBuiltInEntries().find(({ kana }) => kana === 'きれい');

  expect(entry?.alternativeSpellings).toEqual(['綺麗', '奇麗']);
});
