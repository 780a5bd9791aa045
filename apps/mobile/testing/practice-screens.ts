import { screen } from '@testing-library/react-native';

import { parsePracticeSetup } from '../src/models/practice/practice-setup';
import { savePracticeSetup } from '../src/services/practice/setup-storage';
import { insertWords, TEST_WORDS } from './factories';
import { createTestDevice, findDialog, pressButton, renderWithProviders, typeText } from './render';

/** Opens Practice Setup on a library of `words`, with `setup` as its remembered choices. */
export async function openPracticeSetup({ words = TEST_WORDS, settings, ...setup } = {}) {
  const device = await createTestDevice({ settings });
  await insertWords(device.library, words);
  await savePracticeSetup(device.services.keyValueStorage, parsePracticeSetup(setup));
  await renderWithProviders(device, 'PracticeSetup');
  return device;
}

export async function openPracticeSession(options = {}) {
  const device = await openPracticeSetup({ roundCount: 5, ...options });
  await pressButton('开始练习');
  return device;
}

/** Returns the entry of `TEST_WORDS` whose meaning is on the card. */
export function getPromptWord() {
  const meaning = screen.getByTestId('meaning').props.children;
  return TEST_WORDS.find((word) => word.meaning === meaning);
}

export async function submitTypedAnswer(answerText) {
  await typeText('日语答案', answerText);
  await pressButton('确认');
}

export async function deleteCurrentWord() {
  await pressButton('删除这个单词');
  await pressButton('删除', await findDialog());
}

export async function exitPractice() {
  await pressButton('结束练习');
  await pressButton('结束', await findDialog());
}

export function listStoredSessions({ library }) {
  return library.database.selectFrom('practiceSessions').selectAll().execute();
}
