import { act, screen } from '@testing-library/react-native';

import { createTestDevice, pressButton, typeText } from '../../../testing/render';
import { openWordDetail } from '../../../testing/word-detail';
import { ApiError } from '../../services/api/api-error';

function listHighlights() {
  return screen.getAllByTestId('highlight').map((highlight) => highlight.props.children);
}

async function openAfterFailure(failure) {
  const device = await createTestDevice();
  jest
    .spyOn(device.services.dictionaryClient, 'listExamples')
    .mockRejectedValueOnce(new ApiError(failure));
  await openWordDetail({}, device);
}

it('highlights the inflected word in the first two sentences', async () => {
  await openWordDetail();

  expect(listHighlights()).toEqual(['食べます', '食べました']);
});

it('shows the remaining sentences on request', async () => {
  await openWordDetail();

  await pressButton('全部 3 句');

  expect(screen.getByText('弟弟不吃蔬菜。')).toBeOnTheScreen();
});

it('shows a sentence in which the word is not found without a highlight', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.services.dictionaryClient, 'listExamples')
    .mockResolvedValue([{ ja: 'どうぞ召し上がってください。', zh: '请用。' }]);

  await openWordDetail({}, device);

  expect(screen.getByText('どうぞ召し上がってください。')).toBeOnTheScreen();
  expect(screen.queryByTestId('highlight')).not.toBeOnTheScreen();
});

it('speaks a sentence', async () => {
  const { services } = await openWordDetail();

  await pressButton('朗读 毎朝パンを食べます。');

  expect(services.speech.utterances).toMatchObject([{ text: '毎朝パンを食べます。' }]);
});

it('loads the sentences of the new spelling after an edit', async () => {
  await openWordDetail();

  await pressButton('编辑单词');
  await typeText('假名', 'たべもの');
  await typeText('汉字', '食べ物');
  await pressButton('保存');

  expect(await screen.findByText('你喜欢什么食物？')).toBeOnTheScreen();
});

it('shows a loading state until the server answers', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.services.dictionaryClient, 'listExamples')
    .mockReturnValue(new Promise(() => {}));

  await openWordDetail({}, device);

  expect(screen.getByText('正在查找例句…')).toBeOnTheScreen();
});

it('shows "No examples" for an empty result', async () => {
  await openWordDetail({ kana: 'ぴえん', kanji: null, pos: 'other' });

  expect(screen.getByText('暂无例句')).toBeOnTheScreen();
});

it('shows "Offline" until the connection returns', async () => {
  const { services } = await openWordDetail({}, await createTestDevice({ scenarios: ['offline'] }));
  expect(screen.getByText('离线')).toBeOnTheScreen();

  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByText('我每天早上吃面包。')).toBeOnTheScreen();
});

it('keeps loaded sentences available offline', async () => {
  const { services } = await openWordDetail();
  await pressButton('返回');

  act(() => services.connectivity.setConnected(false));
  await pressButton(/^食べる，/);

  expect(screen.getByText('我每天早上吃面包。')).toBeOnTheScreen();
});

it.each(['timeout', 'unreachable'])(
  'shows "Offline" with a retry after the failure %s',
  async (kind) => {
    await openAfterFailure({ kind });

    expect(screen.getByText('离线')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '重试' })).toBeOnTheScreen();
  },
);

it('recovers from a server error with a retry', async () => {
  await openAfterFailure({ kind: 'refused', code: 'internal_error' });
  expect(screen.getByText('例句加载失败')).toBeOnTheScreen();

  await pressButton('重试');

  expect(screen.getByText('我每天早上吃面包。')).toBeOnTheScreen();
});
