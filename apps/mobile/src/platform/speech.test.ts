import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeech } from './speech';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE = { text: 'たべる', voiceId: 'kyoko', rate: 1 };

beforeEach(() => {
  jest.resetAllMocks();
  speak.mockImplementation((_text, options) => options.onDone());
});

it('stops the current utterance first, so that taps do not queue', async () => {
  await deviceSpeech.speakUtterance(UTTERANCE);

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

it('passes the voice and a language without a region', async () => {
  await deviceSpeech.speakUtterance(UTTERANCE);

  expect(speak.mock.lastCall).toMatchObject(['たべる', { voice: 'kyoko', language: 'ja' }]);
});

it.each([
  ['ios', 0.5, 0.5],
  ['ios', 1.3, 1.1],
  ['android', 1.3, 1.3],
])('on %s converts the rate %d to %d', async (platformName, rate, expectedRate) => {
  Platform.OS = platformName;

  await deviceSpeech.speakUtterance({ ...UTTERANCE, rate });

  expect(speak.mock.lastCall[1].rate).toBeCloseTo(expectedRate);
});

it('resolves when the utterance is interrupted', async () => {
  speak.mockImplementation((_text, options) => options.onStopped());

  await expect(deviceSpeech.speakUtterance(UTTERANCE)).resolves.toBeUndefined();
});

it('rejects when the speech engine reports an error', async () => {
  speak.mockImplementation((_text, options) => options.onError(new Error('synthesis failed')));

  await expect(deviceSpeech.speakUtterance(UTTERANCE)).rejects.toThrow('synthesis failed');
});

it('lists no voices when the speech engine has no voice list', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await deviceSpeech.listVoices()).toEqual([]);
});
