import { expect, it } from 'vitest';
import { buildCatalog } from './catalog';
import { createDataDirectory } from './test-fixtures';
import { readTextbookVolumes } from './textbooks';

it('groups volumes under their series', () => {
  const dataDirectory = createDataDirectory({ volumes: [{ id: 'book-2' }, { id: 'book-1' }] });

  expect(buildCatalog(readTextbookVolumes(dataDirectory)).series).toMatchObject([
    { id: 'book', volumes: [{ id: 'book-2' }, { id: 'book-1' }] },
  ]);
});

it('gives every name in both scripts', () => {
  expect(buildCatalog(readTextbookVolumes(createDataDirectory())).series[0]).toMatchObject({
    name: '标准日本语',
    nameTraditional: '標準日本語',
    volumes: [
      {
        name: '初级上',
        nameTraditional: '初級上',
        wordbookName: '标日初级上',
        wordbookNameTraditional: '標日初級上',
      },
    ],
  });
});

it('counts a word of two lessons once', () => {
  const dataDirectory = createDataDirectory({
    volumes: [{ lessons: ['1,问候', '2,交通'], words: ['1,はし,橋', '2,はし,橋'] }],
  });

  expect(buildCatalog(readTextbookVolumes(dataDirectory)).series[0]?.volumes).toMatchObject([
    { lessonCount: 2, wordCount: 1 },
  ]);
});
