import { expect, type Locator, type Page } from '@playwright/test';

import {
  locateWordRows,
  openApp,
  pressButton,
  pressControl,
  selectWords,
  typeText,
} from '../support/app';
import { test } from '../support/server';

// Tall enough for every list of the sample library to render all of its rows.
test.use({ viewport: { width: 390, height: 2400 } });

/** Returns the labels in screen order, because FlashList recycles its cells in any order. */
async function readLabels(locator: Locator, expectedCount: number) {
  await expect(locator).toHaveCount(expectedCount);
  return locator.evaluateAll((elements) =>
    elements
      .map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ label }) => label),
  );
}

/** Reads the sample library from the word, wordbook and statistics tabs. */
async function readLibrary(page: Page) {
  await pressControl(page, 'tab', '单词');
  const words = await readLabels(locateWordRows(page), 20);
  await pressControl(page, 'tab', '单词本');
  const wordbooks = await readLabels(page.getByRole('button', { name: /，[1-9]\d* 词，掌握/ }), 5);
  await pressControl(page, 'tab', '统计');
  return {
    words,
    wordbooks,
    mostWrongWords: await readLabels(page.getByTestId('wrong-word-row'), 3),
    days: await readLabels(page.getByTestId('chart-day'), 7),
    sessions: await readLabels(page.getByTestId('session-row'), 8),
  };
}

async function openBackup(page: Page) {
  await pressControl(page, 'tab', '设置');
  await pressButton(page, '在线备份');
}

test('a backup on the real server restores the words, wordbooks and statistics', async ({
  page,
  server,
}) => {
  test.slow();
  await openApp(page, { scenario: 'sampleLibrary', server: server.url });
  const expected = await readLibrary(page);

  await test.step('buy the full version', async () => {
    await openBackup(page);
    await pressButton(page, '购买完整版 ¥28.00');
  });

  await test.step('sign in with the mailed code', async () => {
    await typeText(page, '邮箱', 'Li@Example.com');
    await pressButton(page, '获取验证码');
    await expect.poll(() => server.mails).toMatchObject([{ to: 'li@example.com' }]);
    await typeText(page, '验证码', server.mails[0]?.code ?? '');
  });

  await test.step('upload', async () => {
    await pressButton(page, '立即备份');
    await expect(page.getByTestId('backup-row')).toHaveText([/20 个单词/]);
    await pressButton(page, '返回');
  });

  await test.step('delete every word', async () => {
    await pressControl(page, 'tab', '单词');
    await selectWords(page, '食べる');
    await pressButton(page, '全选');
    await pressButton(page, '删除');
    await page.getByRole('alertdialog').getByRole('button', { name: '删除' }).click();
    await expect(locateWordRows(page)).toHaveCount(0);
  });

  await test.step('restore', async () => {
    await openBackup(page);
    await pressButton(page, /^下载并恢复/);
    await expect(page.getByRole('alertdialog')).toContainText(/0 个单词会被替换成.+20 个/);
    await pressButton(page, '替换');
    await expect(page.getByText('已恢复 20 个单词')).toBeVisible();
    await pressButton(page, '返回');
    expect(await readLibrary(page)).toEqual(expected);
  });

  await test.step('delete the backup and the account', async () => {
    await openBackup(page);
    await pressButton(page, /^删除.+的备份/);
    await pressButton(page, '删除');
    await expect(page.getByText('已用 0 / 10')).toBeVisible();
    await pressButton(page, '账号');
    await pressButton(page, '删除账号');
    await page.getByRole('alertdialog').getByRole('button', { name: '删除账号' }).click();
    await expect(page.getByText('账号已删除')).toBeVisible();
  });
});
