export { getPrimaryAnswer, listAcceptedAnswers, normalizeAnswer } from './answers';
export { containsKanji, isKanaText } from './characters';
export { conjugateWord, type Conjugation } from './conjugation';
export { listDictionaryForms } from './deinflection';
export { buildDuplicateKey } from './duplicate-key';
export { alignFurigana } from './furigana';
export { PARTS_OF_SPEECH, type Headword, type PartOfSpeech, type Spelling } from './headword';
export { formatRomaji } from './hepburn';
export { splitMeaning } from './meaning';
export { normalizeSearchText, normalizeWidth } from './normalization';
export {
  convertRomajiToHiragana,
  convertRomajiToKatakana,
  isRomaji,
  listRomajiReadings,
} from './romaji-input';
export { buildRomajiKey } from './romaji-key';
export { buildSearchPatterns, buildSearchText } from './search';
export { findWordInSentence, type TextRange } from './sentence-match';
export { buildSortKey } from './sort-key';
export { getSpokenText } from './spoken-text';
