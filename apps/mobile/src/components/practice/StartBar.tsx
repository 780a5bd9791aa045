import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePoolStatus } from '../../hooks/practice/usePracticeQueries';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { hasActiveFilter, type PracticeSetup } from '../../models/practice/practice-setup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface StartBarProps {
  setup: PracticeSetup;
  onClearFilters: () => void;
}

/** The Start button, under the matching word count or the reason why it is disabled. */
export function StartBar({ setup, onClearFilters }: StartBarProps) {
  const { t } = useTranslation();
  const { data: status, isError, refetch } = usePoolStatus(setup);
  const start = useStartPractice(() => ({ source: 'filters', ...setup }));

  function renderStatus() {
    if (isError) {
      const retryAction = { label: t('common.retry'), onPress: refetch };
      return <Banner tone="error" message={t('common.readFailedTitle')} action={retryAction} />;
    }
    if (status?.blocker) {
      const clearAction = { label: t('practice.setup.clearFilters'), onPress: onClearFilters };
      return (
        <Banner
          tone="warning"
          message={t(`practice.setup.blockers.${status.blocker}`, { count: status.matchCount })}
          action={hasActiveFilter(setup.filters) ? clearAction : undefined}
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
      <Button
        label={t('practice.setup.start')}
        isDisabled={status?.blocker !== null}
        isLoading={start.isPending}
        onPress={start.mutate}
      />
    </View>
  );
}
