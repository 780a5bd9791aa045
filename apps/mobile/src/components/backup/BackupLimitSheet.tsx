import { MAX_BACKUP_COUNT } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';

import { useBackupLabels } from '../../hooks/backup/useBackupLabels';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import type { Backup } from '../../models/backup/backup';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface BackupLimitSheetProps extends DisclosureProps {
  /** Newest first. */
  backups: Backup[];
  onSelect: (backup: Backup) => void;
}

/** Asks which backup to delete when every slot is used. The oldest is listed first. */
export function BackupLimitSheet({ backups, onSelect, ...sheetProps }: BackupLimitSheetProps) {
  const { t } = useTranslation();
  const { formatRow } = useBackupLabels();

  function selectBackup(backup: Backup) {
    sheetProps.onClose();
    onSelect(backup);
  }

  return (
    <Sheet {...sheetProps} title={t('backup.upload.limitTitle')}>
      <Text size="caption" color="muted" className="mb-2">
        {t('backup.upload.limitMessage', { count: MAX_BACKUP_COUNT })}
      </Text>
      <RowGroup>
        {[...backups].reverse().map((backup) => {
          const { label, description } = formatRow(backup);
          return (
            <ListRow
              key={backup.id}
              label={label}
              value={description}
              onPress={() => selectBackup(backup)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
