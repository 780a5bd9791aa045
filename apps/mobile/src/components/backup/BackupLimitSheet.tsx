import type { UseQueryResult } from '@tanstack/react-query';
import { MAX_BACKUP_COUNT } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';

import { useBackupLabels } from '../../hooks/backup/useBackupLabels';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import type { Backup } from '../../models/backup/backup';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface BackupLimitSheetProps extends DisclosureProps {
  query: UseQueryResult<Backup[]>;
  onSelect: (backup: Backup) => void;
}

/** Asks which backup to delete when every slot is used. The oldest is listed first. */
export function BackupLimitSheet({ query, onSelect, ...sheetProps }: BackupLimitSheetProps) {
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
      {!query.data && <QueryFallback query={query} />}
      <RowGroup>
        {[...(query.data ?? [])].reverse().map((backup) => (
          <ListRow key={backup.id} {...formatRow(backup)} onPress={() => selectBackup(backup)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
