import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from '../models/navigation';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CsvImportScreen } from '../screens/csv/CsvImportScreen';
import { OnlineSearchScreen } from '../screens/dictionary/OnlineSearchScreen';
import { PracticeResultsScreen } from '../screens/practice/PracticeResultsScreen';
import { PracticeSessionScreen } from '../screens/practice/PracticeSessionScreen';
import { DailyReminderScreen } from '../screens/reminder/DailyReminderScreen';
import { IntervalReminderScreen } from '../screens/reminder/IntervalReminderScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PronunciationSettingsScreen } from '../screens/settings/PronunciationSettingsScreen';
import { ShareAppScreen } from '../screens/settings/ShareAppScreen';
import { PracticeAnswersScreen } from '../screens/statistics/PracticeAnswersScreen';
import { TextbookCatalogScreen } from '../screens/textbook/TextbookCatalogScreen';
import { TextbookLessonScreen } from '../screens/textbook/TextbookLessonScreen';
import { TextbookVolumeScreen } from '../screens/textbook/TextbookVolumeScreen';
import { WatchScreen } from '../screens/watch/WatchScreen';
import { AddWordScreen } from '../screens/word/AddWordScreen';
import { EditWordScreen } from '../screens/word/EditWordScreen';
import { WordCardScreen } from '../screens/word/WordCardScreen';
import { WordDetailScreen } from '../screens/word/WordDetailScreen';
import { AddFromLibraryScreen } from '../screens/wordbook/AddFromLibraryScreen';
import { UnfiledWordsScreen } from '../screens/wordbook/UnfiledWordsScreen';
import { WordbookScreen } from '../screens/wordbook/WordbookScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen uses a modal presentation: on iOS it would cover the sheets and the toast.
const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 250 } as const;
const PRACTICE = { animation: 'fade', animationDuration: 200, gestureEnabled: false } as const;
// From iOS 26 a swipe anywhere goes back, which competes with dragging the stars or a slider.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false } as const;
const WORD_FORM = { ...SLIDE_UP, gestureEnabled: false } as const;

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddWord" component={AddWordScreen} options={WORD_FORM} />
      <Stack.Screen name="EditWord" component={EditWordScreen} options={WORD_FORM} />
      <Stack.Screen name="WordDetail" component={WordDetailScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="WordCard" component={WordCardScreen} options={SLIDE_UP} />
      <Stack.Screen name="OnlineSearch" component={OnlineSearchScreen} />
      <Stack.Screen name="Wordbook" component={WordbookScreen} />
      <Stack.Screen name="UnfiledWords" component={UnfiledWordsScreen} />
      <Stack.Screen name="AddFromLibrary" component={AddFromLibraryScreen} />
      <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} options={PRACTICE} />
      <Stack.Screen name="PracticeResults" component={PracticeResultsScreen} options={PRACTICE} />
      <Stack.Screen name="PracticeAnswers" component={PracticeAnswersScreen} />
      <Stack.Screen name="TextbookCatalog" component={TextbookCatalogScreen} />
      <Stack.Screen name="TextbookVolume" component={TextbookVolumeScreen} />
      <Stack.Screen name="TextbookLesson" component={TextbookLessonScreen} />
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen
        name="PronunciationSettings"
        component={PronunciationSettingsScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="ShareApp" component={ShareAppScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DailyReminder" component={DailyReminderScreen} />
      <Stack.Screen name="IntervalReminder" component={IntervalReminderScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Watch" component={WatchScreen} />
    </Stack.Navigator>
  );
}
