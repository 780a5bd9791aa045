import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { locateWordRows, openApp, pressButton, pressControl } from '../support/app';
import { pickFile, readCsvFixture } from '../support/files';

test('a GBK file is imported into a new wordbook and exported as UTF-8', async ({ page }) => {
  await openApp(page);
  await pressButton(page, '导入 CSV');
  await pickFile(page, '选择文件', '期末复习.csv', readCsvFixture('excel-gbk.csv'));
  await pressButton(page, '简体中文 Excel');
  await pressButton(page, '导入 3 个单词');
  await pressButton(page, '打开单词本');
  await expect(locateWordRows(page)).toHaveCount(3);

  const download = page.waitForEvent('download');
  await pressButton(page, '管理「期末复习」');
  await pressButton(page, '导出为 CSV');

  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeff假名,汉字,释义,词性,星级,笔记',
    'たべる,食べる,吃,verb2,4,',
    'しずか,静か,安静,na-adj,2,第10课',
    'コンビニ,,便利店,noun,3,',
    '',
  ]);
});

test('swapped columns are imported after they are mapped by hand', async ({ page }) => {
  await openApp(page);
  await pressButton(page, '导入 CSV');
  await pickFile(page, '选择文件', '学校.csv', readCsvFixture('swapped-columns-no-header.csv'));
  await pressButton(page, '调整列');
  await pressButton(page, '第 1 列');
  await pressControl(page, 'radio', '汉字');
  await pressButton(page, '完成');
  await pressButton(page, '导入 2 个单词');
  await expect(page.getByText('新增 2 个，跳过 0 个重复')).toBeVisible();
  await pressButton(page, '完成');

  await expect(locateWordRows(page)).toHaveText([/学校/, /先生/]);
});
