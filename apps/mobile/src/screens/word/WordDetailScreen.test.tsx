import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, subDays } from 'date-fns';

import { TEST_TIME } from '../../../testing/factories';
import { failStatements } from '../../../testing/faults';
import {
  createTestDevice,
  findDialog,
  findSheet,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { openWordDetail } from '../../../testing/word-detail';
import { listRowLabels } from '../../../testing/word-list';
import { countWordsByWordbook, seedWordbooks } from '../../../testing/wordbooks';
import { countWords } from '../../services/word/word-list';

/** Opens 食べる, which is in 旅行 and not in 日剧. */
async function openFiledWord() {
  const device = await createTestDevice();
  const { wordIds } = await seedWordbooks(device.library);
  await renderWithProviders(device, 'WordDetail', { wordId: wordIds[0] });
  return device;
}

describe('attributes', () => {
  it('shows furigana, kana, romaji, part of speech, meaning and note', async () => {
    await openWordDetail({ note: '尊敬语是召し上がる' });

    for (const text of ['た', '食', 'たべる', 'taberu', '二类动词', '吃', '尊敬语是召し上がる']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['manual', null, '手动添加'],
    ['search', 'たべる|食べる', '在线查词'],
    ['csv', 'n3.csv', 'CSV 导入 · n3.csv'],
    ['textbook', 'biaori-elementary-1/7/3', '标日初级上 第 7 课'],
    ['textbook', 'unknown-volume/7/3', '教材'],
  ])('names the source %s with the reference %s', async (source, sourceRef, expectedLabel) => {
    await openWordDetail({ source, sourceRef });

    expect(screen.getByLabelText(`来源 ${expectedLabel}`)).toBeOnTheScreen();
  });

  it('shows when the word was added and last practised', async () => {
    await openWordDetail({
      createdAt: subDays(TEST_TIME, 30).getTime(),
      lastPracticedAt: subDays(TEST_TIME, 1).getTime(),
    });

    expect(screen.getByLabelText('添加时间 2026 年 12 月 9 日 10:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('上次练习 昨天 10:00')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('shows no accuracy and no review for a word that was never practised', async () => {
    await openWordDetail();

    expect(screen.getByLabelText('正确率 —')).toBeOnTheScreen();
    expect(screen.getByLabelText('下次复习 —')).toBeOnTheScreen();
  });

  it('shows the accuracy and the attempts', async () => {
    await openWordDetail({ correctCount: 10, attemptCount: 12 });

    expect(screen.getByLabelText('正确率 83%')).toBeOnTheScreen();
    expect(screen.getByLabelText('已练习 12 次')).toBeOnTheScreen();
  });

  it.each([
    [-2, '今天'],
    [1, '明天'],
    [3, '3 天后'],
  ])('shows a review due in %d days as %s', async (dayCount, expectedText) => {
    await openWordDetail({ dueAt: addDays(TEST_TIME, dayCount).getTime() });

    expect(screen.getByLabelText(`下次复习 ${expectedText}`)).toBeOnTheScreen();
  });

  it('marks a word with an interval of 21 days as mastered', async () => {
    await openWordDetail({ attemptCount: 4, intervalDays: 21 });

    expect(screen.getByText('已掌握')).toBeOnTheScreen();
  });
});

describe('conjugation', () => {
  it('previews the first forms of an adjective', async () => {
    await openWordDetail({ kana: 'いい', kanji: null, pos: 'i-adj' });

    expect(screen.getByText('よかった')).toBeOnTheScreen();
  });

  it('gives the reading of each form in the full table', async () => {
    await openWordDetail({ kana: 'くる', kanji: '来る', pos: 'verb3' });

    await pressButton('全部活用');

    const sheet = await findSheet();
    expect(sheet.getByText('来させる')).toBeOnTheScreen();
    expect(sheet.getByText('こさせる')).toBeOnTheScreen();
  });

  it('has no section for a noun', async () => {
    await openWordDetail({ kana: 'くるま', kanji: '車', pos: 'noun' });

    expect(screen.queryByText('活用')).not.toBeOnTheScreen();
  });

  it('explains why a verb entered in ます form has no table', async () => {
    await openWordDetail({ kana: 'かきます', kanji: '書きます', pos: 'verb1' });

    expect(screen.getByText('暂无活用表')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('shows changed stars in the list', async () => {
    await openWordDetail();

    fireEvent.press(screen.getByTestId('star-5'));
    await pressButton('返回');

    expect(listRowLabels()).toEqual(['食べる，たべる，吃，5 星']);
  });

  it('keeps the stars and reports the failure when they cannot be stored', async () => {
    const { connection } = await openWordDetail();
    failStatements(connection, /^update/);

    fireEvent.press(screen.getByTestId('star-5'));
    await flushUpdates();

    expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
    expect(screen.getByLabelText('重要程度')).toHaveAccessibilityValue({ text: /^3 星/ });
  });

  it('shows the result of an edit', async () => {
    await openWordDetail();

    await pressButton('编辑单词');
    await typeText('释义', '吃饭');
    await pressButton('保存');

    expect(screen.getByText('吃饭')).toBeOnTheScreen();
  });

  it('opens the word card', async () => {
    await openWordDetail();

    await pressButton('保存卡片');

    expect(screen.getByRole('heading', { name: '单词卡片' })).toBeOnTheScreen();
  });

  it('returns to the list after a confirmed deletion', async () => {
    await openWordDetail();

    await pressButton('删除单词');
    await pressButton('删除', await findDialog());

    expect(await screen.findByText('还没有单词')).toBeOnTheScreen();
  });

  it('keeps the word when the deletion is cancelled', async () => {
    const { library } = await openWordDetail();

    await pressButton('删除单词');
    await pressButton('取消', await findDialog());

    expect(await countWords(library)).toBe(1);
  });

  it('stores each choice in the wordbook picker', async () => {
    const { library } = await openFiledWord();

    await pressButton('选择单词本');
    await pressControl('checkbox', '日剧');
    await pressControl('checkbox', '旅行');

    expect(await countWordsByWordbook(library)).toEqual({ 旅行: 1, 日剧: 3 });
  });

  it('opens a wordbook of the word', async () => {
    await openFiledWord();

    await pressButton('打开单词本 旅行');

    expect(await screen.findByRole('heading', { name: '旅行' })).toBeOnTheScreen();
  });
});

it('says so when the word no longer exists', async () => {
  await renderWithProviders(await createTestDevice(), 'WordDetail', { wordId: 'deleted' });

  expect(screen.getByText('这个单词已被删除')).toBeOnTheScreen();
});
