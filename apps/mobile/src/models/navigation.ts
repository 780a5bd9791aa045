import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WordDraft } from './word/word';

export type TabParamList = {
  WordList: undefined;
  Wordbooks: undefined;
  /** A `wordbookId` replaces the remembered filters with that wordbook; null means all words. */
  PracticeSetup: { wordbookId?: string | null } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  AddWord: { draft?: WordDraft; wordbookId?: string } | undefined;
  EditWord: { wordId: string };
  WordDetail: { wordId: string };
  WordCard: { wordId: string };
  OnlineSearch: { query?: string; wordbookId?: string } | undefined;

  Wordbook: { wordbookId: string };
  UnfiledWords: undefined;
  AddFromLibrary: { wordbookId: string };

  PracticeSession: undefined;
  PracticeResults: undefined;
  PracticeAnswers: { sessionId: string };

  TextbookCatalog: undefined;
  TextbookVolume: { volumeId: string };
  TextbookLesson: { volumeId: string; lessonId: string };
  CsvImport: { fileUri?: string } | undefined;

  PronunciationSettings: undefined;
  DailyReminder: undefined;
  IntervalReminder: undefined;
  ShareApp: undefined;
  About: undefined;
  Backup: undefined;
  Watch: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
