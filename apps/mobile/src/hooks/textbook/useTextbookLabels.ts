import { useTranslation } from 'react-i18next';

import { formatLessonNumbers, type VolumeSummary } from '../../models/textbook/textbook';

export function useTextbookLabels() {
  const { t } = useTranslation();

  /** Returns 第 17 课, or 第 1–3 单元. */
  function describeLessons({ lessonKind }: VolumeSummary, lessonNumbers: number[]): string {
    return t(`textbook.${lessonKind}.name`, { numbers: formatLessonNumbers(lessonNumbers) });
  }

  return {
    describeLessons,
    /** Returns 标日初级上 第 17 课. */
    describeVolumeLessons: (volume: VolumeSummary, lessonNumbers: number[]): string =>
      `${volume.wordbookName} ${describeLessons(volume, lessonNumbers)}`,
    /** Returns 24 课 · 1,042 词. */
    describeVolumeSize: ({ lessonKind, lessonCount, wordCount }: VolumeSummary): string =>
      [
        t(`textbook.${lessonKind}.count`, { count: lessonCount }),
        t('wordbook.wordCount', { count: wordCount }),
      ].join(' · '),
  };
}
