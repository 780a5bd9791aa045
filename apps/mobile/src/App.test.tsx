import { screen } from '@testing-library/react-native';

import { insertWord } from '../testing/factories';
import { createTestDevice, pressButton, renderWithProviders } from '../testing/render';
import { listHeadwords } from '../testing/word-list';

async function launchWithFailingDatabase() {
  const device = await createTestDevice();
  await insertWord(device.library);
  jest
    .spyOn(device.services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderWithProviders(device);
  return device;
}

it('replaces the splash screen with an error when the database does not open', async () => {
  const device = await launchWithFailingDatabase();

  expect(screen.getByText('词库暂时打不开')).toBeOnTheScreen();
  expect(device.services.system.isSplashScreenVisible).toBe(false);
});

it('finds the stored words when a retry opens the database', async () => {
  await launchWithFailingDatabase();

  await pressButton('重试');

  expect(listHeadwords()).toEqual(['食べる']);
});

it('reads the library while offline', async () => {
  const device = await createTestDevice({ scenarios: ['offline'] });
  await insertWord(device.library);

  await renderWithProviders(device);

  expect(listHeadwords()).toEqual(['食べる']);
});
