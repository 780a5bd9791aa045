import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { calculateAccuracy, formatPercentage } from '../../models/word/accuracy';
import { countDaysUntilReview, getLearningStage } from '../../models/word/review-status';
import type { Word } from '../../models/word/word';
import { Badge } from '../ui/Badge';
import { Card, CardTitle } from '../ui/Card';
import { Text } from '../ui/Text';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label} ${value}`} className="flex-1 items-center">
      <Text isBold size="headword" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function ProgressCard({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { clock } = useServices();

  function describeNextReview(): string {
    if (word.dueAt === null) return '—';
    const dayCount = countDaysUntilReview(word.dueAt, clock.getTime());
    if (dayCount === 0) return t('common.date.today');
    if (dayCount === 1) return t('wordDetail.progress.tomorrow');
    return t('wordDetail.progress.daysLater', { count: dayCount });
  }

  return (
    <Card>
      <CardTitle title={t('wordDetail.progress.title')}>
        <Badge label={t(`wordDetail.progress.stages.${getLearningStage(word)}`)} />
      </CardTitle>
      <View className="flex-row">
        <Figure
          label={t('wordDetail.progress.accuracy')}
          value={formatPercentage(calculateAccuracy(word))}
        />
        <Figure
          label={t('wordDetail.progress.attempts')}
          value={t('wordDetail.progress.attemptCount', { count: word.attemptCount })}
        />
        <Figure label={t('wordDetail.progress.nextReview')} value={describeNextReview()} />
      </View>
    </Card>
  );
}
