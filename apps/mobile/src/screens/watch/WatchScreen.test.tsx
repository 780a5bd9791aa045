import { act, screen, waitFor } from '@testing-library/react-native';

import { openBackups, restoreSeededBackup } from '../../../testing/backup-screens';
import { insertWords } from '../../../testing/factories';
import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';

async function openWatchScreen(scenarios = []) {
  const device = await createTestDevice({ scenarios });
  await insertWords(device.library);
  await renderWithProviders(device, 'Watch');
  return device;
}

it.each([
  ['watchNotPaired', '如何配对'],
  ['watchAppNotInstalled', '如何安装'],
])('shows setup steps in place of Sync now in scenario %s', async (scenario, heading) => {
  await openWatchScreen([scenario]);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '立即同步' })).toBeNull();
});

it('shows the time and word count after Sync now', async () => {
  await openWatchScreen();

  await pressButton('立即同步');

  expect(await screen.findByText('已发送 5 个单词')).toBeOnTheScreen();
  expect(screen.getByText('上次发送：今天 10:00')).toBeOnTheScreen();
});

it('remembers the last transfer after a restart', async () => {
  const device = await openWatchScreen();
  await pressButton('立即同步');
  device.services.clock.setTime(new Date(2027, 0, 9, 8));

  await renderWithProviders(device, 'Watch');

  expect(screen.getByText('上次发送：昨天 10:00')).toBeOnTheScreen();
});

it('offers Sync now as soon as the watch app is installed', async () => {
  const { services } = await openWatchScreen(['watchAppNotInstalled']);

  act(() => services.watch.setAvailability('ready'));

  expect(await screen.findByRole('button', { name: '立即同步' })).toBeOnTheScreen();
});

it('finds a newly paired watch on Check again', async () => {
  const { services } = await openWatchScreen(['watchNotPaired']);
  jest.spyOn(services.watch, 'getAvailability').mockResolvedValue('appNotInstalled');

  await pressButton('重新检测');

  expect(await screen.findByRole('heading', { name: '如何安装' })).toBeOnTheScreen();
});

it('shows that a transfer failed after it was queued', async () => {
  await openWatchScreen(['watchTransferFailure']);

  await pressButton('立即同步');

  expect(await screen.findByText('上次同步没有成功')).toBeOnTheScreen();
});

it('reports when Sync now cannot queue the snapshot', async () => {
  const { services } = await openWatchScreen();
  await pressButton('立即同步');
  jest.spyOn(services.watch, 'sendSnapshot').mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('立即同步');

  expect(await screen.findByText('没能发送到手表，请重试')).toBeOnTheScreen();
});

it('sends a restored library without a visit to the Watch screen', async () => {
  const { services } = await openBackups();
  await waitFor(() => expect(services.watch.snapshots.at(-1)?.words).toHaveLength(5));

  await restoreSeededBackup();

  await waitFor(() => expect(services.watch.snapshots.at(-1)?.words).toHaveLength(3));
});
