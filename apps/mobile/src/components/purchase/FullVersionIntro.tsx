import { MAX_BACKUP_COUNT } from '@wakaba/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Logo } from '../ui/Logo';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const BENEFITS = [
  { name: 'library', icon: 'cloud-done', accent: 'blue' },
  { name: 'history', icon: 'time', accent: 'amber' },
  { name: 'transfer', icon: 'phone-portrait', accent: 'violet' },
] as const;

export function FullVersionIntro() {
  const { t } = useTranslation();
  return (
    <>
      <Card gradient="header" padding="none">
        <View className="absolute -right-14 -top-20 h-52 w-52 rounded-full bg-header-control opacity-50" />
        <View className="absolute -bottom-20 -left-12 h-36 w-36 rounded-full bg-header-control opacity-40" />
        <View className="items-center px-4 py-6">
          <View className="mb-3 rounded-card bg-header-foreground p-3">
            <Logo size={56} />
          </View>
          <Text role="heading" isBold size="title" color="header-foreground">
            {t('purchase.title')}
          </Text>
          <Text color="header-foreground" className="mb-3 text-center">
            {t('purchase.tagline')}
          </Text>
          <Badge variant="surface" label={t('purchase.terms')} />
        </View>
      </Card>
      <Card padding="rows">
        <RowGroup>
          {BENEFITS.map(({ name, icon, accent }) => (
            <View key={name} className="flex-row items-center gap-3 py-3">
              <IconTile icon={icon} accent={accent} />
              <View className="flex-1">
                <Text isBold>
                  {t(`purchase.benefits.${name}.title`, { count: MAX_BACKUP_COUNT })}
                </Text>
                <Text size="caption" color="muted">
                  {t(`purchase.benefits.${name}.description`)}
                </Text>
              </View>
            </View>
          ))}
        </RowGroup>
      </Card>
      <Text size="caption" color="muted" className="text-center">
        {t('purchase.freeFeatures')}
      </Text>
    </>
  );
}
