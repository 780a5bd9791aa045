import { screen } from '@testing-library/react-native';

import { createReminderDevice, enterForeground, pickTime } from '../../../testing/reminder-screens';
import { pressButton, pressControl, renderWithProviders, typeText } from '../../../testing/render';

async function openEnabledReminder({ timePicker, ...options } = {}) {
  const device = await createReminderDevice(options);
  if (timePicker) device.services.timePicker = timePicker;
  await renderWithProviders(device, 'DailyReminder');
  await pressControl('switch', '每日提醒');
  return device;
}

it('shows the notification and when it next arrives', async () => {
  await openEnabledReminder();

  expect(screen.getByText('花几分钟，练一练「全部单词」。')).toBeOnTheScreen();
  expect(screen.getByText('下一条：今天 20:30')).toBeOnTheScreen();
});

it('names no next time while permission is denied', async () => {
  await openEnabledReminder({ scenarios: ['permissionDenied'] });

  expect(screen.getByText('允许通知后才能收到')).toBeOnTheScreen();
  expect(screen.queryByText(/^下一条/)).toBeNull();
});

it('moves the reminder to tomorrow when the picked time has passed', async () => {
  const { notifications } = await openEnabledReminder();

  await pickTime('提醒时间', '07:45');

  expect(screen.getByText('下一条：明天 07:45')).toBeOnTheScreen();
  expect(notifications.listPendingReminders()).toMatchObject([{ repeatTime: '07:45' }]);
});

it("shows tomorrow's reminder as today's when the app returns the next morning", async () => {
  const device = await openEnabledReminder();
  await pickTime('提醒时间', '07:45');

  device.services.clock.setTime(new Date(2027, 0, 9, 7));
  await enterForeground(device);

  expect(screen.getByText('下一条：今天 07:45')).toBeOnTheScreen();
});

it('keeps the time when the sheet is closed without confirming', async () => {
  const { notifications } = await openEnabledReminder();

  await pressButton('提醒时间');
  await typeText('时', '07');
  await pressButton('收起');

  expect(notifications.listPendingReminders()).toMatchObject([{ repeatTime: '20:30' }]);
});

it.each([
  ['06:05', '06:05'],
  [null, '20:30'],
])('after the system dialog returns %s repeats at %s', async (pickedTime, repeatTime) => {
  const { notifications } = await openEnabledReminder({
    timePicker: { presentation: 'dialog', pickTime: async () => pickedTime },
  });

  await pressButton('提醒时间');

  expect(notifications.listPendingReminders()).toMatchObject([{ repeatTime }]);
});

it('points the reminder at the chosen wordbook', async () => {
  const { notifications, travel } = await openEnabledReminder();

  await pressButton('单词本');
  await pressControl('radio', '旅行');

  expect(notifications.listPendingReminders()).toMatchObject([
    { body: '花几分钟，练一练「旅行」。', target: { wordbookId: travel.id } },
  ]);
});

it('shows a wordbook that no longer exists as all words', async () => {
  await openEnabledReminder({ settings: { dailyWordbookId: 'deleted-wordbook-id' } });

  await pressButton('单词本');

  expect(screen.getByRole('radio', { name: '全部单词' })).toBeChecked();
});
