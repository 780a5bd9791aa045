import { canBuildOptions, OPTION_COUNT } from '../../models/practice/choice-options';
import {
  isChoiceMode,
  type ChoiceMode,
  type PracticeMode,
} from '../../models/practice/practice-session';
import { EMPTY_FILTERS, type PracticeFilters } from '../../models/practice/practice-setup';
import type { Library } from '../library';
import { PRACTICE_WORD_COLUMNS, selectPool } from './practice-words';

const SAMPLE_SIZE = 30;

/** Why practice cannot start. */
export type PoolBlocker = 'noWords' | 'lessonsNotImported' | 'tooFewWords' | 'tooFewOptions';

interface PoolStatus {
  matchCount: number;
  blocker: PoolBlocker | null;
}

async function countMatches({ database }: Library, filters: PracticeFilters): Promise<number> {
  const { matchCount } = await selectPool(database, filters)
    .select(({ fn }) => fn.countAll<number>().as('matchCount'))
    .executeTakeFirstOrThrow();
  return matchCount;
}

async function areLessonsMissing(library: Library, lessonIds: string[]): Promise<boolean> {
  if (lessonIds.length === 0) return false;
  return (await countMatches(library, { ...EMPTY_FILTERS, lessonIds })) === 0;
}

/** Reads the whole pool only when its first 30 words cannot supply one another's distractors. */
async function hasEnoughOptions({ database }: Library, filters: PracticeFilters, mode: ChoiceMode) {
  const poolQuery = selectPool(database, filters).select(PRACTICE_WORD_COLUMNS);
  for (const query of [poolQuery.limit(SAMPLE_SIZE), poolQuery]) {
    const words = await query.execute();
    const sample = words.slice(0, SAMPLE_SIZE);
    if (sample.every((word) => canBuildOptions(word, words, mode))) return true;
  }
  return false;
}

export async function getPoolStatus(
  library: Library,
  filters: PracticeFilters,
  mode: PracticeMode,
): Promise<PoolStatus> {
  const matchCount = await countMatches(library, filters);
  if (matchCount === 0) {
    const needsImport = await areLessonsMissing(library, filters.lessonIds);
    return { matchCount, blocker: needsImport ? 'lessonsNotImported' : 'noWords' };
  }
  if (!isChoiceMode(mode)) return { matchCount, blocker: null };
  if (matchCount < OPTION_COUNT) return { matchCount, blocker: 'tooFewWords' };
  const canStart = await hasEnoughOptions(library, filters, mode);
  return { matchCount, blocker: canStart ? null : 'tooFewOptions' };
}
