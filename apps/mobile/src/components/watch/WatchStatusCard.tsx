import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useDateFormat';
import type { WatchStatus } from '../../models/watch/watch-transfer';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const STATUS_TILES = {
  notPaired: { icon: 'watch', accent: 'amber' },
  appNotInstalled: { icon: 'download', accent: 'amber' },
  notSent: { icon: 'time', accent: 'blue' },
  failed: { icon: 'alert-circle', accent: 'rose' },
  sent: { icon: 'checkmark-circle', accent: 'green' },
} as const;

export function WatchStatusCard({ status }: { status: WatchStatus }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isSent = status.kind === 'sent';

  return (
    <Card accessible aria-live="polite" className="flex-row items-center gap-3">
      <IconTile {...STATUS_TILES[status.kind]} />
      <View className="flex-1">
        <Text isBold size="section">
          {isSent
            ? t('watch.status.sent.title', { count: status.wordCount })
            : t(`watch.status.${status.kind}.title`)}
        </Text>
        <Text size="caption" color="muted">
          {isSent
            ? t('watch.status.sent.message', { time: formatDateTime(status.sentAt) })
            : t(`watch.status.${status.kind}.message`)}
        </Text>
      </View>
    </Card>
  );
}
