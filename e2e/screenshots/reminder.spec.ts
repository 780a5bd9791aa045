import type { Page } from '@playwright/test';

import { openApp, pressButton, pressControl, typeText } from '../support/app';
import { defineTour } from '../support/tour';

/** The row's label ends with the reminder's title. */
function openReminder(page: Page, title: string) {
  return pressButton(page, new RegExp(`${title}$`));
}

defineTour('daily reminder', async ({ page, text, saveScreenshot }) => {
  const { daily } = text.reminder;
  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await openReminder(page, daily.title);
  await saveScreenshot('reminder-daily-off');
  await pressControl(page, 'switch', daily.title);
  await pressButton(page, daily.time);
  await saveScreenshot('reminder-time');
  await pressButton(page, text.common.done);
  await pressButton(page, text.reminder.source);
  await saveScreenshot('reminder-source');
  await page.getByRole('radio').last().click();
  await saveScreenshot('reminder-daily');
});

defineTour('interval reminder', async ({ page, text, saveScreenshot }) => {
  const { interval } = text.reminder;

  async function pickEndHour(hour: string) {
    await pressButton(page, interval.activeTo);
    await typeText(page, '时', hour);
    await pressButton(page, text.common.done);
    await page.getByRole('textbox', { name: '时' }).waitFor({ state: 'detached' });
  }

  await openApp(page, { scenario: 'sampleLibrary' });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressControl(page, 'switch', interval.title);
  await saveScreenshot('reminder-card');
  await openReminder(page, interval.title);
  await saveScreenshot('reminder-interval');
  await pressButton(page, interval.frequency);
  await saveScreenshot('reminder-interval-options');
  await pressControl(page, 'radio', /240/);
  await pickEndHour('01');
  await pickEndHour('09');
  await saveScreenshot('reminder-interval-equal-times');
});

defineTour('reminders without permission or words', async ({ page, text, saveScreenshot }) => {
  const { interval } = text.reminder;
  await openApp(page, { scenario: 'permissionDenied' });
  await pressControl(page, 'tab', text.common.tabs.Settings);
  await pressControl(page, 'switch', interval.title);
  await saveScreenshot('reminder-card-denied');
  await openReminder(page, interval.title);
  await saveScreenshot('reminder-interval-denied-empty');
});
