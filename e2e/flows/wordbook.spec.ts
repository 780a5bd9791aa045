import { expect, test, type Page } from '@playwright/test';

import { openApp, pressButton, pressControl, selectWords, typeText } from '../support/app';

async function expectWordCounts(page: Page, expectedCounts: Record<string, number>) {
  await pressControl(page, 'tab', '单词本');
  for (const [name, count] of Object.entries(expectedCounts)) {
    await expect(page.getByRole('button', { name: `${name}，${count} 词` })).toBeVisible();
  }
}

async function addToWordbook(page: Page, name: string, headwords: string[]) {
  await pressControl(page, 'tab', '单词');
  await selectWords(page, ...headwords);
  await pressButton(page, '加入单词本');
  await pressControl(page, 'radio', name);
}

test('counts stay right while wordbooks are filled, merged, renamed and deleted', async ({
  page,
}) => {
  await openApp(page, { scenario: 'sampleLibrary' });

  await test.step('create', async () => {
    await pressControl(page, 'tab', '单词本');
    for (const name of ['周一', '周二', '周三']) {
      await pressButton(page, '新建单词本');
      await typeText(page, '名称', name);
      await pressButton(page, '创建');
      await expectWordCounts(page, { [name]: 0 });
    }
  });

  await test.step('put one word in two wordbooks', async () => {
    await addToWordbook(page, '周一', ['食べる', '図書館']);
    await addToWordbook(page, '周二', ['食べる', 'コンビニ']);
    await expectWordCounts(page, { 周一: 2, 周二: 2, 周三: 0 });
  });

  await test.step('move', async () => {
    await pressButton(page, /^周一，/);
    await selectWords(page, '図書館');
    await pressButton(page, '更多');
    await pressButton(page, '移动到其他单词本');
    await pressControl(page, 'radio', '周三');
    await pressButton(page, '返回');
    await expectWordCounts(page, { 周一: 1, 周二: 2, 周三: 1 });
  });

  await test.step('merge', async () => {
    await pressButton(page, '管理「周二」');
    await pressButton(page, '合并到其他单词本');
    await pressControl(page, 'radio', '周一');
    await pressButton(page, '合并');
    await expectWordCounts(page, { 周一: 2, 周三: 1 });
  });

  await test.step('rename', async () => {
    await pressButton(page, '管理「周一」');
    await pressButton(page, '修改名称和颜色');
    await typeText(page, '名称', '本周');
    await pressButton(page, '保存');
    await expectWordCounts(page, { 本周: 2 });
  });

  await test.step('practise', async () => {
    await pressButton(page, /^本周，/);
    await pressButton(page, '练习本册');
    await expect(page.getByText('符合条件的单词 2 个')).toBeVisible();
  });

  await test.step('delete', async () => {
    await pressControl(page, 'tab', '单词本');
    await pressButton(page, '管理「本周」');
    await pressButton(page, '删除单词本');
    await pressButton(page, '删除');
    await expectWordCounts(page, { 全部单词: 20, 周三: 1 });
    await pressControl(page, 'tab', /^练习/);
    await expect(page.getByText('符合条件的单词 20 个')).toBeVisible();
  });
});
