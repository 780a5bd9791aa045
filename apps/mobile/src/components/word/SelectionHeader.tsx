import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WordSelection } from '../../hooks/word/useWordSelection';
import { TopBar } from '../layouts/TopBar';
import { SelectAllButton } from './SelectAllButton';

export function SelectionHeader({ selection }: { selection: WordSelection }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
      <TopBar
        title={t('word.selection.title', { count: selection.selectedIds?.size ?? 0 })}
        leadingAction="close"
        onLeadingPress={selection.exitSelection}
        actions={<SelectAllButton selection={selection} />}
      />
    </View>
  );
}
