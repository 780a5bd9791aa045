import { screen } from '@testing-library/react-native';

import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';

async function openAbout(serviceOverrides = {}) {
  const device = await createTestDevice();
  Object.assign(device.services, serviceOverrides);
  await renderWithProviders(device, 'Settings');
  await pressButton('关于');
  return device.services;
}

it('shows the version of the build', async () => {
  const { config } = await openAbout();

  expect(screen.getByText(`版本 ${config.appVersion}`)).toBeOnTheScreen();
});

it.each([
  ['what the server logs', /IP 地址/],
  ['that a model wrote the meanings', /AI 模型编写/],
  ['that the textbook lists are unofficial', /不是出版社的官方词表/],
  ['the source and licence of the JLPT levels', /Jonathan Waller.*CC BY-SA 4\.0/],
])('states %s', async (_title, expectedText) => {
  await openAbout();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not mention the watch on a platform without one', async () => {
  await openAbout({ watch: null });

  expect(screen.queryByText('Apple Watch')).toBeNull();
});

it.each([
  ['中文维基词典', 'https://zh.wiktionary.org/'],
  ['Klee One', 'https://github.com/fontworks-fonts/Klee'],
])('opens the page of %s', async (buttonName, expectedUrl) => {
  const { system } = await openAbout();

  await pressButton(buttonName);

  expect(system.openedUrls).toEqual([expectedUrl]);
});

it('shows the address of a page that no app can open', async () => {
  const { system } = await openAbout();
  jest.spyOn(system, 'openUrl').mockRejectedValue(new Error('no activity found'));

  await pressButton('中文维基词典');

  expect(screen.getByText('没能打开链接：https://zh.wiktionary.org/')).toBeOnTheScreen();
});
