import { fireEvent, screen } from '@testing-library/react-native';

import { insertWords, TEST_WORDS } from '../../../testing/factories';
import {
  createTestDevice,
  findDialog,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { listHeadwords, listRowLabels, selectWords } from '../../../testing/word-list';

it('acceptance check 1, empty start: shows the empty state with three add options', async () => {
  await renderWithProviders(await createTestDevice());

  expect(await screen.findByText('还没有单词')).toBeOnTheScreen();
  for (const name of ['添加单词', '导入教材', '导入 CSV']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('acceptance check 2, manual add: lists the new word with its 4 stars', async () => {
  await renderWithProviders(await createTestDevice());

  await pressButton('添加单词');
  await typeText('假名', 'たべる');
  await typeText('汉字', '食べる');
  await typeText('释义', '吃');
  await pressButton('词性');
  await pressControl('radio', '二类动词（一段）');
  fireEvent.press(screen.getByTestId('star-4'));
  await pressButton('保存');

  expect(listRowLabels()).toEqual(['食べる，たべる，吃，4 星']);
});

it('acceptance check 4, multi-select delete: leaves 2 of 5 words after deleting 3', async () => {
  const device = await createTestDevice();
  await insertWords(device.library);
  await renderWithProviders(device);

  await selectWords('食べる', '静か', '泳ぐ');
  await pressButton('删除');
  const dialog = await findDialog();
  expect(dialog.getByText('删除 3 个单词？')).toBeOnTheScreen();
  await pressButton('删除', dialog);

  expect(listHeadwords()).toEqual(['図書館', 'コンビニ']);
});

it('acceptance check 5, sort: orders stars 1, 5 and 3 as 5, 3, 1', async () => {
  const device = await createTestDevice();
  await insertWords(
    device.library,
    [1, 5, 3].map((stars, index) => ({ ...TEST_WORDS[index], stars })),
  );
  await renderWithProviders(device);

  await pressButton('排序方式');
  await pressControl('radio', '星级');
  await pressControl('radio', '降序');

  expect(listRowLabels().map((label) => label.split('，').at(-1))).toEqual([
    '5 星',
    '3 星',
    '1 星',
  ]);
});
