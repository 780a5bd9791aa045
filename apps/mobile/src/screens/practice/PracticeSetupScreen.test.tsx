import { screen } from '@testing-library/react-native';
import { addDays, endOfDay } from 'date-fns';

import { insertWord, TEST_TIME, TEST_WORDS } from '../../../testing/factories';
import { openPracticeSetup } from '../../../testing/practice-screens';
import {
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
  waitForTabTransition,
} from '../../../testing/render';
import { createWordbook, deleteWordbook } from '../../services/wordbook/wordbooks';

async function insertTravelWordbook({ library }) {
  const { id } = await createWordbook(library, { name: '旅行' });
  await insertWord(library, { kana: 'えき', kanji: '駅', meaning: '车站', wordbookIds: [id] });
  return id;
}

it('offers to add words when the library is empty', async () => {
  await openPracticeSetup({ words: [] });

  expect(await screen.findByRole('button', { name: '添加单词' })).toBeOnTheScreen();
});

it('disables Start until filters that match no word are cleared', async () => {
  await openPracticeSetup({ filters: { stars: [1] } });
  expect(screen.getByRole('button', { name: '开始练习' })).toBeDisabled();

  await pressButton('清除筛选');

  expect(screen.getByRole('button', { name: '开始练习' })).toBeEnabled();
});

it('remembers the mode and round count across a restart', async () => {
  const device = await openPracticeSetup();
  await pressControl('radio', '看中写日');
  await pressButton('增加题数');

  await renderWithProviders(device, 'PracticeSetup');

  expect(screen.getByRole('radio', { name: '看中写日' })).toBeChecked();
  expect(screen.getByRole('button', { name: '输入题数' })).toHaveTextContent('25');
});

it('keeps the direction of mode B while another mode is selected', async () => {
  await openPracticeSetup({ mode: 'B_zhToKana' });
  await pressControl('radio', '假名 → 中文');

  await pressControl('radio', '看中写日');
  await pressControl('radio', '四选一');

  expect(screen.getByRole('radio', { name: '假名 → 中文' })).toBeChecked();
});

it('starts one round per matching word, whatever the round count', async () => {
  await openPracticeSetup({ roundCount: 20 });

  await pressButton('每词一遍');

  expect(screen.getByText('1/5')).toBeOnTheScreen();
});

it('refuses a typed round count above 200', async () => {
  await openPracticeSetup();

  await pressButton('输入题数');
  await typeText('题数', '201');
  await pressButton('完成');

  expect(screen.getByText('请输入 5 到 200 之间的整数')).toBeOnTheScreen();
});

it('omits a remembered wordbook that has been deleted', async () => {
  const device = await openPracticeSetup();
  const wordbookId = await insertTravelWordbook(device);
  await renderWithProviders(device, 'PracticeSetup', { wordbookId });
  await screen.findByText('符合条件的单词 1 个');

  await deleteWordbook(device.library, wordbookId);
  await renderWithProviders(device, 'PracticeSetup');

  expect(await screen.findByText('符合条件的单词 6 个')).toBeOnTheScreen();
});

it('replaces the filters each time the same wordbook requests practice', async () => {
  await insertTravelWordbook(await openPracticeSetup());

  for (let requestIndex = 0; requestIndex < 2; requestIndex += 1) {
    await pressControl('tab', '单词本');
    await pressButton(/^旅行/);
    await pressButton('练习本册');
    await waitForTabTransition();
    expect(await screen.findByText('符合条件的单词 1 个')).toBeOnTheScreen();

    await pressButton('星级');
    await pressControl('checkbox', '5 星');
    await pressButton('完成');
    await screen.findByText('没有符合条件的单词。');
  }
});

it("starts today's review with one round per due word, whatever the filters", async () => {
  await openPracticeSetup({
    words: [{ attemptCount: 1, dueAt: TEST_TIME }],
    filters: { stars: [1] },
  });
  expect(await screen.findByText('1 个单词该复习了')).toBeOnTheScreen();

  await pressButton('开始');

  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

it.each([
  [1, '都复习完了，下次在明天'],
  [3, '都复习完了，下次在 1 月 11 日'],
])('says when the next review comes, %i days ahead', async (dayCount, expected) => {
  const dueAt = addDays(TEST_TIME, dayCount).getTime();

  await openPracticeSetup({ words: [{ attemptCount: 1, dueAt }] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("says how many new words fill the spare rounds of today's review", async () => {
  await openPracticeSetup({
    words: [{ attemptCount: 1, dueAt: TEST_TIME }, ...TEST_WORDS],
    roundCount: 5,
  });

  expect(await screen.findByText('复习 1 个，再学 4 个新词')).toBeOnTheScreen();
});

it("offers the next day's review when midnight passes with the screen open", async () => {
  const midnight = endOfDay(TEST_TIME).getTime() + 1;
  const device = await openPracticeSetup({ words: [{ attemptCount: 1, dueAt: midnight }] });
  device.services.clock.setTime(midnight - 100);
  await renderWithProviders(device, 'PracticeSetup');
  await screen.findByText('都复习完了，下次在明天');

  device.services.clock.setTime(midnight);

  expect(await screen.findByText('1 个单词该复习了')).toBeOnTheScreen();
});
