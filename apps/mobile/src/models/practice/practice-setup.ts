import { PARTS_OF_SPEECH } from '@wakaba/japanese';
import { z } from 'zod';

import { STAR_LEVELS } from '../word/word';
import { CHOICE_MODES, PRACTICE_MODES } from './practice-session';

export const MIN_ROUND_COUNT = 5;
export const MAX_ROUND_COUNT = 200;
const DEFAULT_ROUND_COUNT = 20;

export const roundCountSchema = z.int().min(MIN_ROUND_COUNT).max(MAX_ROUND_COUNT);

export const ACCURACY_BANDS = ['low', 'middle', 'high', 'neverPracticed'] as const;
export type AccuracyBand = (typeof ACCURACY_BANDS)[number];

const filtersSchema = z.object({
  wordbookIds: z.array(z.string()).catch([]),
  lessonIds: z.array(z.string()).catch([]),
  stars: z.array(z.literal(STAR_LEVELS)).catch([]),
  accuracyBands: z.array(z.enum(ACCURACY_BANDS)).catch([]),
  partsOfSpeech: z.array(z.enum(PARTS_OF_SPEECH)).catch([]),
});

/** A word must match one value of every filter. An empty filter matches all words. */
export type PracticeFilters = z.infer<typeof filtersSchema>;

export const EMPTY_FILTERS = filtersSchema.parse({});

const setupSchema = z.object({
  mode: z.enum(PRACTICE_MODES).catch('A'),
  /** The direction that mode B returns to after another mode was selected. */
  choiceMode: z.enum(CHOICE_MODES).catch('B_zhToKana'),
  roundCount: roundCountSchema.catch(DEFAULT_ROUND_COUNT),
  filters: filtersSchema.catch(EMPTY_FILTERS),
});
export type PracticeSetup = z.infer<typeof setupSchema>;

/** Each invalid field of `storedValue` falls back to its own default. */
export function parsePracticeSetup(storedValue: unknown): PracticeSetup {
  return setupSchema.catch(() => setupSchema.parse({})).parse(storedValue);
}

export function hasActiveFilter(filters: PracticeFilters): boolean {
  return Object.values(filters).some((values) => values.length > 0);
}

export function omitDeletedWordbooks(
  setup: PracticeSetup,
  wordbooks: readonly { id: string }[],
): PracticeSetup {
  const wordbookIds = setup.filters.wordbookIds.filter((wordbookId) =>
    wordbooks.some(({ id }) => id === wordbookId),
  );
  return { ...setup, filters: { ...setup.filters, wordbookIds } };
}
