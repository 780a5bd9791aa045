import { describe, expect, it } from 'vitest';
import { buildEntryKey, parseEntryKey } from './entry-key';

describe('buildEntryKey', () => {
  it.each([
    ['たべる', '食べる', 'たべる|食べる'],
    ['これ', null, 'これ|'],
    [' ﾃﾚﾋﾞ ', 'テレビ', 'テレビ|'],
  ])('joins %s and %s as %s', (kana, kanji, expected) => {
    expect(buildEntryKey({ kana, kanji })).toBe(expected);
  });
});

describe('parseEntryKey', () => {
  it.each([
    ['たべる|食べる', { kana: 'たべる', kanji: '食べる' }],
    ['これ|', { kana: 'これ', kanji: null }],
  ])('splits %s', (entryKey, expected) => {
    expect(parseEntryKey(entryKey)).toEqual(expected);
  });

  it.each(['', 'たべる', '|食べる', ' |'])('returns null for "%s"', (entryKey) => {
    expect(parseEntryKey(entryKey)).toBeNull();
  });
});
