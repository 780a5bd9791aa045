import type { Page } from '@playwright/test';

import { locateWordRows, openApp, pressButton, pressControl } from '../support/app';
import { defineTour } from '../support/tour';

async function openWord(page: Page, scenario: string, headword: string) {
  await openApp(page, { scenario: `sampleLibrary,${scenario}` });
  await page.getByRole('searchbox').fill(headword);
  await locateWordRows(page).filter({ hasText: headword }).click();
}

defineTour('word detail', async ({ page, text, saveScreenshot }) => {
  await openWord(page, 'fixtureDictionary', '食べる');
  await saveScreenshot('word-detail');
  await pressButton(page, /Kyoko/);
  await saveScreenshot('word-detail-voices');
  await pressButton(page, text.common.done);
  await page.getByText(text.wordDetail.history.lastPracticedAt).scrollIntoViewIfNeeded();
  await saveScreenshot('word-detail-progress');
  await pressButton(page, text.wordDetail.conjugation.showAll);
  await saveScreenshot('word-detail-conjugation');
  await pressButton(page, text.common.collapse);
  await pressButton(page, text.wordDetail.wordbooks.choose);
  await saveScreenshot('word-detail-wordbooks');
  await pressButton(page, text.common.done);
  await pressButton(page, text.wordDetail.delete);
  await saveScreenshot('word-detail-delete');
});

defineTour('long word without examples', async ({ page, text, saveScreenshot }) => {
  await openWord(page, 'fixtureDictionary', '本年');
  await saveScreenshot('word-detail-long');
  await page.getByText(text.wordDetail.wordbooks.empty).scrollIntoViewIfNeeded();
  await saveScreenshot('word-detail-no-examples');
});

defineTour('offline without a voice', async ({ page, text, saveScreenshot }) => {
  await openWord(page, 'offline,noJapaneseVoice', '懐かしい');
  await saveScreenshot('word-detail-offline');
  await pressButton(page, text.speech.howToInstall);
  await saveScreenshot('word-detail-voice-help');
});

defineTour('loading examples', async ({ page, saveScreenshot }) => {
  await page.route('**/dict/examples?*', () => {});
  await openWord(page, '', '静か');
  await saveScreenshot('word-detail-loading');
});

defineTour('server error', async ({ page, saveScreenshot }) => {
  await openWord(page, 'dictionaryError', 'コンビニ');
  await saveScreenshot('word-detail-server-error');
});

for (const [scenario, name] of [
  ['', 'pronunciation-settings'],
  ['noJapaneseVoice', 'pronunciation-settings-no-voice'],
] as const) {
  defineTour(name, async ({ page, text, saveScreenshot }) => {
    await openApp(page, { scenario });
    await pressControl(page, 'tab', text.common.tabs.Settings);
    await pressButton(page, new RegExp(text.speech.settings.title));
    await saveScreenshot(name);
  });
}
