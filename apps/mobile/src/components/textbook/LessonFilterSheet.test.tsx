import { screen } from '@testing-library/react-native';

import { insertWord, insertWords } from '../../../testing/factories';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';
import { countLessonWords, importLesson } from '../../../testing/textbooks';
import { loadVolume } from '../../services/textbook/textbooks';

async function openLessonFilter(device) {
  await renderWithProviders(device, 'PracticeSetup');
  await pressButton('教材课次');
}

async function filterByLessons(device, ...lessonNumbers) {
  await openLessonFilter(device);
  for (const lessonNo of lessonNumbers) await pressControl('checkbox', `第 ${lessonNo} 课`);
  await pressButton('完成');
}

/** Of the five words, only 食べる is in lesson 7, and none is in lesson 1. */
async function createDeviceWithManualWords() {
  const device = await createTestDevice();
  await insertWords(device.library);
  return device;
}

it('matches a whole lesson, including a word that was skipped as a duplicate', async () => {
  const device = await createTestDevice();
  await insertWord(device.library, { kana: 'たべる', kanji: '食べる' });
  await importLesson(device.library, 6);
  expect(await importLesson(device.library, 7)).toMatchObject({ skippedCount: 1 });

  await filterByLessons(device, 7);

  expect(screen.getByText(`符合条件的单词 ${countLessonWords(7)} 个`)).toBeOnTheScreen();
});

it('starts a session on the words of the lesson', async () => {
  await filterByLessons(await createDeviceWithManualWords(), 7);

  await pressControl('radio', '看中写日');
  await pressButton('开始练习');

  expect(await screen.findByTestId('meaning')).toHaveTextContent('吃');
});

it('disables Start for a lesson with no word in the library', async () => {
  await filterByLessons(await createDeviceWithManualWords(), 1);

  expect(screen.getByRole('button', { name: '开始练习' })).toBeDisabled();
});

it('leads to the volume of a lesson that has not been imported', async () => {
  await filterByLessons(await createDeviceWithManualWords(), 1);

  await pressButton('去导入');

  expect(screen.getByRole('heading', { name: '新版标准日本语 初级上' })).toBeOnTheScreen();
});

it('remembers the lessons across a restart', async () => {
  const device = await createDeviceWithManualWords();
  await filterByLessons(device, 7, 6);

  await renderWithProviders(device, 'PracticeSetup');

  expect(await screen.findByText('标日初级上 第 6–7 课')).toBeOnTheScreen();
});

it('matches every word again once the lessons are cleared', async () => {
  await filterByLessons(await createDeviceWithManualWords(), 7);

  await pressButton('教材课次');
  await pressButton('清除');

  expect(screen.getByText('符合条件的单词 5 个')).toBeOnTheScreen();
});

it('opens on the volume last imported from', async () => {
  const device = await createTestDevice();
  await importLesson(device.library, 1, { volume: loadVolume('jlpt-n4', 'zh-Hans') });

  await openLessonFilter(device);

  expect(screen.getByRole('button', { name: '教材' })).toHaveTextContent(/JLPT N4/);
});

it('shows how many words of a lesson the library has', async () => {
  await openLessonFilter(await createDeviceWithManualWords());

  expect(screen.getByText(`1/${countLessonWords(7)}`)).toBeOnTheScreen();
});

it('combines lessons of several volumes', async () => {
  await openLessonFilter(await createDeviceWithManualWords());
  await pressControl('checkbox', '第 7 课');

  await pressButton('教材');
  await pressControl('radio', 'JLPT N4');
  await pressControl('checkbox', '第 1 单元');
  await pressButton('完成');

  expect(screen.getByRole('button', { name: '教材课次' })).toHaveTextContent(/2 课/);
});
