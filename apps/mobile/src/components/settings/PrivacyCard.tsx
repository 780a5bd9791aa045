import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { Card, CardTitle } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Divider } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { AboutParagraph } from './AboutParagraph';

const DATA_TRANSFERS = [
  { name: 'search', icon: 'globe', accent: 'teal' },
  { name: 'examples', icon: 'chatbubbles', accent: 'green' },
  { name: 'speech', icon: 'volume-high', accent: 'rose' },
  { name: 'backup', icon: 'cloud-upload', accent: 'blue' },
  { name: 'purchase', icon: 'card', accent: 'amber' },
  { name: 'watch', icon: 'watch', accent: 'rose' },
  { name: 'sharing', icon: 'share-social', accent: 'violet' },
] as const;

/** Lists every case in which data leaves the phone. */
export function PrivacyCard() {
  const { t } = useTranslation();
  const { watch } = useServices();
  const transfers = DATA_TRANSFERS.filter(({ name }) => name !== 'watch' || watch !== null);

  return (
    <Card>
      <CardTitle title={t('settings.about.privacy.title')} />
      <View className="gap-3.5">
        <Text>{t('settings.about.privacy.summary')}</Text>
        {transfers.map(({ name, ...iconProps }) => (
          <View key={name} className="flex-row gap-2.5">
            <IconTile {...iconProps} size={34} />
            <AboutParagraph
              title={t(`settings.about.privacy.${name}.title`)}
              detail={t(`settings.about.privacy.${name}.detail`)}
            />
          </View>
        ))}
        <Divider />
        <Text size="caption" color="muted">
          {t('settings.about.privacy.footnote')}
        </Text>
      </View>
    </Card>
  );
}
