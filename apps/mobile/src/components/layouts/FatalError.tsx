import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the whole app when it cannot start or a screen cannot render. */
export function FatalError({
  cause,
  onRetry,
}: {
  cause: 'startup' | 'render';
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <Card>
        <EmptyState
          title={t(`common.fatalError.${cause}.title`)}
          message={t(`common.fatalError.${cause}.message`)}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </Card>
    </View>
  );
}
