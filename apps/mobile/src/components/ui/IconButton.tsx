import { cva } from 'class-variance-authority';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

const ICON_COLORS = {
  plain: 'muted',
  surface: 'foreground',
  subtle: 'primary',
  danger: 'danger',
  header: 'header-foreground',
  practice: 'foreground',
} as const;

const buttonVariants = cva(
  'h-11 w-11 items-center justify-center rounded-control active:opacity-60',
  {
    variants: {
      variant: {
        plain: '',
        surface: 'bg-surface',
        subtle: 'bg-primary-subtle',
        danger: 'bg-danger-subtle',
        header: 'bg-header-control',
        practice: 'bg-practice-control',
      },
      isDisabled: { true: 'opacity-40' },
    },
  },
);

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconColor?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconColor,
  iconSize = 22,
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={buttonVariants({ variant, isDisabled })}
    >
      <Icon name={icon} size={iconSize} color={iconColor ?? ICON_COLORS[variant]} />
    </Pressable>
  );
}
