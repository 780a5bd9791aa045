import { createFakeFile } from '@wakaba/dev/fakes/files';

import { openCsvFixture } from '../../../testing/csv';
import { createTestLibrary, insertWord } from '../../../testing/factories';
import expectedResults from '../../../testing/fixtures/csv/expected.json';
import { MAX_FILE_BYTES } from '../../models/csv/csv-file';
import { readCsvFile } from './read-csv-file';

async function readFile(file, encoding = 'utf-8') {
  return readCsvFile(await createTestLibrary(), file, { encoding });
}

it.each(Object.entries(expectedResults))('reads %s', async (fileName, expected) => {
  const result = await readFile(openCsvFixture(fileName), expected.encoding);

  expect(result.words).toEqual(
    expected.words.map((word) => ({ ...word, source: 'csv', sourceRef: fileName })),
  );
  expect(result.errors.map((error) => error.rowNumber)).toEqual(expected.errorRowNumbers);
});

it.each([
  ['shift_jis', '82dd82b82c90852c9085'],
  ['big5', 'c766c7412ca4f42ca4f4'],
])('decodes %s', async (encoding, hex) => {
  const result = await readFile(createFakeFile('a.csv', Buffer.from(hex, 'hex')), encoding);

  expect(result.words).toMatchObject([{ kana: 'みず', kanji: '水', meaning: '水' }]);
});

it.each(['excel-gbk.csv', 'excel-unicode-text.txt'])(
  'does not decode %s as UTF-8',
  async (name) => {
    expect(await readFile(openCsvFixture(name))).toEqual({ status: 'undecodable' });
  },
);

it('rejects a file over 5 MB without reading it', async () => {
  const file = { name: 'a.csv', byteCount: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

  expect((await readFile(file)).fileError).toBe('tooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('rejects a file over 5 MB whose size was not reported', async () => {
  const file = { ...createFakeFile('a.csv', new Uint8Array(MAX_FILE_BYTES + 1)), byteCount: 0 };

  expect((await readFile(file)).fileError).toBe('tooLarge');
});

it.each([
  ['单词.XLSX', ''],
  ['单词.numbers', ''],
  ['renamed.csv', 'PK\x03\x04'],
])('recognizes %s as a workbook', async (fileName, content) => {
  expect((await readFile(createFakeFile(fileName, content))).fileError).toBe('workbook');
});

it('reports a file that cannot be read', async () => {
  const file = {
    name: 'a.csv',
    byteCount: 1,
    readBytes: () => Promise.reject(new Error('ENOENT')),
  };

  expect((await readFile(file)).fileError).toBe('unreadable');
});

it('finds duplicates of the library and of earlier rows', async () => {
  const library = await createTestLibrary();
  await insertWord(library);
  const file = createFakeFile('a.csv', 'たべる,食べる,吃\nやま,山,\nガス,,煤气\nｶﾞｽ,,瓦斯');

  const result = await readCsvFile(library, file, { encoding: 'utf-8' });

  expect([...result.duplicateRowNumbers]).toEqual([1, 4]);
  expect(result.newWordCount).toBe(1);
});
