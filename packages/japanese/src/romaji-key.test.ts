import { describe, expect, it } from 'vitest';
import { buildQueryRomajiKey, buildRomajiKey } from './romaji-key';

describe.each([
  ['としょかん', 'toshokan'],
  ['としょかん', 'tosyokann'],
  ['とうきょう', 'tokyo'],
  ['とうきょう', 'toukyou'],
  ['まっちゃ', 'matcha'],
  ['じゅぎょう', 'jugyō'],
  ['ふじさん', 'huzisan'],
  ['フォーク', 'foku'],
  ['パーティー', 'paatii'],
  ['てんいん', 'tenninn'],
  ['つづく', 'tsuzuku'],
])('the key of %s', (kana, romaji) => {
  it(`equals the key of ${romaji}`, () => {
    expect(buildQueryRomajiKey(romaji)).toBe(buildRomajiKey(kana));
  });

  it(`starts with the key of every prefix of ${romaji}`, () => {
    for (let length = 1; length < romaji.length; length++) {
      expect(buildRomajiKey(kana)).toMatch(
        new RegExp(`^${buildQueryRomajiKey(romaji.slice(0, length))}`),
      );
    }
  });
});

it.each(['konnichiwa', 'konnichiha'])('reads the particle in %s', (romaji) => {
  expect(buildQueryRomajiKey(romaji)).toBe(buildRomajiKey('こんにちは'));
});

it('builds no key for a query that is not romaji', () => {
  expect(buildQueryRomajiKey('たべる')).toBeNull();
});
