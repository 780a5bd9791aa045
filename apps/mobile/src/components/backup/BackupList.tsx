import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBackupLabels } from '../../hooks/backup/useBackupLabels';
import { useFailureMessage } from '../../hooks/backup/useFailureMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Backup } from '../../models/backup/backup';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { BackupRow } from './BackupRow';

interface BackupListProps {
  query: UseQueryResult<Backup[]>;
  isDisabled: boolean;
  onRestore: (backup: Backup) => void;
  onDelete: (backup: Backup) => void;
}

export function BackupList({ query, isDisabled, onRestore, onDelete }: BackupListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatName } = useBackupLabels();
  const failureMessage = useFailureMessage(query.error);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        accent="amber"
        title={t('backup.list.offlineTitle')}
        message={t('backup.offline')}
      />
    );
  }
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError) {
    return (
      <EmptyState
        icon="alert-circle"
        accent="rose"
        title={t('backup.list.failedTitle')}
        message={failureMessage}
      >
        <Button
          variant="secondary"
          label={t('backup.list.reload')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState title={t('backup.list.emptyTitle')} message={t('backup.list.emptyMessage')} />
    );
  }

  return (
    <>
      <Text role="heading" isBold size="caption" color="muted">
        {t('backup.list.title')}
      </Text>
      {query.data.map((backup) => (
        <BackupRow key={backup.id} backup={backup}>
          <IconButton
            variant="subtle"
            icon="cloud-download-outline"
            label={t('backup.list.restore', { name: formatName(backup) })}
            isDisabled={isDisabled}
            onPress={() => onRestore(backup)}
          />
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t('backup.list.delete', { name: formatName(backup) })}
            isDisabled={isDisabled}
            onPress={() => onDelete(backup)}
          />
        </BackupRow>
      ))}
      <Text size="caption" color="muted" className="text-center">
        {t('backup.list.contents')}
      </Text>
    </>
  );
}
