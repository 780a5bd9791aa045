import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

// The preset imitates Expo Go, where importing expo-notifications warns about push support.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const CONTENT = { id: 'id', title: 'title', body: 'body', triggerAt: 1_800_000_000_000 };

afterEach(() => jest.restoreAllMocks());

it.each([
  [
    { target: { kind: 'daily' }, repeatTime: '07:05' },
    { type: 'daily', hour: 7, minute: 5, channelId: 'daily' },
  ],
  [
    { target: { kind: 'interval', wordId: 'word-id' }, repeatTime: null },
    { type: 'date', date: CONTENT.triggerAt, channelId: 'interval' },
  ],
])('schedules %j with the trigger %j', async (fields, trigger) => {
  await createDeviceNotifications().scheduleReminder({ ...CONTENT, ...fields });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'id',
    content: { title: 'title', body: 'body', data: fields.target },
    trigger,
  });
});

it('reports a launch tap once when its event arrives after the subscription', () => {
  let response = { notification: { request: { content: { data: { kind: 'daily' } } } } };
  ExpoNotifications.getLastNotificationResponse.mockImplementation(() => response);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => (response = null));
  const listener = jest.fn();

  createDeviceNotifications().subscribeToTaps(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse();

  expect(listener.mock.calls).toEqual([[{ kind: 'daily' }]]);
});

it('reports an Android channel without importance as blocked', async () => {
  const { NONE, HIGH } = ExpoNotifications.AndroidImportance;
  jest.replaceProperty(Platform, 'OS', 'android');
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  ExpoNotifications.getNotificationChannelsAsync.mockResolvedValue([
    { id: 'daily', importance: HIGH },
    { id: 'interval', importance: NONE },
  ]);

  const { blockedKinds } = await createDeviceNotifications().getPermission();

  expect(blockedKinds).toEqual(['interval']);
});
