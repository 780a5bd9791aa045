import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyCounts } from '../../models/statistics/statistics';
import { Card, CardTitle } from '../ui/Card';
import { Text } from '../ui/Text';
import { AccuracyBar } from './AccuracyBar';
import { OpenPracticeButton } from './OpenPracticeButton';

/** The last entry of `days` is today. */
export function AccuracyChart({ days }: { days: DailyCounts[] }) {
  const { t } = useTranslation();
  const hasAnswers = days.some((day) => day.attemptCount > 0);
  return (
    <Card>
      <CardTitle title={t('statistics.chart.title')} />
      {!hasAnswers && (
        <View className="items-center gap-3 pb-7 pt-4">
          <Text color="muted">{t('statistics.chart.emptyMessage')}</Text>
          <OpenPracticeButton size="small" />
        </View>
      )}
      <View className={cx('-mx-1.5 flex-row items-end', hasAnswers && 'min-h-[182px]')}>
        {days.map((day, index) => (
          <AccuracyBar key={day.startAt} day={day} isToday={index === days.length - 1} />
        ))}
      </View>
    </Card>
  );
}
