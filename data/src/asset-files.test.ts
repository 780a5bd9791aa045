import { expect, it } from 'vitest';
import { buildAssetFiles, listOutdatedFileNames, writeAssetFiles } from './asset-files';
import { createDataDirectory, createTemporaryDirectory } from './test-fixtures';

it('builds the catalog and one file per volume', () => {
  const files = buildAssetFiles(
    createDataDirectory({ volumes: [{ id: 'book-1' }, { id: 'book-2' }] }),
  );

  expect([...files.keys()]).toEqual(['catalog.json', 'book-1.json', 'book-2.json']);
});

it('serializes a volume as JSON with one record a line', () => {
  const dataDirectory = createDataDirectory({ volumes: [{ words: ['1,はし,橋', '1,タクシー,'] }] });

  const content = buildAssetFiles(dataDirectory).get('book-1.json') ?? '';

  expect(JSON.parse(content)).toMatchObject({
    lessons: [{ lessonNo: 1 }],
    words: [{ kana: 'はし' }, { kana: 'タクシー' }],
  });
  expect(content.match(/^ +\{.+\},?$/gm)).toHaveLength(3);
});

it('refuses to build a word without a dictionary entry', () => {
  const dataDirectory = createDataDirectory({ volumes: [{ words: ['1,はし,箸'] }] });

  expect(() => buildAssetFiles(dataDirectory)).toThrow('はし|箸 has no dictionary entry');
});

it('lists missing, changed and obsolete files as outdated', () => {
  const outputDirectory = createTemporaryDirectory({
    'current.json': '1',
    'changed.json': '0',
    'obsolete.json': '1',
  });
  const files = new Map([
    ['current.json', '1'],
    ['missing.json', '1'],
    ['changed.json', '1'],
  ]);

  expect(listOutdatedFileNames(files, outputDirectory)).toEqual([
    'missing.json',
    'changed.json',
    'obsolete.json',
  ]);
});

it('leaves nothing outdated after writing', () => {
  const outputDirectory = createTemporaryDirectory({ 'obsolete.json': '{}' });
  const files = buildAssetFiles(createDataDirectory());

  writeAssetFiles(files, outputDirectory);

  expect(listOutdatedFileNames(files, outputDirectory)).toEqual([]);
});
