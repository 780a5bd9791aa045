import { screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import { createTestDevice, pressButton, pressControl } from '../../../testing/render';
import { openVolume, pressImportButton } from '../../../testing/textbook-screens';
import { countLessonWords } from '../../../testing/textbooks';

async function openFirstLesson(device) {
  await openVolume(device);
  await pressButton(/第 1 [课課]/);
  return device;
}

function listStoredWords({ library }) {
  return library.database.selectFrom('words').select(['kanji', 'meaning']).execute();
}

it('imports only the selected words', async () => {
  const device = await openFirstLesson(await createTestDevice());

  await pressControl('checkbox', /^韓国人，/);
  await pressButton('导入 1 个单词');

  expect(await listStoredWords(device)).toEqual([{ kanji: '韓国人', meaning: '韩国人' }]);
});

it('imports Traditional meanings when the interface is in Traditional Chinese', async () => {
  const device = await openFirstLesson(await createTestDevice({ settings: { locale: 'zh-Hant' } }));

  await pressControl('checkbox', /^韓国人，/);
  await pressImportButton();

  expect(await listStoredWords(device)).toEqual([{ kanji: '韓国人', meaning: '韓國人' }]);
});

it('shows the lesson as partly selected on the volume screen', async () => {
  const wordCount = countLessonWords(1);
  await openFirstLesson(await createTestDevice());

  await pressControl('checkbox', '全选');
  await pressControl('checkbox', /^韓国人，/);
  await pressButton('返回');

  expect(screen.getByRole('checkbox', { name: /^第 1 课/ })).toBePartiallyChecked();
  expect(screen.getByText(`已选 ${wordCount - 1}/${wordCount}`)).toBeOnTheScreen();
});

it('includes the words selected in other lessons in the import', async () => {
  const otherCount = countLessonWords(2);
  await openVolume(await createTestDevice());
  await pressControl('checkbox', /^第 2 课/);

  await pressButton('查看第 1 课的单词');
  await pressControl('checkbox', /^韓国人，/);

  expect(screen.getByText(`其他课已选 ${otherCount}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `导入 ${otherCount + 1} 个单词` })).toBeEnabled();
});

it('marks only the words that the library has', async () => {
  const device = await createTestDevice();
  await insertWord(device.library, { kana: 'にほんじん', kanji: '日本人' });

  await openFirstLesson(device);

  expect(screen.getByRole('checkbox', { name: /已在词库$/ })).toHaveTextContent(/にほんじん/);
});
