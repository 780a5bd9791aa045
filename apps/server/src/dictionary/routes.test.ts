import { describe, expect, it } from 'vitest';
import { buildEntry } from '../../testing/entries';
import { setUpTestServer } from '../../testing/test-server';

const { app } = await setUpTestServer([
  buildEntry('これ|', 'noun', '这个', 'これは学校の本です。', '这是学校的书。'),
]);

function sendQuery(url: string, query: Record<string, string>, locale = 'zh-Hans') {
  return app.inject({ url, query, headers: { 'accept-language': locale } });
}

describe('GET /dict/search', () => {
  it.each([
    ['zh-Hans', '这个'],
    ['zh-Hant', '這個'],
  ])('returns hits in %s', async (locale, meaning) => {
    const response = await sendQuery('/dict/search', { q: 'これ' }, locale);

    expect(response.json()).toEqual([{ kana: 'これ', kanji: null, meaning, pos: 'noun' }]);
  });

  it('accepts a query of 100 characters', async () => {
    expect((await sendQuery('/dict/search', { q: 'あ'.repeat(100) })).json()).toEqual([]);
  });

  it.each([
    ['is empty', ''],
    ['is blank', ' \u3000'],
    ['has 101 characters', 'あ'.repeat(101)],
    ['has a NUL', 'こ\0れ'],
  ])('answers 400 when q %s', async (_description, q) => {
    expect((await sendQuery('/dict/search', { q })).statusCode).toBe(400);
  });
});

describe('GET /dict/examples', () => {
  it.each([
    ['zh-Hans', '这是学校的书。'],
    ['zh-Hant', '這是學校的書。'],
  ])('returns the translation in %s and the Japanese unchanged', async (locale, zh) => {
    const response = await sendQuery('/dict/examples', { wordId: 'これ|' }, locale);

    expect(response.json()).toEqual([{ ja: 'これは学校の本です。', zh }]);
  });

  it.each(['', 'これ', '|本', 'こ\0れ|'])('answers 400 for wordId %j', async (wordId) => {
    expect((await sendQuery('/dict/examples', { wordId })).statusCode).toBe(400);
  });
});
