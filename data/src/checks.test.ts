import { expect, it } from 'vitest';
import {
  checkEndings,
  checkExamples,
  checkLessonsHaveWords,
  checkReferences,
  checkSpellings,
  checkUniqueEntries,
  checkUniqueLessonWords,
} from './checks';
import { readDictionaryEntries } from './dictionary';
import { readAlternativeSpellings } from './spellings';
import { createDataDirectory } from './test-fixtures';
import { readTextbookVolumes } from './textbooks';

function buildEntries(headwords: string[]) {
  const entries = headwords.map((headword) => `${headword},释义,箸で食べました。,用筷子吃了。`);
  return readDictionaryEntries(createDataDirectory({ entries }));
}

function buildVolumes(words: string[]) {
  return readTextbookVolumes(
    createDataDirectory({ volumes: [{ lessons: ['1,问候', '2,交通'], words }] }),
  );
}

it('reports entries with the same duplicate key', () => {
  const entries = buildEntries(['ガス,,noun', 'ｶﾞｽ,,noun', 'はし,橋,noun', 'はし,箸,noun']);

  expect(checkUniqueEntries(entries)).toEqual([
    'dictionary/entries.tsv:3: ガス| duplicates dictionary/entries.tsv:2',
  ]);
});

it.each(['かく,書く,verb2', 'かきます,書きます,verb1', 'たべる,食,verb2', 'しずか,静か,i-adj'])(
  'reports the ending of %s',
  (headword) => {
    expect(checkEndings(buildEntries([headword]))).toHaveLength(1);
  },
);

it.each(['はげます,励ます,verb1', 'べんきょう,勉強,verb3', 'くる,来る,verb3', 'はし,橋,noun'])(
  'accepts the ending of %s',
  (headword) => {
    expect(checkEndings(buildEntries([headword]))).toEqual([]);
  },
);

it('reports an example without a form of its word', () => {
  expect(checkExamples(buildEntries(['たべる,食べる,verb2', 'はし,橋,noun']))).toEqual([
    'dictionary/entries.tsv:3: はし|橋 is not in 箸で食べました。',
  ]);
});

it('reports a lesson without words', () => {
  expect(checkLessonsHaveWords(buildVolumes(['1,はし,橋']))).toEqual([
    'textbooks/book-1/lessons.tsv:3: lesson_no 2 has no words',
  ]);
});

it('reports a word repeated within a lesson, but not across lessons', () => {
  expect(checkUniqueLessonWords(buildVolumes(['1,はし,橋', '1,はし,橋', '2,はし,橋']))).toEqual([
    'textbooks/book-1/words.tsv:3: はし|橋 duplicates textbooks/book-1/words.tsv:2',
  ]);
});

it('reports a word without a dictionary entry', () => {
  const volumes = buildVolumes(['1,はし,橋', '1,はし,箸']);

  expect(checkReferences(volumes, buildEntries(['はし,橋,noun']))).toEqual([
    'textbooks/book-1/words.tsv:3: はし|箸 has no dictionary entry',
  ]);
});

it.each([
  ['references no entry', 'かばん,,鞄', 'かばん| has no dictionary entry'],
  ['is another entry', 'いれる,,入れる', 'いれる|入れる duplicates dictionary/entries.tsv:3'],
  ['is repeated', 'いれる,,淹れる', 'いれる|淹れる duplicates spellings.tsv:2'],
  ['has another ending', 'いれる,,淹れ', 'いれる|淹れ is not a dictionary form of verb2'],
])('reports an alternative spelling that %s', (_description, row, message) => {
  const entries = buildEntries(['いれる,,verb2', 'いれる,入れる,verb2']);
  const dataDirectory = createDataDirectory({ spellings: ['いれる,,淹れる', row] });

  expect(checkSpellings(readAlternativeSpellings(dataDirectory), entries)).toEqual([
    `spellings.tsv:3: ${message}`,
  ]);
});
