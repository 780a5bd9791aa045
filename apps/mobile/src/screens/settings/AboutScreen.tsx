import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layouts/StackScreen';
import { ContentSourcesCard } from '../../components/settings/ContentSourcesCard';
import { PrivacyCard } from '../../components/settings/PrivacyCard';
import { Badge } from '../../components/ui/Badge';
import { Card, CardTitle } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { SOFTWARE_CREDITS } from '../../models/settings/credits';

export function AboutScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  const openUrl = useOpenUrl();

  return (
    <StackScreen title={t('settings.about.title')}>
      <Card gradient="warm" className="items-center gap-1.5">
        <Logo size={72} />
        <Text isBold size="headword">
          {t('common.appName')}
        </Text>
        <Text size="caption" color="muted" className="text-center">
          {t('settings.tagline')}
        </Text>
        <Badge label={t('settings.about.version', { version: config.appVersion })} />
      </Card>
      <PrivacyCard />
      <ContentSourcesCard />
      <Card>
        <CardTitle title={t('settings.about.licenses')} />
        <RowGroup>
          {SOFTWARE_CREDITS.map(({ name, packageName, copyrightHolder, license, url }) => (
            <ListRow
              key={packageName}
              label={name}
              description={`© ${copyrightHolder}`}
              value={license}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </Card>
    </StackScreen>
  );
}
