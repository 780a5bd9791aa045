import { i18n } from '../../i18n';
import {
  REMINDER_FIELDS,
  REMINDER_KINDS,
  type Reminder,
  type ReminderKind,
  type ReminderSettings,
  type ReminderSource,
} from '../../models/reminder/reminder';
import {
  buildDailyReminder,
  buildIntervalReminders,
  listWordSlots,
} from '../../models/reminder/reminder-schedule';
import type { Library } from '../library';
import { getReminderSource, getWordsByIndex } from './source-words';

/** Returns the reminders that `kind` sends when its switch is on, earliest first. */
export async function getUpcomingReminders(
  library: Library,
  settings: ReminderSettings,
  kind: ReminderKind,
): Promise<{ source: ReminderSource; reminders: Reminder[] }> {
  const t = i18n.getFixedT(settings.locale);
  const wordbookId = settings[REMINDER_FIELDS[kind].wordbookId];
  const source = await getReminderSource(library, wordbookId, t('wordbook.allWords'));
  const now = library.clock.getTime();
  if (kind === 'daily') {
    return { source, reminders: [buildDailyReminder(settings, source, now, t)] };
  }

  const slots = listWordSlots(settings, source.wordCount, now);
  const wordIndexes = slots.map((slot) => slot.wordIndex);
  const wordsByIndex = await getWordsByIndex(library, source, wordIndexes);
  return { source, reminders: buildIntervalReminders(slots, wordsByIndex, t) };
}

/** Returns the reminders of every kind whose switch is on. */
export async function listEnabledReminders(
  library: Library,
  settings: ReminderSettings,
): Promise<Reminder[]> {
  const enabledKinds = REMINDER_KINDS.filter((kind) => settings[REMINDER_FIELDS[kind].isOn]);
  const schedules = await Promise.all(
    enabledKinds.map((kind) => getUpcomingReminders(library, settings, kind)),
  );
  return schedules.flatMap((schedule) => schedule.reminders);
}
