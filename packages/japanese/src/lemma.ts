import { isPlainText, removePunctuation } from './characters';
import type { Headword, PartOfSpeech, Spelling } from './headword';
import { getPrimaryVariant } from './notation';
import { findParadigm, getParadigms } from './paradigms';

type Lemma = Spelling & { isFromMasuForm: boolean };

/** Returns null when `text` is not a ます form of class `pos`: はげます has no godan stem. */
function convertMasuForm(text: string, pos: PartOfSpeech): string | null {
  if (!text.endsWith('ます')) return null;
  for (const paradigm of getParadigms()) {
    const { masu } = paradigm.endings;
    if (paradigm.pos !== pos || !masu || !text.endsWith(masu)) continue;
    const candidate = text.slice(0, -masu.length) + paradigm.dictionaryEnding;
    if (paradigm.pattern.test(candidate)) return candidate;
  }
  return null;
}

/** Completes 勉強 to 勉強する. A misfiled 食べる or 書く is left as it is, and fits no paradigm. */
function appendSuru({ kana, kanji }: Spelling): Spelling {
  if (/[うくぐすつぬぶむ]$/.test(kanji ?? '')) return { kana, kanji };
  const append = (text: string) => (/(る|ます)$/.test(text) ? text : `${text}する`);
  return { kana: append(kana), kanji: kanji && append(kanji) };
}

/** Shortens 静かな to 静か. The な of こんな belongs to the word. */
function removeAttributiveEnding({ kana, kanji }: Spelling): Spelling {
  if (!/[^ん]な$/.test(kanji ?? kana)) return { kana, kanji };
  return { kana: kana.replace(/な$/, ''), kanji: kanji && kanji.slice(0, -1) };
}

/** Keeps the ~ of a suffix such as ～すぎる. */
function removeNotation(text: string): string {
  if (isPlainText(text)) return text;
  return getPrimaryVariant(text).split('~').map(removePunctuation).join('~').replace(/~$/, '');
}

/**
 * Returns the dictionary form of a verb or adjective as a learner may have entered it (書きます,
 * 勉強, きれい［な］), or null when `headword` does not inflect or its ending does not fit its `pos`.
 */
export function findLemma(headword: Headword): Lemma | null {
  const { pos } = headword;
  if (!getParadigms().some((paradigm) => paradigm.pos === pos)) return null;

  const kana = removeNotation(headword.kana);
  const kanji = removeNotation(headword.kanji ?? '') || null;
  const plainKana = convertMasuForm(kana, pos);
  // 買い増す (かいます) is a dictionary form, which only its kanji shows.
  if (plainKana && !kanji?.endsWith('増す')) {
    return { kana: plainKana, kanji: kanji && convertMasuForm(kanji, pos), isFromMasuForm: true };
  }

  let spelling = { kana, kanji };
  if (pos === 'verb3') spelling = appendSuru(spelling);
  if (pos === 'na-adj') spelling = removeAttributiveEnding(spelling);
  return findParadigm(spelling.kana, pos) ? { ...spelling, isFromMasuForm: false } : null;
}
