import { keepPreviousData } from '@tanstack/react-query';

import type { PracticeWord } from '../../models/practice/practice-session';
import type { PracticeSetup } from '../../models/practice/practice-setup';
import { getReviewStatus } from '../../services/practice/due-words';
import { getPoolStatus } from '../../services/practice/pool-status';
import { countTodayAnswers } from '../../services/practice/practice-answers';
import { listSynonyms, listWordsByIds } from '../../services/practice/practice-words';
import { useLibraryQuery } from '../useLibrary';

export function usePoolStatus({ filters, mode }: PracticeSetup) {
  return useLibraryQuery(
    ['poolStatus', filters, mode],
    (library) => getPoolStatus(library, filters, mode),
    { placeholderData: keepPreviousData },
  );
}

export function useReviewStatus() {
  return useLibraryQuery(['reviewStatus'], getReviewStatus);
}

export function useTodayAnswerCount() {
  return useLibraryQuery(['todayAnswerCount'], countTodayAnswers);
}

export function useSynonyms(word: PracticeWord) {
  return useLibraryQuery(['synonyms', word], (library) => listSynonyms(library, word));
}

export function useWordsByIds(wordIds: string[]) {
  return useLibraryQuery(['wordsByIds', wordIds], (library) => listWordsByIds(library, wordIds));
}
