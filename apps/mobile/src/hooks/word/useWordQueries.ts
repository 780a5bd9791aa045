import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import type { WordFilter, WordListItem, WordSort } from '../../models/word/word-query';
import { countWords, listWords, WORD_PAGE_SIZE } from '../../services/word/word-list';
import { findWord } from '../../services/word/words';
import { LIBRARY_QUERY_KEY, useLibrary, useLibraryQuery } from '../useLibrary';

/** The data is null when the word has been deleted. */
export function useWord(wordId: string) {
  return useLibraryQuery(['word', wordId], (library) => findWord(library, wordId));
}

export function useWordCount(filter: WordFilter = {}) {
  return useLibraryQuery(['wordCount', filter], (library) => countWords(library, filter));
}

function flattenPages({ pages }: InfiniteData<WordListItem[]>): WordListItem[] {
  return pages.flat();
}

export function useWordPages(filter: WordFilter, sort: WordSort) {
  const library = useLibrary();
  return useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, 'wordPages', filter, sort],
    queryFn: ({ pageParam: offset }) => listWords(library, filter, sort, offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === WORD_PAGE_SIZE ? offset + WORD_PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
