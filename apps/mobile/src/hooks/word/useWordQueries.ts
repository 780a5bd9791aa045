import { keepPreviousData } from '@tanstack/react-query';

import type { WordFilter, WordSort } from '../../models/word/word-query';
import { countWords, readWordWindow } from '../../services/word/word-list';
import { findWord } from '../../services/word/words';
import { useLibraryQuery } from '../useLibrary';

/** The data is null when the word has been deleted. */
export function useWord(wordId: string) {
  return useLibraryQuery(['word', wordId], (library) => findWord(library, wordId));
}

export function useWordCount(filter: WordFilter = {}) {
  return useLibraryQuery(['wordCount', filter], (library) => countWords(library, filter));
}

/** Earlier windows are not cached, because one could show a word that has since been deleted. */
export function useWordWindow(filter: WordFilter, sort: WordSort, offset = 0) {
  return useLibraryQuery(
    ['wordWindow', filter, sort, offset],
    (library) => readWordWindow(library, filter, sort, offset),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
