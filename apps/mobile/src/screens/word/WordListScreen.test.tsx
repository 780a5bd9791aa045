import { fireEvent, screen } from '@testing-library/react-native';
import { generateWords } from '@wakaba/dev/library/generated-words';

import { insertWords, TEST_WORDS } from '../../../testing/factories';
import {
  createTestDevice,
  findDialog,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { findWordRow, listHeadwords, listRowLabels, selectWords } from '../../../testing/word-list';
import * as wordSummaryModule from '../../components/word/WordSummary';

const SEARCH_LABEL = '搜索假名、汉字、释义或罗马字';

async function openWordList(words = TEST_WORDS) {
  const device = await createTestDevice();
  await insertWords(device.library, words);
  await renderWithProviders(device);
}

async function chooseSelectionStars(stars) {
  await pressButton('更多');
  await pressButton('设置星级');
  fireEvent.press(screen.getByTestId(`star-${stars}`));
}

it('narrows the list while the learner types', async () => {
  await openWordList();

  await typeText(SEARCH_LABEL, 'tosho');

  expect(listHeadwords()).toEqual(['図書館']);
});

it('counts the matches of a search', async () => {
  await openWordList();

  await typeText(SEARCH_LABEL, 'し');

  expect(screen.getByText('找到 2 个单词')).toBeOnTheScreen();
});

it('offers to add a query that matches nothing', async () => {
  await openWordList();

  await typeText(SEARCH_LABEL, '桜');
  await pressButton('添加「桜」');

  expect(screen.getByLabelText('汉字')).toHaveDisplayValue('桜');
});

it('filters by part of speech', async () => {
  await openWordList();

  await pressButton('按词性筛选');
  await pressControl('checkbox', '一类动词（五段）');
  await pressControl('checkbox', '二类动词（一段）');

  expect(listHeadwords()).toEqual(['食べる', '泳ぐ']);
});

it('offers to clear a filter that matches nothing', async () => {
  await openWordList();
  await pressButton('按星级筛选');
  await pressControl('checkbox', '5 星');

  await pressButton('清除筛选');

  expect(listHeadwords()).toHaveLength(5);
});

it('shows accuracy on the rows under the accuracy sort', async () => {
  await openWordList([TEST_WORDS[0], { ...TEST_WORDS[1], correctCount: 1, attemptCount: 4 }]);

  await pressButton('排序方式');
  await pressControl('radio', '正确率');

  expect(listRowLabels()).toEqual([
    expect.stringContaining('25%'),
    expect.stringContaining('未练习'),
  ]);
});

it('reveals only the tapped meaning while meanings are hidden', async () => {
  await openWordList();
  await pressControl('checkbox', '遮释义');

  fireEvent.press(await findWordRow('食べる'));

  expect(screen.getByText('吃')).toBeOnTheScreen();
  expect(screen.queryByText('安静')).toBeNull();
});

it('reveals a hidden meaning when its word is selected', async () => {
  await openWordList();
  await pressControl('checkbox', '遮释义');

  await selectWords('食べる');

  expect(screen.getByText('吃')).toBeOnTheScreen();
});

it('selects every match, including those not loaded yet', async () => {
  await openWordList([TEST_WORDS[0], ...generateWords(399)]);
  await selectWords('食べる');

  await pressButton('全选');

  expect(screen.getByText('已选 400 个')).toBeOnTheScreen();
});

it('sets the stars of a whole selection', async () => {
  await openWordList();
  await selectWords('食べる', '静か');

  await chooseSelectionStars(5);
  await pressButton('应用到 2 个单词');

  expect(listRowLabels().filter((label) => label.endsWith('5 星'))).toHaveLength(2);
});

it('keeps the words when their deletion is cancelled', async () => {
  await openWordList();
  await selectWords('食べる');

  await pressButton('删除');
  await pressButton('取消', await findDialog());

  expect(listHeadwords()).toHaveLength(5);
});

it('re-renders one row when the stars of one word change', async () => {
  const renderSpelling = jest.spyOn(wordSummaryModule, 'WordSpelling');
  await openWordList();
  fireEvent.press(await findWordRow('静か'));
  await flushUpdates();
  renderSpelling.mockClear();

  fireEvent.press(screen.getByTestId('star-5'));
  await pressButton('返回');

  expect(renderSpelling.mock.calls.map(([{ word }]) => word.kanji)).toEqual(['静か']);
});
