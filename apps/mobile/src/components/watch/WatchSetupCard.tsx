import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WatchAvailability } from '../../models/watch/watch-transfer';
import { Card, CardTitle } from '../ui/Card';
import { Text } from '../ui/Text';

/** The numbered steps that lead from `availability` to a working watch app. */
export function WatchSetupCard({
  availability,
}: {
  availability: Exclude<WatchAvailability, 'ready'>;
}) {
  const { t } = useTranslation();
  const { title, items } = t(`watch.steps.${availability}`, { returnObjects: true });

  return (
    <Card>
      <CardTitle title={title} />
      {items.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3 py-1.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-subtle">
            <Text isBold size="caption" color="primary-subtle-foreground">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Text size="caption" color="muted" className="mt-2">
        {t('watch.requirement')}
      </Text>
    </Card>
  );
}
