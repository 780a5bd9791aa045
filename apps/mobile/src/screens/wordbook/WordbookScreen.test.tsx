import { screen, within } from '@testing-library/react-native';

import { failStatements } from '../../../testing/faults';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { findWordRow, listHeadwords, selectWords } from '../../../testing/word-list';
import { countWordsByWordbook, seedWordbooks } from '../../../testing/wordbooks';
import { countWords } from '../../services/word/word-list';

async function openTravelWordbook() {
  const device = await createTestDevice();
  const { travel } = await seedWordbooks(device.library);
  await renderWithProviders(device, 'Wordbook', { wordbookId: travel.id });
  return device;
}

async function chooseActionForBothWords(actionLabel) {
  await selectWords('食べる', '図書館');
  await pressButton('更多');
  await pressButton(actionLabel);
}

it('lists only the words of the wordbook', async () => {
  await openTravelWordbook();

  expect(listHeadwords()).toEqual(['食べる', '図書館']);
});

it("shows a word's first wordbook and the number of its others", async () => {
  await openTravelWordbook();

  const row = within(await findWordRow('図書館'));

  expect(row.getByText('旅行')).toBeOnTheScreen();
  expect(row.getByText('+1')).toBeOnTheScreen();
});

it('opens Add Word with the wordbook selected', async () => {
  await openTravelWordbook();

  await pressButton('添加单词');

  expect(screen.getByRole('checkbox', { name: '旅行' })).toBeChecked();
});

it('offers from the library only the words that are not in the wordbook', async () => {
  await openTravelWordbook();

  await pressButton('从词库添加');

  expect(listHeadwords()).toEqual(['静か', 'コンビニ', '泳ぐ']);
});

it('adds the words picked from the library', async () => {
  await openTravelWordbook();
  await pressButton('从词库添加');

  await pressControl('checkbox', /^泳ぐ，/);
  await pressButton('加入 1 个单词');

  expect(listHeadwords()).toEqual(['食べる', '図書館', '泳ぐ']);
});

it('deselects only the matches of the current search in the library picker', async () => {
  await openTravelWordbook();
  await pressButton('从词库添加');
  await pressButton('全选');

  await typeText('搜索假名、汉字、释义或罗马字', '泳');
  await pressButton('全不选');

  expect(screen.getByRole('button', { name: '加入 2 个单词' })).toBeOnTheScreen();
});

it('reports that every selected word was already in the wordbook', async () => {
  await openTravelWordbook();
  await selectWords('図書館');

  await pressButton('加入单词本');
  await pressControl('radio', '日剧');

  expect(screen.getByText('这 1 个单词原本就在「日剧」里')).toBeOnTheScreen();
});

it('reports how many words were added and how many were already there', async () => {
  await openTravelWordbook();
  await selectWords('食べる', '図書館');

  await pressButton('加入单词本');
  await pressControl('radio', '日剧');

  expect(screen.getByText('已将 1 个单词加入「日剧」，1 个原本就在')).toBeOnTheScreen();
});

it('adds a selection to a wordbook that is created in the picker', async () => {
  const { library } = await openTravelWordbook();
  await selectWords('食べる');

  await pressButton('加入单词本');
  await pressButton('新建单词本');
  await typeText('名称', '动词');
  await pressButton('创建');

  expect(await countWordsByWordbook(library)).toMatchObject({ 动词: 1 });
});

it('moves a selection to another wordbook', async () => {
  const { library } = await openTravelWordbook();

  await chooseActionForBothWords('移动到其他单词本');
  await pressControl('radio', '日剧');

  expect(await countWordsByWordbook(library)).toEqual({ 旅行: 0, 日剧: 3 });
});

it('changes neither wordbook when a move fails halfway', async () => {
  const { library, connection } = await openTravelWordbook();
  failStatements(connection, /insert into "wordbookWords"/);

  await chooseActionForBothWords('移动到其他单词本');
  await pressControl('radio', '日剧');

  expect(await countWordsByWordbook(library)).toEqual({ 旅行: 2, 日剧: 2 });
});

it('keeps words in the library when they are removed from the wordbook', async () => {
  const { library } = await openTravelWordbook();

  await chooseActionForBothWords('从这个单词本移出');

  expect(listHeadwords()).toEqual([]);
  expect(await countWords(library)).toBe(5);
});

it('undoes a removal from the toast', async () => {
  await openTravelWordbook();
  await chooseActionForBothWords('从这个单词本移出');

  await pressButton('撤销');

  expect(listHeadwords()).toEqual(['食べる', '図書館']);
});
