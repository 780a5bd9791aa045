import { act, screen } from '@testing-library/react-native';

import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';

const PURCHASE_BUTTON = /^购买完整版/;
const SIGN_IN_TITLE = '登录后开始备份';

async function openBackup(...scenarios) {
  const device = await createTestDevice({ scenarios });
  await renderWithProviders(device, 'Backup');
  return device;
}

it('continues to sign-in after a purchase', async () => {
  await openBackup();

  await pressButton(PURCHASE_BUTTON);

  expect(await screen.findByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

it.each([
  ['purchaseCancelled', /已取消，没有扣款/],
  ['purchasePending', /购买正在等待确认/],
  ['storeUnreachable', /连接不上应用商店/],
])('explains the outcome %s and stays on the free version', async (scenario, message) => {
  await openBackup(scenario);

  await pressButton(PURCHASE_BUTTON);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).toBeEnabled();
});

it('unlocks an approved pending purchase when the app returns to the foreground', async () => {
  const { services } = await openBackup('purchasePending');
  await pressButton(PURCHASE_BUTTON);

  services.billing.ownership = 'owned';
  act(() => services.system.enterForeground());

  expect(await screen.findByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

it('restores a purchase from another device', async () => {
  const { services } = await openBackup();
  services.billing.hasRestorablePurchase = true;

  await pressButton('恢复购买');

  expect(await screen.findByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

it('says when there is no purchase to restore', async () => {
  await openBackup();

  await pressButton('恢复购买');

  expect(screen.getByText(/没有找到购买记录/)).toBeOnTheScreen();
});

it.each([
  ['is unreachable', { isReachable: false }],
  ['has another account signed in', { ownership: 'notFound' }],
])('keeps the full version after a restart when the store %s', async (_description, storeState) => {
  const device = await openBackup('fullVersion');

  Object.assign(device.services.billing, storeState);
  await renderWithProviders(device, 'Backup');

  expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

it('returns to the free version after a refund', async () => {
  const device = await openBackup('fullVersion');

  device.services.billing.ownership = 'revoked';
  await renderWithProviders(device, 'Backup');

  expect(await screen.findByRole('button', { name: PURCHASE_BUTTON })).toBeOnTheScreen();
});

it('offers the free export in place of a purchase when the build has no store', async () => {
  await openBackup('storeUnavailable');

  expect(screen.getByRole('button', { name: '免费导出单词' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: PURCHASE_BUTTON })).not.toBeOnTheScreen();
});
