import { describe, expect, it } from 'vitest';
import { buildAssetFiles, listOutdatedFileNames } from './src/asset-files';
import {
  checkEndings,
  checkExamples,
  checkLessonsHaveWords,
  checkReferences,
  checkSpellings,
  checkUniqueEntries,
  checkUniqueLessonWords,
} from './src/checks';
import { readDictionaryEntries } from './src/dictionary';
import { ASSET_DIRECTORY, DATA_DIRECTORY } from './src/directories';
import { readAlternativeSpellings } from './src/spellings';
import { readTextbookVolumes } from './src/textbooks';

const TIMEOUT_MS = 60_000;

const readEntries = () => readDictionaryEntries(DATA_DIRECTORY);
const readVolumes = () => readTextbookVolumes(DATA_DIRECTORY);

describe('the dictionary', { timeout: TIMEOUT_MS }, () => {
  it('fits its schema', () => {
    expect(readEntries().length).toBeGreaterThan(0);
  });

  it('has one entry per kana and kanji', () => {
    expect(checkUniqueEntries(readEntries())).toEqual([]);
  });

  it('has endings that fit the class of each verb and adjective', () => {
    expect(checkEndings(readEntries())).toEqual([]);
  });

  it('has a form of each word in its example', () => {
    expect(checkExamples(readEntries())).toEqual([]);
  });

  it('has only valid alternative spellings', () => {
    expect(checkSpellings(readAlternativeSpellings(DATA_DIRECTORY), readEntries())).toEqual([]);
  });
});

describe('the textbooks', { timeout: TIMEOUT_MS }, () => {
  it('fit their schema', () => {
    expect(readVolumes().length).toBeGreaterThan(0);
  });

  it('have words in every lesson', () => {
    expect(checkLessonsHaveWords(readVolumes())).toEqual([]);
  });

  it('list a word at most once per lesson', () => {
    expect(checkUniqueLessonWords(readVolumes())).toEqual([]);
  });

  it('list only words of the dictionary', () => {
    expect(checkReferences(readVolumes(), readEntries())).toEqual([]);
  });

  it('match the assets written by `npm run build -w data`', () => {
    expect(listOutdatedFileNames(buildAssetFiles(DATA_DIRECTORY), ASSET_DIRECTORY)).toEqual([]);
  });
});
