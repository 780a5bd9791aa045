import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Animated as NativeAnimated, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParamList } from '../../models/navigation';
import { SHADOWS } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 62;
const ACTIVE_ICON_RISE = 18;
const RISE_SPRING = { damping: 14, stiffness: 220, mass: 0.8 };

const TABS = {
  WordList: { icon: 'book', accent: 'teal' },
  Wordbooks: { icon: 'albums', accent: 'blue' },
  PracticeSetup: { icon: 'flash', accent: 'amber' },
  Statistics: { icon: 'stats-chart', accent: 'violet' },
  Settings: { icon: 'settings', accent: 'rose' },
} as const;

/** The bottom padding that keeps content clear of the tab bar, which is drawn over the screen. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + BAR_HEIGHT + ACTIVE_ICON_RISE + 8;
}

interface TabProps {
  name: keyof TabParamList;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ name, isActive, onPress }: TabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, accent } = TABS[name];
  const label = t(`common.tabs.${name}`);
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isActive ? -ACTIVE_ICON_RISE : 0, RISE_SPRING) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center active:opacity-70"
      style={{ height: BAR_HEIGHT }}
    >
      <Animated.View style={riseStyle}>
        <View className="h-[50px] w-[52px] items-center justify-center">
          {isActive && (
            <View
              className="absolute inset-0 rounded-row"
              style={{ backgroundColor: colors[accent] }}
            />
          )}
          <Icon
            name={isActive ? icon : `${icon}-outline`}
            size={25}
            color={isActive ? 'primary-foreground' : 'muted'}
          />
        </View>
      </Animated.View>
      <Text
        size="small"
        isBold={isActive}
        color={isActive ? accent : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="-mt-2"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A screen hides the bar with the `tabBarStyle: { display: 'none' }` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const activeRoute = state.routes[state.index];
  const tabBarStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;

  return (
    <NativeAnimated.View
      style={[{ position: 'absolute', left: 0, right: 0, bottom: 0 }, tabBarStyle]}
    >
      <View
        role="tablist"
        className="flex-row rounded-t-[28px] bg-surface px-2"
        style={[SHADOWS.bottomBar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParamList}
            isActive={route === activeRoute}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </NativeAnimated.View>
  );
}
