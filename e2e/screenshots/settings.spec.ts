import type { Page } from '@playwright/test';

import { openApp, pressButton, pressControl } from '../support/app';
import { defineTour } from '../support/tour';
import { LONGEST_WORD, openCardOfNewWord, SHORT_WORD } from '../support/word-card';

const PHRASE = {
  kana: 'こんごともどうぞよろしくおねがいもうしあげます',
  kanji: '今後ともどうぞよろしくお願い申し上げます',
  meaning: '今后也请多多关照（郑重的说法，多用于商务邮件和致辞的结尾）',
};

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

defineTour('settings', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary,noMailAccount' });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await saveScreenshot('settings');
  await pressButton(page, text.settings.defaultSort);
  await saveScreenshot('settings-sort');
  await pressButton(page, text.common.done);
  await page.getByRole('button', { name: text.settings.about.title }).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-end');
  await pressButton(page, text.settings.feedback.title);
  await saveScreenshot('settings-feedback-no-mail-account');
});

defineTour('about', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressButton(page, text.settings.about.title);
  await saveScreenshot('about');
  await scrollToHeading(page, text.settings.about.sources.title);
  await saveScreenshot('about-sources');
  await scrollToHeading(page, text.settings.about.licenses);
  await saveScreenshot('about-licenses');
});

defineTour('share app', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary,permissionDenied' });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressButton(page, text.settings.share.open);
  await page.getByRole('img', { name: text.settings.share.poster }).waitFor();
  await saveScreenshot('share-app');
  await pressControl(page, 'switch', text.settings.share.showProgress);
  await pressButton(page, text.settings.share.savePoster);
  await saveScreenshot('share-app-progress-permission-denied');
});

defineTour('word card', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'permissionDenied' });
  await openCardOfNewWord(page, SHORT_WORD, text);
  await saveScreenshot('word-card');
  await pressButton(page, text.imageExport.wordCard.save);
  await saveScreenshot('word-card-permission-denied');
});

for (const [name, word] of Object.entries({ phrase: PHRASE, longest: LONGEST_WORD })) {
  defineTour(`word card, ${name}`, async ({ page, text, saveScreenshot }) => {
    await openApp(page);
    await openCardOfNewWord(page, word, text);
    await saveScreenshot(`word-card-${name}`);
  });
}
