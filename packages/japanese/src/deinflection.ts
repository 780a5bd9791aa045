import { listInflectedEndings } from './auxiliaries';
import { createLazyValue } from './cache';
import type { PartOfSpeech } from './headword';
import { findParadigm, getParadigms, type Paradigm } from './paradigms';

export type DictionaryForm = { text: string; pos: PartOfSpeech };

const getParadigmsByEnding = createLazyValue(() => {
  const paradigmsByEnding = new Map<string, Paradigm[]>();
  for (const paradigm of getParadigms()) {
    for (const ending of listInflectedEndings(paradigm)) {
      paradigmsByEnding.set(ending, [...(paradigmsByEnding.get(ending) ?? []), paradigm]);
    }
  }
  return paradigmsByEnding;
});

/**
 * Lists the words of which `text` could be an inflection, longest ending first. The ending must be
 * in hiragana. Candidates need not exist: かった gives かう, かつ and かる, so look each one up with
 * its `pos`. 勉強しました gives both 勉強する and 勉強, as verb3.
 */
export function listDictionaryForms(text: string): DictionaryForm[] {
  const candidates = new Map<string, DictionaryForm>();
  const addCandidate = (form: DictionaryForm) => candidates.set(`${form.pos} ${form.text}`, form);

  for (let index = 0; index < text.length; index++) {
    const stem = text.slice(0, index);
    for (const paradigm of getParadigmsByEnding().get(text.slice(index)) ?? []) {
      const { pos, dictionaryEnding } = paradigm;
      if (findParadigm(stem + dictionaryEnding, pos) !== paradigm) continue;
      addCandidate({ text: stem + dictionaryEnding, pos });
      if (dictionaryEnding === 'する' && stem !== '') addCandidate({ text: stem, pos });
    }
  }
  return [...candidates.values()];
}
