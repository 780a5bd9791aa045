import { expect, test, type Page } from '@playwright/test';

import { locateWordRows, openApp, pressButton, typeText } from '../support/app';
import { pickFile } from '../support/files';

const WORD_COUNT = 600;
const SCROLL_STEP = 3_000;

function locateRow(page: Page, wordNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^語${wordNumber}，`) });
}

async function scrollToLastRow(page: Page) {
  await page.getByTestId('word-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    await expect(locateRow(page, WORD_COUNT)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page }) => {
  const rows = Array.from({ length: WORD_COUNT }, (_, index) => `ご,語${index + 1},词`);
  await openApp(page, { scenario: 'offline' });
  await pressButton(page, '导入 CSV');
  await pickFile(page, '选择文件', '词表.csv', rows.join('\n'));
  await pressButton(page, `导入 ${WORD_COUNT} 个单词`);
  await pressButton(page, '完成');
  await locateWordRows(page).first().waitFor();
  await scrollToLastRow(page);
});

test('a word that is edited far down the list stays where it was', async ({ page }) => {
  const row = locateRow(page, WORD_COUNT - 2);
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();
  await pressButton(page, '编辑单词');
  await typeText(page, '释义', '词语');
  await pressButton(page, '保存');
  await pressButton(page, '返回');

  await expect(row).toContainText('词语');
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('the first words are read again after a jump back to the top', async ({ page }) => {
  await page.mouse.wheel(0, -WORD_COUNT * SCROLL_STEP);

  await expect(locateRow(page, 1)).toBeInViewport();
});
