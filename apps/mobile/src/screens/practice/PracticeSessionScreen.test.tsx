import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { TEST_WORDS } from '../../../testing/factories';
import {
  deleteCurrentWord,
  exitPractice,
  getPromptWord,
  listStoredSessions,
  openPracticeSession,
  submitTypedAnswer,
} from '../../../testing/practice-screens';
import { flushUpdates, pressButton, typeText } from '../../../testing/render';

const ONE_WORD = TEST_WORDS.slice(0, 1);

async function passRecallRound() {
  await pressButton('显示释义');
  await pressButton('想起来了');
}

describe('mode A', () => {
  it('hides the meaning until the card is flipped', async () => {
    await openPracticeSession({ words: ONE_WORD });
    expect(screen.queryByText('吃')).toBeNull();

    await pressButton('显示释义');

    expect(screen.getByText('吃')).toBeOnTheScreen();
  });

  it.each([true, false])(
    'shows kana on the front according to recallKanaOn %s',
    async (recallKanaOn) => {
      await openPracticeSession({ words: ONE_WORD, settings: { recallKanaOn } });

      expect(screen.queryByText('た') !== null).toBe(recallKanaOn);
    },
  );
});

describe('mode B', () => {
  it('marks the chosen and the correct option after a wrong answer', async () => {
    await openPracticeSession({ mode: 'B_zhToKana' });
    const correctOption = screen.getByRole('button', { name: getPromptWord().kana });
    const wrongOption = screen
      .getAllByTestId('choice-option')
      .find((option) => option !== correctOption);

    fireEvent.press(wrongOption);
    await flushUpdates();

    expect(correctOption).toHaveAccessibilityValue({ text: '正确答案' });
    expect(wrongOption).toHaveAccessibilityValue({ text: '答错了' });
  });

  it('counts only the first of several taps', async () => {
    const device = await openPracticeSession({ mode: 'B_kanaToZh' });

    for (const option of screen.getAllByTestId('choice-option')) fireEvent.press(option);
    await flushUpdates();

    expect(await listStoredSessions(device)).toMatchObject([{ answeredCount: 1 }]);
  });
});

describe('mode C', () => {
  it('shows the kana of typed romaji', async () => {
    await openPracticeSession({ mode: 'C' });

    await typeText('日语答案', 'kippu');

    expect(screen.getByText('きっぷ')).toBeOnTheScreen();
  });

  it('shows leading kana when a word outside the pool has the same meaning', async () => {
    const words = [
      { kana: 'きっぷ', kanji: '切符', meaning: '票', stars: 5 },
      { kana: 'チケット', kanji: null, meaning: '票' },
    ];

    await openPracticeSession({ mode: 'C', words, filters: { stars: [5] } });

    expect(await screen.findByText('开头是 き')).toBeOnTheScreen();
  });

  it('shows a wrong answer beside the correct one', async () => {
    await openPracticeSession({ mode: 'C', words: ONE_WORD });

    await submitTypedAnswer('たべた');

    expect(screen.getByText('たべた')).toBeOnTheScreen();
    expect(screen.getAllByText('たべる')[0]).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it.each([
    ['A', { autoPlayOn: false }, '显示释义', [0, 0]],
    ['A', { autoPlayOn: true }, '显示释义', [1, 1]],
    ['A', { autoPlayOn: true, recallKanaOn: false }, '显示释义', [0, 1]],
    ['B_kanaToZh', { autoPlayOn: true }, '不会', [1, 1]],
    ['B_zhToKana', { autoPlayOn: true }, '不会', [0, 1]],
    ['C', { autoPlayOn: true }, '不会', [0, 1]],
  ])(
    'in mode %s with %j, the utterance counts before and after %s are %j',
    async (mode, settings, buttonName, expected) => {
      const words = TEST_WORDS.filter(({ kanji }) => kanji !== null);
      const { utterances } = (await openPracticeSession({ mode, words, settings })).services.speech;
      const initialCount = utterances.length;

      await pressButton(buttonName);

      expect([initialCount, utterances.length]).toEqual(expected);
    },
  );

  it.each([
    [true, ['success', 'error']],
    [false, []],
  ])('with hapticsOn %s, a correct and a wrong answer play %j', async (hapticsOn, expected) => {
    const { services } = await openPracticeSession({ settings: { hapticsOn } });

    await passRecallRound();
    await pressButton('显示释义');
    await pressButton('没想起');

    expect(services.haptics.playedFeedback).toEqual(expected);
  });
});

describe('storage', () => {
  it('keeps changed stars when the word repeats', async () => {
    await openPracticeSession({ words: ONE_WORD });

    fireEvent.press(screen.getByTestId('star-5'));
    await passRecallRound();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^5 星/ });
  });

  it('does not keep a session without answers', async () => {
    const device = await openPracticeSession();

    await pressButton('结束练习');

    expect(await listStoredSessions(device)).toEqual([]);
  });

  it('keeps a partial session after an early exit', async () => {
    const device = await openPracticeSession();
    await passRecallRound();

    await exitPractice();

    expect(await listStoredSessions(device)).toMatchObject([{ answeredCount: 1, plannedCount: 5 }]);
  });

  it('ends with a complete session when the last word is deleted', async () => {
    const device = await openPracticeSession({ words: ONE_WORD });
    await passRecallRound();

    await deleteCurrentWord();

    expect(screen.getByText('剩下的单词不够出题，练习提前结束了。')).toBeOnTheScreen();
    expect(await listStoredSessions(device)).toMatchObject([{ answeredCount: 1, plannedCount: 1 }]);
  });

  it('accepts the answer again after a failed save', async () => {
    const device = await openPracticeSession();
    await sql`pragma query_only = on`.execute(device.library.database);
    await passRecallRound();
    expect(screen.getByText(/^没能保存/)).toBeOnTheScreen();

    await sql`pragma query_only = off`.execute(device.library.database);
    await pressButton('想起来了');

    expect(await listStoredSessions(device)).toMatchObject([{ answeredCount: 1 }]);
  });
});
