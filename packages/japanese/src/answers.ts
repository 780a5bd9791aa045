import { removePunctuation } from './characters';
import { conjugateLemma } from './conjugation';
import { listSpellings, type Headword } from './headword';
import { findLemma } from './lemma';
import { normalizeKana, replaceDashes } from './normalization';
import { getPrimaryVariant, listVariants } from './notation';
import { listDistinctTexts } from './strings';

/** Ignores width, kana script, case, spaces and punctuation; voicing and kana size still count. */
export function normalizeAnswer(text: string): string {
  return removePunctuation(normalizeKana(text));
}

/** Returns the first accepted reading in its own script: ノート for ノ-ト, なん for なん／なに. */
export function getPrimaryAnswer(kana: string): string {
  return removePunctuation(replaceDashes(getPrimaryVariant(kana)));
}

/** Textbooks teach a verb as either 食べる or 食べます, so each stands for the other. */
function listCitationForms(headword: Headword): string[] {
  const lemma = findLemma(headword);
  if (!lemma) return [];
  const masuForms = conjugateLemma(lemma, headword.pos).filter(({ form }) => form === 'masu');
  return [lemma, ...masuForms].flatMap(listSpellings);
}

/** Lists every correct typed answer, each already passed through `normalizeAnswer`. */
export function listAcceptedAnswers(headword: Headword): string[] {
  const kanjiVariants = headword.kanji ? listVariants(headword.kanji) : [null];
  const citationForms = listVariants(headword.kana).flatMap((kana) =>
    kanjiVariants.flatMap((kanji) => listCitationForms({ kana, kanji, pos: headword.pos })),
  );
  const spellings = listSpellings(headword);
  return listDistinctTexts(
    [...spellings.flatMap(listVariants), ...spellings, ...citationForms].map(normalizeAnswer),
  );
}
