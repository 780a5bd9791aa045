import { MAX_BACKUP_COUNT } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useDateFormat';
import type { Backup } from '../../models/backup/backup';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function SlotUsage({ usedCount }: { usedCount: number }) {
  const { t } = useTranslation();
  const label = t('backup.status.slots', { count: usedCount, limit: MAX_BACKUP_COUNT });
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1">
        <ProgressBar
          label={label}
          ratio={usedCount / MAX_BACKUP_COUNT}
          color={usedCount < MAX_BACKUP_COUNT ? 'blue' : 'amber'}
          trackColor="practice-control"
        />
      </View>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** `backups` is undefined until the list has loaded. */
export function BackupStatusCard({ email, backups }: { email: string; backups?: Backup[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const latestBackup = backups?.[0];
  return (
    <Card gradient="cool" className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={latestBackup ? 'cloud-done' : 'cloud'} accent="blue" />
        <View className="flex-1 gap-0.5">
          <Text isBold size="section">
            {latestBackup
              ? t('backup.status.latest', { date: formatDateTime(latestBackup.createdAt) })
              : t(backups ? 'backup.status.none' : 'backup.status.signedIn')}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text size="caption" color="muted" numberOfLines={1} className="flex-1">
              {email}
            </Text>
            <Badge variant="surface" label={t('purchase.fullVersion')} />
          </View>
        </View>
      </View>
      {backups && <SlotUsage usedCount={backups.length} />}
    </Card>
  );
}
