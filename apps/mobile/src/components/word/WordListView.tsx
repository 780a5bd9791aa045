import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useWordListState } from '../../hooks/word/useWordListState';
import { useWordSelection } from '../../hooks/word/useWordSelection';
import type { WordScope } from '../../models/word/word-query';
import { GradientHeader } from '../layouts/GradientHeader';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NoMatchState } from './NoMatchState';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { WordListToolbar } from './WordListToolbar';
import { WordRows } from './WordRows';

const ADD_BUTTON_CLEARANCE = 68;

interface WordListViewProps {
  scope: WordScope;
  /** The content of the gradient header. */
  header: ReactNode;
  /** Shown when `scope` has no words at all. */
  emptyState: ReactNode;
  /** The height at the bottom of the screen that is covered by the tab bar or the home bar. */
  bottomInset: number;
  onSelectionModeChange?: (isSelecting: boolean) => void;
}

/** The Word List, with search, sorts, filters and multi-select, for any part of the library. */
export function WordListView({
  scope,
  header,
  emptyState,
  bottomInset,
  onSelectionModeChange,
}: WordListViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useWordListState(scope);
  const selection = useWordSelection(list.filter);
  const { selectedIds, exitSelection } = selection;
  const isSelecting = selectedIds !== null;
  const hasNoMatch = list.windowQuery.data?.matchCount === 0;
  const wordbookId = scope.kind === 'inWordbook' ? scope.wordbookId : undefined;

  useBackButton(useIsFocused() && isSelecting, exitSelection);
  useLayoutEffect(() => onSelectionModeChange?.(isSelecting), [isSelecting, onSelectionModeChange]);

  if (list.scopeWordCount === 0 && !isSelecting) {
    return (
      <View className="flex-1 bg-background">
        <GradientHeader>{header}</GradientHeader>
        <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}>
          <Card>{emptyState}</Card>
        </ScrollView>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-background">
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <View>
          <GradientHeader>{header}</GradientHeader>
          <WordListToolbar list={list} />
        </View>
      )}
      <WordRows
        list={list}
        selection={selection}
        noMatchState={<NoMatchState list={list} wordbookId={wordbookId} />}
        paddingBottom={isSelecting ? 0 : bottomInset + ADD_BUTTON_CLEARANCE}
      />
      {isSelecting && (
        <SelectionBar wordIds={[...selectedIds]} wordbookId={wordbookId} onDone={exitSelection} />
      )}
      {!isSelecting && !hasNoMatch && (
        <View className="absolute right-4" style={{ bottom: bottomInset }}>
          <Button
            size="largeIcon"
            icon="add"
            label={t('word.form.addTitle')}
            onPress={() => navigation.navigate('AddWord', { wordbookId })}
          />
        </View>
      )}
    </View>
  );
}
