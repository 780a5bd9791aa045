import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReviewStatus } from '../../hooks/practice/usePracticeQueries';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import type { PracticeSetup } from '../../models/practice/practice-setup';
import type { ReviewStatus } from '../../services/practice/due-words';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Today's review, which uses the mode and round count of `setup` and ignores its filters. */
export function ReviewCard({ setup: { mode, roundCount } }: { setup: PracticeSetup }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useDateFormat();
  const { data: status, isError, refetch } = useReviewStatus();
  const startMutation = useStartPractice(() => ({ source: 'review', mode, roundCount }));
  const isCompleted = status?.dueCount === 0 && status.newCount === 0;

  function describeStatus({ dueCount, newCount, nextDueAt }: ReviewStatus): string {
    const newRoundCount = Math.min(newCount, roundCount - dueCount);
    if (dueCount > 0) {
      return newRoundCount > 0
        ? t('practice.review.dueAndNew', { dueCount, newCount: newRoundCount })
        : t('practice.review.due', { count: dueCount });
    }
    if (newCount > 0 || nextDueAt === null) {
      return t('practice.review.newWordsOnly', { count: newRoundCount });
    }
    return differenceInCalendarDays(nextDueAt, clock.getTime()) === 1
      ? t('practice.review.nextTomorrow')
      : t('practice.review.nextOnDate', { date: formatDate(nextDueAt) });
  }

  return (
    <Card gradient="warm" padding="none" className="flex-row items-center gap-3 px-4 py-3">
      {isCompleted ? (
        <IconTile icon="checkmark-done" accent="green" />
      ) : (
        <IconTile icon="flame" accent="amber" />
      )}
      <View className="flex-1">
        <Text role="heading" isBold size="section">
          {t('practice.review.title')}
        </Text>
        <Text size="caption" color="muted">
          {status
            ? describeStatus(status)
            : t(isError ? 'common.readFailedTitle' : 'common.loading')}
        </Text>
      </View>
      {!status && isError && <TextButton label={t('common.retry')} onPress={refetch} />}
      {status && !isCompleted && (
        <Button
          size="small"
          label={t('practice.review.start')}
          isDisabled={startMutation.isPending}
          onPress={startMutation.mutate}
        />
      )}
    </Card>
  );
}
