import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  findDialog,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { listHeadwords } from '../../../testing/word-list';
import { seedWordbooks } from '../../../testing/wordbooks';
import { parseSettings } from '../../models/settings/settings';
import { loadSettings, saveSettings } from '../../services/settings/settings-storage';
import { findWordbookDetail } from '../../services/wordbook/wordbook-summaries';
import { createWordbook } from '../../services/wordbook/wordbooks';

/** 旅行 is the source of the interval reminder. */
async function openWordbooks() {
  const device = await createTestDevice();
  const wordbooks = await seedWordbooks(device.library);
  const settings = parseSettings({ intervalWordbookId: wordbooks.travel.id }, 'zh-Hans');
  await saveSettings(device.services.keyValueStorage, settings);
  await renderWithProviders(device, 'Wordbooks');
  return { ...device, ...wordbooks };
}

it('creates the first wordbook from the empty state', async () => {
  await renderWithProviders(await createTestDevice(), 'Wordbooks');

  await pressButton('新建第一个单词本');
  await typeText('名称', ' 敬语 ');
  await pressButton('创建');

  expect(screen.getByRole('button', { name: '敬语，0 词，掌握 0%' })).toBeOnTheScreen();
});

it('shows under the field that a name is taken', async () => {
  await openWordbooks();

  await pressButton('新建');
  await typeText('名称', '旅行');
  await pressButton('创建');

  expect((await findDialog()).getByText('已有同名的单词本')).toBeOnTheScreen();
});

it('recolours a wordbook without reporting its own name as taken', async () => {
  const { library, travel } = await openWordbooks();

  await pressButton('管理「旅行」');
  await pressButton('修改名称和颜色');
  await pressControl('radio', '紫色');
  await pressButton('保存');

  expect(await findWordbookDetail(library, travel.id)).toMatchObject({
    name: '旅行',
    color: 'violet',
  });
});

it('says before a deletion how many words stay and that reminders fall back', async () => {
  await openWordbooks();

  await pressButton('管理「旅行」');
  await pressButton('删除单词本');

  expect(
    screen.getByText('其中的 2 个单词仍会留在词库里。\n使用它的提醒将改用「全部单词」。'),
  ).toBeOnTheScreen();
});

it('says before a deletion that the wordbook is empty', async () => {
  const device = await createTestDevice();
  await createWordbook(device.library, { name: '敬语' });
  await renderWithProviders(device, 'Wordbooks');

  await pressButton('管理「敬语」');
  await pressButton('删除单词本');

  expect(screen.getByText('这个单词本里没有单词。')).toBeOnTheScreen();
});

it('points a reminder at the wordbook that its source was merged into', async () => {
  const { services, drama } = await openWordbooks();

  await pressButton('管理「旅行」');
  await pressButton('合并到其他单词本');
  await pressControl('radio', '日剧');
  await pressButton('合并');

  expect(await loadSettings(services.keyValueStorage, [])).toMatchObject({
    intervalWordbookId: drama.id,
  });
});

it('lists the words that are in no wordbook', async () => {
  await openWordbooks();

  await pressButton('未分类，2 词');

  expect(listHeadwords()).toEqual(['コンビニ', '泳ぐ']);
});
