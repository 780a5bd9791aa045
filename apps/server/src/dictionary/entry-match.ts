import { buildEntryKey } from '@wakaba/contracts';
import {
  containsKanji,
  normalizeSearchText,
  type Headword,
  type PartOfSpeech,
  type Spelling,
} from '@wakaba/japanese';
import type { Entry } from './entry';
import { isLatinTerm, listEntryTerms, listInflectionClasses } from './terms';

const KATAKANA = /\p{Script=Katakana}/u;
const AFFIX_MARK = /[~～〜]/;

/**
 * Lists the terms of `kana` read as a `pos`: as verb1, かきます includes the lemma かく. Romaji keys
 * are left out, because おばさん and おばあさん share theirs.
 */
export function listReadingTerms(kana: string, pos: PartOfSpeech): string[] {
  const terms = listEntryTerms({ kana, kanji: null, pos, meaning: '' });
  return terms.filter((term) => !isLatinTerm(term));
}

export function hasSameReading(entry: Headword, { kana }: Spelling): boolean {
  const terms = listInflectionClasses(entry).flatMap((pos) => listReadingTerms(kana, pos));
  return listReadingTerms(entry.kana, entry.pos).some((term) => terms.includes(term));
}

/** Ignores okurigana and character forms: 申し込みます and 申込む both give 申 and 込. */
function listKanji({ kanji }: Spelling): string[] {
  return [...normalizeSearchText(kanji ?? '')].filter(containsKanji);
}

function includesAllKanji(spelling: Spelling, other: Spelling): boolean {
  return listKanji(other).every((kanji) => listKanji(spelling).includes(kanji));
}

export function hasKanji(spelling: Spelling): boolean {
  return containsKanji(spelling.kanji ?? '');
}

/** 気付く and 気づく are compatible. 以外 and 意外 are not, and neither are 橋 and はし. */
function hasCompatibleKanji(left: Spelling, right: Spelling): boolean {
  return (
    hasKanji(left) === hasKanji(right) &&
    (includesAllKanji(left, right) || includesAllKanji(right, left))
  );
}

export function isSameWord(entry: Headword, spelling: Spelling): boolean {
  return hasCompatibleKanji(entry, spelling) && hasSameReading(entry, spelling);
}

function hasAlternativeSpelling(
  { kana, alternativeSpellings = [] }: Entry,
  spelling: Spelling,
): boolean {
  return alternativeSpellings.some((kanji) => hasCompatibleKanji({ kana, kanji }, spelling));
}

/** For an unlisted spelling of an entry written in kana, the meaning is the only evidence. */
function isKanaEntryOf(entry: Entry, spelling: Spelling): boolean {
  return !hasKanji(entry) && listKanji(spelling).some((kanji) => entry.meaning.includes(kanji));
}

/** A reading ignores what tells くらす from クラス, and ～はい from はい. */
function hasSameNotation(left: Spelling, right: Spelling): boolean {
  return [KATAKANA, AFFIX_MARK].every((mark) => mark.test(left.kana) === mark.test(right.kana));
}

/**
 * Kana alone selects an entry with kanji only when no other word has that reading: たべる selects
 * 食べる, and はし selects neither 橋 nor 箸.
 */
function selectEntryByKana<Candidate extends Entry>(homophones: Candidate[], spelling: Spelling) {
  const candidates = homophones.filter((entry) => hasSameNotation(entry, spelling));
  const [mostCommon] = candidates;
  if (!mostCommon) return homophones.length === 1 ? homophones[0] : undefined;
  const wordCount = new Set(candidates.map((entry) => listKanji(entry).join(''))).size;
  return wordCount === 1 || !hasKanji(mostCommon) ? mostCommon : undefined;
}

/** Selects the entry that a learner's `spelling` names. `homophones` are most common first. */
export function selectEntry<Candidate extends Entry>(
  homophones: Candidate[],
  spelling: Spelling,
): Candidate | undefined {
  const exactEntry = homophones.find((entry) => buildEntryKey(entry) === buildEntryKey(spelling));
  if (exactEntry) return exactEntry;
  if (!hasKanji(spelling)) return selectEntryByKana(homophones, spelling);
  const matches = [
    ...homophones.filter((entry) => hasCompatibleKanji(entry, spelling)),
    ...homophones.filter((entry) => hasAlternativeSpelling(entry, spelling)),
  ];
  return (
    matches.find((entry) => entry.kana === spelling.kana) ??
    matches.find((entry) => hasSameNotation(entry, spelling)) ??
    matches[0] ??
    homophones.find((entry) => isKanaEntryOf(entry, spelling))
  );
}
