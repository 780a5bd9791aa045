import { cx } from 'class-variance-authority';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../theme/theme';

const BACKGROUNDS = {
  plain: 'bg-background',
  raised: 'rounded-t-[28px] bg-surface',
  transparent: '',
};

export interface BottomBarProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  variant?: keyof typeof BACKGROUNDS;
}

/** Holds a screen's main action, inside the safe area and above the keyboard. */
export function BottomBar({ variant = 'plain', ...viewProps }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        {...viewProps}
        className={cx('gap-2.5 px-4 pt-3', BACKGROUNDS[variant])}
        style={[{ paddingBottom: insets.bottom + 12 }, variant === 'raised' && SHADOWS.bottomBar]}
      />
    </KeyboardStickyView>
  );
}
