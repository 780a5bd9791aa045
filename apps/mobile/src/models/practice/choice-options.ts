import { getSpokenText, normalizeAnswer, splitMeaning } from '@wakaba/japanese';

import type { ChoiceMode, PracticeWord } from './practice-session';
import { iterateShuffled, shuffleItems, type RandomSource } from './shuffle';
import { areSynonyms, hasCommonReading } from './word-overlap';

export const OPTION_COUNT = 4;

export function getOptionText(word: PracticeWord, mode: ChoiceMode): string {
  return mode === 'B_zhToKana' ? word.kana : word.meaning;
}

/** Options with equal keys read the same: かき and カキ, or 很，非常 and 非常，很. */
function buildOptionKey(word: PracticeWord, mode: ChoiceMode): string {
  return mode === 'B_zhToKana'
    ? normalizeAnswer(getSpokenText(word.kana))
    : splitMeaning(word.meaning).sort().join();
}

/** Returns `answer` and the first valid distractors among `candidates`, at most four in all. */
function collectOptions(
  answer: PracticeWord,
  candidates: Iterable<PracticeWord>,
  mode: ChoiceMode,
): PracticeWord[] {
  const optionsByKey = new Map([[buildOptionKey(answer, mode), answer]]);
  for (const candidate of candidates) {
    if (areSynonyms(answer, candidate) || hasCommonReading(answer, candidate)) continue;
    const key = buildOptionKey(candidate, mode);
    if (!optionsByKey.has(key)) optionsByKey.set(key, candidate);
    if (optionsByKey.size === OPTION_COUNT) break;
  }
  return [...optionsByKey.values()];
}

function* iterateCandidates(answer: PracticeWord, pool: PracticeWord[], random: RandomSource) {
  for (const isSamePos of [true, false]) {
    const words = pool.filter(({ pos }) => (pos === answer.pos) === isSamePos);
    yield* iterateShuffled(words, random);
  }
}

export function canBuildOptions(
  answer: PracticeWord,
  pool: PracticeWord[],
  mode: ChoiceMode,
): boolean {
  return collectOptions(answer, pool, mode).length === OPTION_COUNT;
}

/** Shuffles `answer` among random distractors from `pool`, preferring its part of speech. */
export function buildOptions(
  answer: PracticeWord,
  pool: PracticeWord[],
  mode: ChoiceMode,
  random: RandomSource,
): PracticeWord[] {
  const candidates = iterateCandidates(answer, pool, random);
  return shuffleItems(collectOptions(answer, candidates, mode), random);
}
