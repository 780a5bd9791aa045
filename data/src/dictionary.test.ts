import { expect, it } from 'vitest';
import { readDictionaryEntries } from './dictionary';
import { createDataDirectory } from './test-fixtures';

it('reads an entry, with null for an empty kanji cell', () => {
  const dataDirectory = createDataDirectory({
    entries: ['これ,,noun,这个,これは本です。,这是书。'],
  });

  expect(readDictionaryEntries(dataDirectory)).toEqual([
    {
      kana: 'これ',
      kanji: null,
      pos: 'noun',
      meaning: '这个',
      exampleJa: 'これは本です。',
      exampleZh: '这是书。',
      location: 'dictionary/entries.tsv:2',
    },
  ]);
});

it.each([
  ['kana', '橋,はし,noun,桥,橋を渡る。,过桥。'],
  ['pos', 'はし,橋,名词,桥,橋を渡る。,过桥。'],
  ['meaning', 'はし,橋,noun, ,橋を渡る。,过桥。'],
  ['example_zh', 'はし,橋,noun,桥,橋を渡る。'],
])('rejects an invalid %s', (column, row) => {
  const dataDirectory = createDataDirectory({ entries: [row] });

  expect(() => readDictionaryEntries(dataDirectory)).toThrow(`dictionary/entries.tsv:2: ${column}`);
});
