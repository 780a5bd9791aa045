import { CONJUGATION_FORMS, type ConjugationForm } from './endings';
import type { Headword, PartOfSpeech, Spelling } from './headword';
import { findLemma } from './lemma';
import { findParadigm, replaceEnding, type Paradigm } from './paradigms';

export type Conjugation = Spelling & { form: ConjugationForm };

function inflectText(
  text: string,
  paradigm: Paradigm | undefined,
  form: ConjugationForm,
): string | null {
  const ending = paradigm?.endings[form];
  return paradigm && ending !== undefined ? replaceEnding(text, paradigm, ending) : null;
}

export function conjugateLemma({ kana, kanji }: Spelling, pos: PartOfSpeech): Conjugation[] {
  const kanaParadigm = findParadigm(kana, pos, kanji);
  if (!kanaParadigm) return [];
  // In 来る and 良い the kanji hides a part of the ending, so it has a paradigm of its own.
  const kanjiParadigm =
    kanji && !kanji.endsWith(kanaParadigm.dictionaryEnding)
      ? findParadigm(kanji, pos)
      : kanaParadigm;

  return CONJUGATION_FORMS.flatMap((form) => {
    const inflectedKana = inflectText(kana, kanaParadigm, form);
    if (inflectedKana === null) return [];
    return { form, kana: inflectedKana, kanji: kanji && inflectText(kanji, kanjiParadigm, form) };
  });
}

/** Returns null for a word that does not inflect, is in ます form, or does not fit its `pos`. */
export function conjugateWord(headword: Headword): Conjugation[] | null {
  const lemma = findLemma(headword);
  return lemma && !lemma.isFromMasuForm ? conjugateLemma(lemma, headword.pos) : null;
}
