import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration, type PracticeSummary } from '../../models/practice/practice-results';
import { calculateAccuracy } from '../../models/word/accuracy';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ResultTile } from '../ui/ResultTile';
import { AccuracyRing } from './AccuracyRing';

export function ScoreSummary({ summary }: { summary: PracticeSummary }) {
  const { attemptCount, correctCount, wrongCount, durationMs } = summary;
  const { t } = useTranslation();
  const accuracy = calculateAccuracy(summary);

  if (accuracy === null) {
    return (
      <Card>
        <EmptyState
          icon="flash"
          accent="amber"
          title={t('practice.results.noAnswersTitle')}
          message={t('practice.results.noAnswersMessage')}
        />
      </Card>
    );
  }

  return (
    <>
      <AccuracyRing accuracy={accuracy} />
      <View className="mt-1 flex-row gap-2.5">
        <ResultTile
          accent="green"
          label={t('practice.results.correct')}
          value={`${correctCount}/${attemptCount}`}
        />
        <ResultTile accent="rose" label={t('practice.results.wrong')} value={String(wrongCount)} />
        <ResultTile
          accent="blue"
          label={t('practice.results.duration')}
          value={formatDuration(durationMs)}
        />
      </View>
    </>
  );
}
