import { screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';

it('acceptance check 12, card permission denied: a banner links to the system settings', async () => {
  const device = await createTestDevice({ scenarios: ['permissionDenied'] });
  const word = await insertWord(device.library);
  await renderWithProviders(device, 'WordDetail', { wordId: word.id });

  await pressButton('保存卡片');
  await pressButton('保存到相册');

  expect(screen.getByText(/请在系统设置中允许添加照片/)).toBeOnTheScreen();
  expect(device.services.photoLibrary.savedUris).toEqual([]);
  await pressButton('去设置');
  expect(device.services.system.settingsOpenCount).toBe(1);
});
