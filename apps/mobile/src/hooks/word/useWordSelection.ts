import { useCallback, useState } from 'react';

import type { WordFilter } from '../../models/word/word-query';
import { listWordIds } from '../../services/word/word-list';
import { useLibraryQuery } from '../useLibrary';

/** Multi-select over the words that match `filter`. `selectedIds` is null outside multi-select. */
export function useWordSelection(
  filter: WordFilter,
  initialIds: ReadonlySet<string> | null = null,
) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  // The list holds only the words near its viewport, so the ids have a query of their own.
  const { data: matchIds = [] } = useLibraryQuery(
    ['wordIds', filter],
    (library) => listWordIds(library, filter),
    { enabled: selectedIds !== null, gcTime: 0 },
  );
  const hasMatches = matchIds.length > 0;
  const areAllMatchesSelected = hasMatches && matchIds.every((id) => selectedIds?.has(id));

  const toggleWord = useCallback((wordId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(wordId)) nextIds.add(wordId);
      return nextIds;
    });
  }, []);

  /** Words that were selected under an earlier `filter` stay selected. */
  function toggleAllMatches() {
    const nextIds = new Set(selectedIds);
    for (const id of matchIds) {
      if (areAllMatchesSelected) nextIds.delete(id);
      else nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    hasMatches,
    areAllMatchesSelected,
    toggleWord,
    toggleAllMatches,
    exitSelection: () => setSelectedIds(null),
  };
}

export type WordSelection = ReturnType<typeof useWordSelection>;
