import type { StackParamList } from '../navigation';

/**
 * The screens that a tapped reminder may close. They hold no unsaved input, except for Add Word
 * and Edit Word, which ask before they close. A screen that is not listed stays open.
 */
const CLOSABLE_ROUTES: readonly (keyof StackParamList)[] = [
  'Tabs',
  'AddWord',
  'EditWord',
  'WordDetail',
  'WordCard',
  'Wordbook',
  'UnfiledWords',
  'PracticeResults',
  'PracticeAnswers',
  'TextbookCatalog',
  'PronunciationSettings',
  'DailyReminder',
  'IntervalReminder',
  'ShareApp',
  'About',
  'Watch',
];

export function canCloseRoutes(routeNames: readonly (keyof StackParamList)[]): boolean {
  return routeNames.every((routeName) => CLOSABLE_ROUTES.includes(routeName));
}
