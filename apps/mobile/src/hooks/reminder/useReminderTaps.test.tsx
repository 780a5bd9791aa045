import { screen } from '@testing-library/react-native';

import { openPracticeSession } from '../../../testing/practice-screens';
import { createReminderDevice, tapNotification } from '../../../testing/reminder-screens';
import {
  findDialog,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
  waitForTabTransition,
} from '../../../testing/render';
import { countWords, listWordIds } from '../../services/word/word-list';

const DAILY_TARGET = { kind: 'daily' };

async function launchApp(routeName, buildParams) {
  const device = await createReminderDevice();
  await renderWithProviders(device, routeName, buildParams?.(device));
  return device;
}

async function launchWithUnsavedWord() {
  const device = await launchApp('AddWord');
  await typeText('假名', 'さくら');
  await typeText('释义', '樱花');
  return device;
}

async function tapWordReminder(device) {
  const [wordId] = await listWordIds(device.library, { searchQuery: '図書館' });
  await tapNotification(device, { kind: 'interval', wordId });
}

function queryWordDetail() {
  return screen.queryByRole('button', { name: '保存卡片' });
}

describe('a word reminder', () => {
  it('opens its word', async () => {
    await tapWordReminder(await launchApp('Settings'));

    expect(screen.getByText('图书馆')).toBeOnTheScreen();
  });

  it('opens its word from a cold start', async () => {
    const device = await createReminderDevice();
    await tapWordReminder(device);

    await renderWithProviders(device);

    expect(queryWordDetail()).toBeOnTheScreen();
  });

  it('says that its word has been deleted', async () => {
    await tapNotification(await launchApp(), { kind: 'interval', wordId: 'deleted-word-id' });

    expect(screen.getByText('这个单词已被删除')).toBeOnTheScreen();
  });

  it('closes a sheet that would cover its word', async () => {
    const device = await launchApp('IntervalReminder');
    await pressButton('提醒间隔');

    await tapWordReminder(device);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('cancels a confirmation that would act on the wrong screen', async () => {
    const device = await openPracticeSession();
    await pressButton('删除这个单词');

    await tapWordReminder(device);

    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(await countWords(device.library)).toBe(5);
  });

  it('keeps an unsaved form underneath', async () => {
    const device = await launchWithUnsavedWord();

    await tapWordReminder(device);
    await pressButton('返回');
    await pressButton('保存');

    expect(await countWords(device.library, { searchQuery: '樱花' })).toBe(1);
  });

  it('keeps a practice session and its typed answer underneath', async () => {
    const device = await openPracticeSession({ mode: 'C' });
    await typeText('日语答案', 'さくら');

    await tapWordReminder(device);
    await pressButton('返回');
    await pressButton('确认');

    const answers = await device.library.database
      .selectFrom('practiceAnswers')
      .selectAll()
      .execute();
    expect(answers).toMatchObject([{ answerText: 'さくら' }]);
  });
});

describe('the daily reminder', () => {
  it('opens Practice Setup on its wordbook', async () => {
    const device = await launchApp('DailyReminder');

    await tapNotification(device, { kind: 'daily', wordbookId: device.travel.id });

    expect(await screen.findByText('符合条件的单词 2 个')).toBeOnTheScreen();
  });

  it('opens Practice Setup on its wordbook from a cold start', async () => {
    const device = await createReminderDevice();
    await tapNotification(device, { kind: 'daily', wordbookId: device.travel.id });

    await renderWithProviders(device);

    expect(await screen.findByText('符合条件的单词 2 个')).toBeOnTheScreen();
  });

  it('opens Practice Setup on all words when its wordbook has been deleted', async () => {
    await tapNotification(await launchApp(), { kind: 'daily', wordbookId: 'deleted-wordbook-id' });

    expect(await screen.findByText('符合条件的单词 5 个')).toBeOnTheScreen();
  });

  it('leaves a practice session running', async () => {
    await tapNotification(await openPracticeSession(), DAILY_TARGET);

    expect(screen.getByRole('button', { name: '结束练习' })).toBeOnTheScreen();
    expect(screen.getByText('你已经在练习了，先完成这一组吧。')).toBeOnTheScreen();
  });

  it('asks before it closes an unsaved form', async () => {
    const device = await launchWithUnsavedWord();

    await tapNotification(device, DAILY_TARGET);
    await pressButton('继续编辑', await findDialog());
    await pressButton('保存');

    expect(await countWords(device.library, { searchQuery: '樱花' })).toBe(1);
  });

  it('keeps a dialog with typed text open', async () => {
    const device = await launchApp('DailyReminder');
    await pressButton('单词本');
    await pressButton('新建单词本');
    await typeText('名称', '敬语');

    await tapNotification(device, DAILY_TARGET);
    await pressButton('创建');

    expect(await screen.findByText('敬语')).toBeOnTheScreen();
  });

  it('keeps a selection until the learner chooses to practise', async () => {
    const device = await launchApp('AddFromLibrary', ({ travel }) => ({ wordbookId: travel.id }));
    await pressControl('checkbox', /^泳ぐ，/);

    await tapNotification(device, DAILY_TARGET);
    expect(screen.getByRole('checkbox', { name: /^泳ぐ，/ })).toBeChecked();

    await pressButton('去练习');
    await waitForTabTransition();
    expect(await screen.findByText('符合条件的单词 5 个')).toBeOnTheScreen();
  });
});

it.each([null, { kind: 'interval' }])('ignores a notification with the data %j', async (data) => {
  await tapNotification(await launchApp('Settings'), data);

  expect(screen.getByRole('switch', { name: '每日提醒' })).toBeOnTheScreen();
});
