import { cva, cx } from 'class-variance-authority';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const EDGE_HEIGHT = 5;
const PRESS_TIMING = { duration: 80 };

const VARIANTS = {
  primary: { face: 'bg-primary', edge: 'bg-primary-border', content: 'primary-foreground' },
  secondary: { face: 'border-2 border-border bg-surface', edge: 'bg-border', content: 'primary' },
  danger: { face: 'bg-danger', edge: 'bg-danger-border', content: 'primary-foreground' },
  dangerOutline: {
    face: 'border-2 border-border bg-surface',
    edge: 'bg-border',
    content: 'danger',
  },
} as const;

const faceVariants = cva('flex-row items-center justify-center gap-1.5 rounded-control', {
  variants: {
    size: {
      regular: 'min-h-[51px] px-3',
      small: 'min-h-[40px] px-4',
      icon: 'h-[46px] w-[50px]',
      largeIcon: 'h-[56px] w-[58px]',
    },
  },
});

export interface ButtonProps {
  /** Shown on the button. The icon sizes only give it to screen readers. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small' | 'icon' | 'largeIcon';
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

/** A raised button whose face sinks onto its lower edge while it is pressed. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { face, edge, content } = VARIANTS[variant];
  const hasVisibleLabel = size === 'regular' || size === 'small';
  const offset = useSharedValue(0);
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => offset.set(withTiming(EDGE_HEIGHT, PRESS_TIMING))}
      onPressOut={() => offset.set(withTiming(0, PRESS_TIMING))}
      needsOffscreenAlphaCompositing={isDisabled}
      className={cx(isDisabled && 'opacity-50', className)}
      style={{ paddingBottom: EDGE_HEIGHT }}
    >
      <View
        className={cx('absolute inset-x-0 bottom-0 rounded-control', edge)}
        style={{ top: EDGE_HEIGHT }}
      />
      <Animated.View style={faceStyle}>
        <View className={faceVariants({ size, className: face })}>
          {isLoading && <ActivityIndicator color={colors[content]} />}
          {!isLoading && icon && (
            <Icon name={icon} size={hasVisibleLabel ? 20 : 26} color={content} />
          )}
          {hasVisibleLabel && (
            <Text
              isBold
              size={size === 'small' ? 'body' : 'section'}
              color={content}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink"
            >
              {label}
            </Text>
          )}
        </View>
      </Animated.View>
    </Pressable>
  );
}
