import { screen } from '@testing-library/react-native';

import { createReminderDevice, enterForeground } from '../../../testing/reminder-screens';
import { pressButton, pressControl, renderWithProviders } from '../../../testing/render';

const DENIED_MESSAGE = '请在系统设置中允许通知';

async function openSettings(options) {
  const device = await createReminderDevice(options);
  await renderWithProviders(device, 'Settings');
  return device;
}

async function declinePermission() {
  const device = await openSettings({ scenarios: ['permissionDenied'] });
  await pressControl('switch', '每日提醒');
  return device;
}

it('does not ask for permission before a switch is turned on', async () => {
  const { notifications } = await openSettings();

  expect(notifications.permission.status).toBe('undetermined');
});

it.each([
  ['每日提醒', 1],
  ['单词提醒', 64],
])('asks for permission and schedules when %s is turned on', async (label, expectedCount) => {
  const { notifications } = await openSettings();

  await pressControl('switch', label);

  expect(notifications.permission.status).toBe('granted');
  expect(notifications.listPendingReminders()).toHaveLength(expectedCount);
});

it('keeps a switch on after a restart', async () => {
  const device = await openSettings();
  await pressControl('switch', '单词提醒');

  await renderWithProviders(device, 'Settings');

  expect(screen.getByRole('switch', { name: '单词提醒' })).toBeChecked();
});

it('cancels the reminders of a switch that is turned off', async () => {
  const { notifications } = await openSettings({
    permission: { status: 'granted' },
    settings: { dailyReminderOn: true, intervalOn: true },
  });

  await pressControl('switch', '单词提醒');

  expect(await notifications.listPendingIds()).toEqual(['daily']);
});

it('links to the system settings when permission is denied', async () => {
  const { services } = await declinePermission();

  await pressButton('去设置');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(services.system.settingsOpenCount).toBe(1);
});

it('schedules nothing while permission is denied', async () => {
  const { notifications } = await declinePermission();

  expect(notifications.listPendingReminders()).toEqual([]);
});

it('starts the reminder on return from allowing notifications', async () => {
  const device = await declinePermission();

  device.notifications.permission.status = 'granted';
  await enterForeground(device);

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  expect(await device.notifications.listPendingIds()).toEqual(['daily']);
});

it.each([
  ['permission is revoked', { status: 'denied' }],
  ['its Android channel is blocked', { blockedKinds: ['daily'] }],
])('warns about a reminder that is on when %s', async (_description, permission) => {
  const device = await openSettings();
  await pressControl('switch', '每日提醒');

  Object.assign(device.notifications.permission, permission);
  await enterForeground(device);

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('warns about a permanent denial while both switches are off', async () => {
  await openSettings({ permission: { status: 'denied', canAskAgain: false } });

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('does not warn about the denial that Android reports before its first prompt', async () => {
  await openSettings({ permission: { status: 'denied', canAskAgain: true } });

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

it('offers the prompt when a reminder is on but permission was never requested', async () => {
  const { notifications } = await openSettings({ settings: { dailyReminderOn: true } });

  await pressButton('允许');

  expect(await notifications.listPendingIds()).toEqual(['daily']);
});

it('offers a retry when the system rejects a reminder', async () => {
  const { notifications } = await openSettings();
  const scheduleReminder = jest
    .spyOn(notifications, 'scheduleReminder')
    .mockRejectedValue(new Error('native failure'));
  await pressControl('switch', '每日提醒');
  scheduleReminder.mockRestore();

  await pressButton('重试');

  expect(await notifications.listPendingIds()).toEqual(['daily']);
  expect(screen.queryByRole('button', { name: '重试' })).toBeNull();
});

it.each([
  ['设置每日提醒', '提醒时间'],
  ['设置单词提醒', '提醒间隔'],
])('opens the options from the row %s', async (rowLabel, optionLabel) => {
  await openSettings();

  await pressButton(rowLabel);

  expect(screen.getByRole('button', { name: optionLabel })).toBeOnTheScreen();
});
