import { screen } from '@testing-library/react-native';
import { createFakeFile } from '@wakaba/dev/fakes/files';

import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';
import { listWordsForExport } from '../../services/csv/export-words';

it('acceptance check 6, bad CSV row: flags a row without a meaning and imports the others', async () => {
  const device = await createTestDevice();
  const text = 'kana,kanji,meaning\nみず,水,水\nくらべる,比べる,\nやま,山,山';
  device.services.files.setPickerResult(createFakeFile('生词.csv', text));
  await renderWithProviders(device);

  await pressButton('导入 CSV');
  await pressButton('选择文件');
  expect(await screen.findByLabelText('第 3 行，比べる，くらべる，缺少释义')).toBeOnTheScreen();
  await pressButton('导入 2 个单词');

  expect(await screen.findByText('新增 2 个，跳过 0 个重复')).toBeOnTheScreen();
  expect(await listWordsForExport(device.library)).toMatchObject([
    { kanji: '水' },
    { kanji: '山' },
  ]);
});
