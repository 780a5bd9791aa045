import { expect } from '@playwright/test';

import { locateWordRows, openApp, pressButton } from '../support/app';
import { test } from '../support/server';

test('a word is found by an inflected form, added, and shown with examples', async ({
  page,
  server,
}) => {
  await openApp(page, { server: server.url });

  await test.step('search from Add Word', async () => {
    await pressButton(page, '添加单词');
    await page.getByTestId('star-5').click();
    await pressButton(page, '在线查词，自动填写');
    await page.getByRole('searchbox').pressSequentially('食べました');
    await pressButton(page, '食べる，たべる，吃，二类动词');
  });

  await test.step('add', async () => {
    await expect(page.getByRole('textbox', { name: '假名' })).toHaveValue('たべる');
    await pressButton(page, '保存');
    await expect(locateWordRows(page)).toHaveAccessibleName('食べる，たべる，吃，5 星');
  });

  await test.step('read the examples', async () => {
    await locateWordRows(page).click();
    await pressButton(page, '全部 5 句');
    await expect(page.getByTestId('highlight')).toHaveText(Array(5).fill(/^食べ/));
    await expect(page.getByLabel('来源 在线查词')).toBeVisible();
  });

  await test.step('repeat the search after a restart', async () => {
    await openApp(page, { server: server.url });
    await pressButton(page, '在线查词');
    await page.getByRole('button', { name: '食べました' }).first().click();
    await expect(page.getByRole('button', { name: '已添加，打开「食べる」' })).toBeVisible();
  });
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('hits have Traditional meanings', async ({ page, server }) => {
    await openApp(page, { server: server.url });
    await pressButton(page, '新增單字');
    await pressButton(page, '線上查單字，自動填寫');

    await page.getByRole('searchbox').fill('toshokan');

    await expect(page.getByTestId('dictionary-hit').first()).toContainText('圖書館');
  });
});
