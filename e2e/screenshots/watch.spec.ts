import type { Page } from '@playwright/test';
import type * as zhHant from '@wakaba/mobile/src/i18n/zh-Hant';

import { openApp, pressButton, pressControl } from '../support/app';
import { defineTour } from '../support/tour';

async function openWatchScreen(page: Page, text: typeof zhHant, scenario: string) {
  await openApp(page, { scenario });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressButton(page, text.settings.watch);
}

defineTour('watch sync', async ({ page, text, saveScreenshot }) => {
  await openWatchScreen(page, text, 'sampleLibrary');
  await pressButton(page, text.watch.syncNow);
  await saveScreenshot('watch-sent');
});

defineTour('watch transfer failure', async ({ page, text, saveScreenshot }) => {
  await openWatchScreen(page, text, 'sampleLibrary,watchTransferFailure');
  await page.getByText(text.watch.status.failed.title).waitFor();
  await saveScreenshot('watch-failed');
});

defineTour('watch not paired', async ({ page, text, saveScreenshot }) => {
  await openWatchScreen(page, text, 'watchNotPaired');
  await saveScreenshot('watch-not-paired');
});

defineTour('watch app not installed', async ({ page, text, saveScreenshot }) => {
  await openWatchScreen(page, text, 'sampleLibrary,watchAppNotInstalled');
  await saveScreenshot('watch-app-not-installed');
});
