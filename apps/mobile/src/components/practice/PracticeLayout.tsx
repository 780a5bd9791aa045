import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar, type BottomBarProps } from '../layouts/BottomBar';
import { Gradient } from '../ui/Gradient';

/** The space kept under the answer field for the kana of typed romaji. */
const FIELD_CLEARANCE = 60;

/** The practice gradient with a header. `children` is a `PracticeBody`. */
export function PracticeLayout({ header, children }: { header: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <Gradient name="practice" />
      <View className="px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
        {header}
      </View>
      {children}
    </View>
  );
}

interface PracticeBodyProps {
  children: ReactNode;
  footer: ReactNode;
  footerVariant?: BottomBarProps['variant'];
}

export function PracticeBody({
  children,
  footer,
  footerVariant = 'transparent',
}: PracticeBodyProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-3 px-4 py-2">{children}</View>
      </KeyboardAwareScrollView>
      <BottomBar
        variant={footerVariant}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </BottomBar>
    </>
  );
}
