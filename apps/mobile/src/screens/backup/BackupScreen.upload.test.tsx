import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  BACKUP_NAME,
  confirmDialog,
  createSignedInDevice,
  listBackupRows,
  openBackups,
  waitForOperation,
} from '../../../testing/backup-screens';
import { findSheet, pressButton, renderWithProviders } from '../../../testing/render';
import { ApiError } from '../../services/api/api-error';

it('lists an upload first, with its date, its word count and the slots used', async () => {
  await openBackups();

  await pressButton('立即备份');
  await waitForOperation();

  expect(listBackupRows()).toEqual([
    ['今天 10:00', '5 个单词'],
    ['昨天 21:10', '3 个单词'],
  ]);
  expect(screen.getByText('已用 2 / 10')).toBeOnTheScreen();
});

it('uploads once on a double tap', async () => {
  const { services } = await openBackups();
  const uploadBackup = jest.spyOn(services.backupClient, 'uploadBackup');
  const button = screen.getByRole('button', { name: '立即备份' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForOperation();

  expect(uploadBackup).toHaveBeenCalledTimes(1);
});

it('gives each of two successive uploads its own slot', async () => {
  await openBackups();
  await pressButton('立即备份');
  await waitForOperation();

  await pressButton('立即备份');
  await waitForOperation();

  expect(screen.getByText('已用 3 / 10')).toBeOnTheScreen();
});

it.each([
  ['仍然备份', 2],
  ['取消', 1],
])(
  'answering the upload of an empty library with %s leaves %i backups',
  async (buttonName, backupCount) => {
    const { library, services } = await openBackups();
    await library.database.deleteFrom('words').execute();

    await pressButton('立即备份');
    await confirmDialog(buttonName);
    await waitForOperation();

    expect(services.backupClient.backups).toHaveLength(backupCount);
  },
);

it('asks on a 409 which backup to delete, then uploads', async () => {
  await renderWithProviders(await createSignedInDevice('backupLimitReached'), 'Backup');
  const previousRows = listBackupRows();
  const [oldestDate] = previousRows[9];

  await pressButton('立即备份');
  await pressButton(oldestDate, await findSheet());
  await confirmDialog('删除并备份');
  await waitForOperation();

  expect(listBackupRows()).toEqual([['今天 10:00', '5 个单词'], ...previousRows.slice(0, 9)]);
});

it('shows the progress of a slow upload, then its timeout', async () => {
  await openBackups('backupTimeout');

  await pressButton('立即备份');

  expect(await screen.findByRole('progressbar', { name: '正在上传…' })).toBeOnTheScreen();
  await waitForOperation();
  expect(screen.getByText(/连接超时/)).toBeOnTheScreen();
});

it('cancels a slow upload without an error', async () => {
  await openBackups('backupTimeout');
  await pressButton('立即备份');

  await pressButton('取消');

  expect(screen.getByRole('button', { name: '立即备份' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: '重试' })).not.toBeOnTheScreen();
});

it('stays on the screen while an upload runs', async () => {
  await openBackups('backupTimeout');
  await pressButton('立即备份');

  await pressButton('返回');

  expect(screen.getByText('还在处理，完成后才能离开')).toBeOnTheScreen();
  await pressButton('取消');
});

it.each(['重试', '立即备份'])(
  'takes one slot when a lost response is retried with %s',
  async (buttonName) => {
    const { backupClient } = (await openBackups()).services;
    const { uploadBackup } = backupClient;
    jest.spyOn(backupClient, 'uploadBackup').mockImplementationOnce(async (...parameters) => {
      await uploadBackup(...parameters);
      throw new ApiError({ kind: 'timeout' });
    });
    await pressButton('立即备份');
    await waitForOperation();

    await pressButton(buttonName);
    await waitForOperation();

    expect(screen.getByText('已用 2 / 10')).toBeOnTheScreen();
  },
);

it('explains that backups need a connection while offline', async () => {
  await openBackups('offline');

  expect(screen.getByText('在线备份需要联网，请检查网络。')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '立即备份' })).toBeDisabled();
});

it('loads the list when the connection returns', async () => {
  const { services } = await openBackups('offline');

  services.backupClient.failure = null;
  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByText('已用 1 / 10')).toBeOnTheScreen();
});

it('keeps the loaded list when the server becomes unreachable', async () => {
  const { services } = await openBackups();
  services.backupClient.failure = { kind: 'unreachable' };

  await pressButton('立即备份');
  await waitForOperation();

  expect(listBackupRows()).toHaveLength(1);
});

it('lists an upload even when the list then fails to reload', async () => {
  const { services } = await openBackups();
  jest
    .spyOn(services.backupClient, 'listBackups')
    .mockRejectedValue(new ApiError({ kind: 'timeout' }));

  await pressButton('立即备份');
  await waitForOperation();

  expect(listBackupRows()).toHaveLength(2);
});

it('reloads a list that failed to load', async () => {
  const device = await createSignedInDevice();
  device.services.backupClient.failure = { kind: 'refused', code: 'database_unavailable' };
  await renderWithProviders(device, 'Backup');
  await screen.findByText(/服务器暂时出了问题/);

  device.services.backupClient.failure = null;
  await pressButton('重新加载');

  expect(await screen.findByText('已用 0 / 10')).toBeOnTheScreen();
});

it.each([
  ['删除', 0],
  ['取消', 1],
])('answering a deletion with %s leaves %i backups', async (buttonName, backupCount) => {
  const { services } = await openBackups();

  await pressButton(`删除${BACKUP_NAME}`);
  await confirmDialog(buttonName);

  expect(listBackupRows()).toHaveLength(backupCount);
  expect(services.backupClient.backups).toHaveLength(backupCount);
});
