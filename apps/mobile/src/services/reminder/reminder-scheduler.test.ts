import { createFakeNotifications } from '@wakaba/dev/fakes/notifications';
import { addHours } from 'date-fns';

import { createTestLibrary, TEST_TIME } from '../../../testing/factories';
import { seedWordbooks } from '../../../testing/wordbooks';
import { parseSettings } from '../../models/settings/settings';
import { createWordbook, deleteWordbook } from '../wordbook/wordbooks';
import { createReminderScheduler } from './reminder-scheduler';

function buildSettings(overrides = {}) {
  return parseSettings({ dailyReminderOn: true, intervalOn: true, ...overrides }, 'zh-Hans');
}

async function createFixture() {
  const library = await createTestLibrary();
  const notifications = createFakeNotifications(new Set());
  await notifications.requestPermission();
  const scheduler = createReminderScheduler(library, notifications);
  return {
    library,
    notifications,
    ...(await seedWordbooks(library)),
    rebuildSchedule: (overrides) => scheduler.rebuildSchedule(buildSettings(overrides)),
  };
}

function getPendingWordIds(notifications) {
  return new Set(notifications.listPendingReminders().flatMap(({ target }) => target.wordId ?? []));
}

function findDailyReminder(notifications) {
  return notifications.listPendingReminders().find(({ target }) => target.kind === 'daily');
}

it.each([
  [true, true, 64],
  [false, true, 64],
  [true, false, 1],
  [false, false, 0],
])(
  'with daily %s and interval %s leaves %i pending',
  async (dailyReminderOn, intervalOn, expected) => {
    const { notifications, rebuildSchedule } = await createFixture();
    await rebuildSchedule({ dailyReminderOn: false });

    await rebuildSchedule({ dailyReminderOn, intervalOn });

    expect(notifications.listPendingReminders()).toHaveLength(expected);
  },
);

it('takes its words from the source wordbook', async () => {
  const { notifications, rebuildSchedule, travel, wordIds } = await createFixture();

  await rebuildSchedule({ intervalWordbookId: travel.id });

  expect(getPendingWordIds(notifications)).toEqual(new Set(wordIds.slice(0, 2)));
});

it('reads a source wordbook that no longer exists as all words', async () => {
  const { library, notifications, rebuildSchedule, travel, wordIds } = await createFixture();
  await deleteWordbook(library, travel.id);

  await rebuildSchedule({ dailyWordbookId: travel.id, intervalWordbookId: travel.id });

  expect(getPendingWordIds(notifications)).toEqual(new Set(wordIds));
  expect(findDailyReminder(notifications).target).toStrictEqual({ kind: 'daily' });
});

it('schedules no word from an empty wordbook', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  const wordbook = await createWordbook(library, { name: '敬语' });

  await rebuildSchedule({ dailyReminderOn: false, intervalWordbookId: wordbook.id });

  expect(notifications.listPendingReminders()).toEqual([]);
});

it('keeps a wordbook name as text in the daily reminder', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  const wordbook = await createWordbook(library, { name: '<N3> $& $t(common.all)' });

  await rebuildSchedule({ dailyWordbookId: wordbook.id });

  expect(findDailyReminder(notifications).body).toContain('「<N3> $& $t(common.all)」');
});

it('schedules and cancels nothing after a write that leaves the schedule unchanged', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  await rebuildSchedule();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');
  const cancelReminder = jest.spyOn(notifications, 'cancelReminder');

  await library.database.updateTable('words').set({ attemptCount: 1, stars: 5 }).execute();
  await rebuildSchedule();

  expect(scheduleReminder).not.toHaveBeenCalled();
  expect(cancelReminder).not.toHaveBeenCalled();
});

it('schedules only the last two reminders after one interval has passed', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  await rebuildSchedule();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  library.clock.setTime(addHours(TEST_TIME, 1));
  await rebuildSchedule();

  expect(scheduleReminder.mock.calls.flat()).toEqual(
    notifications.listPendingReminders().slice(-2),
  );
});

it('schedules every reminder again at the next launch', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  await rebuildSchedule();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await createReminderScheduler(library, notifications).rebuildSchedule(buildSettings());

  expect(scheduleReminder).toHaveBeenCalledTimes(64);
});

it('cancels the obsolete reminders of an earlier launch', async () => {
  const { library, notifications, rebuildSchedule } = await createFixture();
  await rebuildSchedule();

  const scheduler = createReminderScheduler(library, notifications);
  await scheduler.rebuildSchedule(buildSettings({ intervalOn: false }));

  expect(await notifications.listPendingIds()).toEqual(['daily']);
});

it('leaves only the last schedule after overlapping rebuilds', async () => {
  const { notifications, rebuildSchedule } = await createFixture();

  await Promise.all(
    ['09:10', '09:20', '09:30'].map((activeFrom) => rebuildSchedule({ activeFrom })),
  );

  const minutes = notifications
    .listPendingReminders()
    .map(({ triggerAt }) => new Date(triggerAt).getMinutes());
  expect(minutes).toEqual(Array(64).fill(30));
});

it('completes the schedule in the rebuild after a failed one', async () => {
  const { notifications, rebuildSchedule } = await createFixture();
  jest.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('native failure'));
  await expect(rebuildSchedule()).rejects.toThrow('native failure');

  await rebuildSchedule();

  expect(notifications.listPendingReminders()).toHaveLength(64);
});

it('translates the channels and reminders when the locale changes', async () => {
  const { notifications, rebuildSchedule } = await createFixture();
  await rebuildSchedule();

  await rebuildSchedule({ locale: 'zh-Hant' });

  expect(notifications.channelNames).toEqual({ daily: '每日提醒', interval: '單字提醒' });
  expect(findDailyReminder(notifications).body).toBe('花幾分鐘，練一練「全部單字」。');
});
