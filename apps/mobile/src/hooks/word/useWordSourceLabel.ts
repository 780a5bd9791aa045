import { useTranslation } from 'react-i18next';

import { parseLessonId } from '../../models/textbook/textbook';
import type { WordOrigin } from '../../models/word/word';
import { useTextbookLabels } from '../textbook/useTextbookLabels';
import { useVolumeSummaries } from '../textbook/useTextbookQueries';

/** Returns 标日初级上 第 17 课, "CSV 导入 · n3.csv", or the name of the source alone. */
export function useWordSourceLabel({ source, sourceRef }: WordOrigin): string {
  const { t } = useTranslation();
  const { describeVolumeLessons } = useTextbookLabels();
  const volumes = useVolumeSummaries();
  const sourceName = t(`wordDetail.sources.${source}`);

  if (source === 'csv' && sourceRef) return `${sourceName} · ${sourceRef}`;
  if (source === 'textbook' && sourceRef) {
    const { volumeId, lessonNo } = parseLessonId(sourceRef);
    const volume = volumes.find(({ id }) => id === volumeId);
    if (volume) return describeVolumeLessons(volume, [lessonNo]);
  }
  return sourceName;
}
