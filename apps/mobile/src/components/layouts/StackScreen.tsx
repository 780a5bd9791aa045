import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar, type BottomBarProps } from './BottomBar';
import { TopBar, type TopBarProps } from './TopBar';

/** The space kept under a focused field for its error message and suggestions. */
const FIELD_CLEARANCE = 72;

interface StackScreenProps extends Omit<TopBarProps, 'variant'> {
  children: ReactNode;
  /** Pass false when `children` scroll by themselves. They then get no padding. */
  isScrollable?: boolean;
  footer?: ReactNode;
  footerVariant?: BottomBarProps['variant'];
}

/** A pushed screen: top bar, content that stays clear of the keyboard, and the main action. */
export function StackScreen({
  children,
  isScrollable = true,
  footer,
  footerVariant,
  ...topBarProps
}: StackScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top + 8 }}>
      <View className="px-4 pb-2">
        <TopBar {...topBarProps} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
        >
          <View
            className="gap-3 px-4 pt-1"
            style={{ paddingBottom: footer ? 16 : insets.bottom + 16 }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <BottomBar
          variant={footerVariant}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </BottomBar>
      ) : null}
    </View>
  );
}
