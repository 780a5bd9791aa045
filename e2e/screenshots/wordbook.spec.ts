import { openApp, pressButton, pressControl, selectWords, typeText } from '../support/app';
import { defineTour } from '../support/tour';

defineTour('first wordbook', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressControl(page, 'tab', text.common.tabs.Wordbooks);
  await saveScreenshot('wordbooks-empty');
  await pressButton(page, text.wordbook.createFirst);
  await typeText(page, text.wordbook.form.name, text.wordbook.allWords);
  await pressButton(page, text.wordbook.form.create);
  await saveScreenshot('wordbook-form-error');
  await typeText(page, text.wordbook.form.name, '京都大阪奈良'.repeat(5));
  await pressButton(page, text.wordbook.form.create);
  await saveScreenshot('wordbooks-long-name');
  await pressButton(page, /^京都/);
  await saveScreenshot('wordbook-empty');
});

defineTour('wordbooks', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Wordbooks);
  await saveScreenshot('wordbooks');
  await pressButton(page, /「东京旅行」/);
  await saveScreenshot('wordbook-menu');
  await pressButton(page, text.wordbook.menu.delete);
  await saveScreenshot('wordbook-delete');
  await pressButton(page, text.common.cancel);
  await pressButton(page, new RegExp(`^${text.wordbook.unfiled.title}`));
  await saveScreenshot('wordbook-unfiled');
});

defineTour('open wordbook', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Wordbooks);
  await pressButton(page, /^东京旅行/);
  await saveScreenshot('wordbook');
  await pressButton(page, text.wordbook.addFromLibrary.title);
  await pressControl(page, 'checkbox', /^食べる/);
  await saveScreenshot('wordbook-add-from-library');
  await pressButton(page, text.common.back);
  await selectWords(page, 'コンビニ', '切符');
  await pressButton(page, text.common.more);
  await saveScreenshot('wordbook-selection-actions');
  await pressButton(page, text.wordbook.links.move);
  await saveScreenshot('wordbook-picker');
});
