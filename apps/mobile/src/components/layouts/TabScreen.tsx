import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { GradientHeader, HeaderTitle, type HeaderTitleProps } from './GradientHeader';
import { useTabBarClearance } from './TabBar';

interface TabScreenProps extends HeaderTitleProps {
  children: ReactNode;
  /** Pass false when `children` scroll by themselves, and pad them with `useTabBarClearance`. */
  isScrollable?: boolean;
}

/** A tab's screen: the gradient header, with content that overlaps it. */
export function TabScreen({ children, isScrollable = true, ...titleProps }: TabScreenProps) {
  const paddingBottom = useTabBarClearance();
  return (
    <View className="flex-1 bg-background">
      <GradientHeader>
        <HeaderTitle {...titleProps} />
      </GradientHeader>
      <View className="mx-4 flex-1 overflow-hidden rounded-t-card">
        {isScrollable ? (
          <ScrollView
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, paddingBottom }}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
