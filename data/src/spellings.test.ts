import { expect, it } from 'vitest';
import { readAlternativeSpellings } from './spellings';
import { createDataDirectory } from './test-fixtures';

it('reads a spelling with the kana and kanji of its entry', () => {
  const dataDirectory = createDataDirectory({ spellings: ['きれい,,綺麗'] });

  expect(readAlternativeSpellings(dataDirectory)).toEqual([
    { kana: 'きれい', kanji: null, spelling: '綺麗', location: 'spellings.tsv:2' },
  ]);
});

it.each(['きれい,,', 'きれい,,キレイ'])('rejects a spelling without kanji: %s', (row) => {
  const dataDirectory = createDataDirectory({ spellings: [row] });

  expect(() => readAlternativeSpellings(dataDirectory)).toThrow('spellings.tsv:2: spelling');
});
