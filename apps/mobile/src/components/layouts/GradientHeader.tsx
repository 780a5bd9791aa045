import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

/** The teal header. The view that follows it overlaps its last 26 points. */
export function GradientHeader({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className="-mb-[26px] gap-3 overflow-hidden rounded-b-[28px] px-4 pb-[42px]"
      style={{ paddingTop: insets.top + 8 }}
    >
      {isFocused && <StatusBar style="light" />}
      <Gradient name="header" />
      <View className="absolute -right-14 -top-16 h-52 w-52 rounded-full bg-header-control opacity-50" />
      <View className="absolute -bottom-24 -left-14 h-36 w-36 rounded-full bg-header-control opacity-40" />
      {children}
    </View>
  );
}

export interface HeaderTitleProps {
  title: string;
  subtitle: string;
  /** Buttons at the right end. */
  actions?: ReactNode;
}

export function HeaderTitle({ title, subtitle, actions }: HeaderTitleProps) {
  return (
    <View className="flex-row items-center gap-2.5 pl-1">
      <View className="flex-1">
        <Text role="heading" isBold size="title" color="header-foreground" numberOfLines={1}>
          {title}
        </Text>
        <Text size="caption" color="header-foreground" className="min-h-[18px]">
          {subtitle}
        </Text>
      </View>
      {actions}
    </View>
  );
}
