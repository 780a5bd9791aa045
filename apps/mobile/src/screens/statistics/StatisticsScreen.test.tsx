import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, subDays, subMinutes } from 'date-fns';

import { insertWords, TEST_TIME, TEST_WORDS } from '../../../testing/factories';
import { buildAnswers, insertSession } from '../../../testing/practice-history';
import { exitPractice, openPracticeSetup } from '../../../testing/practice-screens';
import { enterForeground } from '../../../testing/reminder-screens';
import {
  createTestDevice,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
  waitForTabTransition,
} from '../../../testing/render';
import { listLabels } from '../../../testing/statistics-screens';
import { SESSION_PAGE_SIZE } from '../../services/statistics/practice-history';

/** 泳ぐ has five wrong answers, and each word before it has one fewer. */
const WRONG_WORDS = TEST_WORDS.map((word, index) => ({ ...word, attemptCount: index + 1 }));

async function openStatistics(sessions, words = []) {
  const device = await createTestDevice();
  await insertWords(device.library, words);
  for (const session of sessions) await insertSession(device.library, session);
  await renderWithProviders(device, 'Statistics');
  return device;
}

function buildSession(dayOffset, counts = { correctCount: 1 }) {
  return { startedAt: subDays(TEST_TIME, dayOffset), answers: buildAnswers(counts) };
}

async function scrollList(offset) {
  fireEvent.scroll(screen.getByTestId('card-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
  await flushUpdates();
}

it('leads to Practice when nothing has been practised', async () => {
  await openStatistics([]);

  await pressButton('去练习');
  await waitForTabTransition();

  expect(screen.getByRole('tab', { name: '练习' })).toBeSelected();
});

it('shows the streak, and the accuracy and answer count of the last seven days', async () => {
  await openStatistics([
    buildSession(7, { wrongCount: 5 }),
    buildSession(1, { correctCount: 1, wrongCount: 3 }),
    buildSession(0, { correctCount: 1 }),
  ]);

  expect(screen.getByLabelText('连续练习 2 天')).toBeOnTheScreen();
  expect(screen.getByLabelText('正确率 40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('答题数 5')).toBeOnTheScreen();
});

it('moves every date on when the app returns on a later day', async () => {
  const device = await openStatistics([buildSession(0)]);

  device.services.clock.setTime(addDays(TEST_TIME, 2));
  await enterForeground(device);

  expect(screen.getByLabelText('连续练习 0 天')).toBeOnTheScreen();
  expect(listLabels('chart-day').slice(-2)).toEqual(['昨天，没有练习', '今天，没有练习']);
  expect(listLabels('session-row')).toEqual(['看日想中，1 月 8 日 10:00，1 题答对 1 题']);
});

it.each(['practiceAnswers', 'practiceSessions'])(
  'recovers through Retry after a failed read of %s',
  async (tableName) => {
    const device = await createTestDevice();
    await insertSession(device.library);
    const { schema } = device.library.database;
    await schema.alterTable(tableName).renameTo('unreadable').execute();
    await renderWithProviders(device, 'Statistics');
    await schema.alterTable('unreadable').renameTo(tableName).execute();

    await pressButton('重试');

    expect(listLabels('session-row')).toHaveLength(1);
  },
);

describe('chart', () => {
  it('shows 10% for sessions of 1/1 and 0/9 on one day', async () => {
    await openStatistics([
      buildSession(0, { correctCount: 1 }),
      buildSession(0, { wrongCount: 9 }),
    ]);

    expect(screen.getByRole('img', { name: /^今天/ })).toHaveTextContent('10%今天');
  });

  it('labels a day of wrong answers 0%, and leaves a day without practice blank', async () => {
    await openStatistics([buildSession(1, { wrongCount: 2 })]);

    expect(screen.getByRole('img', { name: /^昨天/ })).toHaveTextContent('0%四');
    expect(screen.getByRole('img', { name: /^1 月 6 日/ })).toHaveTextContent('三');
  });

  it('draws the height of a bar in proportion to its accuracy', async () => {
    await openStatistics([buildSession(6, { correctCount: 1, wrongCount: 3 }), buildSession(5)]);

    const [quarterBar, fullBar] = screen.getAllByTestId('chart-bar');

    expect(quarterBar.props.height / fullBar.props.height).toBe(0.25);
  });

  it('shows no accuracy when all practice is older than seven days', async () => {
    await openStatistics([buildSession(7)]);

    expect(screen.getByText('这 7 天还没有练习')).toBeOnTheScreen();
    expect(screen.getByLabelText('正确率 —')).toBeOnTheScreen();
  });
});

describe('most wrong words', () => {
  it('is absent when no word has a wrong answer', async () => {
    await openStatistics([buildSession(0)], TEST_WORDS);

    expect(screen.queryByText('最常答错')).toBeNull();
  });

  it('shows the first three words with their counts', async () => {
    await openStatistics([buildSession(0)], WRONG_WORDS);

    expect(listLabels('wrong-word-row')).toEqual([
      '泳ぐ，游泳，累计错 5 次',
      'コンビニ，便利店，累计错 4 次',
      '静か，安静，累计错 3 次',
    ]);
  });

  it('expands to every word', async () => {
    await openStatistics([buildSession(0)], WRONG_WORDS);

    await pressButton('展开');

    expect(listLabels('wrong-word-row')).toHaveLength(5);
  });

  it('starts one round per word', async () => {
    await openStatistics([buildSession(0)], [...WRONG_WORDS.slice(1), TEST_WORDS[0]]);

    await pressButton('练习这 4 个单词');

    expect(await screen.findByText('1/4')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('shows the mode, time and score, and marks a partial practice session', async () => {
    await openStatistics([
      { ...buildSession(1, { correctCount: 2, wrongCount: 1 }), mode: 'C', plannedCount: 20 },
      { ...buildSession(0, { correctCount: 5 }), mode: 'B_zhToKana' },
    ]);

    expect(listLabels('session-row')).toEqual([
      '看中文选假名，今天 10:00，5 题答对 5 题',
      '看中写日，昨天 10:00，3 题答对 2 题，未完成',
    ]);
  });

  it('adds a practice session that ran after Statistics was first opened', async () => {
    await openPracticeSetup({ mode: 'C' });
    await pressControl('tab', '统计');
    await pressButton('去练习');
    await waitForTabTransition();
    await pressButton('开始练习');
    await pressButton('不会');
    await exitPractice();
    await pressButton('完成');

    await pressControl('tab', '统计');

    expect(listLabels('session-row')).toEqual(['看中写日，今天 10:00，1 题答对 0 题，未完成']);
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = Array.from({ length: SESSION_PAGE_SIZE }, (_, index) => ({
      startedAt: subMinutes(TEST_TIME, index),
    }));
    await openStatistics([...firstPage, buildSession(1)]);

    await scrollList(1000);

    expect(await screen.findByRole('button', { name: /昨天 10:00/ })).toBeOnTheScreen();
  });

  it('opens the answers of a row', async () => {
    await openStatistics([buildSession(1, { wrongCount: 2 }), buildSession(0)]);

    await pressButton(/昨天 10:00/);

    expect(listLabels('answer-row')).toHaveLength(2);
  });
});
