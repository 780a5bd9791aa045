import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../hooks/backup/useBackupQueries';
import type { BackupSummary } from '../../models/backup/backup';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { BackupRow } from './BackupRow';

interface SnapshotSectionProps {
  isDisabled: boolean;
  onRestore: (snapshot: BackupSummary) => void;
  onDelete: (snapshot: BackupSummary) => void;
}

/** The library as it was before the last restore. It needs no connection. */
export function SnapshotSection({ isDisabled, onRestore, onDelete }: SnapshotSectionProps) {
  const { t } = useTranslation();
  const { data: snapshot } = useSnapshot();
  if (!snapshot) return null;

  return (
    <>
      <Text role="heading" isBold size="caption" color="muted" className="mt-2">
        {t('backup.snapshot.title')}
      </Text>
      <BackupRow backup={snapshot}>
        <IconButton
          variant="subtle"
          icon="arrow-undo-outline"
          label={t('backup.snapshot.restore')}
          isDisabled={isDisabled}
          onPress={() => onRestore(snapshot)}
        />
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t('backup.snapshot.delete')}
          isDisabled={isDisabled}
          onPress={() => onDelete(snapshot)}
        />
      </BackupRow>
    </>
  );
}
