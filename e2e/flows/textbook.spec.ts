import { expect, test, type Page } from '@playwright/test';

import { locateWordRows, openApp, pressButton, pressControl } from '../support/app';

/** Returns the word count that the import button showed. */
async function importSelection(page: Page): Promise<number> {
  const button = page.getByRole('button', { name: /^导入 [\d,]+ 个单词$/ });
  const wordCount = Number((await button.innerText()).replace(/\D/g, ''));
  await button.click();
  return wordCount;
}

test('a lesson is imported in two parts across a restart, then practised', async ({ page }) => {
  await openApp(page);

  await test.step('import two words', async () => {
    await pressButton(page, '导入教材');
    await pressButton(page, /^标日初级上，/);
    await pressButton(page, '查看第 1 课的单词');
    await pressControl(page, 'checkbox', /^日本人，/);
    await pressControl(page, 'checkbox', /^学生，/);
    await importSelection(page);
    await pressButton(page, '打开单词本');
    await expect(page.getByRole('heading', { name: '标日初级上' })).toBeVisible();
    await expect(locateWordRows(page)).toHaveCount(2);
  });

  const lessonWordCount = await test.step('import the rest after a restart', async () => {
    await openApp(page);
    await pressButton(page, '导入单词');
    await pressButton(page, '导入教材');
    await pressButton(page, /^继续，标日初级上/);
    await pressControl(page, 'checkbox', /^第 1 课/);
    const wordCount = await importSelection(page);
    await expect(page.getByText(`新增 ${wordCount - 2} 个，跳过 2 个重复`)).toBeVisible();
    await pressButton(page, '完成');
    return wordCount;
  });

  await test.step('import the next lesson into the same wordbook', async () => {
    await pressControl(page, 'checkbox', '继续第 2 课');
    const totalCount = lessonWordCount + (await importSelection(page));
    await pressButton(page, '练习这个单词本');
    await expect(page.getByText(`符合条件的单词 ${totalCount} 个`)).toBeVisible();
  });

  await test.step('practise the first lesson', async () => {
    await pressButton(page, '教材课次');
    await pressControl(page, 'checkbox', '第 1 课');
    await pressButton(page, '完成');
    await expect(page.getByText(`符合条件的单词 ${lessonWordCount} 个`)).toBeVisible();
    await pressButton(page, '每词一遍');
    await expect(page.getByText(`1/${lessonWordCount}`, { exact: true })).toBeVisible();
  });
});

test('the largest volume is imported offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);

  await pressButton(page, '导入教材');
  await pressButton(page, /^JLPT N1，/);
  await pressControl(page, 'checkbox', '导入整册');
  const wordCount = await importSelection(page);

  await expect(page.getByLabel(`新增 ${wordCount.toLocaleString('zh-CN')}`)).toBeVisible();
});
