import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useVolumeSummaries } from '../../hooks/textbook/useTextbookQueries';
import { hasActiveFilter, type PracticeFilters } from '../../models/practice/practice-setup';
import { parseLessonId } from '../../models/textbook/textbook';
import type { PoolBlocker } from '../../services/practice/pool-status';
import { Banner } from '../ui/Banner';

interface BlockerBannerProps {
  blocker: PoolBlocker;
  matchCount: number;
  filters: PracticeFilters;
  onClearFilters: () => void;
}

/** Says why practice cannot start, with the step that resolves it. */
export function BlockerBanner({
  blocker,
  matchCount,
  filters,
  onClearFilters,
}: BlockerBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filteredVolume = useVolumeSummaries().find(({ id }) =>
    filters.lessonIds.some((lessonId) => parseLessonId(lessonId).volumeId === id),
  );

  function getAction() {
    if (blocker === 'lessonsNotImported' && filteredVolume) {
      return {
        label: t('practice.setup.importLessons'),
        onPress: () => navigation.navigate('TextbookVolume', { volumeId: filteredVolume.id }),
      };
    }
    if (!hasActiveFilter(filters)) return undefined;
    return { label: t('practice.setup.clearFilters'), onPress: onClearFilters };
  }

  return (
    <Banner
      tone="warning"
      message={t(`practice.setup.blockers.${blocker}`, { count: matchCount })}
      action={getAction()}
    />
  );
}
