import type { Page } from '@playwright/test';
import { TEST_LOGIN } from '@wakaba/dev/fakes/test-login';
import type * as zhHant from '@wakaba/mobile/src/i18n/zh-Hant';

import { openApp, pressButton, pressControl, typeText } from '../support/app';
import { defineTour } from '../support/tour';

async function openBackup(page: Page, text: typeof zhHant, scenario: string) {
  await openApp(page, { scenario: `memoryBackup,${scenario}` });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressButton(page, text.settings.backup);
}

async function signIn(page: Page, text: typeof zhHant, scenario: string) {
  await openBackup(page, text, `fullVersion,sampleLibrary,${scenario}`);
  await typeText(page, text.backup.signIn.email, TEST_LOGIN.email);
  await pressButton(page, text.backup.signIn.requestCode);
  await typeText(page, text.backup.signIn.code, TEST_LOGIN.code);
}

defineTour('purchase and sign-in', async ({ page, text, saveScreenshot }) => {
  const { email, requestCode, code } = text.backup.signIn;
  await openBackup(page, text, '');
  await saveScreenshot('purchase');
  await pressButton(page, text.purchase.restore);
  await saveScreenshot('purchase-not-found');
  await pressButton(page, new RegExp(text.purchase.buy));
  await saveScreenshot('backup-sign-in');
  await pressButton(page, requestCode);
  await saveScreenshot('backup-sign-in-error');
  await typeText(page, email, TEST_LOGIN.email);
  await pressButton(page, requestCode);
  await typeText(page, code, '482');
  await saveScreenshot('backup-code');
  await typeText(page, code, '482913');
  await saveScreenshot('backup-code-error');
  await typeText(page, code, TEST_LOGIN.code);
  await saveScreenshot('backup-empty');
  await pressButton(page, text.backup.upload.start);
  await saveScreenshot('backup-empty-library');
});

for (const [scenario, name] of [
  ['purchaseCancelled', 'purchase-cancelled'],
  ['purchasePending', 'purchase-pending'],
  ['storeUnreachable', 'purchase-store-unreachable'],
] as const) {
  defineTour(`purchase with ${scenario}`, async ({ page, text, saveScreenshot }) => {
    await openBackup(page, text, scenario);
    await pressButton(page, new RegExp(text.purchase.buy));
    await saveScreenshot(name);
  });
}

defineTour('build without a store', async ({ page, text, saveScreenshot }) => {
  await openBackup(page, text, 'storeUnavailable');
  await saveScreenshot('purchase-store-unavailable');
});

defineTour('refund', async ({ page, text, saveScreenshot }) => {
  await signIn(page, text, '');
  await page.getByText(text.backup.list.title).waitFor();
  await openBackup(page, text, 'purchaseRefunded');
  await saveScreenshot('purchase-refunded');
});

defineTour('backups', async ({ page, text, saveScreenshot }) => {
  await signIn(page, text, '');
  await saveScreenshot('backup');
  await pressButton(page, text.backup.account.title);
  await saveScreenshot('backup-account');
  await pressButton(page, text.backup.account.delete);
  await saveScreenshot('backup-account-deletion');
  await pressButton(page, text.common.cancel);
  await page.getByTestId('backup-row').getByRole('button').first().click();
  await saveScreenshot('backup-restore');
  await pressButton(page, text.backup.restore.confirm);
  await page.getByText(text.backup.snapshot.title).waitFor();
  await saveScreenshot('backup-restored');
  await page.context().setOffline(true);
  await page.getByText(text.backup.list.offlineTitle).waitFor();
  await saveScreenshot('backup-offline');
});

defineTour('backup limit', async ({ page, text, saveScreenshot }) => {
  await signIn(page, text, 'backupLimitReached');
  await pressButton(page, text.backup.upload.start);
  await page.getByText(text.backup.upload.limitTitle).waitFor();
  await saveScreenshot('backup-limit');
});

defineTour('backup timeout', async ({ page, text, saveScreenshot }) => {
  await signIn(page, text, 'backupTimeout');
  await pressButton(page, text.backup.upload.start);
  await saveScreenshot('backup-progress');
  await page.getByText(text.backup.errors.timeout).waitFor();
  await saveScreenshot('backup-timeout');
});

defineTour('expired token', async ({ page, text, saveScreenshot }) => {
  await signIn(page, text, 'backupUnauthorized');
  await pressButton(page, text.backup.upload.start);
  await page.getByText(text.backup.errors.unauthorized).waitFor();
  await saveScreenshot('backup-unauthorized');
});
