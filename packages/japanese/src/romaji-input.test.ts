import { expect, it } from 'vitest';
import {
  convertRomajiToHiragana,
  convertRomajiToKatakana,
  isRomaji,
  listRomajiReadings,
} from './romaji-input';

it.each([
  ['Taberu', 'たべる'],
  ['ｈｏｎ', 'ほん'],
  ['honn', 'ほん'],
  ['onna', 'おんな'],
  ['onnna', 'おんな'],
  ['kinnyoubi', 'きんようび'],
  ['kin’en', 'きんえん'],
  ['shimbun', 'しんぶん'],
  ['matcha', 'まっちゃ'],
  ['tōkyō', 'とうきょう'],
  ['tab', 'たb'],
])('reads %s as the hiragana %s', (romaji, expected) => {
  expect(convertRomajiToHiragana(romaji)).toBe(expected);
});

it.each([
  ['ge-mu', 'ゲーム'],
  ['gēmu', 'ゲーム'],
  ['pa-thi-', 'パーティー'],
  ['pann', 'パン'],
  ['terebb', 'テレッb'],
])('reads %s as the katakana %s', (romaji, expected) => {
  expect(convertRomajiToKatakana(romaji)).toBe(expected);
});

it.each(['taberu', 'ＴＳＵＫＵＥ', 'apāto', 'ge-mu', "kin'en"])(
  'recognizes %s as romaji',
  (text) => {
    expect(isRomaji(text)).toBe(true);
  },
);

it.each(['', '-', 'Tシャツ', '吃', '100'])('does not recognize "%s" as romaji', (text) => {
  expect(isRomaji(text)).toBe(false);
});

it.each([
  ['kippu', ['きっぷ']],
  ['tenninn', ['てんにん', 'てんいん']],
  ['ｔｅｎｎｉｎ', ['てんにん', 'てんいん']],
  ['shinnyuu', ['しんゆう', 'しんにゅう']],
  ['gēmu', ['げえむ', 'げーむ']],
  ['きっぷ', []],
])('lists the readings of %s as %j', (text, expected) => {
  expect(listRomajiReadings(text)).toEqual(expected);
});
