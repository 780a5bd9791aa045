import type { Page } from '@playwright/test';

import { openApp, pressButton, pressControl, typeText } from '../support/app';
import { defineTour } from '../support/tour';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    const list = heading.closest('[data-testid="card-list"]');
    list?.scrollBy(0, heading.getBoundingClientRect().y - list.getBoundingClientRect().y - 16);
  });
}

defineTour('statistics without practice', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressControl(page, 'tab', text.common.tabs.Statistics);
  await saveScreenshot('statistics-empty');
});

defineTour('statistics and history', async ({ page, text, saveScreenshot }) => {
  const { wrongWords, history, answers } = text.statistics;
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Statistics);
  await saveScreenshot('statistics');
  await pressButton(page, wrongWords.expand);
  await scrollToHeading(page, wrongWords.title);
  await saveScreenshot('statistics-wrong-words');
  await scrollToHeading(page, history.title);
  await saveScreenshot('statistics-history');
  await page.getByTestId('session-row').first().click();
  await saveScreenshot('statistics-answers');
  await pressControl(page, 'checkbox', answers.wrongOnly);
  await scrollToHeading(page, answers.title);
  await saveScreenshot('statistics-answers-wrong-only');
});

defineTour('statistics after an inactive week', async ({ page, text, saveScreenshot }) => {
  const { setup, session, write, exit, modes } = text.practice;
  await openApp(page, { scenario: 'sampleLibrary' });
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Statistics);
  await saveScreenshot('statistics-inactive-week');

  await pressButton(page, text.statistics.openPractice);
  await pressControl(page, 'radio', modes.C);
  await pressButton(page, setup.start);
  await typeText(page, write.field, 'wasureta');
  await pressButton(page, write.submit);
  await pressButton(page, session.next);
  await pressButton(page, session.giveUp);
  await pressButton(page, session.deleteWord);
  await pressButton(page, text.common.delete);
  await pressButton(page, exit.label);
  await pressButton(page, exit.confirm);
  await pressButton(page, text.common.done);

  await pressControl(page, 'tab', text.common.tabs.Statistics);
  await saveScreenshot('statistics-zero-accuracy');
  await scrollToHeading(page, text.statistics.history.title);
  await saveScreenshot('statistics-history-partial');
  await pressButton(page, new RegExp(`^${modes.C}，${text.common.date.today}`));
  await saveScreenshot('statistics-answers-deleted-word');
});
