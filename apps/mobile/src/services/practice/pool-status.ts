import { canBuildOptions, OPTION_COUNT } from '../../models/practice/choice-options';
import {
  isChoiceMode,
  type ChoiceMode,
  type PracticeMode,
} from '../../models/practice/practice-session';
import type { PracticeFilters } from '../../models/practice/practice-setup';
import type { Library } from '../library';
import { PRACTICE_WORD_COLUMNS, selectPool } from './practice-words';

const SAMPLE_SIZE = 30;

interface PoolStatus {
  matchCount: number;
  /** Why practice cannot start, or null when it can. */
  blocker: 'noWords' | 'tooFewWords' | 'tooFewOptions' | null;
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
  const { matchCount } = await selectPool(library.database, filters)
    .select(({ fn }) => fn.countAll<number>().as('matchCount'))
    .executeTakeFirstOrThrow();

  if (matchCount === 0) return { matchCount, blocker: 'noWords' };
  if (!isChoiceMode(mode)) return { matchCount, blocker: null };
  if (matchCount < OPTION_COUNT) return { matchCount, blocker: 'tooFewWords' };
  const canStart = await hasEnoughOptions(library, filters, mode);
  return { matchCount, blocker: canStart ? null : 'tooFewOptions' };
}
