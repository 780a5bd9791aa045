import { expect, it } from 'vitest';
import { createDataDirectory } from './test-fixtures';
import { readTextbookVolumes } from './textbooks';

it('groups words by lesson in file order', () => {
  const dataDirectory = createDataDirectory({
    volumes: [
      { lessons: ['1,问候', '2,交通'], words: ['2,はし,橋', '1,たべる,食べる', '2,タクシー,'] },
    ],
  });

  expect(readTextbookVolumes(dataDirectory)[0]?.lessons).toMatchObject([
    { lessonNo: 1, title: '问候', words: [{ kana: 'たべる' }] },
    { lessonNo: 2, title: '交通', words: [{ kana: 'はし' }, { kana: 'タクシー' }] },
  ]);
});

it.each([
  ['a word of an unknown lesson', [{ words: ['9,はし,橋'] }], 'book-1/words.tsv:2: lesson_no 9'],
  [
    'a repeated lesson number',
    [{ lessons: ['1,问候', '1,交通'] }],
    'book-1/lessons.tsv:3: lesson_no 1',
  ],
  ['a repeated volume id', [{ id: 'book-1' }, { id: 'book-1' }], 'volumes.tsv:3: id book-1'],
])('rejects %s', (_, volumes, expectedMessage) => {
  expect(() => readTextbookVolumes(createDataDirectory({ volumes }))).toThrow(expectedMessage);
});
