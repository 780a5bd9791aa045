import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TONES = {
  info: {
    background: 'bg-primary-subtle',
    color: 'primary-subtle-foreground',
    icon: 'information-circle',
  },
  warning: { background: 'bg-warning-subtle', color: 'amber', icon: 'warning' },
  error: { background: 'bg-danger-subtle', color: 'danger', icon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** A message that stays on the screen, with its next step. */
export function Banner({ message, tone = 'info', action }: BannerProps) {
  const { background, color, icon } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className={cx('flex-row items-center gap-2 rounded-control px-3', background)}
    >
      <Icon name={icon} color={color} />
      <Text size="caption" className="flex-1 py-3">
        {message}
      </Text>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}
