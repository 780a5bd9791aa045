import { convertToTraditional } from '@wakaba/data';
import {
  buildSearchPatterns,
  buildSearchText,
  convertRomajiToHiragana,
  isRomaji,
  listDictionaryForms,
  normalizeSearchText,
  type Headword,
  type PartOfSpeech,
} from '@wakaba/japanese';

// The app finds a word by substrings of one delimited text. The server indexes the same terms one
// by one, so both searches follow the same rules.
const TERM_DELIMITER = '\n';

const CHINESE_TERM = /^\p{Script=Han}+$/u;

function splitTerms(text: string): string[] {
  return text.split(TERM_DELIMITER).filter((term) => term !== '');
}

export function isLatinTerm(term: string): boolean {
  return /^[a-z0-9]+$/.test(term);
}

/** An expression in plain form inflects in whichever class fits its ending: 役に立つ as verb1. */
export function listInflectionClasses({ kana, pos }: Headword): PartOfSpeech[] {
  if (pos !== 'expression' || /(ます|です)$/.test(kana)) return [pos];
  return kana.endsWith('する') ? ['verb3'] : ['verb1', 'verb2', 'i-adj'];
}

/** A Chinese adjective is written with or without 的: 漂亮的, 漂亮. */
function listAdjectiveVariants(term: string): string[] {
  if (!CHINESE_TERM.test(term)) return [term];
  const stem = term.replace(/(?<=.)的$/, '');
  return [stem, `${stem}的`];
}

/**
 * Lists the normalized spellings, romaji keys, dictionary forms and senses of a word. The senses are
 * also listed in Taiwan's wording, as Traditional responses show them: 計程車 for 出租车.
 */
export function listEntryTerms(word: Headword & { meaning: string }): string[] {
  const meanings = [...new Set([word.meaning, convertToTraditional(word.meaning)])];
  const terms = listInflectionClasses(word)
    .flatMap((pos) => meanings.map((meaning) => ({ ...word, pos, meaning, note: null })))
    .flatMap((variant) => splitTerms(buildSearchText(variant)));
  const isAdjective = word.pos === 'i-adj' || word.pos === 'na-adj';
  return [...new Set(isAdjective ? terms.flatMap(listAdjectiveVariants) : terms)];
}

/** Normalizes `query` as a term is normalized, and reads romaji as hiragana. */
export function normalizeQuery(query: string): string {
  return normalizeSearchText(isRomaji(query) ? convertRomajiToHiragana(query) : query);
}

/** Lists the texts of `query` that match any part of a term. */
export function listQueryTexts(query: string): string[] {
  return buildSearchPatterns(query).exact.flatMap(splitTerms);
}

/** Lists the dictionary forms of `query`, such as 食べる for 食べた. They match only a whole term. */
export function listLemmas(query: string): string[] {
  const { partial } = buildSearchPatterns(query);
  return partial.filter((pattern) => pattern.startsWith(TERM_DELIMITER)).flatMap(splitTerms);
}

/** Lists the lemmas that `query` reaches through another verb: たてます reaches たつ through たてる. */
export function listIndirectLemmas(query: string): string[] {
  return listDictionaryForms(normalizeQuery(query))
    .filter(({ pos }) => pos === 'verb2')
    .flatMap(({ text }) => listLemmas(text));
}
