import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { WatchFeaturesCard } from '../../components/watch/WatchFeaturesCard';
import { WatchHeaderCard } from '../../components/watch/WatchHeaderCard';
import { WatchSetupCard } from '../../components/watch/WatchSetupCard';
import { WatchStatusCard } from '../../components/watch/WatchStatusCard';
import { useManualWatchSync, useWatchStatus } from '../../hooks/watch/useWatchQueries';
import { isSetupRequired } from '../../models/watch/watch-transfer';
import { showToast } from '../../stores/toast-store';

export function WatchScreen() {
  const { t } = useTranslation();
  const statusQuery = useWatchStatus();
  const sync = useManualWatchSync();
  const status = statusQuery.data;

  async function checkAvailability(): Promise<void> {
    const { data } = await statusQuery.refetch();
    if (data && isSetupRequired(data)) {
      showToast({ tone: 'info', message: t(`watch.status.${data.kind}.title`) });
    }
  }

  if (!status) {
    return (
      <StackScreen title={t('watch.title')}>
        <QueryFallback query={statusQuery} />
      </StackScreen>
    );
  }

  const footer = isSetupRequired(status) ? (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('watch.checkAgain')}
      onPress={checkAvailability}
    />
  ) : (
    <Button
      icon="sync"
      label={t('watch.syncNow')}
      isLoading={sync.isPending}
      onPress={sync.mutate}
    />
  );

  return (
    <StackScreen title={t('watch.title')} footer={footer}>
      <WatchHeaderCard />
      <WatchStatusCard status={status} />
      {isSetupRequired(status) ? (
        <WatchSetupCard availability={status.kind} />
      ) : (
        <WatchFeaturesCard />
      )}
    </StackScreen>
  );
}
