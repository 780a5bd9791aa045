import { screen } from '@testing-library/react-native';

import { TEST_WORDS } from '../../../testing/factories';
import {
  deleteCurrentWord,
  getPromptWord,
  openPracticeSession,
  openPracticeSetup,
  submitTypedAnswer,
} from '../../../testing/practice-screens';
import { pressButton, pressControl } from '../../../testing/render';
import { listHeadwords } from '../../../testing/word-list';

it('acceptance check 7, mode B guard: disables Start with a message for 3 words', async () => {
  await openPracticeSetup({
    words: TEST_WORDS.map((word, index) => ({ ...word, stars: index < 3 ? 5 : 1 })),
  });

  await pressButton('星级');
  await pressControl('checkbox', '5 星');
  await pressButton('完成');
  await pressControl('radio', '四选一');

  expect(screen.getByRole('button', { name: '开始练习' })).toBeDisabled();
  expect(screen.getByText('四选一至少需要 4 个单词，现在只有 3 个。')).toBeOnTheScreen();
});

it('acceptance check 8, mode C normalisation: counts katakana as correct in 10 rounds', async () => {
  await openPracticeSession({ mode: 'C', roundCount: 10 });

  for (let roundNumber = 1; roundNumber <= 10; roundNumber += 1) {
    const { kana } = getPromptWord();
    await submitTypedAnswer(kana === 'たべる' ? 'タベル' : kana);
    await pressButton(roundNumber < 10 ? '下一题' : '查看结果');
  }

  expect(screen.getByLabelText('答对 10/10')).toBeOnTheScreen();
});

it('acceptance check 9, delete during practice: moves on and removes the word', async () => {
  await openPracticeSession({ mode: 'C' });
  const deletedWord = getPromptWord();

  await deleteCurrentWord();

  expect(screen.getByText('2/5')).toBeOnTheScreen();
  expect(getPromptWord()).not.toBe(deletedWord);
  await pressButton('结束练习');
  await pressControl('tab', '单词');
  expect(listHeadwords()).toHaveLength(4);
  expect(listHeadwords()).not.toContain(deletedWord.kanji ?? deletedWord.kana);
});
