import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/layouts/TabBar';
import { useIncomingCsvFile } from '../hooks/csv/useIncomingCsvFile';
import { useReminderSync } from '../hooks/reminder/useReminderSync';
import { useReminderTaps } from '../hooks/reminder/useReminderTaps';
import { useWatchSync } from '../hooks/watch/useWatchSync';
import type { TabParamList } from '../models/navigation';
import { PracticeSetupScreen } from '../screens/practice/PracticeSetupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { WordListScreen } from '../screens/word/WordListScreen';
import { WordbooksScreen } from '../screens/wordbook/WordbooksScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Work that continues on every screen. The tabs stay mounted at the bottom of the stack. */
function BackgroundEffects() {
  useReminderSync();
  useReminderTaps();
  useWatchSync();
  useIncomingCsvFile();
  return null;
}

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="WordList" component={WordListScreen} />
        <Tabs.Screen name="Wordbooks" component={WordbooksScreen} />
        <Tabs.Screen name="PracticeSetup" component={PracticeSetupScreen} />
        <Tabs.Screen name="Statistics" component={StatisticsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <BackgroundEffects />
    </>
  );
}
