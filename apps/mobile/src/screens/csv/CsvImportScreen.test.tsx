import { act, screen } from '@testing-library/react-native';
import { createFakeFile } from '@wakaba/dev/fakes/files';

import { openCsvFixture } from '../../../testing/csv';
import { insertWord } from '../../../testing/factories';
import { failStatements } from '../../../testing/faults';
import {
  createTestDevice,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';
import { parseWordCsv } from '../../models/csv/word-csv-parser';
import { countWords } from '../../services/word/word-list';
import { getWordbookOverview } from '../../services/wordbook/wordbook-summaries';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function pickFile(file) {
  device.services.files.setPickerResult(file);
  await renderWithProviders(device, 'CsvImport');
  await pressButton('选择文件');
}

async function receiveFile(file) {
  act(() => device.services.files.receiveFile(file));
  await flushUpdates();
}

/** Returns the function that lets the suspended statements run. */
function suspendStatements(connection) {
  const { runStatement } = connection;
  let resumeStatements;
  const resumption = new Promise((resolve) => (resumeStatements = resolve));
  connection.runStatement = (...args) => resumption.then(() => runStatement(...args));
  return resumeStatements;
}

describe('choosing a file', () => {
  it('shares a template that imports without errors', async () => {
    await renderWithProviders(device, 'CsvImport');

    await pressButton('获取模板');

    const text = device.services.files.writtenTexts.get(device.services.sharing.sharedFileUris[0]);
    expect(parseWordCsv(text)).toMatchObject({ errors: [], words: { length: 3 } });
  });

  it('keeps the preview when the picker is cancelled', async () => {
    await pickFile(openCsvFixture('valid.csv'));
    device.services.files.setPickerResult(null);

    await pressButton('重新选择');

    expect(screen.getByLabelText('可导入 3')).toBeOnTheScreen();
  });

  it.each([
    ['文件超过 5 MB', createFakeFile('a.csv', new Uint8Array(6_000_000))],
    ['单词超过 10,000 行', createFakeFile('a.csv', 'みず,水,水\n'.repeat(10_001))],
    ['请先另存为 CSV', createFakeFile('a.xlsx', '')],
    ['文件里没有单词', createFakeFile('a.csv', '')],
  ])('rejects a file with the message %s', async (message, file) => {
    await pickFile(file);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('reads a file that is not UTF-8 after one tap', async () => {
    await pickFile(openCsvFixture('excel-gbk.csv'));

    await pressButton('简体中文 Excel');

    expect(await screen.findByLabelText('可导入 3')).toBeOnTheScreen();
  });

  it('says when the chosen encoding does not fit', async () => {
    await pickFile(openCsvFixture('excel-unicode-text.txt'));

    await pressButton('日文 Excel');

    expect(await screen.findByText('按「日文 Excel」读不出来，请换一种。')).toBeOnTheScreen();
  });
});

describe('opening a file from another app', () => {
  it('previews the file that launched the app', async () => {
    device.services.files.setLaunchFile(openCsvFixture('valid.csv'));

    await renderWithProviders(device);

    expect(await screen.findByLabelText('可导入 3')).toBeOnTheScreen();
  });

  it('reads a corrected file again although its URI is the same', async () => {
    await renderWithProviders(device);
    await receiveFile(createFakeFile('a.csv', 'みず,水,'));
    await screen.findByLabelText('可导入 0');

    await receiveFile(createFakeFile('a.csv', 'みず,水,水'));

    expect(await screen.findByLabelText('可导入 1')).toBeOnTheScreen();
  });

  it('opens a file that arrives during an import after the report of that import', async () => {
    await pickFile(openCsvFixture('valid.csv'));
    const resumeStatements = suspendStatements(device.connection);
    await pressButton('导入 3 个单词');

    await receiveFile(createFakeFile('a.csv', 'みず,水,水'));
    await act(async () => resumeStatements());
    await screen.findByText('新增 3 个，跳过 0 个重复');
    await pressButton('完成');

    expect(await screen.findByLabelText('可导入 1')).toBeOnTheScreen();
  });

  it('says when the file is gone', async () => {
    await renderWithProviders(device, 'CsvImport', { fileUri: 'file:///missing.csv' });

    expect(await screen.findByText('读不到这个文件')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  const longFile = createFakeFile('a.csv', `${'みず,水,水\n'.repeat(24)}やま,山,`);

  it('shows 20 rows, and totals for the whole file', async () => {
    await pickFile(longFile);

    expect(await screen.findAllByTestId('csv-row')).toHaveLength(20);
    for (const label of ['可导入 1', '重复 23', '有错误 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('lists the errors beyond row 20 on request', async () => {
    await pickFile(longFile);

    await pressButton('查看');

    expect(await screen.findByLabelText('第 25 行，山，やま，缺少释义')).toBeOnTheScreen();
  });

  it('names ignored columns and counts replaced values', async () => {
    await pickFile(createFakeFile('a.csv', '课,假名,释义,词性,星级\n1,みず,水,句型,9'));

    expect(await screen.findByText(/已忽略的列：课.*1 个词性.*句型.*1 个星级/)).toBeOnTheScreen();
  });

  it('swaps two columns when one takes the field of the other', async () => {
    await pickFile(createFakeFile('a.csv', '学校,がっこう,学校\nこれ,これ,这个'));

    await pressButton('调整列');
    await pressButton('第 1 列');
    await pressControl('radio', '汉字');

    expect(await screen.findByLabelText('可导入 2')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('puts new words and duplicates into a wordbook named after the file', async () => {
    await insertWord(device.library);
    await pickFile(createFakeFile('N3 生词.csv', 'たべる,食べる,吃\nみず,水,水\nみず,水,凉水'));

    await pressButton('导入 1 个单词');

    expect(await screen.findByText('新增 1 个，跳过 2 个重复')).toBeOnTheScreen();
    const { wordbooks } = await getWordbookOverview(device.library);
    expect(wordbooks).toMatchObject([{ name: 'N3 生词', wordCount: 2 }]);
  });

  it('offers to add the words to a wordbook when all are duplicates', async () => {
    await insertWord(device.library);
    await pickFile(createFakeFile('a.csv', 'たべる,食べる,吃'));

    await pressButton('把这些单词加入单词本');

    expect(await screen.findByText('新增 0 个，跳过 1 个重复')).toBeOnTheScreen();
  });

  it('changes nothing when a statement fails', async () => {
    await pickFile(openCsvFixture('valid.csv'));
    failStatements(device.connection, /insert into "wordbookWords"/);

    await pressButton('导入 3 个单词');

    expect(await screen.findByText(/导入没有完成/)).toBeOnTheScreen();
    expect(await countWords(device.library)).toBe(0);
  });
});
