import { screen } from '@testing-library/react-native';

import { insertWords, TEST_TIME, TEST_WORDS } from '../../../testing/factories';
import { insertSession } from '../../../testing/practice-history';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';
import { listLabels } from '../../../testing/statistics-screens';
import { deleteWords } from '../../services/word/words';
import { JAPANESE_FONT_FAMILY } from '../../theme/theme';

const CORRECT_ANSWER = { wordId: 'たべる' };
const WRONG_ANSWER = { wordId: 'およぐ', isCorrect: false, at: TEST_TIME + 75_000 };

/** Each word's id is its kana. */
async function openAnswers({ deletedWordIds = [], answerText = null, ...overrides } = {}) {
  const device = await createTestDevice();
  await insertWords(
    device.library,
    TEST_WORDS.map((word) => ({ ...word, id: word.kana })),
  );
  const session = await insertSession(device.library, {
    mode: 'C',
    answers: [CORRECT_ANSWER, { ...WRONG_ANSWER, answerText }],
    ...overrides,
  });
  await deleteWords(device.library, deletedWordIds);
  await renderWithProviders(device, 'PracticeAnswers', { sessionId: session.id });
}

it('shows the start time, score and duration', async () => {
  await openAnswers();

  expect(screen.getByText('2027 年 1 月 8 日 10:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('答对 1/2')).toBeOnTheScreen();
  expect(screen.getByLabelText('用时 1:15')).toBeOnTheScreen();
});

it('lists each answer, with a wrong one beside the right word', async () => {
  await openAnswers({ answerText: 'oyoku' });

  expect(listLabels('answer-row')).toEqual([
    '答对，食べる，吃',
    '答错，泳ぐ，游泳，你的答案：およく（oyoku）',
  ]);
});

it.each([
  ['A', '你的答案：没想起'],
  ['C', '你的答案：不会'],
])('shows a mode %s answer without text as %s', async (mode, expectedText) => {
  await openAnswers({ mode });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('draws a chosen kana option in the Japanese font', async () => {
  await openAnswers({ mode: 'B_zhToKana', answerText: 'しずか' });

  expect(screen.getByText('しずか')).toHaveStyle({ fontFamily: JAPANESE_FONT_FAMILY });
});

it('draws a chosen Chinese option in the system font', async () => {
  await openAnswers({ mode: 'B_kanaToZh', answerText: '安静' });

  expect(screen.getByText('安静')).not.toHaveStyle({ fontFamily: JAPANESE_FONT_FAMILY });
});

it('states the planned round count of a partial practice session', async () => {
  await openAnswers({ plannedCount: 20 });

  expect(screen.getByText('未完成：计划 20 题，答了 2 题。')).toBeOnTheScreen();
});

it('filters the list to the wrong answers', async () => {
  await openAnswers();

  await pressControl('checkbox', '只看答错');

  expect(listLabels('answer-row')).toEqual(['答错，泳ぐ，游泳，你的答案：不会']);
});

it('practises the wrong words again in the same mode', async () => {
  await openAnswers();

  await pressButton('再练错词');

  expect(await screen.findByLabelText('日语答案')).toBeOnTheScreen();
  expect(screen.getByTestId('meaning')).toHaveTextContent('游泳');
});

it('keeps the answer of a deleted word as a disabled row', async () => {
  await openAnswers({ deletedWordIds: ['たべる'] });

  expect(screen.getByRole('button', { name: '答对，单词已删除' })).toBeDisabled();
});

it('offers no retry when every wrong word is deleted', async () => {
  await openAnswers({ deletedWordIds: ['およぐ'] });

  expect(screen.queryByRole('button', { name: '再练错词' })).toBeNull();
});

it('explains that an unknown practice session no longer exists', async () => {
  await renderWithProviders(await createTestDevice(), 'PracticeAnswers', { sessionId: 'unknown' });

  expect(screen.getByText('这条练习记录已经不在了')).toBeOnTheScreen();
});
