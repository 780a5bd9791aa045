import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle } from '../../components/layouts/GradientHeader';
import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { TopBar } from '../../components/layouts/TopBar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { WordListView } from '../../components/word/WordListView';
import { WordbookMenu } from '../../components/wordbook/WordbookMenu';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useWordbookDetail } from '../../hooks/wordbook/useWordbookQueries';
import type { StackScreenProps } from '../../models/navigation';
import { calculateAccuracy, formatPercentage } from '../../models/word/accuracy';
import { calculateMasteredRatio } from '../../models/wordbook/wordbook';

export function WordbookScreen({ navigation, route }: StackScreenProps<'Wordbook'>) {
  const { t } = useTranslation();
  const { wordbookId } = route.params;
  const insets = useSafeAreaInsets();
  const detailQuery = useWordbookDetail(wordbookId);
  const menu = useDisclosure();
  const isNarrowScreen = useIsNarrowScreen();

  const wordbook = detailQuery.data;
  if (!wordbook) {
    return <RecordFallbackScreen query={detailQuery} deletedTitle={t('wordbook.deleted')} />;
  }

  const libraryPicker = {
    label: t('wordbook.addFromLibrary.title'),
    onPress: () => navigation.navigate('AddFromLibrary', { wordbookId }),
  };

  function startPractice() {
    navigation.popTo('Tabs', { screen: 'PracticeSetup', params: { wordbookId } });
  }

  const summaryText = [
    t('wordbook.wordCount', { count: wordbook.wordCount }),
    t('wordbook.accuracy', { percentage: formatPercentage(calculateAccuracy(wordbook)) }),
  ].join(' · ');
  const masteredText = t('wordbook.mastered', {
    percentage: formatPercentage(calculateMasteredRatio(wordbook)),
  });

  const header = (
    <>
      <TopBar
        variant="header"
        actions={
          <>
            {wordbook.wordCount > 0 && (
              <IconButton variant="header" icon="duplicate-outline" {...libraryPicker} />
            )}
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={t('wordbook.menu.open', { name: wordbook.name })}
              onPress={menu.open}
            />
          </>
        }
      />
      <HeaderTitle
        title={wordbook.name}
        subtitle={[summaryText, masteredText].join(isNarrowScreen ? '\n' : ' · ')}
        actions={
          wordbook.wordCount > 0 && (
            <Button
              size="small"
              variant="secondary"
              icon="flash"
              label={t('wordbook.practice')}
              onPress={startPractice}
            />
          )
        }
      />
    </>
  );

  const emptyState = (
    <EmptyState
      icon="bookmark"
      accent={wordbook.color}
      title={t('wordbook.noWordsTitle')}
      message={t('wordbook.noWordsMessage')}
    >
      <Button
        icon="add"
        label={t('word.form.addTitle')}
        onPress={() => navigation.navigate('AddWord', { wordbookId })}
      />
      <Button variant="secondary" icon="duplicate-outline" {...libraryPicker} />
    </EmptyState>
  );

  return (
    <>
      <WordListView
        scope={{ kind: 'inWordbook', wordbookId }}
        header={header}
        emptyState={emptyState}
        bottomInset={insets.bottom + 16}
      />
      <WordbookMenu {...menu.props} wordbook={wordbook} onRemoved={navigation.goBack} />
    </>
  );
}
