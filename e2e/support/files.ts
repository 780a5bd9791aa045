import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { pressButton } from './app';

export function readCsvFixture(fileName: string): Buffer {
  return readFileSync(`../apps/mobile/testing/fixtures/csv/${fileName}`);
}

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
