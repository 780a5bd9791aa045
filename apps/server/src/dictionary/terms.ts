import { convertToTraditional } from '@wakaba/data';
import { buildSearchPatterns, buildSearchText, type Headword } from '@wakaba/japanese';

// The app finds a word by substrings of one delimited text. The server indexes the same terms one
// by one, so both searches follow the same rules.
const TERM_DELIMITER = '\n';

function splitTerms(text: string): string[] {
  return text.split(TERM_DELIMITER).filter((term) => term !== '');
}

export function isLatinTerm(term: string): boolean {
  return /^[a-z0-9]+$/.test(term);
}

/**
 * Lists the normalized spellings, romaji keys, dictionary forms and senses of a word. The senses are
 * also listed in Taiwan's wording, as Traditional responses show them: 計程車 for 出租车.
 */
export function listEntryTerms(word: Headword & { meaning: string }): string[] {
  const meanings = new Set([word.meaning, convertToTraditional(word.meaning)]);
  const searchTexts = [...meanings].map((meaning) =>
    buildSearchText({ ...word, meaning, note: null }),
  );
  return [...new Set(searchTexts.flatMap(splitTerms))];
}

/** `texts` match any part of a term. `lemmas`, such as 食べる for 食べた, match only a whole term. */
export function listQueryTerms(query: string): { texts: string[]; lemmas: string[] } {
  const { exact, partial } = buildSearchPatterns(query);
  return {
    texts: exact.flatMap(splitTerms),
    lemmas: partial.filter((pattern) => pattern.startsWith(TERM_DELIMITER)).flatMap(splitTerms),
  };
}
