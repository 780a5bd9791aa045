import { z } from 'zod';

import type { Settings } from '../settings/settings';

/** Each kind is also the id of its Android notification channel. */
export const REMINDER_KINDS = ['daily', 'interval'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The settings fields that hold each kind's switch and source wordbook. */
export const REMINDER_FIELDS = {
  daily: { isOn: 'dailyReminderOn', wordbookId: 'dailyWordbookId' },
  interval: { isOn: 'intervalOn', wordbookId: 'intervalWordbookId' },
} as const satisfies Record<ReminderKind, Record<string, keyof Settings>>;

/** What a tap opens. The system stores it across app updates, so it is validated when read. */
export const reminderTargetSchema = z.discriminatedUnion('kind', [
  // `wordbookId` is omitted for all words: iOS stores the data as a property list, without null.
  z.object({ kind: z.literal('daily'), wordbookId: z.string().optional() }),
  z.object({ kind: z.literal('interval'), wordId: z.string() }),
]);
type ReminderTarget = z.infer<typeof reminderTargetSchema>;

/** One pending notification. */
export interface Reminder {
  /** The same in every rebuild, so scheduling a reminder again replaces it. */
  id: string;
  title: string;
  body: string;
  target: ReminderTarget;
  /** The next delivery. */
  triggerAt: number;
  /** The "HH:mm" at which the notification repeats every day, or null when it does not repeat. */
  repeatTime: string | null;
}

/** The words that a reminder draws on. `wordbookId` is null for all words. */
export interface ReminderSource {
  wordbookId: string | null;
  name: string;
  wordCount: number;
}

/** Returns the settings that the schedule depends on. */
export function selectReminderSettings(settings: Settings) {
  const { locale, dailyReminderOn, dailyTime, dailyWordbookId } = settings;
  const { intervalOn, intervalMinutes, activeFrom, activeTo, intervalWordbookId } = settings;
  return {
    locale,
    dailyReminderOn,
    dailyTime,
    dailyWordbookId,
    intervalOn,
    intervalMinutes,
    activeFrom,
    activeTo,
    intervalWordbookId,
  };
}
export type ReminderSettings = ReturnType<typeof selectReminderSettings>;
