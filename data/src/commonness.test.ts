import { expect, it } from 'vitest';
import { rankEntries } from './commonness';
import { readDictionaryEntries } from './dictionary';
import { createDataDirectory } from './test-fixtures';
import { readTextbookVolumes } from './textbooks';

function listKanaByRank(dataDirectory: string): string[] {
  return rankEntries(readDictionaryEntries(dataDirectory), readTextbookVolumes(dataDirectory))
    .sort((left, right) => left.commonnessRank - right.commonnessRank)
    .map(({ kana }) => kana);
}

it('ranks by the easiest volume first, and unlisted entries last', () => {
  const dataDirectory = createDataDirectory({
    volumes: [
      { id: 'book-1', jlptLevel: 'N1', words: ['1,タクシー,'] },
      { id: 'book-2', jlptLevel: 'N1', words: ['1,タクシー,'] },
      { id: 'book-3', jlptLevel: 'N2', words: ['1,はし,橋'] },
    ],
  });

  expect(listKanaByRank(dataDirectory)).toEqual(['はし', 'タクシー', 'たべる']);
});

it('ranks by the number of volumes within a level', () => {
  const dataDirectory = createDataDirectory({
    volumes: [
      { id: 'book-1', words: ['1,タクシー,', '1,はし,橋'] },
      { id: 'book-2', words: ['1,はし,橋'] },
    ],
  });

  expect(listKanaByRank(dataDirectory).slice(0, 2)).toEqual(['はし', 'タクシー']);
});
