import { cva } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { JapaneseText } from './JapaneseText';
import { Text } from './Text';

const chipVariants = cva('min-h-[34px] flex-row items-center gap-1 rounded-full border px-3', {
  variants: {
    isSelected: { true: 'border-primary bg-primary-subtle', false: 'border-border bg-surface' },
  },
});

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Read by screen readers in place of `label`. */
  accessibilityLabel?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isJapanese?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** 34 points high inside a 44-point touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isJapanese = false,
  icon,
  trailingIcon,
}: ChipProps) {
  const color = isSelected ? 'primary-subtle-foreground' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full shrink justify-center active:opacity-60"
    >
      <View className={chipVariants({ isSelected })}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {isJapanese ? (
          <JapaneseText color={color} numberOfLines={1} className="shrink">
            {label}
          </JapaneseText>
        ) : (
          <Text
            size="caption"
            isBold={isSelected}
            color={color}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
