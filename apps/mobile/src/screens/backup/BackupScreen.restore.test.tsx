import { act, screen, waitFor } from '@testing-library/react-native';

import { dumpLibrary } from '../../../testing/backup-documents';
import {
  BACKUP_NAME,
  confirmDialog,
  createSignedInDevice,
  listBackupRows,
  openBackups,
  restoreSeededBackup,
  seedBackup,
  waitForOperation,
} from '../../../testing/backup-screens';
import { failStatements } from '../../../testing/faults';
import { pressButton, renderWithProviders } from '../../../testing/render';
import { listHeadwords } from '../../../testing/word-list';
import { parseSettings } from '../../models/settings/settings';
import { saveSettings } from '../../services/settings/settings-storage';
import { countWords, listWordIds } from '../../services/word/word-list';

async function openAfterRestore() {
  const device = await openBackups();
  await restoreSeededBackup();
  return device;
}

it('names both word counts and says that the download replaces', async () => {
  await openBackups();

  await pressButton(`下载并恢复${BACKUP_NAME}`);

  expect(screen.getByText(/手机里的 5 个单词会被替换成.+中的 3 个/)).toBeOnTheScreen();
});

it('changes nothing when the confirmation is cancelled', async () => {
  const { services } = await openBackups();
  const downloadBackup = jest.spyOn(services.backupClient, 'downloadBackup');

  await pressButton(`下载并恢复${BACKUP_NAME}`);
  await confirmDialog('取消');

  expect(downloadBackup).not.toHaveBeenCalled();
});

it('shows the restored words in the word list', async () => {
  await openAfterRestore();

  await pressButton('返回');

  await screen.findAllByTestId('word-row');
  expect(listHeadwords()).toHaveLength(3);
});

it('reschedules the reminders with the restored words', async () => {
  const device = await createSignedInDevice();
  const { keyValueStorage, notifications } = device.services;
  await seedBackup(device);
  await saveSettings(keyValueStorage, parseSettings({ intervalOn: true }, 'zh-Hans'));
  await notifications.requestPermission();
  await renderWithProviders(device, 'Backup');

  await restoreSeededBackup();

  const expected = new Set(await listWordIds(device.library, {}));
  await waitFor(() => {
    const wordIds = notifications.listPendingReminders().map(({ target }) => target.wordId);
    expect(new Set(wordIds)).toEqual(expected);
  });
});

it('changes nothing when a download is cancelled just as it completes', async () => {
  const { services, library } = await openBackups();
  const [backup] = services.backupClient.backups;
  const file = await backup.readFile();
  let completeDownload;
  backup.readFile = () => new Promise((resolve) => (completeDownload = resolve));
  await pressButton(`下载并恢复${BACKUP_NAME}`);
  await confirmDialog('替换');

  await pressButton('取消');
  completeDownload(file);
  await waitForOperation();

  expect(await countWords(library)).toBe(5);
});

it.each([
  ['truncated JSON', (backup) => JSON.stringify(backup).slice(0, -20), /已损坏/],
  ['a dangling link', (backup) => JSON.stringify({ ...backup, wordbooks: [] }), /已损坏/],
  ['a newer format', (backup) => JSON.stringify({ ...backup, formatVersion: 2 }), /请先更新应用/],
])(
  'explains a backup with %s and changes nothing',
  async (_description, serializeDocument, message) => {
    const device = await createSignedInDevice();
    await seedBackup(device, serializeDocument);
    const expected = await dumpLibrary(device.library);
    await renderWithProviders(device, 'Backup');

    await restoreSeededBackup();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await dumpLibrary(device.library)).toEqual(expected);
  },
);

it('explains a full disk and changes nothing', async () => {
  const { library, connection } = await openBackups();
  const expected = await dumpLibrary(library);
  failStatements(connection, /^commit/);

  await restoreSeededBackup();

  expect(screen.getByText(/请确认手机还有存储空间/)).toBeOnTheScreen();
  expect(await dumpLibrary(library)).toEqual(expected);
});

it('removes a backup from the list when another device has deleted it', async () => {
  const { services } = await openBackups();
  services.backupClient.backups = [];

  await restoreSeededBackup();

  expect(screen.getByText('这份备份已经被删除了。')).toBeOnTheScreen();
  expect(listBackupRows()).toEqual([]);
});

it('undoes a restore from the toast', async () => {
  const { library } = await openAfterRestore();

  await pressButton('撤销');
  await waitForOperation();

  expect(await countWords(library)).toBe(5);
});

it('undoes a restore after a restart, without a connection', async () => {
  const device = await openAfterRestore();
  act(() => device.services.connectivity.setConnected(false));
  await renderWithProviders(device, 'Backup');

  await pressButton('换回恢复前的词库');
  await confirmDialog('替换');
  await waitForOperation();

  expect(await countWords(device.library)).toBe(5);
});

it('deletes the snapshot and keeps the restored words', async () => {
  const { library } = await openAfterRestore();

  await pressButton('删除恢复前的词库');
  await confirmDialog('删除');

  expect(listBackupRows()).toEqual([['昨天 21:10', '3 个单词']]);
  expect(await countWords(library)).toBe(3);
});
