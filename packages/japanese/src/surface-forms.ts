import { listInflectedEndings } from './auxiliaries';
import { listDictionaryForms, type DictionaryForm } from './deinflection';
import type { PartOfSpeech } from './headword';
import { findLemma } from './lemma';
import { findParadigm, replaceEnding } from './paradigms';

/** A bare stem (the 買い of 買いに行く) is weaker evidence of the word than a form with an ending. */
export type SurfaceForm = { text: string; isBareStem: boolean };

const PHRASE_ENDING_CLASSES: PartOfSpeech[] = ['verb1', 'verb2', 'verb3', 'i-adj'];

/** The class of a phrase's last word is unknown, so every class that fits its ending is listed. */
function listPhraseLemmas(text: string): DictionaryForm[] {
  const lemmas = PHRASE_ENDING_CLASSES.map((pos) => ({ text, pos }));
  if (/(ます|ません|ました|ない|いです|[てで]いる)$/.test(text)) {
    lemmas.push(...listDictionaryForms(text).filter(({ pos }) => pos !== 'na-adj'));
  }
  if (/.(だ|です)$/.test(text)) {
    lemmas.push({ text: text.replace(/(だ|です)$/, ''), pos: 'na-adj' });
  }
  return lemmas;
}

function listWordLemmas(text: string, pos: PartOfSpeech): DictionaryForm[] {
  const lemma = findLemma({ kana: text, kanji: null, pos });
  return lemma ? [{ text: lemma.kana, pos }] : [];
}

function inflectLemma({ text, pos }: DictionaryForm): SurfaceForm[] {
  const paradigm = findParadigm(text, pos);
  if (!paradigm) return [];
  const forms = [paradigm.dictionaryEnding, ...listInflectedEndings(paradigm)].map((ending) => ({
    text: replaceEnding(text, paradigm, ending),
    isBareStem: false,
  }));
  return [
    ...forms,
    { text: replaceEnding(text, paradigm, paradigm.endings.stem), isBareStem: true },
  ];
}

/** Lists how `text`, one spelling without notation, can appear in a sentence. */
export function listSurfaceForms(text: string, pos: PartOfSpeech): SurfaceForm[] {
  const lemmas = pos === 'expression' ? listPhraseLemmas(text) : listWordLemmas(text, pos);
  const forms = [{ text, isBareStem: false }, ...lemmas.flatMap(inflectLemma)];
  // The noun of 勉強する also stands alone: 勉強をする.
  if (pos === 'verb3' && /.する$/.test(text)) {
    forms.push({ text: text.slice(0, -2), isBareStem: true });
  }
  // The ない of a pattern (あまり～ない) stands for any negative.
  if (text === 'ない') {
    forms.push({ text: pos === 'i-adj' ? 'ありません' : 'ません', isBareStem: false });
  }
  return forms;
}
