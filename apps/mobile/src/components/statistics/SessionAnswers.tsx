import { format } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { summarizeAnswers } from '../../models/practice/practice-results';
import { isPartialSession, type SessionDetail } from '../../models/statistics/practice-history';
import { StackScreen } from '../layouts/StackScreen';
import { ScoreSummary } from '../practice/ScoreSummary';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { AnswerRow } from './AnswerRow';
import { CardList } from './CardList';

export function SessionAnswers({ session }: { session: SessionDetail }) {
  const { mode, plannedCount, answeredCount, startedAt, answers } = session;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isWrongOnly, setIsWrongOnly] = useState(false);
  const summary = summarizeAnswers(answers, startedAt);
  const canRetry = summary.wrongWordIds.length > 0;
  const retryMutation = useStartPractice(() => ({
    source: 'words',
    mode,
    wordIds: summary.wrongWordIds,
  }));

  const header = (
    <>
      <Text size="caption" color="muted" className="text-center">
        {format(startedAt, `${t('common.date.otherYearPattern')} HH:mm`)}
      </Text>
      <ScoreSummary summary={summary} />
      {isPartialSession(session) && (
        <Banner message={t('statistics.answers.partialMessage', { plannedCount, answeredCount })} />
      )}
    </>
  );
  const filterChip = summary.wrongCount > 0 && (
    <Chip
      role="checkbox"
      label={t('statistics.answers.wrongOnly')}
      isSelected={isWrongOnly}
      onPress={() => setIsWrongOnly(!isWrongOnly)}
    />
  );
  const retryButton = canRetry && (
    <Button
      label={t('practice.results.retry')}
      isLoading={retryMutation.isPending}
      onPress={retryMutation.mutate}
    />
  );

  return (
    <StackScreen isScrollable={false} title={t(`practice.modes.${mode}`)} footer={retryButton}>
      <View className="mx-4 flex-1">
        <CardList
          header={header}
          title={t('statistics.answers.title')}
          titleAction={filterChip}
          data={isWrongOnly ? answers.filter((answer) => !answer.isCorrect) : answers}
          renderRow={(answer) => <AnswerRow answer={answer} mode={mode} />}
          paddingBottom={canRetry ? 16 : insets.bottom + 16}
        />
      </View>
    </StackScreen>
  );
}
