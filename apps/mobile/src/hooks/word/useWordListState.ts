import { useCallback, useState } from 'react';

import type { WordFilter, WordScope, WordSort } from '../../models/word/word-query';
import { calculateWindowOffset } from '../../models/word/word-window';
import { useSettingsStore } from '../../stores/settings-store';
import { useWordCount, useWordWindow } from './useWordQueries';

/** Starts at the default sort, and returns to it whenever that setting changes. */
function useWordSort() {
  const sortKey = useSettingsStore((settings) => settings.sortKey);
  const sortDir = useSettingsStore((settings) => settings.sortDir);
  const [defaultSort, setDefaultSort] = useState<WordSort>({ sortKey, sortDir });
  const [sort, setSort] = useState(defaultSort);

  if (defaultSort.sortKey !== sortKey || defaultSort.sortDir !== sortDir) {
    setDefaultSort({ sortKey, sortDir });
    setSort({ sortKey, sortDir });
  }
  return [sort, setSort] as const;
}

/** The search, filters, sort and rows of one word list. */
export function useWordListState(scope: WordScope) {
  const [conditions, setConditions] = useState<Required<Omit<WordFilter, 'scope'>>>({
    searchQuery: '',
    stars: [],
    partsOfSpeech: [],
  });
  const [sort, setSort] = useWordSort();
  const [areMeaningsHidden, setAreMeaningsHidden] = useState(false);
  const [windowOffset, setWindowOffset] = useState(0);
  const filter = { scope, ...conditions };

  return {
    filter,
    updateFilter: (changes: Partial<typeof conditions>) =>
      setConditions((current) => ({ ...current, ...changes })),
    sort,
    setSort,
    areMeaningsHidden,
    setAreMeaningsHidden,
    windowQuery: useWordWindow(filter, sort, windowOffset),
    setFirstVisibleIndex: useCallback(
      (index: number) => setWindowOffset(calculateWindowOffset(index)),
      [],
    ),
    /** The number of words in `scope` before search and filters; undefined while loading. */
    scopeWordCount: useWordCount({ scope }).data,
  };
}

export type WordListState = ReturnType<typeof useWordListState>;
