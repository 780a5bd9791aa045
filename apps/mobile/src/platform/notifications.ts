import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../models/reminder/notification-permission';
import { REMINDER_KINDS, type Reminder, type ReminderKind } from '../models/reminder/reminder';
import { parseTimeOfDay } from '../models/reminder/time-of-day';

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one, and resolves once it is answered. */
  requestPermission(): Promise<void>;
  /** Creates or renames the Android channel of `kind`. */
  registerChannel(kind: ReminderKind, name: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces the pending notification that has the same id, if there is one. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /**
   * Calls `listener` once with the data of each tapped notification, including the one that
   * launched the app. Returns the unsubscriber.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

/** Only the daily reminder appears over other apps. Word reminders come up to 48 times a day. */
const CHANNEL_IMPORTANCE = { daily: AndroidImportance.HIGH, interval: AndroidImportance.DEFAULT };

async function listBlockedKinds(): Promise<ReminderKind[]> {
  if (Platform.OS !== 'android') return [];
  const channels = await getNotificationChannelsAsync();
  return REMINDER_KINDS.filter((kind) =>
    channels.some(({ id, importance }) => id === kind && importance === AndroidImportance.NONE),
  );
}

function buildTrigger({ target, triggerAt, repeatTime }: Reminder): NotificationTriggerInput {
  const channelId = target.kind;
  return repeatTime === null
    ? { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId }
    : { type: SchedulableTriggerInputTypes.DAILY, ...parseTimeOfDay(repeatTime), channelId };
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  // Native code stores each response before it emits the event. Consuming the stored response
  // reports a launch tap exactly once, whether or not its event arrives after the subscription.
  function consumeResponse() {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // On Android 13 `granted` can be true while notifications are disabled; `status` cannot.
      const { status, canAskAgain } = await getPermissionsAsync();
      return { status, canAskAgain, blockedKinds: await listBlockedKinds() };
    },
    async requestPermission() {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async registerChannel(kind, name) {
      if (Platform.OS !== 'android') return;
      await setNotificationChannelAsync(kind, { name, importance: CHANNEL_IMPORTANCE[kind] });
    },
    async listPendingIds() {
      return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    async scheduleReminder(reminder) {
      await scheduleNotificationAsync({
        identifier: reminder.id,
        content: { title: reminder.title, body: reminder.body, data: reminder.target },
        trigger: buildTrigger(reminder),
      });
    },
    cancelReminder: cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
