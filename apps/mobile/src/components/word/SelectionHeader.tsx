import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWordCount } from '../../hooks/word/useWordQueries';
import type { WordSelection } from '../../hooks/word/useWordSelection';
import type { WordFilter } from '../../models/word/word-query';
import { TopBar } from '../layouts/TopBar';
import { TextButton } from '../ui/TextButton';

export function SelectionHeader({
  selection,
  filter,
}: {
  selection: WordSelection;
  filter: WordFilter;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: matchCount } = useWordCount(filter);
  const selectedCount = selection.selectedIds?.size ?? 0;

  return (
    <View className="px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
      <TopBar
        title={t('word.selection.title', { count: selectedCount })}
        leadingAction="close"
        onLeadingPress={selection.exitSelection}
        actions={
          selectedCount === matchCount ? (
            <TextButton label={t('common.deselectAll')} onPress={selection.deselectAll} />
          ) : (
            <TextButton label={t('common.selectAll')} onPress={selection.selectAllMatches} />
          )
        }
      />
    </View>
  );
}
