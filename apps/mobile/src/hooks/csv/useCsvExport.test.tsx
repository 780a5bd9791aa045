import { screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';
import { createWordbook } from '../../services/wordbook/wordbooks';

const HEADER = '\ufeff假名,汉字,释义,词性,星级,笔记\r\n';

let device;
let wordbookId;

beforeEach(async () => {
  device = await createTestDevice();
  wordbookId = (await createWordbook(device.library, { name: '旅行' })).id;
  await insertWord(device.library, { kana: 'みず', kanji: '水', meaning: '水', pos: 'noun' });
});

async function exportWordbook() {
  await renderWithProviders(device, 'Wordbook', { wordbookId });
  await pressButton('管理「旅行」');
  await pressButton('导出为 CSV');
}

function listSharedFiles() {
  const { files, sharing } = device.services;
  return sharing.sharedFileUris.map((uri) => [uri, files.writtenTexts.get(uri)]);
}

it('shares the words of one wordbook from its menu', async () => {
  await insertWord(device.library, { wordbookIds: [wordbookId] });

  await exportWordbook();

  expect(listSharedFiles()).toEqual([
    ['file:///cache/旅行.csv', `${HEADER}たべる,食べる,吃,verb2,3,\r\n`],
  ]);
});

it('shares the library from Settings without the full version', async () => {
  await renderWithProviders(device, 'Settings');

  await pressButton('导出单词');

  expect(listSharedFiles()).toEqual([
    ['file:///cache/若叶单词本.csv', `${HEADER}みず,水,水,noun,3,\r\n`],
  ]);
});

it('shares no file for an empty wordbook', async () => {
  await exportWordbook();

  expect(await screen.findByText('还没有可以导出的单词')).toBeOnTheScreen();
  expect(listSharedFiles()).toEqual([]);
});

it('says when the file cannot be written', async () => {
  await insertWord(device.library, { wordbookIds: [wordbookId] });
  jest.spyOn(device.services.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));

  await exportWordbook();

  expect(await screen.findByText(/没能生成文件/)).toBeOnTheScreen();
});
