import { screen } from '@testing-library/react-native';

import {
  exitPractice,
  getPromptWord,
  openPracticeSession,
} from '../../../testing/practice-screens';
import { pressButton, typeText } from '../../../testing/render';

/** Gives one correct answer and one "I don't know" in mode B. Returns the wrong word. */
async function openResults() {
  await openPracticeSession({ mode: 'B_zhToKana' });
  await pressButton(getPromptWord().kana);
  await pressButton('下一题');
  const wrongWord = getPromptWord();
  await pressButton('不会');
  await exitPractice();
  return wrongWord;
}

it('shows the score, the accuracy and the wrong words', async () => {
  const wrongWord = await openResults();

  expect(screen.getByLabelText('答对 1/2')).toBeOnTheScreen();
  expect(screen.getByLabelText('正确率 50%')).toBeOnTheScreen();
  expect(screen.getByText(wrongWord.meaning)).toBeOnTheScreen();
});

it('repeats a single wrong word for one round with four options', async () => {
  const wrongWord = await openResults();

  await pressButton('再练错词');

  expect(screen.getByText('1/1')).toBeOnTheScreen();
  expect(getPromptWord()).toBe(wrongWord);
  expect(screen.getAllByTestId('choice-option')).toHaveLength(4);
});

it('saves the wrong words to a new wordbook', async () => {
  await openResults();

  await pressButton('存入单词本');
  await pressButton('新建单词本');
  await typeText('名称', '错词');
  await pressButton('创建');

  expect(await screen.findByText('已将 1 个单词加入「错词」')).toBeOnTheScreen();
});

it('says that every answer was correct', async () => {
  await openPracticeSession({ mode: 'B_zhToKana' });
  await pressButton(getPromptWord().kana);

  await exitPractice();

  expect(screen.getByText('全部答对')).toBeOnTheScreen();
});
