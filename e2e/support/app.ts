import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const LONG_PRESS_MS = 700;

/** `parameters` are the preview's URL query, such as `{ scenario: 'sampleLibrary' }`. */
export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  // Against a running dev server, Fast Refresh would restart the app in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

/** Presses the last match, because sheets and dialogs follow the screen in document order. */
export async function pressControl(page: Page, role: Role, name: string | RegExp) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return pressControl(page, 'button', name);
}

export async function typeText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function locateWordRows(page: Page) {
  return page.getByTestId('word-row').filter({ visible: true });
}

/** Starts multi-select with a long press on the first word, then taps the others. */
export async function selectWords(page: Page, ...headwords: string[]) {
  for (const [index, headword] of headwords.entries()) {
    await locateWordRows(page)
      .filter({ hasText: headword })
      .click({ delay: index === 0 ? LONG_PRESS_MS : 0 });
  }
}
