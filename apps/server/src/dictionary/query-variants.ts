import {
  buildRomajiKey,
  containsKanji,
  formatRomaji,
  listDictionaryForms,
  normalizeSearchText,
  type Headword,
  type Spelling,
} from '@wakaba/japanese';
import { listInflectionClasses, normalizeQuery } from './terms';

/** The reading in 食べる(たべる), or the usage in すいます[たばこを~]. */
const ANNOTATION = /(?<=.)\p{Ps}.*/u;
const SEPARATOR = /[\s\p{Ps}\p{Pe}\p{Pi}\p{Pf}、。・!?]/gu;
const HONORIFIC_PREFIX = /^[おご御](?=\p{Script=Han})/u;
const QUESTION_PARTICLE = /(?<=ます|ません|ましょう|です|した)か$/;
const COPULA = /(です|でした)$/;
const TE_FORM_AUXILIARY =
  /(?<=[てで])(ください|下さい|しま.+|もいい|はいけ.+|から|ます|ない|る|た)$/;
const REPEATED_KANJI = /(\p{Script=Han})\1/gu;
const SINGLE_DIGIT = /(?<!\d)\d(?!\d)/g;
const KANJI_DIGITS = '〇一二三四五六七八九';

/** Returns the word that `query` quotes or uses in a phrase: 食べて for 「食べて ください」. */
export function extractWord(query: string): string {
  return normalizeQuery(query)
    .replace(ANNOTATION, '')
    .replace(SEPARATOR, '')
    .replace(HONORIFIC_PREFIX, '')
    .replace(QUESTION_PARTICLE, '')
    .replace(COPULA, '')
    .replace(TE_FORM_AUXILIARY, '')
    .replace(REPEATED_KANJI, '$1々')
    .replace(SINGLE_DIGIT, (digit) => KANJI_DIGITS.charAt(Number(digit)));
}

/**
 * Lists queries whose hits include the entries that `word` can be a variant of: its first kanji, or
 * its romaji. A word with anything but letters has none, so it never becomes a regular expression.
 */
export function listCandidateQueries(word: string): string[] {
  if (!/^\p{L}+$/u.test(word)) return [];
  const firstKanji = [...word].find(containsKanji);
  if (firstKanji) return [firstKanji];
  const texts = [word, ...listDictionaryForms(word).map(({ text }) => text)];
  return texts.map((text) => formatRomaji(text));
}

function isSpellingVariant(text: string, { kana, kanji }: Spelling): boolean {
  if (!containsKanji(text)) return buildRomajiKey(text) === buildRomajiKey(kana);
  const kanjiPattern = text
    .replace(/\P{Script=Han}+/gu, '.*')
    .replace(/\p{Script=Han}/gu, '$&[ぁ-ゖ]*');
  const kanaPattern = text.replace(/\p{Script=Han}+/gu, '.+');
  return (
    new RegExp(`^${kanjiPattern}$`).test(normalizeSearchText(kanji ?? '')) &&
    new RegExp(`^${kanaPattern}$`).test(normalizeSearchText(kana))
  );
}

/**
 * True when `word` is a form of `entry` with other long vowels (けえき for ケーキ), other okurigana
 * (申込む for 申し込む) or kana in place of a kanji (子ども for 子供).
 */
export function isVariantOfEntry(word: string, entry: Headword): boolean {
  const classes = listInflectionClasses(entry);
  const lemmas = listDictionaryForms(word).filter(({ pos }) => classes.includes(pos));
  return [word, ...lemmas.map(({ text }) => text)].some((text) => isSpellingVariant(text, entry));
}
