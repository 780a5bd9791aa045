import type { Headword } from '@wakaba/japanese';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useExampleSentences } from '../../hooks/dictionary/useDictionaryQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { FAILURE_ICONS } from '../dictionary/failure-icons';
import { Card, CardTitle } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CardNotice } from './CardNotice';
import { ExampleRow } from './ExampleRow';

const COLLAPSED_EXAMPLE_COUNT = 2;

function ExamplesLoading() {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center justify-center gap-2.5 rounded-control bg-background">
      <ActivityIndicator color={useTheme().colors.primary} />
      <Text color="muted">{t('wordDetail.examples.loading')}</Text>
    </View>
  );
}

export function ExamplesCard({ word, onEdit }: { word: Headword; onEdit: () => void }) {
  const { t } = useTranslation();
  const { examples, failure, refetch } = useExampleSentences(word);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderContent() {
    if (failure) {
      return (
        <CardNotice
          {...FAILURE_ICONS[failure]}
          label={t(`wordDetail.examples.failures.${failure}.title`)}
          description={t(`wordDetail.examples.failures.${failure}.message`)}
          action={
            failure === 'offline' ? undefined : { label: t('common.retry'), onPress: refetch }
          }
        />
      );
    }
    if (!examples) return <ExamplesLoading />;
    if (examples.length === 0) {
      return (
        <CardNotice
          icon="chatbubble-ellipses"
          label={t('wordDetail.examples.emptyTitle')}
          description={t('wordDetail.examples.emptyMessage')}
          action={{ label: t('wordDetail.examples.writeNote'), onPress: onEdit }}
        />
      );
    }
    const shownExamples = isExpanded ? examples : examples.slice(0, COLLAPSED_EXAMPLE_COUNT);
    return shownExamples.map((example, index) => (
      <ExampleRow key={index} example={example} word={word} />
    ));
  }

  return (
    <Card>
      <CardTitle title={t('wordDetail.examples.title')}>
        {examples && examples.length > COLLAPSED_EXAMPLE_COUNT && (
          <TextButton
            label={
              isExpanded
                ? t('common.collapse')
                : t('wordDetail.examples.showAll', { count: examples.length })
            }
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </CardTitle>
      <View className="gap-2">{renderContent()}</View>
    </Card>
  );
}
