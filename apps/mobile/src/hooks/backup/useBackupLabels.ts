import { useTranslation } from 'react-i18next';

import type { BackupSummary } from '../../models/backup/backup';
import { useDateFormat } from '../useDateFormat';

export function useBackupLabels() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return {
    /** Names a backup inside a sentence. */
    formatName: ({ createdAt }: BackupSummary) =>
      t('backup.list.name', { date: formatDateTime(createdAt) }),
    formatRow: ({ createdAt, wordCount }: BackupSummary) => ({
      label: formatDateTime(createdAt),
      description: t('backup.list.wordCount', { count: wordCount }),
    }),
  };
}
