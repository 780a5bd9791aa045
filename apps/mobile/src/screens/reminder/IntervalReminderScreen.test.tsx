import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, format } from 'date-fns';

import { TEST_TIME } from '../../../testing/factories';
import { createReminderDevice, enterForeground, pickTime } from '../../../testing/reminder-screens';
import {
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { createWordbook } from '../../services/wordbook/wordbooks';
import { incrementLibraryRevision } from '../../stores/library-revision-store';

async function openEnabledReminder() {
  const device = await createReminderDevice();
  await createWordbook(device.library, { name: '敬语' });
  await renderWithProviders(device, 'IntervalReminder');
  await pressControl('switch', '单词提醒');
  return device;
}

async function selectEmptyWordbook() {
  await pressButton('单词本');
  await pressControl('radio', '敬语');
}

function listTriggerTimes({ notifications }, pattern = 'HH:mm') {
  return notifications.listPendingReminders().map(({ triggerAt }) => format(triggerAt, pattern));
}

it('shows the next pending notification and when it arrives', async () => {
  const { notifications } = await openEnabledReminder();

  expect(screen.getByText(notifications.listPendingReminders()[0].body)).toBeOnTheScreen();
  expect(screen.getByText('下一条：今天 11:00')).toBeOnTheScreen();
});

it('reschedules at the chosen interval', async () => {
  const device = await openEnabledReminder();

  await pressButton('提醒间隔');
  await pressControl('radio', '每 240 分钟');

  expect(listTriggerTimes(device).slice(0, 4)).toEqual(['13:00', '17:00', '21:00', '09:00']);
});

it('accepts active hours that cross midnight', async () => {
  const device = await openEnabledReminder();

  await pickTime('开始时间', '23:00');
  await pickTime('结束时间', '01:00');

  expect(screen.getByText('次日 01:00')).toBeOnTheScreen();
  expect(listTriggerTimes(device).slice(0, 4)).toEqual(['23:00', '00:00', '01:00', '23:00']);
});

it.each([
  ['开始时间', '21:00', '09:00'],
  ['结束时间', '09:00', '21:00'],
])('refuses %s %s, which equals the other end', async (label, pickedTime, expectedTime) => {
  await openEnabledReminder();

  await pickTime(label, pickedTime);

  expect(screen.getByText('开始和结束时间不能相同，请重新选择。')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: label })).toHaveAccessibilityValue({
    text: expectedTime,
  });
});

it('says that the source wordbook is empty', async () => {
  await openEnabledReminder();

  await selectEmptyWordbook();

  expect(screen.getByText('「敬语」里还没有单词，添加后才会推送。')).toBeOnTheScreen();
});

it('schedules a word that is added to the source wordbook', async () => {
  const { notifications } = await openEnabledReminder();
  await selectEmptyWordbook();

  await pressButton('添加单词');
  await typeText('假名', 'いらっしゃる');
  await typeText('释义', '光临');
  await pressButton('保存');

  await waitFor(() =>
    expect(notifications.listPendingReminders()[0]?.body).toBe('いらっしゃる — 光临'),
  );
});

it('rebuilds once for a burst of library writes, as soon as the app enters the background', async () => {
  const { notifications, services } = await openEnabledReminder();
  const getPermission = jest.spyOn(notifications, 'getPermission');

  act(() => {
    for (let writeCount = 0; writeCount < 5; writeCount += 1) incrementLibraryRevision();
  });
  act(() => services.system.enterBackground());
  await flushUpdates();

  expect(getPermission).toHaveBeenCalledTimes(1);
});

it('extends the schedule when the app returns to the foreground', async () => {
  const device = await openEnabledReminder();

  device.services.clock.setTime(addDays(TEST_TIME, 2));
  await enterForeground(device);

  const triggerTimes = listTriggerTimes(device, 'MM-dd HH:mm');
  expect([triggerTimes[0], triggerTimes[63]]).toEqual(['01-10 11:00', '01-15 09:00']);
});

it('leaves no duplicates when settings change during a rebuild', async () => {
  const device = await openEnabledReminder();
  const { scheduleReminder } = device.notifications;
  let resumeRebuild;
  jest.spyOn(device.notifications, 'scheduleReminder').mockImplementationOnce(async (reminder) => {
    await new Promise((resolve) => (resumeRebuild = resolve));
    await scheduleReminder(reminder);
  });

  await pickTime('开始时间', '09:10');
  await enterForeground(device);
  await pickTime('开始时间', '09:20');
  resumeRebuild();
  await flushUpdates();

  expect(listTriggerTimes(device, 'mm')).toEqual(Array(64).fill('20'));
});
