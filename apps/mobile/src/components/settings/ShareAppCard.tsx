import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function ShareAppCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card gradient="warm" className="flex-row items-center gap-2">
      <Logo size={44} />
      <View className="flex-1">
        <Text role="heading" isBold size="section">
          {t('settings.share.title')}
        </Text>
        <Text size="caption" color="muted">
          {t('settings.share.description')}
        </Text>
      </View>
      <Button
        size="small"
        icon="share-social"
        label={t('settings.share.open')}
        onPress={() => navigation.navigate('ShareApp')}
      />
    </Card>
  );
}
