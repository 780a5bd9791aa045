import { z } from 'zod';

import { SORT_DIRECTIONS, SORT_KEYS } from '../word/word-query';

export const LOCALES = ['zh-Hans', 'zh-Hant'] as const;
export type Locale = (typeof LOCALES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export const REMINDER_INTERVAL_MINUTES = [30, 60, 120, 240] as const;

/** "HH:mm" on a 24-hour clock. */
const timeOfDaySchema = z.iso.time({ precision: -1 });

/** Each field has its own fallback, so one invalid stored value leaves the others alone. */
function createSettingsSchema(deviceLocale: Locale) {
  return z.object({
    sortKey: z.enum(SORT_KEYS).catch('createdAt'),
    sortDir: z.enum(SORT_DIRECTIONS).catch('desc'),
    voiceId: z.string().nullable().catch(null),
    speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    locale: z.enum(LOCALES).catch(deviceLocale),
    autoPlayOn: z.boolean().catch(false),
    recallKanaOn: z.boolean().catch(true),
    hapticsOn: z.boolean().catch(true),
    dailyReminderOn: z.boolean().catch(false),
    dailyTime: timeOfDaySchema.catch('20:30'),
    dailyWordbookId: z.string().nullable().catch(null),
    intervalOn: z.boolean().catch(false),
    intervalMinutes: z.literal(REMINDER_INTERVAL_MINUTES).catch(60),
    activeFrom: timeOfDaySchema.catch('09:00'),
    activeTo: timeOfDaySchema.catch('21:00'),
    intervalWordbookId: z.string().nullable().catch(null),
  });
}
export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

export function parseSettings(storedValue: unknown, deviceLocale: Locale): Settings {
  const storedFields = z.looseObject({}).catch({}).parse(storedValue);
  return createSettingsSchema(deviceLocale).parse(storedFields);
}
