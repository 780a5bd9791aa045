// Each check returns one message per offending row, starting with its file and line.
import {
  buildDuplicateKey,
  conjugateWord,
  findWordInSentence,
  type PartOfSpeech,
  type Spelling,
} from '@wakaba/japanese';
import { buildEntryIndex, type DictionaryEntry } from './dictionary';
import type { AlternativeSpelling } from './spellings';
import type { Lesson, TextbookVolume } from './textbooks';
import { listDuplicateErrors, type Located } from './validation';

const CLASSES_WITH_ENDINGS: PartOfSpeech[] = ['verb1', 'verb2', 'verb3', 'i-adj'];

function listLessons(volumes: TextbookVolume[]): Lesson[] {
  return volumes.flatMap((volume) => volume.lessons);
}

/** A ます form has no table, and a kanji spelling with another ending has no column in it. */
function hasFittingEnding(entry: DictionaryEntry): boolean {
  const conjugation = conjugateWord(entry)?.[0];
  return conjugation !== undefined && (entry.kanji === null || conjugation.kanji !== null);
}

export function checkUniqueEntries(entries: DictionaryEntry[]): string[] {
  return listDuplicateErrors(entries, buildDuplicateKey);
}

export function checkEndings(entries: DictionaryEntry[]): string[] {
  return entries
    .filter((entry) => CLASSES_WITH_ENDINGS.includes(entry.pos) && !hasFittingEnding(entry))
    .map(
      (entry) =>
        `${entry.location}: ${buildDuplicateKey(entry)} is not a dictionary form of ${entry.pos}`,
    );
}

export function checkExamples(entries: DictionaryEntry[]): string[] {
  return entries
    .filter((entry) => findWordInSentence(entry, entry.exampleJa) === null)
    .map((entry) => `${entry.location}: ${buildDuplicateKey(entry)} is not in ${entry.exampleJa}`);
}

export function checkLessonsHaveWords(volumes: TextbookVolume[]): string[] {
  return listLessons(volumes)
    .filter((lesson) => lesson.words.length === 0)
    .map((lesson) => `${lesson.location}: lesson_no ${lesson.lessonNo} has no words`);
}

export function checkUniqueLessonWords(volumes: TextbookVolume[]): string[] {
  return listLessons(volumes).flatMap((lesson) =>
    listDuplicateErrors(lesson.words, buildDuplicateKey),
  );
}

function listReferenceErrors(words: Located<Spelling>[], entries: DictionaryEntry[]): string[] {
  const entryIndex = buildEntryIndex(entries);
  return words
    .filter((word) => !entryIndex.has(buildDuplicateKey(word)))
    .map((word) => `${word.location}: ${buildDuplicateKey(word)} has no dictionary entry`);
}

export function checkReferences(volumes: TextbookVolume[], entries: DictionaryEntry[]): string[] {
  const words = listLessons(volumes).flatMap((lesson) => lesson.words);
  return listReferenceErrors(words, entries);
}

/** Each row references an entry, which with `spelling` as its kanji has a new key and still inflects. */
export function checkSpellings(rows: AlternativeSpelling[], entries: DictionaryEntry[]): string[] {
  const entryIndex = buildEntryIndex(entries);
  const variants = rows.flatMap((row) => {
    const entry = entryIndex.get(buildDuplicateKey(row));
    return entry ? [{ ...entry, kanji: row.spelling, location: row.location }] : [];
  });
  return [
    ...listReferenceErrors(rows, entries),
    ...checkUniqueEntries([...entries, ...variants]),
    ...checkEndings(variants),
  ];
}
