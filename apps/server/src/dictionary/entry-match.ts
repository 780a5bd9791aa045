import { buildEntryKey } from '@wakaba/contracts';
import {
  containsKanji,
  normalizeSearchText,
  type Headword,
  type PartOfSpeech,
  type Spelling,
} from '@wakaba/japanese';
import { isLatinTerm, listEntryTerms } from './terms';

/**
 * Lists the terms of `kana` read as a `pos`: as verb1, かきます includes the lemma かく. Romaji keys
 * are left out, because おばさん and おばあさん share theirs.
 */
export function listReadingTerms(kana: string, pos: PartOfSpeech): string[] {
  const terms = listEntryTerms({ kana, kanji: null, pos, meaning: '' });
  return terms.filter((term) => !isLatinTerm(term));
}

function hasSameReading(entry: Headword, { kana }: Spelling): boolean {
  const terms = listReadingTerms(kana, entry.pos);
  return listReadingTerms(entry.kana, entry.pos).some((term) => terms.includes(term));
}

/** Ignores okurigana and character forms: 申し込みます and 申込む both give 申込. */
function extractKanji({ kanji }: Spelling): string {
  return [...normalizeSearchText(kanji ?? '')].filter(containsKanji).join('');
}

export function isSameWord(entry: Headword, spelling: Spelling): boolean {
  return extractKanji(entry) === extractKanji(spelling) && hasSameReading(entry, spelling);
}

/**
 * Selects the entry that a learner's `spelling` names. Kana alone selects an entry with kanji only
 * when it has no homophone: たべる selects 食べる, and はし selects neither 橋 nor 箸.
 */
export function selectEntry<Candidate extends Headword>(
  candidates: Candidate[],
  spelling: Spelling,
): Candidate | undefined {
  const homophones = candidates.filter((entry) => hasSameReading(entry, spelling));
  return (
    homophones.find((entry) => buildEntryKey(entry) === buildEntryKey(spelling)) ??
    homophones.find((entry) => isSameWord(entry, spelling)) ??
    (extractKanji(spelling) === '' && homophones.length === 1 ? homophones[0] : undefined)
  );
}
