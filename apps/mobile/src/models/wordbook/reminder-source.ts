import type { Settings } from '../settings/settings';

type ReminderSources = Pick<Settings, 'dailyWordbookId' | 'intervalWordbookId'>;

export function isReminderSource(settings: ReminderSources, wordbookId: string): boolean {
  return settings.dailyWordbookId === wordbookId || settings.intervalWordbookId === wordbookId;
}

/** Points the reminders that use `wordbookId` at `successorId`. Null means all words. */
export function replaceReminderSource(
  { dailyWordbookId, intervalWordbookId }: ReminderSources,
  wordbookId: string,
  successorId: string | null,
): ReminderSources {
  return {
    dailyWordbookId: dailyWordbookId === wordbookId ? successorId : dailyWordbookId,
    intervalWordbookId: intervalWordbookId === wordbookId ? successorId : intervalWordbookId,
  };
}
