import { screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { pressImportButton } from '../../../testing/textbook-screens';
import { countLessonWords } from '../../../testing/textbooks';
import { listHeadwords } from '../../../testing/word-list';

it('acceptance check 3, duplicate on import: reports 1 skipped and lists the word once', async () => {
  const device = await createTestDevice();
  await insertWord(device.library, { kana: 'たべる', kanji: '食べる' });
  await renderWithProviders(device, 'TextbookCatalog');

  await pressButton(/^标日初级上，/);
  await pressControl('checkbox', /^第 7 课/);
  await pressImportButton();

  expect(
    await screen.findByText(`新增 ${countLessonWords(7) - 1} 个，跳过 1 个重复`),
  ).toBeOnTheScreen();
  await renderWithProviders(device);
  await typeText(/^搜索/, 'たべる');
  expect(listHeadwords()).toEqual(['食べる']);
});
