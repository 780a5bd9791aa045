import { sql } from 'kysely';

import { canBuildRound, createRun, type PracticeRun } from '../../models/practice/practice-run';
import { isChoiceMode, type PracticeMode } from '../../models/practice/practice-session';
import { EMPTY_FILTERS, type PracticeFilters } from '../../models/practice/practice-setup';
import { shuffleItems } from '../../models/practice/shuffle';
import type { Library } from '../library';
import { listReviewWords } from './due-words';
import {
  listWordsByIds,
  PRACTICE_WORD_COLUMNS,
  sampleDistractors,
  selectPool,
} from './practice-words';

/** Without `filters` or `distractorIds`, mode B takes its distractors from the whole library. */
export type PracticeRequest = { mode: PracticeMode } & (
  | { source: 'filters'; filters: PracticeFilters; roundCount: number }
  | { source: 'review'; roundCount: number }
  | { source: 'words'; wordIds: string[]; distractorIds?: string[] }
);

function drawWords(library: Library, request: PracticeRequest) {
  switch (request.source) {
    case 'filters':
      return selectPool(library.database, request.filters)
        .select(PRACTICE_WORD_COLUMNS)
        .orderBy(sql`random()`)
        .limit(request.roundCount)
        .execute();
    case 'review':
      return listReviewWords(library, request.roundCount);
    case 'words':
      return listWordsByIds(library, shuffleItems(request.wordIds, Math.random));
  }
}

function getFilters(request: PracticeRequest): PracticeFilters {
  return request.source === 'filters' ? request.filters : EMPTY_FILTERS;
}

/** The pool is read once, because answers and star changes alter what the filters match. */
function loadDistractorPool(library: Library, request: PracticeRequest) {
  if (request.source === 'words' && request.distractorIds) {
    return listWordsByIds(library, request.distractorIds);
  }
  return sampleDistractors(library, getFilters(request));
}

/**
 * Returns null when no word matches `request`. The run is in mode A when mode B lacks distractors
 * for one of its words. Nothing is stored until the first answer.
 */
export async function startPractice(
  library: Library,
  request: PracticeRequest,
): Promise<PracticeRun | null> {
  const { mode, source } = request;
  const words = await drawWords(library, request);
  const distractorPool = isChoiceMode(mode) ? await loadDistractorPool(library, request) : [];
  const canUseMode = words.every((word) => canBuildRound(word, distractorPool, mode));

  return createRun(
    {
      id: library.generateId(),
      mode: canUseMode ? mode : 'A',
      filters: JSON.stringify({ source, ...getFilters(request) }),
      startedAt: library.clock.getTime(),
    },
    { words, distractorPool, roundCount: source === 'filters' ? request.roundCount : words.length },
  );
}
