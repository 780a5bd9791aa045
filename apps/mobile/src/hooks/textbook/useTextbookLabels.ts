import { useTranslation } from 'react-i18next';

import { formatLessonNumbers, type VolumeSummary } from '../../models/textbook/textbook';

export function useTextbookLabels() {
  const { t } = useTranslation();
  return {
    /** Returns 第 17 课, or 第 1–3 单元. */
    describeLessons: ({ lessonKind }: VolumeSummary, lessonNumbers: number[]): string =>
      t(`textbook.${lessonKind}.name`, { numbers: formatLessonNumbers(lessonNumbers) }),
    /** Returns 24 课 · 1,042 词. */
    describeVolumeSize: ({ lessonKind, lessonCount, wordCount }: VolumeSummary): string =>
      [
        t(`textbook.${lessonKind}.count`, { count: lessonCount }),
        t('wordbook.wordCount', { count: wordCount }),
      ].join(' · '),
  };
}
