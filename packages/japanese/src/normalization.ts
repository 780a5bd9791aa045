import { foldCharacterForms } from './character-forms';
import { isPlainText } from './characters';
import { createCharacterMapper } from './strings';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** NFKC alone puts a space before a standalone voicing mark and leaves the wave dash. */
const NFKC_CORRECTIONS: Record<string, string> = { '゛': '\u3099', '゜': '\u309a', '〜': '~' };

/** Converts kana to full width and Latin text to half width: ｶﾞｽ becomes ガス. */
export function normalizeWidth(text: string): string {
  if (isPlainText(text)) return text;
  const correctedText = text.replace(/[゛゜〜]/g, (mark) => NFKC_CORRECTIONS[mark] ?? mark);
  // On iOS, Hermes uses Core Foundation, whose NFKC leaves ｶﾞ as カ and U+3099. NFC composes them.
  return correctedText.normalize('NFKC').normalize('NFC');
}

/** Converts only full-width ASCII and the wave dash, so indexes into the result fit `text`. */
export function normalizeAsciiWidth(text: string): string {
  return text.replace(/[！-～〜]/g, normalizeWidth);
}

/** Converts katakana to hiragana one for one: ゲーム becomes げーむ. */
export const foldKanaScript = createCharacterMapper((character) =>
  /[ァ-ヶヽヾ]/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET)
    : character,
);

/** Reads a dash after kana as the long vowel mark: の-と becomes のーと. */
export function replaceDashes(text: string): string {
  return text.replace(/([ぁ-ゖァ-ヶ])[-\u2010-\u2015\u2212]/g, '$1ー');
}

/** Folds width, kana script, dashes and case. */
export function normalizeKana(text: string): string {
  if (isPlainText(text)) return foldKanaScript(text);
  return replaceDashes(foldKanaScript(normalizeWidth(text))).toLowerCase();
}

/** Extends `normalizeKana` with Simplified character forms and collapsed whitespace. */
export function normalizeSearchText(text: string): string {
  if (isPlainText(text)) return foldCharacterForms(foldKanaScript(text));
  return foldCharacterForms(normalizeKana(text).replace(/\s+/g, ' ').trim());
}
