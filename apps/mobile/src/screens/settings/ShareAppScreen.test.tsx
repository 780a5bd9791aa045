import { screen } from '@testing-library/react-native';

import { insertWords } from '../../../testing/factories';
import { getImageCanvas } from '../../../testing/image-export';
import { insertSession } from '../../../testing/practice-history';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';

/** The library has five words and two days of practice. */
async function openShareApp(options = {}) {
  const device = await createTestDevice(options);
  await insertWords(device.library);
  await insertSession(device.library, { startedAt: new Date(2027, 0, 2) });
  await insertSession(device.library, { startedAt: new Date(2027, 0, 6) });
  await renderWithProviders(device, 'ShareApp');
  return device.services;
}

function toggleProgress() {
  return pressControl('switch', '显示我的学习记录');
}

it.each([
  ['zh-Hans', '分享下载链接', '「若叶单词本」背日语单词'],
  ['zh-Hant', '分享下載連結', '「若葉單字本」背日文單字'],
])('shares the store link with a message in %s', async (locale, buttonName, expectedText) => {
  const { config, sharing } = await openShareApp({ settings: { locale } });

  await pressButton(buttonName);

  expect(sharing.sharedLinks).toEqual([
    { message: expect.stringContaining(expectedText), url: config.storeUrl },
  ]);
});

it('copies the store link', async () => {
  const { config, clipboard } = await openShareApp();

  await pressButton('复制链接');

  expect(clipboard.copiedTexts).toEqual([config.storeUrl]);
  expect(screen.getByText('已复制下载链接')).toBeOnTheScreen();
});

it("leaves the learner's figures off the poster at first", async () => {
  await openShareApp();

  expect(getImageCanvas()).not.toHaveTextContent(/\d/);
});

it('puts the word count and the days practised on the poster when asked', async () => {
  await openShareApp();

  await toggleProgress();

  expect(getImageCanvas()).toHaveTextContent(/5个单词2天练习/);
});

it('shares a new capture after the poster has changed', async () => {
  const { sharing } = await openShareApp();

  await toggleProgress();
  await pressButton('分享海报');

  expect(sharing.sharedFileUris).toEqual(['file:///capture-2-1080x1350.png']);
});

it('does not offer the poster with figures after they have been turned off', async () => {
  const { viewCapture } = await openShareApp();
  await toggleProgress();
  jest.spyOn(viewCapture, 'captureView').mockReturnValue(new Promise(() => {}));

  await toggleProgress();

  expect(screen.getByRole('button', { name: '分享海报' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '保存海报' })).toBeDisabled();
});

it('saves the poster to the album', async () => {
  const { photoLibrary } = await openShareApp();

  await pressButton('保存海报');

  expect(photoLibrary.savedUris).toEqual(['file:///capture-1-1080x1350.png']);
});

it('links to the system settings when the photo permission is denied', async () => {
  const { system } = await openShareApp({ scenarios: ['permissionDenied'] });

  await pressButton('保存海报');
  await pressButton('去设置');

  expect(system.settingsOpenCount).toBe(1);
});

it.each([
  ['sharing', 'shareLink', '分享下载链接', /没能打开分享/],
  ['clipboard', 'copyText', '复制链接', /没能复制/],
])('reports a failure of %s.%s', async (serviceName, methodName, buttonName, expectedMessage) => {
  const services = await openShareApp();
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('no current activity'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
