import { buildDuplicateKey, type Spelling } from '@wakaba/japanese';
import { z } from 'zod';
import { kanaCellSchema, kanjiCellSchema, textCellSchema } from './cell-schemas';
import { readTsvRows } from './tsv';
import { assertNoErrors, listDuplicateErrors, type Located } from './validation';

/** From easiest to hardest. */
export const JLPT_LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1'] as const;

export type Lesson = Located<{ lessonNo: number; title: string; words: Located<Spelling>[] }>;

export type TextbookVolume = {
  id: string;
  seriesId: string;
  seriesName: string;
  name: string;
  wordbookName: string;
  /** The nearest level, which makes volumes of different series comparable. */
  jlptLevel: (typeof JLPT_LEVELS)[number];
  lessons: Lesson[];
};

const idCellSchema = z.string().regex(/^[a-z0-9-]+$/);
const lessonNoCellSchema = z.coerce.number().int().positive();

const volumeRowSchema = z.object({
  id: idCellSchema,
  series_id: idCellSchema,
  series_name: textCellSchema,
  volume_name: textCellSchema,
  wordbook_name: textCellSchema,
  jlpt_level: z.enum(JLPT_LEVELS),
});
const lessonRowSchema = z.object({ lesson_no: lessonNoCellSchema, title: textCellSchema });
const wordRowSchema = z.object({
  lesson_no: lessonNoCellSchema,
  kana: kanaCellSchema,
  kanji: kanjiCellSchema,
});

function readLessons(dataDirectory: string, volumeId: string): Lesson[] {
  const lessonRows = readTsvRows(
    dataDirectory,
    `textbooks/${volumeId}/lessons.tsv`,
    lessonRowSchema,
  );
  const wordRows = readTsvRows(dataDirectory, `textbooks/${volumeId}/words.tsv`, wordRowSchema);

  const errors = listDuplicateErrors(lessonRows, (row) => `lesson_no ${row.lesson_no}`);
  const lessons = new Map<number, Lesson>();
  for (const { lesson_no: lessonNo, title, location } of lessonRows) {
    lessons.set(lessonNo, { lessonNo, title, location, words: [] });
  }
  for (const { lesson_no: lessonNo, ...word } of wordRows) {
    const lesson = lessons.get(lessonNo);
    if (lesson) lesson.words.push(word);
    else errors.push(`${word.location}: lesson_no ${lessonNo} is not in lessons.tsv`);
  }
  assertNoErrors(errors);
  return [...lessons.values()];
}

/** Reads the volumes of `textbooks/volumes.tsv`, in its order, with their lessons and words. */
export function readTextbookVolumes(dataDirectory: string): TextbookVolume[] {
  const rows = readTsvRows(dataDirectory, 'textbooks/volumes.tsv', volumeRowSchema);
  assertNoErrors(listDuplicateErrors(rows, (row) => `id ${row.id}`));
  return rows.map((row) => ({
    id: row.id,
    seriesId: row.series_id,
    seriesName: row.series_name,
    name: row.volume_name,
    wordbookName: row.wordbook_name,
    jlptLevel: row.jlpt_level,
    lessons: readLessons(dataDirectory, row.id),
  }));
}

/** A word that several lessons teach has one key. */
export function collectWordKeys(volume: TextbookVolume): Set<string> {
  return new Set(volume.lessons.flatMap((lesson) => lesson.words.map(buildDuplicateKey)));
}
