import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle } from '../../components/layouts/GradientHeader';
import { TopBar } from '../../components/layouts/TopBar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { WordListView } from '../../components/word/WordListView';
import { useWordCount } from '../../hooks/word/useWordQueries';
import type { StackScreenProps } from '../../models/navigation';
import type { WordScope } from '../../models/word/word-query';

const SCOPE: WordScope = { kind: 'unfiled' };

export function UnfiledWordsScreen({ navigation }: StackScreenProps<'UnfiledWords'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: wordCount = 0 } = useWordCount({ scope: SCOPE });

  const header = (
    <>
      <TopBar variant="header" />
      <HeaderTitle
        title={t('wordbook.unfiled.title')}
        subtitle={t('wordbook.unfiled.subtitle', { count: wordCount })}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      accent="green"
      title={t('wordbook.unfiled.emptyTitle')}
      message={t('wordbook.unfiled.emptyMessage')}
    >
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </EmptyState>
  );

  return (
    <WordListView
      scope={SCOPE}
      header={header}
      emptyState={emptyState}
      bottomInset={insets.bottom + 16}
    />
  );
}
