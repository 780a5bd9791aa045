import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { WordFilter } from '../../models/word/word-query';
import { listWordIds } from '../../services/word/word-list';
import { useLibrary } from '../useLibrary';

/** Multi-select over the words that match `filter`. `selectedIds` is null outside multi-select. */
export function useWordSelection(
  filter: WordFilter,
  initialIds: ReadonlySet<string> | null = null,
) {
  const library = useLibrary();
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const toggleWord = useCallback((wordId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(wordId)) nextIds.add(wordId);
      return nextIds;
    });
  }, []);

  // Reads the ids from the database, because the list holds only the pages loaded so far.
  const { mutate: selectAllMatches } = useMutation({
    mutationFn: () => listWordIds(library, filter),
    onSuccess: (wordIds) =>
      setSelectedIds((currentIds) => new Set([...(currentIds ?? []), ...wordIds])),
  });

  return {
    selectedIds,
    toggleWord,
    selectAllMatches,
    deselectAll: () => setSelectedIds(new Set()),
    exitSelection: () => setSelectedIds(null),
  };
}

export type WordSelection = ReturnType<typeof useWordSelection>;
