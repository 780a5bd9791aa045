import { getPrimaryAnswer, normalizeAnswer } from '@wakaba/japanese';

import type { PracticeWord } from './practice-session';
import { listReadings } from './word-overlap';

/** What a mode C prompt reveals of the reading. A hint without fields reveals nothing. */
interface KanaHint {
  prefix?: string;
  suffix?: string;
  kanaCount?: number;
}

export function matchesHint(reading: string, hint: KanaHint): boolean {
  const { prefix = '', suffix = '', kanaCount = reading.length } = hint;
  return (
    reading.startsWith(normalizeAnswer(prefix)) &&
    reading.endsWith(normalizeAnswer(suffix)) &&
    reading.length === kanaCount
  );
}

/** Lists the hints for `kana` in order of preference. Each one hides at least one kana. */
function listCandidateHints(kana: string): KanaHint[] {
  const kanaCount = kana.length;
  const hints: KanaHint[] = [{}];
  for (let length = 1; length <= kanaCount / 2; length += 1) {
    hints.push({ prefix: kana.slice(0, length) });
  }
  for (let length = 0; length < kanaCount; length += 1) {
    const prefix = kana.slice(0, length) || undefined;
    hints.push({ prefix, kanaCount });
    if (length + 1 < kanaCount) hints.push({ prefix, suffix: kana.slice(-1), kanaCount });
  }
  return hints;
}

/**
 * Returns the first hint that excludes the most `synonyms`: the prefix き for 切符 beside チケット,
 * the kana count for 勉強 beside 勉強する, and the suffix む as well for 休む beside 休み.
 */
export function buildKanaHint(word: PracticeWord, synonyms: PracticeWord[]): KanaHint {
  const wordReadings = listReadings(word);
  const otherReadings = synonyms
    .flatMap(listReadings)
    .filter((reading) => !wordReadings.includes(reading));
  const countMatches = (hint: KanaHint) =>
    otherReadings.filter((reading) => matchesHint(reading, hint)).length;

  return listCandidateHints(getPrimaryAnswer(word.kana)).reduce((bestHint, hint) =>
    countMatches(hint) < countMatches(bestHint) ? hint : bestHint,
  );
}
