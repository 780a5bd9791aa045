import { isPlainText, removePunctuation } from './characters';
import { listDictionaryForms, type DictionaryForm } from './deinflection';
import { listSpellings, PARTS_OF_SPEECH, type Headword } from './headword';
import { findLemma } from './lemma';
import { splitMeaning } from './meaning';
import { normalizeKana, normalizeSearchText } from './normalization';
import { listVariants, removeBracketedParts } from './notation';
import { convertRomajiToHiragana, isRomaji } from './romaji-input';
import { buildQueryRomajiKey, buildRomajiKey } from './romaji-key';
import { listDistinctTexts } from './strings';

type SearchPatterns = {
  /** A word is an exact match when its search text contains any of these. */
  exact: string[];
  /** A word matches when its search text contains any of these. Every exact match does. */
  partial: string[];
};

/** `normalizeSearchText` turns line breaks into spaces, so no term or query contains one. */
const FIELD_DELIMITER = '\n';
/** The start of a range of control characters, which cannot be typed into a query. */
const FIRST_POS_TAG_CODE = 0x10;

function joinTerms(terms: string[]): string {
  return FIELD_DELIMITER + terms.join(FIELD_DELIMITER) + FIELD_DELIMITER;
}

/** The `pos` tag keeps きって, a form of 切る (verb1), from matching 着る (verb2). */
function buildLemmaTerm({ text, pos }: DictionaryForm): string {
  const tag = String.fromCharCode(FIRST_POS_TAG_CODE + PARTS_OF_SPEECH.indexOf(pos));
  return normalizeSearchText(text) + tag;
}

/** Returns the text in which the patterns of `buildSearchPatterns` are looked up as substrings. */
export function buildSearchText(word: Headword & { meaning: string; note: string | null }): string {
  const terms = listVariants(word.kana).map(buildRomajiKey);
  for (const spelling of listSpellings(word)) {
    terms.push(normalizeSearchText(spelling));
    if (isPlainText(spelling)) continue;
    for (const variant of listVariants(spelling)) {
      terms.push(removePunctuation(normalizeSearchText(variant)));
    }
  }
  const lemma = findLemma(word);
  for (const text of lemma ? listSpellings(lemma) : []) {
    terms.push(buildLemmaTerm({ text, pos: word.pos }));
  }
  for (const sense of splitMeaning(word.meaning)) terms.push(sense, removeBracketedParts(sense));
  terms.push(normalizeSearchText(word.meaning));
  // The note has no closing delimiter, so it never makes an exact match.
  return joinTerms(listDistinctTexts(terms)) + (word.note ? normalizeSearchText(word.note) : '');
}

/** Returns literal substrings, not LIKE patterns. A blank `query` gives empty arrays. */
export function buildSearchPatterns(query: string): SearchPatterns {
  const text = normalizeSearchText(query);
  // ～さん also finds さん, and 你好！ finds 你好.
  const bareText = text.replace(/^~|[~。!?]$/g, '');
  const terms = listDistinctTexts([text, bareText, buildQueryRomajiKey(query) ?? '']);

  const kanaQuery = isRomaji(query) ? convertRomajiToHiragana(query) : normalizeKana(query);
  const lemmaTerms = listDictionaryForms(removePunctuation(kanaQuery)).map(buildLemmaTerm);
  return {
    exact: terms.map((term) => joinTerms([term])),
    partial: [...terms, ...lemmaTerms.map((term) => joinTerms([term]))],
  };
}
