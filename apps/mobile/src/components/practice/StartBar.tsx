import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePoolStatus } from '../../hooks/practice/usePracticeQueries';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { roundCountSchema, type PracticeSetup } from '../../models/practice/practice-setup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BlockerBanner } from './BlockerBanner';

interface StartBarProps {
  setup: PracticeSetup;
  onClearFilters: () => void;
}

/** The start buttons, under the matching word count or the reason why practice cannot start. */
export function StartBar({ setup, onClearFilters }: StartBarProps) {
  const { t } = useTranslation();
  const { data: status, isError, refetch } = usePoolStatus(setup);
  const { mode, filters } = setup;
  const startMutation = useStartPractice((roundCount: number) => ({
    source: 'filters',
    mode,
    filters,
    roundCount,
  }));
  // For a dictation, which asks every word of a lesson once, whatever the remembered round count.
  const canStartEachOnce =
    status?.blocker === null && roundCountSchema.safeParse(status.matchCount).success;

  function renderStatus() {
    if (isError) {
      const retryAction = { label: t('common.retry'), onPress: refetch };
      return <Banner tone="error" message={t('common.readFailedTitle')} action={retryAction} />;
    }
    if (status?.blocker) {
      return (
        <BlockerBanner
          blocker={status.blocker}
          matchCount={status.matchCount}
          filters={filters}
          onClearFilters={onClearFilters}
        />
      );
    }
    return (
      <Text aria-live="polite" size="caption" color="muted" className="text-center">
        {status
          ? t('practice.setup.matchCount', { count: status.matchCount })
          : t('common.loading')}
      </Text>
    );
  }

  return (
    <View className="gap-1.5 pt-1.5">
      {renderStatus()}
      <View className="flex-row gap-2.5">
        {canStartEachOnce && (
          <Button
            variant="secondary"
            label={t('practice.setup.startEachOnce')}
            isDisabled={startMutation.isPending}
            onPress={() => startMutation.mutate(status.matchCount)}
            className="flex-[2]"
          />
        )}
        <Button
          label={t('practice.setup.start')}
          isDisabled={status?.blocker !== null}
          isLoading={startMutation.isPending}
          onPress={() => startMutation.mutate(setup.roundCount)}
          className="flex-[3]"
        />
      </View>
    </View>
  );
}
