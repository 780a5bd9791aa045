import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { useHaptics } from '../../hooks/useHaptics';
import type { WordListState } from '../../hooks/word/useWordListState';
import type { WordSelection } from '../../hooks/word/useWordSelection';
import type { WordListItem } from '../../models/word/word-query';
import { QueryFallback } from '../ui/QueryFallback';
import { WordRow } from './WordRow';

interface WordRowsProps {
  list: WordListState;
  selection: WordSelection;
  noMatchState: ReactElement;
  paddingBottom: number;
}

/** The scrolling rows. Every callback given to a row is stable, so an unchanged row is skipped. */
export function WordRows({ list, selection, noMatchState, paddingBottom }: WordRowsProps) {
  const { filter, sort, areMeaningsHidden, pagesQuery } = list;
  const { selectedIds, toggleWord } = selection;
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const listRef = useRef<FlashListRef<WordListItem>>(null);
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  if (!areMeaningsHidden && revealedIds.length > 0) setRevealedIds([]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.searchQuery, filter.stars, filter.partsOfSpeech, sort]);

  const openWord = useCallback(
    (wordId: string) => navigation.navigate('WordDetail', { wordId }),
    [navigation],
  );
  const revealMeaning = useCallback(
    (wordId: string) => setRevealedIds((wordIds) => [...wordIds, wordId]),
    [],
  );
  const startSelection = useCallback(
    (wordId: string) => {
      playHaptic('selection');
      toggleWord(wordId);
    },
    [playHaptic, toggleWord],
  );

  function renderRow({ item: word }: { item: WordListItem }) {
    const isMeaningHidden = areMeaningsHidden && !revealedIds.includes(word.id);
    const browseWord = isMeaningHidden ? revealMeaning : openWord;
    return (
      <WordRow
        word={word}
        isSelected={selectedIds?.has(word.id)}
        isMeaningHidden={isMeaningHidden}
        isAccuracyShown={sort.sortKey === 'accuracy'}
        onPress={selectedIds ? toggleWord : browseWord}
        onLongPress={startSelection}
      />
    );
  }

  function loadNextPage() {
    if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (!pagesQuery.isSuccess) return <QueryFallback query={pagesQuery} />;
  return (
    <FlashList
      ref={listRef}
      testID="word-list"
      data={pagesQuery.data}
      keyExtractor={(word) => word.id}
      renderItem={renderRow}
      ListEmptyComponent={noMatchState}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Anchoring would keep a newly added first row hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 4, paddingBottom }}
    />
  );
}
