import type { Settings } from '../settings/settings';

type ReminderSources = Pick<Settings, 'dailyWordbookId' | 'intervalWordbookId'>;

export function isReminderSource(settings: ReminderSources, wordbookId: string): boolean {
  return settings.dailyWordbookId === wordbookId || settings.intervalWordbookId === wordbookId;
}

/** Points the reminders that use `wordbookId` at `replacementId`. Null means all words. */
export function replaceReminderSource(
  { dailyWordbookId, intervalWordbookId }: ReminderSources,
  wordbookId: string,
  replacementId: string | null,
): ReminderSources {
  return {
    dailyWordbookId: dailyWordbookId === wordbookId ? replacementId : dailyWordbookId,
    intervalWordbookId: intervalWordbookId === wordbookId ? replacementId : intervalWordbookId,
  };
}
