import { useTranslation } from 'react-i18next';

import { parseLessonId } from '../../models/textbook/textbook';
import { useTextbookLabels } from './useTextbookLabels';
import { useVolumeSummaries } from './useTextbookQueries';

/** Returns 标日初级上 第 17 课, a count for lessons of several volumes, or null for no lessons. */
export function useLessonFilterLabel(lessonIds: readonly string[]): string | null {
  const { t } = useTranslation();
  const { describeVolumeLessons } = useTextbookLabels();
  const volumes = useVolumeSummaries();
  if (lessonIds.length === 0) return null;

  const lessons = lessonIds.map(parseLessonId);
  const volume = volumes.find(({ id }) => lessons.every(({ volumeId }) => volumeId === id));
  if (!volume) return t('textbook.lesson.count', { count: lessons.length });

  const lessonNumbers = lessons.map(({ lessonNo }) => lessonNo);
  return describeVolumeLessons(volume, lessonNumbers);
}
