import { expect, it } from 'vitest';
import { buildEntryIndex, readDictionaryEntries } from './dictionary';
import { createDataDirectory } from './test-fixtures';
import { readTextbookVolumes } from './textbooks';
import { buildVolumeAsset } from './volume-asset';

function buildAsset(words: string[]) {
  const dataDirectory = createDataDirectory({ volumes: [{ words }] });
  const [volume] = readTextbookVolumes(dataDirectory);
  return volume && buildVolumeAsset(volume, buildEntryIndex(readDictionaryEntries(dataDirectory)));
}

it('joins lesson words with their dictionary entries', () => {
  expect(buildAsset(['1,タクシー,'])).toEqual({
    lessons: [
      {
        id: 'book-1/1',
        series: 'book',
        volume: 'book-1',
        lessonNo: 1,
        title: '问候',
        titleTraditional: '問候',
      },
    ],
    words: [
      {
        id: 'book-1/1/タクシー|',
        lessonId: 'book-1/1',
        kana: 'タクシー',
        kanji: null,
        meaning: '出租车',
        meaningTraditional: '計程車',
        pos: 'noun',
      },
    ],
  });
});

it('keeps the id of a word when a row is inserted before it', () => {
  const expectedId = buildAsset(['1,タクシー,'])?.words[0]?.id;

  expect(buildAsset(['1,はし,橋', '1,タクシー,'])?.words[1]).toMatchObject({ id: expectedId });
});
