import type { Page } from '@playwright/test';

import { openApp, pressButton } from '../support/app';
import { defineTour } from '../support/tour';

function typeQuery(page: Page, query: string) {
  return page.getByRole('searchbox').fill(query);
}

defineTour('online search', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary,fixtureDictionary' });
  await pressButton(page, text.word.list.searchOnline);
  await typeQuery(page, 'たべ');
  await page.keyboard.press('Enter');
  await saveScreenshot('dictionary-hits');
  await typeQuery(page, 'ぴえん');
  await page.keyboard.press('Enter');
  await saveScreenshot('dictionary-no-hits');
  await typeQuery(page, 'あ'.repeat(101));
  await saveScreenshot('dictionary-invalid-query');
  await pressButton(page, text.common.clearSearch);
  await saveScreenshot('dictionary-suggestions');
});

for (const [scenario, name] of [
  ['offline', 'dictionary-offline'],
  ['dictionaryTimeout', 'dictionary-timeout'],
  ['dictionaryError', 'dictionary-server-error'],
] as const) {
  defineTour(name, async ({ page, text, saveScreenshot }) => {
    await openApp(page, { scenario: `sampleLibrary,${scenario}` });
    await pressButton(page, text.word.list.searchOnline);
    await typeQuery(page, 'さくら');
    await saveScreenshot(name);
  });
}
