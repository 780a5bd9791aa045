import { MAX_QUERY_LENGTH } from '@wakaba/contracts';
import { splitMeaning } from '@wakaba/japanese';
import type { Entry } from './entry';
import { isLatinTerm, listEntryTerms } from './terms';

/**
 * Hits are ordered by this. `equivalent` is a whole term that is weaker evidence: an inflected form,
 * romaji of another vowel length, or a sense after the first (吃 means 食べる before いただく).
 * `alternative` is a whole alternative spelling, and `alternativePart` is a substring of one.
 */
export const MATCH_CLASS = {
  exact: 0,
  equivalent: 1,
  alternative: 2,
  prefix: 3,
  infix: 4,
  alternativePart: 5,
} as const;

/** Two kana or Chinese characters, or six Latin letters. */
const MAX_SHORT_TEXT_BYTES = 6;
/** The text between spaces, brackets and the punctuation that separates senses. */
const WORD = /[^\s\p{Cc}\p{Ps}\p{Pe},;、。]+/gu;

/** A short text can match a large share of the dictionary, too many rows to sort per request. */
export function isShortText(text: string): boolean {
  return Buffer.byteLength(text) <= MAX_SHORT_TEXT_BYTES;
}

function listShortPrefixes(text: string): string[] {
  const prefixes: string[] = [];
  let prefix = '';
  for (const character of text) {
    prefix += character;
    if (!isShortText(prefix)) break;
    prefixes.push(prefix);
  }
  return prefixes;
}

/** Latin words match only from their start: "aku" is not a part of "sakura" for a learner. */
function listSuffixes(word: string): string[] {
  if (isLatinTerm(word)) return [word];
  const characters = [...word];
  return characters.map((_, index) => characters.slice(index).join(''));
}

function listSubstrings(terms: string[]): string[] {
  const words = new Set(terms.flatMap((term) => term.match(WORD) ?? []));
  return [...words]
    .flatMap(listSuffixes)
    .flatMap((suffix) => [suffix, ...listShortPrefixes(suffix)]);
}

/**
 * Returns the index rows of one entry, as the best match class per fragment. Every suffix of a term
 * is a fragment, so a substring search is a prefix range scan. Every short substring is one too, so
 * the hits of a short query are adjacent in the index and already in result order.
 */
export function buildFragments(entry: Entry): Map<string, number> {
  const fragments = new Map<string, number>();
  function addFragment(text: string, matchClass: number): void {
    // No query is longer, and a B-tree row is limited to about 2,700 bytes.
    const fragment = text.slice(0, MAX_QUERY_LENGTH);
    fragments.set(fragment, Math.min(matchClass, fragments.get(fragment) ?? matchClass));
  }

  const terms = listEntryTerms(entry);
  const primaryTerms = listEntryTerms({ ...entry, meaning: splitMeaning(entry.meaning)[0] ?? '' });
  for (const term of terms) {
    addFragment(term, primaryTerms.includes(term) ? MATCH_CLASS.exact : MATCH_CLASS.equivalent);
    for (const prefix of listShortPrefixes(term)) addFragment(prefix, MATCH_CLASS.prefix);
  }
  for (const text of listSubstrings(terms)) addFragment(text, MATCH_CLASS.infix);

  const alternativeTerms = (entry.alternativeSpellings ?? [])
    .flatMap((kanji) => listEntryTerms({ ...entry, kanji }))
    .filter((term) => !terms.includes(term));
  for (const term of alternativeTerms) addFragment(term, MATCH_CLASS.alternative);
  for (const text of listSubstrings(alternativeTerms))
    addFragment(text, MATCH_CLASS.alternativePart);
  return fragments;
}
