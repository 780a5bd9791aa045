import { openApp, pressButton, pressControl } from '../support/app';
import { pickFile, readCsvFixture } from '../support/files';
import { defineTour } from '../support/tour';

const WORD_LIST = `假名,汉字,释义
けいけん,経験,经验
まにあう,間に合う,来得及
くらべる,比べる,
ふくざつ,複雑,复杂
とどける,届ける,送到
けしき,景色,风景
アルバイト,,打工`;

const DAMAGED_WORD_LIST = `课,假名,汉字,释义,词性,星级
1,どうぞよろしくおねがいいたします,どうぞ宜しくお願い致します,初次见面时的客套话，请多多关照,句型,9
1,はたらく,?く,工作,动1,3
1,えき,駅,"车站,名,3
${'2,みず,水,水,名,3\n'.repeat(20)}3,,経験,经验,名,3`;

defineTour('CSV import', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressButton(page, text.csv.title);
  await saveScreenshot('csv-guide');
  await pickFile(page, text.csv.pickFile, 'N3 生词.csv', WORD_LIST);
  await page.getByTestId('csv-row').first().waitFor();
  await saveScreenshot('csv-preview');
  await pressButton(page, / 6 /);
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('csv-report');
});

defineTour('CSV row errors', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressButton(page, text.csv.title);
  await pickFile(page, text.csv.pickFile, '期末复习.csv', DAMAGED_WORD_LIST);
  await page.getByTestId('csv-row').first().waitFor();
  await saveScreenshot('csv-preview-notices');
  await pressButton(page, text.csv.preview.showErrors);
  await page.mouse.wheel(0, 600);
  await saveScreenshot('csv-error-list');

  await pickFile(
    page,
    text.csv.pickAgain,
    '学校.csv',
    readCsvFixture('swapped-columns-no-header.csv'),
  );
  await saveScreenshot('csv-swapped-columns');
  await pressButton(page, text.csv.columns.title);
  await saveScreenshot('csv-columns');
  await pressButton(page, /^第 1 /);
  await saveScreenshot('csv-column-field');
  await pressControl(page, 'radio', text.csv.fields.kanji);
});

defineTour('CSV file errors', async ({ page, text, saveScreenshot }) => {
  await openApp(page);
  await pressButton(page, text.csv.title);
  await pickFile(page, text.csv.pickFile, '单词.csv', readCsvFixture('excel-gbk.csv'));
  await saveScreenshot('csv-encoding');
  await pressButton(page, text.csv.encoding.names['utf-16le']);
  await saveScreenshot('csv-encoding-mismatch');
  await pressButton(page, text.csv.encoding.names.gb18030);
  await saveScreenshot('csv-encoding-chosen');
  await pickFile(page, text.csv.pickAgain, '单词.xlsx', Buffer.alloc(18_000));
  await saveScreenshot('csv-workbook');
  await pickFile(page, text.csv.pickOther, '词典.csv', Buffer.alloc(6_000_000));
  await saveScreenshot('csv-too-large');
});
