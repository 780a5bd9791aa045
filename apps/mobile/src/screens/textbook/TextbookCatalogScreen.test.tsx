import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';
import { pressImportButton } from '../../../testing/textbook-screens';
import { countLessonWords, importLesson } from '../../../testing/textbooks';
import { countWordsByWordbook } from '../../../testing/wordbooks';
import { createWordbook, updateWordbook } from '../../services/wordbook/wordbooks';

it('imports the next lesson into the renamed wordbook of the last import', async () => {
  const device = await createTestDevice();
  const { wordbook } = await importLesson(device.library, 1);
  await updateWordbook(device.library, wordbook.id, { name: '日语课', color: 'blue' });
  await renderWithProviders(device, 'TextbookCatalog');

  await pressButton('继续，标日初级上，上次导入第 1 课');
  await pressControl('checkbox', '继续第 2 课');
  await pressImportButton();

  expect(await countWordsByWordbook(device.library)).toEqual({ 日语课: countLessonWords(1, 2) });
});

it('does not carry the chosen wordbook over to another volume', async () => {
  const device = await createTestDevice();
  await createWordbook(device.library, { name: '旅行' });
  await renderWithProviders(device, 'TextbookCatalog');
  await pressButton(/^JLPT N5，/);
  await pressButton('导入到');
  await pressControl('radio', '旅行');

  await pressButton('返回');
  await pressButton(/^JLPT N4，/);

  expect(await screen.findByText('新建「JLPT N4」')).toBeOnTheScreen();
});
