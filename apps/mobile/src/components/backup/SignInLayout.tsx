import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccountStore } from '../../stores/account-store';
import { StackScreen } from '../layouts/StackScreen';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The heading is compact, so that the field fits above the keyboard of a small phone. */
export function SignInLayout({ icon, title, message, footer, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isTokenExpired = useAccountStore((state) => state.isTokenExpired);
  return (
    <StackScreen title={t('backup.title')} footer={footer}>
      {!isOnline && <Banner tone="warning" message={t('backup.offline')} />}
      {isTokenExpired && <Banner tone="warning" message={t('backup.errors.unauthorized')} />}
      <Card gradient="cool">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} accent="blue" size={56} />
          <View className="flex-1">
            <Text role="heading" isBold size="headword">
              {title}
            </Text>
            <Text size="caption" color="muted">
              {message}
            </Text>
          </View>
        </View>
      </Card>
      <Card className="gap-3">{children}</Card>
    </StackScreen>
  );
}
