import fc from 'fast-check';
import { createRandom } from '@wakaba/dev/library/random';

import type { PracticeWord } from '../src/models/practice/practice-session';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

/** Repeatable replacements for `Math.random`. */
export const randomSourceArbitrary = fc.integer({ min: 1, max: 1_000_000 }).map((seed) => {
  const { drawInteger } = createRandom(seed);
  return () => drawInteger(10_000) / 10_000;
});

export function buildPracticeWord(
  kana: string,
  meaning: string,
  overrides: Partial<PracticeWord> = {},
): PracticeWord {
  return {
    id: `${kana}:${meaning}`,
    kana,
    kanji: null,
    meaning,
    pos: 'noun',
    stars: 3,
    ...overrides,
  };
}

/** Words that have no kana and no meaning in common. */
export function buildDistinctWords(wordCount: number): PracticeWord[] {
  return Array.from({ length: wordCount }, (_, index) =>
    buildPracticeWord(
      String(index).replace(/\d/g, (digit) => 'あいうえおかきくけこ'[digit]),
      `释义${index}`,
    ),
  );
}
