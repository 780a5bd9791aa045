import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { useHaptics } from '../../hooks/useHaptics';
import type { WordListState } from '../../hooks/word/useWordListState';
import type { WordSelection } from '../../hooks/word/useWordSelection';
import type { WordListItem } from '../../models/word/word-query';
import { listWindowRows } from '../../models/word/word-window';
import { QueryFallback } from '../ui/QueryFallback';
import { MatchCount } from './MatchCount';
import { WordRow, WordRowPlaceholder } from './WordRow';

interface WordRowsProps {
  list: WordListState;
  selection: WordSelection;
  noMatchState: ReactElement;
  paddingBottom: number;
}

/** The scrolling rows. Every callback given to a row is stable, so an unchanged row is skipped. */
export function WordRows({ list, selection, noMatchState, paddingBottom }: WordRowsProps) {
  const { filter, sort, areMeaningsHidden, windowQuery, setFirstVisibleIndex } = list;
  const { selectedIds, toggleWord } = selection;
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const listRef = useRef<FlashListRef<WordListItem | null>>(null);
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  if (!areMeaningsHidden && revealedIds.length > 0) setRevealedIds([]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFirstVisibleIndex(0);
  }, [filter.searchQuery, filter.stars, filter.partsOfSpeech, sort, setFirstVisibleIndex]);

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

  function renderRow({ item: word }: { item: WordListItem | null }) {
    if (!word) return <WordRowPlaceholder />;
    const isSelected = selectedIds?.has(word.id);
    const isMeaningHidden = areMeaningsHidden && !isSelected && !revealedIds.includes(word.id);
    const browseWord = isMeaningHidden ? revealMeaning : openWord;
    return (
      <WordRow
        {...word}
        isSelected={isSelected}
        isMeaningHidden={isMeaningHidden}
        isAccuracyShown={sort.sortKey === 'accuracy'}
        onPress={selectedIds ? toggleWord : browseWord}
        onLongPress={startSelection}
      />
    );
  }

  if (!windowQuery.isSuccess) return <QueryFallback query={windowQuery} />;
  return (
    <FlashList
      ref={listRef}
      testID="word-list"
      data={listWindowRows(windowQuery.data)}
      keyExtractor={(word, index) => word?.id ?? String(index)}
      renderItem={renderRow}
      ListHeaderComponent={<MatchCount wordWindow={windowQuery.data} />}
      ListEmptyComponent={noMatchState}
      onScroll={() => setFirstVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)}
      // Anchoring would keep a newly added first row hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 4, paddingBottom }}
    />
  );
}
