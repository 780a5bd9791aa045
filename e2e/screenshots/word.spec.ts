import { openApp, pressButton, pressControl, selectWords, typeText } from '../support/app';
import { defineTour } from '../support/tour';

defineTour('first launch', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await saveScreenshot('word-list-empty');
  await pressButton(page, text.word.form.addTitle);
  await pressButton(page, text.common.save);
  await saveScreenshot('word-form-errors');
});

defineTour('database failure', async ({ page, saveScreenshot }) => {
  await openApp(page, { scenario: 'databaseFailure' });
  await saveScreenshot('startup-error');
});

defineTour('word list', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await saveScreenshot('word-list');
  await pressButton(page, text.word.list.sort);
  await pressControl(page, 'radio', text.word.sortKeys.accuracy);
  await saveScreenshot('word-list-sort');
  await pressButton(page, text.common.done);
  await pressControl(page, 'checkbox', text.word.list.hideMeanings);
  await saveScreenshot('word-list-hidden-meanings');
  await page.getByRole('searchbox').fill('る');
  await saveScreenshot('word-list-search');
  await page.getByRole('searchbox').fill('さくら');
  await saveScreenshot('word-list-no-match');
});

defineTour('multi-select', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await selectWords(page, '食べる', '懐かしい', 'コンビニ');
  await saveScreenshot('word-selection');
  await pressButton(page, text.common.delete);
  await saveScreenshot('word-selection-delete');
  await pressButton(page, text.common.cancel);
  await pressButton(page, text.common.more);
  await pressButton(page, text.word.selection.setStars);
  await saveScreenshot('word-selection-stars');
});

defineTour('word form', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressButton(page, text.word.form.addTitle);
  await typeText(page, text.word.fields.kanji, '食べる');
  await typeText(page, text.word.fields.meaning, '吃');
  await typeText(page, text.word.fields.kana, 'taberu');
  await saveScreenshot('word-form');
  await pressButton(page, 'たべる');
  await pressButton(page, text.word.fields.pos);
  await saveScreenshot('word-form-part-of-speech');
  await pressControl(page, 'radio', text.word.posFullNames.verb2);
  await page.getByRole('checkbox').last().click();
  await pressButton(page, text.common.save);
  await saveScreenshot('word-form-duplicate');
});
