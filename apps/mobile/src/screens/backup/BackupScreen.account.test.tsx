import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '@wakaba/dev/fakes/test-login';

import {
  confirmDialog,
  createSignedInDevice,
  listBackupRows,
  openBackups,
  restoreSeededBackup,
} from '../../../testing/backup-screens';
import { pressButton, renderWithProviders, typeText } from '../../../testing/render';
import { TOKEN_KEY } from '../../services/api/http-client';
import { countWords } from '../../services/word/word-list';

async function signOut() {
  await pressButton('账号');
  await pressButton('退出登录');
}

async function deleteAccount() {
  await pressButton('账号');
  await pressButton('删除账号');
  await confirmDialog('删除账号');
}

async function expectSignedOutWithAllWords({ services, library }) {
  expect(await screen.findByText('登录后开始备份')).toBeOnTheScreen();
  expect(await services.secureStorage.getItem(TOKEN_KEY)).toBeNull();
  expect(await countWords(library)).toBe(5);
}

it('revokes the token on sign-out', async () => {
  const device = await openBackups();
  const revokeToken = jest.spyOn(device.services.backupClient, 'signOut');

  await signOut();

  expect(revokeToken).toHaveBeenCalledTimes(1);
  await expectSignedOutWithAllWords(device);
});

it('signs out while the server is unreachable', async () => {
  const device = await openBackups('offline');

  await signOut();

  await expectSignedOutWithAllWords(device);
});

it("does not show one account's backups while the list of the next account loads", async () => {
  const { services } = await openBackups();
  await signOut();
  jest.spyOn(services.backupClient, 'listBackups').mockReturnValue(new Promise(() => {}));

  await typeText('邮箱', 'wang@example.com');
  await pressButton('获取验证码');
  await typeText('验证码', TEST_LOGIN.code);

  expect(await screen.findByText('wang@example.com')).toBeOnTheScreen();
  expect(listBackupRows()).toEqual([]);
});

it('deletes the account with its backups', async () => {
  const device = await openBackups();

  await deleteAccount();

  expect(device.services.backupClient.backups).toEqual([]);
  await expectSignedOutWithAllWords(device);
});

it('stays signed in when the account deletion fails', async () => {
  await openBackups('offline');

  await deleteAccount();

  expect(await screen.findByText(/连接不上服务器/)).toBeOnTheScreen();
  expect(screen.getByText(TEST_LOGIN.email)).toBeOnTheScreen();
});

describe('after a refund', () => {
  async function openAfterRefund() {
    const device = await openBackups();
    device.services.billing.ownership = 'revoked';
    await renderWithProviders(device, 'Backup');
    await screen.findByRole('button', { name: '恢复购买' });
    return device.services;
  }

  it('signs out', async () => {
    const { secureStorage } = await openAfterRefund();

    await signOut();

    expect(await secureStorage.getItem(TOKEN_KEY)).toBeNull();
    expect(screen.queryByRole('button', { name: '账号' })).not.toBeOnTheScreen();
  });

  it('deletes the account with its backups', async () => {
    const { backupClient } = await openAfterRefund();

    await deleteAccount();

    expect(backupClient.backups).toEqual([]);
  });

  it('explains a failed account deletion', async () => {
    const { backupClient } = await openAfterRefund();
    backupClient.failure = { kind: 'unreachable' };

    await deleteAccount();

    expect(await screen.findByText(/连接不上服务器/)).toBeOnTheScreen();
  });
});

it.each([
  ['an upload', () => pressButton('立即备份')],
  ['a download', restoreSeededBackup],
])('returns to sign-in when %s gets a 401', async (_description, startTransfer) => {
  const device = await openBackups('backupUnauthorized');

  await startTransfer();

  await expectSignedOutWithAllWords(device);
});

it('explains a 401 of the list and prefills the address', async () => {
  const device = await createSignedInDevice();
  device.services.backupClient.failure = { kind: 'refused', code: 'unauthorized' };

  await renderWithProviders(device, 'Backup');

  expect(await screen.findByText(/登录已失效/)).toBeOnTheScreen();
  expect(screen.getByLabelText('邮箱')).toHaveDisplayValue(TEST_LOGIN.email);
});
