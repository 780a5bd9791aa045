import type { NotificationPermission } from '@wakaba/mobile/src/models/reminder/notification-permission';
import type { Reminder, ReminderKind } from '@wakaba/mobile/src/models/reminder/reminder';
import { MAX_PENDING_NOTIFICATIONS } from '@wakaba/mobile/src/models/reminder/reminder-schedule';

import type { Scenarios } from '../scenarios';

/** In the `permissionDenied` scenario the permission prompt is declined. */
export function createFakeNotifications(scenarios: Scenarios) {
  const permission: NotificationPermission = {
    status: 'undetermined',
    canAskAgain: true,
    blockedKinds: [],
  };
  const channelNames: Partial<Record<ReminderKind, string>> = {};
  const pendingReminders = new Map<string, Reminder>();
  const undeliveredTaps: unknown[] = [];
  let tapListener: ((data: unknown) => void) | null = null;

  return {
    permission,
    channelNames,
    getPermission: async () => ({ ...permission }),
    async requestPermission() {
      if (permission.status !== 'undetermined') return;
      const isDenied = scenarios.has('permissionDenied');
      permission.status = isDenied ? 'denied' : 'granted';
      permission.canAskAgain = !isDenied;
    },
    async registerChannel(kind: ReminderKind, name: string) {
      channelNames[kind] = name;
    },
    listPendingIds: async () => [...pendingReminders.keys()],
    async scheduleReminder(reminder: Reminder) {
      // iOS drops the excess silently. Throwing makes it visible.
      if (
        !pendingReminders.has(reminder.id) &&
        pendingReminders.size >= MAX_PENDING_NOTIFICATIONS
      ) {
        throw new RangeError(`${reminder.id} exceeds ${MAX_PENDING_NOTIFICATIONS} notifications`);
      }
      pendingReminders.set(reminder.id, reminder);
    },
    async cancelReminder(id: string) {
      pendingReminders.delete(id);
    },
    subscribeToTaps(listener: (data: unknown) => void) {
      tapListener = listener;
      for (const data of undeliveredTaps.splice(0)) listener(data);
      return () => {
        tapListener = null;
      };
    },
    /** Returns the pending reminders, earliest first. */
    listPendingReminders: () =>
      [...pendingReminders.values()].sort((first, second) => first.triggerAt - second.triggerAt),
    /** While the app is not running, the tap is delivered at its next launch. */
    tapNotification(data: unknown) {
      if (tapListener) tapListener(data);
      else undeliveredTaps.push(data);
    },
  };
}
