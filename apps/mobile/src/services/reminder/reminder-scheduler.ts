import { i18n } from '../../i18n';
import {
  REMINDER_KINDS,
  type Reminder,
  type ReminderSettings,
} from '../../models/reminder/reminder';
import type { Locale } from '../../models/settings/settings';
import type { Notifications } from '../../platform/notifications';
import type { Library } from '../library';
import { listEnabledReminders } from './upcoming-reminders';

/** Keeps the system's pending notifications equal to the schedule. Create one per launch. */
export function createReminderScheduler(library: Library, notifications: Notifications) {
  let previousRebuild: Promise<unknown> = Promise.resolve();
  let channelLocale: Locale | undefined;
  /** The JSON of each pending reminder, by id. */
  let pendingContents: Map<string, string | null> | undefined;

  async function registerChannels(locale: Locale): Promise<void> {
    if (locale === channelLocale) return;
    for (const kind of REMINDER_KINDS) {
      await notifications.registerChannel(kind, i18n.t(`reminder.${kind}.title`, { lng: locale }));
    }
    channelLocale = locale;
  }

  async function applyDifferences(reminders: Reminder[]): Promise<void> {
    // Reminders from an earlier launch get null, so they are scheduled again: after a force stop
    // Android still lists them, but has removed their alarms.
    pendingContents ??= new Map((await notifications.listPendingIds()).map((id) => [id, null]));

    // Cancelling comes first, so that the pending count never exceeds the limit in between.
    const reminderIds = new Set(reminders.map((reminder) => reminder.id));
    const obsoleteIds = [...pendingContents.keys()].filter((id) => !reminderIds.has(id));
    for (const id of obsoleteIds) {
      await notifications.cancelReminder(id);
      pendingContents.delete(id);
    }

    for (const reminder of reminders) {
      const content = JSON.stringify(reminder);
      if (pendingContents.get(reminder.id) === content) continue;
      await notifications.scheduleReminder(reminder);
      pendingContents.set(reminder.id, content);
    }
  }

  async function runRebuild(settings: ReminderSettings): Promise<void> {
    await registerChannels(settings.locale);
    const { status } = await notifications.getPermission();
    const reminders = status === 'granted' ? await listEnabledReminders(library, settings) : [];
    await applyDifferences(reminders);
  }

  return {
    /** Rebuilds run one at a time, in the order of the calls. */
    rebuildSchedule(settings: ReminderSettings): Promise<void> {
      const rebuild = previousRebuild.then(() => runRebuild(settings));
      previousRebuild = Promise.allSettled([rebuild]);
      return rebuild;
    },
  };
}
