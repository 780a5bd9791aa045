import { getSpokenText, normalizeAnswer, splitMeaning } from '@wakaba/japanese';

import type { PracticeWord } from './practice-session';
import { hasCommonReading, listReadings } from './word-overlap';

export interface KanaHint {
  /** Empty when `kanaCount` alone identifies the word. */
  prefix: string;
  kanaCount: number | null;
}

/** Returns the shortest prefix of `kana` that starts none of `readings`, or else all of `kana`. */
function findDistinctPrefix(kana: string, readings: string[]): string {
  for (let length = 0; length < kana.length; length += 1) {
    const prefix = kana.slice(0, length);
    if (!readings.some((reading) => reading.startsWith(normalizeAnswer(prefix)))) return prefix;
  }
  return kana;
}

/**
 * Distinguishes `word` from its `synonyms`: き for 切符 beside チケット. Where the prefix would be
 * the whole answer (はは beside ははおや), the kana count excludes the synonyms of other lengths.
 */
export function buildKanaHint(word: PracticeWord, synonyms: PracticeWord[]): KanaHint | null {
  const otherReadings = synonyms
    .filter((synonym) => !hasCommonReading(word, synonym))
    .flatMap(listReadings);
  if (otherReadings.length === 0) return null;

  const kana = getSpokenText(word.kana);
  const kanaCount = normalizeAnswer(kana).length;
  const prefix = findDistinctPrefix(kana, otherReadings);
  if (normalizeAnswer(prefix).length < kanaCount) return { prefix, kanaCount: null };

  const sameLengthReadings = otherReadings.filter((reading) => reading.length === kanaCount);
  return { prefix: findDistinctPrefix(kana, sameLengthReadings), kanaCount };
}

/** Lists the synonyms that neither the prompt nor a hint excludes: 暑い for 熱い, both 热. */
export function listEquivalentWords(word: PracticeWord, synonyms: PracticeWord[]): PracticeWord[] {
  const promptSenses = splitMeaning(word.meaning);
  return synonyms.filter(
    (synonym) =>
      hasCommonReading(word, synonym) &&
      promptSenses.every((sense) => splitMeaning(synonym.meaning).includes(sense)),
  );
}
