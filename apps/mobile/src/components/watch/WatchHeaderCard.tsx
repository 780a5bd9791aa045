import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WatchPreview } from './WatchPreview';

export function WatchHeaderCard() {
  const { t } = useTranslation();
  return (
    <Card gradient="header" padding="none" className="flex-row items-center gap-1 pl-4 pr-5">
      <View className="flex-1 gap-2">
        <Text isBold size="headword" color="header-foreground">
          {t('watch.headline')}
        </Text>
        <Text size="caption" color="header-foreground">
          {t('watch.tagline')}
        </Text>
      </View>
      <WatchPreview />
    </Card>
  );
}
