import { screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import { failStatements } from '../../../testing/faults';
import {
  createTestDevice,
  findDialog,
  pressButton,
  pressControl,
  typeText,
  waitForTabTransition,
} from '../../../testing/render';
import { openVolume, pressImportButton } from '../../../testing/textbook-screens';
import { countLessonWords, importLesson, TEST_VOLUME } from '../../../testing/textbooks';
import { countWordsByWordbook } from '../../../testing/wordbooks';
import { countWords } from '../../services/word/word-list';
import { createWordbook } from '../../services/wordbook/wordbooks';

async function selectFirstLesson(device) {
  await openVolume(device);
  await pressControl('checkbox', /^第 1 课/);
  return device;
}

/** Suspends inserts into `wordbookWords` until the returned function is called. */
function suspendInserts(connection) {
  const { runStatement } = connection;
  let resumeInserts;
  const resumption = new Promise((resolve) => (resumeInserts = resolve));
  jest.spyOn(connection, 'runStatement').mockImplementation(async (statement, parameters) => {
    if (statement.includes('insert into "wordbookWords"')) await resumption;
    return runStatement(statement, parameters);
  });
  return resumeInserts;
}

it('counts the words of the selected lessons on the button', async () => {
  await selectFirstLesson(await createTestDevice());

  await pressControl('checkbox', /^第 3 课/);

  expect(
    screen.getByRole('button', { name: `导入 ${countLessonWords(1, 3)} 个单词` }),
  ).toBeEnabled();
});

it('imports the whole volume into a wordbook named after it', async () => {
  const device = await createTestDevice();
  await openVolume(device);

  await pressControl('checkbox', '导入整册');
  await pressImportButton();
  await findDialog();

  expect(await countWordsByWordbook(device.library)).toEqual({ 标日初级上: TEST_VOLUME.wordCount });
});

it('marks lessons that the library has in full or in part', async () => {
  const device = await createTestDevice();
  await importLesson(device.library, 1);
  await insertWord(device.library);

  await openVolume(device);

  expect(screen.getByLabelText('查看第 1 课的单词')).toHaveTextContent(/已在词库/);
  expect(screen.getByLabelText('查看第 7 课的单词')).toHaveTextContent(/已有 1 个/);
});

it('imports into an existing wordbook', async () => {
  const device = await createTestDevice();
  await createWordbook(device.library, { name: '旅行' });
  await selectFirstLesson(device);

  await pressButton('导入到');
  await pressControl('radio', '旅行');
  await pressImportButton();

  expect(await countWordsByWordbook(device.library)).toEqual({ 旅行: countLessonWords(1) });
});

it('imports into a wordbook created in the picker', async () => {
  const device = await selectFirstLesson(await createTestDevice());

  await pressButton('导入到');
  await pressButton('新建单词本');
  await typeText('名称', '听写');
  await pressButton('创建');
  await pressImportButton();

  expect(await countWordsByWordbook(device.library)).toEqual({ 听写: countLessonWords(1) });
});

it('clears the selection after an import', async () => {
  await selectFirstLesson(await createTestDevice());

  await pressImportButton();
  await pressButton('完成');

  expect(screen.getByRole('button', { name: '请选择要导入的单词' })).toBeDisabled();
});

it('opens the wordbook from the report', async () => {
  await selectFirstLesson(await createTestDevice());
  await pressImportButton();

  await pressButton('打开单词本');

  expect(await screen.findByRole('heading', { name: '标日初级上' })).toBeOnTheScreen();
});

it('opens Practice Setup on the wordbook from the report', async () => {
  const device = await createTestDevice();
  await insertWord(device.library);
  await selectFirstLesson(device);
  await pressImportButton();

  await pressButton('练习这个单词本');
  await waitForTabTransition();

  expect(await screen.findByText(`符合条件的单词 ${countLessonWords(1)} 个`)).toBeOnTheScreen();
});

it('stays on the screen with a progress bar until the import finishes', async () => {
  const device = await selectFirstLesson(await createTestDevice());
  const resumeInserts = suspendInserts(device.connection);
  await pressImportButton();

  await pressButton('返回');

  expect(screen.getByRole('progressbar', { name: '正在导入' })).toBeOnTheScreen();
  resumeInserts();
  expect(await screen.findByText('导入完成')).toBeOnTheScreen();
});

it('keeps the selection for a retry after a failed write', async () => {
  const device = await selectFirstLesson(await createTestDevice());
  const fault = failStatements(device.connection, /insert into "wordbookWords"/);
  await pressImportButton();
  expect(await screen.findByText(/^导入没有完成/)).toBeOnTheScreen();
  expect(await countWords(device.library)).toBe(0);

  fault.mockRestore();
  await pressImportButton();

  expect(await screen.findByLabelText(`新增 ${countLessonWords(1)}`)).toBeOnTheScreen();
});
