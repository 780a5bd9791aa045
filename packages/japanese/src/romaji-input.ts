import { toKana, toKatakana } from 'wanakana';
import { normalizeWidth } from './normalization';
import { listDistinctTexts } from './strings';

const LONG_VOWEL = /[āīūēōâîûêô]/g;

/** Phone keyboards replace the apostrophe of kin'en with a typographic one. */
function normalizeRomaji(text: string): string {
  return normalizeWidth(text).toLowerCase().replace(/[‘’]/g, "'");
}

function removeDiacritic(vowel: string): string {
  return vowel.normalize('NFD').charAt(0);
}

/** A long vowel is ー in a loanword: "gēmu" becomes "ge-mu". */
function replaceMacronsWithHyphens(romaji: string): string {
  return romaji.replace(LONG_VOWEL, (vowel) => `${removeDiacritic(vowel)}-`);
}

function convertSyllables(romaji: string): string {
  return toKana(
    romaji
      // "nn" is one ん (sinnbunn), unless its second n starts a syllable (konnichiha).
      .replace(/nn(?![aiueo])'?/g, "n'")
      // Hepburn spellings that wanakana lacks: shimbun, matcha, tsudzuku.
      .replace(/m(?=[bmp])/g, "n'")
      .replace(/tc/g, 'cc')
      .replace(/dzu/g, 'du')
      // A doubled consonant is っ even before its vowel is typed.
      .replace(/([b-df-hj-lp-tv-z])(?=\1)/g, 'っ'),
  );
}

/** True when `text` has Latin letters, in either width, and otherwise only romaji punctuation. */
export function isRomaji(text: string): boolean {
  const romaji = normalizeRomaji(text).replace(LONG_VOWEL, removeDiacritic);
  return /[a-z]/.test(romaji) && /^[a-z\s'~.,!?ー-]+$/.test(romaji);
}

/** Reads `text` as an IME does. An unfinished syllable stays Latin: "tab" gives たb. */
export function convertRomajiToHiragana(text: string): string {
  return convertSyllables(
    normalizeRomaji(text)
      .replace(/[ōô]/g, 'ou')
      .replace(LONG_VOWEL, (vowel) => removeDiacritic(vowel).repeat(2)),
  );
}

/** Reads `text` as an IME does. A hyphen or a macron is ー: "ge-mu" and "gēmu" give ゲーム. */
export function convertRomajiToKatakana(text: string): string {
  const romaji = replaceMacronsWithHyphens(normalizeRomaji(text));
  return toKatakana(convertSyllables(romaji), { passRomaji: true });
}

/** Lists the kana that `text` can stand for, likeliest first. Empty without a Latin letter. */
export function listRomajiReadings(text: string): string[] {
  const romaji = normalizeRomaji(text);
  if (!/[a-z]/.test(romaji.replace(LONG_VOWEL, removeDiacritic))) return [];
  return listDistinctTexts([
    convertRomajiToHiragana(romaji),
    // Some IMEs read every "nn" as ん: "tennin" is てんいん.
    convertRomajiToHiragana(romaji.replace(/nn'?/g, "n'")),
    // In Hepburn the second n always starts a syllable: "shinnyuu" is しんにゅう.
    convertRomajiToHiragana(romaji.replace(/nny/g, "n'ny")),
    convertRomajiToHiragana(replaceMacronsWithHyphens(romaji)),
  ]);
}
