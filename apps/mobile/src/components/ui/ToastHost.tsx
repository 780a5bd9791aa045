import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toast-store';
import { SHADOWS } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** A message can quote a headword of 100 characters. */
const MAX_LINE_COUNT = 4;

/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 92;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'primary-light' },
  error: { name: 'alert-circle', color: 'star' },
  info: { name: 'information-circle', color: 'primary-light' },
} as const;

/** Shows the toast that `showToast` asks for. Only its action takes touches. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const { message, tone = 'success', action } = toast;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Animated.View pointerEvents={action ? 'auto' : 'none'} entering={FadeInDown.duration(180)}>
        <View
          role="alert"
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-toast px-4"
          style={SHADOWS.floating}
        >
          <Icon {...TONE_ICONS[tone]} size={22} />
          <Text color="header-foreground" numberOfLines={MAX_LINE_COUNT} className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              color="primary-light"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
