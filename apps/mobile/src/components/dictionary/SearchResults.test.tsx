import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestDevice,
  flushUpdates,
  pressButton,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { ApiError } from '../../services/api/api-error';

const SEARCH_LABEL = '输入日语、中文或罗马字';

async function openSearch(scenarios = []) {
  const device = await createTestDevice({ scenarios });
  const searchWords = jest.spyOn(device.services.dictionaryClient, 'searchWords');
  await renderWithProviders(device, 'OnlineSearch');
  return { services: device.services, searchWords };
}

function listHitLabels() {
  return screen.queryAllByTestId('dictionary-hit').map((hit) => hit.props.accessibilityLabel);
}

async function waitForHit(meaning) {
  await screen.findByText(meaning);
  await flushUpdates();
}

it('shows the kanji, kana, meaning and part of speech of a hit while the learner types', async () => {
  await openSearch();

  await typeText(SEARCH_LABEL, ' としょ ');

  expect(listHitLabels()).toEqual(['図書館，としょかん，图书馆，名词']);
});

it('sends one request for keystrokes in quick succession', async () => {
  const { searchWords } = await openSearch();
  await typeText(SEARCH_LABEL, 'たべ');
  searchWords.mockClear();

  for (const text of ['と', 'とし', 'としょ'])
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
  await waitForHit('图书馆');

  expect(searchWords.mock.calls.map(([query]) => query)).toEqual(['としょ']);
});

it('drops the response to an earlier query that arrives last', async () => {
  const { searchWords } = await openSearch();
  let resolveFirstSearch;
  searchWords.mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
  await typeText(SEARCH_LABEL, 'あめ');
  await typeText(SEARCH_LABEL, 'としょ');
  await waitForHit('图书馆');

  resolveFirstSearch([{ kana: 'あめ', kanji: '雨', meaning: '雨', pos: 'noun' }]);
  await flushUpdates();

  expect(listHitLabels()).toEqual(['図書館，としょかん，图书馆，名词']);
});

it('aborts the request when the query is cleared', async () => {
  const { searchWords } = await openSearch();
  searchWords.mockReturnValue(new Promise(() => {}));
  await typeText(SEARCH_LABEL, 'あめ');

  await pressButton('清除搜索');

  expect(searchWords.mock.lastCall[1].signal.aborted).toBe(true);
});

it('does not report "no hits" for a query that is still loading', async () => {
  const { searchWords } = await openSearch();
  await typeText(SEARCH_LABEL, 'ぴえん');
  searchWords.mockReturnValue(new Promise(() => {}));

  await typeText(SEARCH_LABEL, 'としょ');
  await waitFor(() => expect(searchWords).toHaveBeenCalledTimes(2));

  expect(screen.queryByText('词典里没有找到')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('加载中')).toBeOnTheScreen();
});

it('refuses a query of 101 characters without a request', async () => {
  const { searchWords } = await openSearch();

  await typeText(SEARCH_LABEL, 'あ'.repeat(101));

  expect(screen.getByText(/最多 100 个字/)).toBeOnTheScreen();
  expect(searchWords).not.toHaveBeenCalled();
});

it.each([
  ['no hits', [], '词典里没有找到'],
  ['no connection', ['offline'], '在线查词需要联网'],
  ['a timeout', ['dictionaryTimeout'], '在线查词需要联网'],
  ['a server error', ['dictionaryError'], '词典暂时无法使用'],
])('offers manual entry of the query after %s', async (_title, scenarios, expectedTitle) => {
  await openSearch(scenarios);
  await typeText(SEARCH_LABEL, 'ぴえん');
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();

  await pressButton('手动添加');

  expect(screen.getByLabelText('假名')).toHaveDisplayValue('ぴえん');
});

it('searches when the connection returns', async () => {
  const { services } = await openSearch(['offline']);
  await typeText(SEARCH_LABEL, 'としょ');

  act(() => services.connectivity.setConnected(true));
  await flushUpdates();

  expect(listHitLabels()).toHaveLength(1);
});

it('recovers from a timeout with a retry', async () => {
  const { searchWords } = await openSearch();
  searchWords.mockRejectedValueOnce(new ApiError({ kind: 'timeout' }));
  await typeText(SEARCH_LABEL, 'としょ');

  await pressButton('重试');

  expect(listHitLabels()).toHaveLength(1);
});
