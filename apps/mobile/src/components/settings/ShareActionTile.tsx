import { cx } from 'class-variance-authority';
import { Pressable } from 'react-native';

import type { Accent } from '../../theme/colors';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface ShareActionTileProps {
  icon: IconName;
  accent: Accent;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ShareActionTile({
  icon,
  accent,
  label,
  onPress,
  isDisabled = false,
}: ShareActionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cx('flex-1 active:opacity-60', isDisabled && 'opacity-50')}
    >
      <Card padding="none" className="grow items-center gap-1.5 px-1 py-3">
        <IconTile icon={icon} accent={accent} />
        <Text size="caption" className="text-center">
          {label}
        </Text>
      </Card>
    </Pressable>
  );
}
