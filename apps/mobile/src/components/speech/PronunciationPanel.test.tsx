import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { TEST_TIME } from '../../../testing/factories';
import {
  createTestDevice,
  findDialog,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../../testing/render';
import { openWordDetail } from '../../../testing/word-detail';
import { hideToast } from '../../stores/toast-store';

const PLAY_LABEL = '朗读 たべる';
const ANDROID_VOICE = {
  id: 'ja-jp-x-htm-local',
  name: 'ja-jp-x-htm-local',
  language: 'ja-JP',
  isEnhanced: true,
};

async function openWithoutVoice() {
  return openWordDetail({}, await createTestDevice({ scenarios: ['noJapaneseVoice'] }));
}

it.each([
  ['たべる', 'たべる'],
  ['～さん', 'さん'],
  ['きれい［な］', 'きれい'],
])('speaks the kana %s as %s', async (kana, text) => {
  const { services } = await openWordDetail({ kana });

  await pressButton(`朗读 ${kana}`);

  expect(services.speech.utterances).toEqual([{ text, voiceId: 'kyoko', rate: 1 }]);
});

it('speaks at the new rate when the slider is released', async () => {
  const { services } = await openWordDetail();
  const slider = screen.getByTestId('speech-rate', { includeHiddenElements: true });

  fireEvent(slider, 'valueChange', 0.699999988);
  fireEvent(slider, 'slidingComplete', 0.699999988);
  await flushUpdates();

  expect(services.speech.utterances).toMatchObject([{ rate: 0.7 }]);
});

it('speaks with a voice as it is chosen', async () => {
  const { services } = await openWordDetail();

  await pressButton('语音：Kyoko');
  await pressControl('radio', 'Otoya');

  expect(services.speech.utterances).toMatchObject([{ text: 'たべる', voiceId: 'otoya' }]);
});

it.each(['uninstalled', 'tingting'])(
  'falls back to a Japanese voice from the stored voice %s',
  async (voiceId) => {
    const { services } = await openWordDetail(
      {},
      await createTestDevice({ settings: { voiceId } }),
    );

    await pressButton(PLAY_LABEL);

    expect(services.speech.utterances).toMatchObject([{ voiceId: 'kyoko' }]);
  },
);

it('numbers a voice that has no display name', async () => {
  const device = await createTestDevice();
  device.services.speech.setVoices([ANDROID_VOICE]);

  await openWordDetail({}, device);

  expect(screen.getByRole('button', { name: '语音：语音 1' })).toBeOnTheScreen();
});

it('reports a failure of the speech engine', async () => {
  const { services } = await openWordDetail();
  jest.spyOn(services.speech, 'speakUtterance').mockRejectedValue(new Error('synthesis failed'));

  await pressButton(PLAY_LABEL);

  expect(screen.getByText(/朗读失败/)).toBeOnTheScreen();
});

describe('without a Japanese voice', () => {
  it('explains how to install one', async () => {
    await openWithoutVoice();

    await pressButton('如何安装');

    expect((await findDialog()).getByText(/辅助功能/)).toBeOnTheScreen();
  });

  it('does not speak a sentence in the Chinese voice', async () => {
    const { services } = await openWithoutVoice();

    await pressButton('朗读 毎朝パンを食べます。');

    expect(services.speech.utterances).toEqual([]);
    expect((await findDialog()).getByText('手机里还没有日语语音')).toBeOnTheScreen();
  });

  it('finds a voice that was installed while the app was in the background', async () => {
    const { services } = await openWithoutVoice();

    services.speech.setVoices([ANDROID_VOICE]);
    act(() => services.system.enterForeground());

    expect(await screen.findByRole('button', { name: PLAY_LABEL })).toBeOnTheScreen();
  });
});

describe('the silent mode hint', () => {
  it('appears with the first utterance', async () => {
    await openWordDetail();

    await pressButton(PLAY_LABEL);

    expect(screen.getByText(/静音模式/)).toBeOnTheScreen();
  });

  it.each([
    ['is not repeated at once', TEST_TIME, 0],
    ['is repeated on the next day', addDays(TEST_TIME, 1), 1],
  ])('%s', async (_title, time, expectedCount) => {
    const { services } = await openWordDetail();
    await pressButton(PLAY_LABEL);
    act(hideToast);

    services.clock.setTime(time);
    await pressButton(PLAY_LABEL);

    expect(screen.queryAllByText(/静音模式/)).toHaveLength(expectedCount);
  });
});
