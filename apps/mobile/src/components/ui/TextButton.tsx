import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  trailingIcon,
  isDisabled,
}: TextButtonProps) {
  const contentColor = isDisabled ? 'muted' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 px-1 active:opacity-60"
    >
      <Text isBold={!isDisabled} color={contentColor}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </Pressable>
  );
}
