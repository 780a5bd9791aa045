import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface TopBarProps {
  title?: string;
  leadingAction?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** The background that the bar is on. */
  variant?: 'surface' | 'header' | 'practice';
  /** Buttons at the right end. */
  actions?: ReactNode;
}

export function TopBar({
  title,
  leadingAction = 'back',
  onLeadingPress,
  variant = 'surface',
  actions,
}: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        variant={variant}
        icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leadingAction}`)}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      {title !== undefined && (
        <Text role="heading" isBold size="section" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      )}
      <View className="min-w-11 flex-row justify-end gap-2.5">{actions}</View>
    </View>
  );
}
