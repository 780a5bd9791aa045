import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';

async function openPronunciationSettings(deviceOptions = {}) {
  const device = await createTestDevice(deviceOptions);
  await renderWithProviders(device, 'PronunciationSettings');
  return device;
}

function getRateSlider() {
  return screen.getByRole('adjustable', { name: '语速' });
}

async function adjustRate(actionName) {
  fireEvent(getRateSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

it('lists only the Japanese voices', async () => {
  await openPronunciationSettings();

  const names = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
  expect(names).toEqual(['Kyoko', 'Otoya']);
});

it('speaks the sample with the chosen voice and rate after a restart', async () => {
  const device = await openPronunciationSettings();
  await pressControl('radio', 'Otoya');
  await adjustRate('decrement');

  await renderWithProviders(device, 'PronunciationSettings');
  await pressButton('试听');

  expect(device.services.speech.utterances.at(-1)).toMatchObject({ voiceId: 'otoya', rate: 0.9 });
});

it.each([
  [1, 'increment', '1.1×'],
  [1.5, 'increment', '1.5×'],
  [0.5, 'decrement', '0.5×'],
])('from the rate %d, a screen reader %s gives %s', async (speechRate, actionName, text) => {
  await openPronunciationSettings({ settings: { speechRate } });

  await adjustRate(actionName);

  expect(getRateSlider()).toHaveAccessibilityValue({ text });
});

it('resets the rate', async () => {
  await openPronunciationSettings({ settings: { speechRate: 0.6 } });

  await pressButton('恢复默认');

  expect(getRateSlider()).toHaveAccessibilityValue({ text: '1.0×' });
});

it('offers installation help in place of the voices when there is no Japanese one', async () => {
  await openPronunciationSettings({ scenarios: ['noJapaneseVoice'] });

  expect(screen.getByRole('button', { name: '如何安装' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
