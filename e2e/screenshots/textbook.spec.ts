import { openApp, pressButton, pressControl } from '../support/app';
import { defineTour } from '../support/tour';

const IMPORT_BUTTON = /^[导匯]入 [\d,]+ /;

defineTour('textbook import', async ({ page, text, saveScreenshot }) => {
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressButton(page, text.word.list.import);
  await pressButton(page, text.word.list.importTextbook);
  await saveScreenshot('textbook-catalog');

  await pressButton(page, /^[标標]日初[级級]上，/);
  await pressControl(page, 'checkbox', /^第 1 /);
  await pressControl(page, 'checkbox', /^第 2 /);
  await pressButton(page, IMPORT_BUTTON);
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('textbook-report');
  await pressButton(page, text.common.done);

  await pressControl(page, 'checkbox', /^第 4 /);
  await pressButton(page, /第 3 /);
  await pressControl(page, 'checkbox', text.common.selectAll);
  await pressControl(page, 'checkbox', /^食堂，/);
  await saveScreenshot('textbook-lesson');
  await pressButton(page, text.common.back);
  await saveScreenshot('textbook-volume');
  await pressButton(page, text.common.back);
  await saveScreenshot('textbook-catalog-recent');

  await pressButton(page, text.common.back);
  await pressControl(page, 'tab', text.common.tabs.PracticeSetup);
  await pressButton(page, text.practice.setup.lessons);
  await saveScreenshot('textbook-lesson-filter-unselected');
  await pressControl(page, 'checkbox', /^第 2 /);
  await saveScreenshot('textbook-lesson-filter');
  await pressButton(page, text.textbook.filter.volumes);
  await saveScreenshot('textbook-lesson-filter-volumes');
  await pressControl(page, 'radio', /中[级級]下$/);
  await saveScreenshot('textbook-lesson-filter-other-volume');
});

defineTour('whole JLPT level', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressButton(page, text.word.list.importTextbook);
  await page.getByText(text.textbook.contentNotice).scrollIntoViewIfNeeded();
  await saveScreenshot('textbook-catalog-end');
  await pressButton(page, /^JLPT N1，/);
  await saveScreenshot('textbook-volume-unselected');
  await pressControl(page, 'checkbox', text.textbook.selectVolume);
  await pressButton(page, text.wordImport.target);
  await saveScreenshot('textbook-target');
});
