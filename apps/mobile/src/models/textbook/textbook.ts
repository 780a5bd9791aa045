import type { Headword } from '@wakaba/japanese';

import type { ImportTarget } from '../word-import/word-import';

export interface VolumeSummary {
  id: string;
  seriesId: string;
  seriesName: string;
  /** The name within the series, such as 初级上. */
  name: string;
  /** A name that stands alone, such as 标日初级上. */
  wordbookName: string;
  /** A textbook has lessons and a JLPT level has units. */
  lessonKind: 'lesson' | 'unit';
  lessonCount: number;
  /** A word that two lessons teach counts once. */
  wordCount: number;
}

export interface TextbookSeries {
  id: string;
  name: string;
  volumes: VolumeSummary[];
}

export interface TextbookWord extends Headword {
  /** Starts with the id of its lesson. */
  id: string;
  meaning: string;
  duplicateKey: string;
}

export interface TextbookLesson {
  id: string;
  lessonNo: number;
  title: string;
  words: TextbookWord[];
}

export interface TextbookVolume extends VolumeSummary {
  lessons: TextbookLesson[];
}

export interface LessonRef {
  volumeId: string;
  lessonNo: number;
}

/** What the library has of a volume. The last two fields are null before the first import. */
export interface VolumeStatus {
  /** The duplicate keys of the volume's words that the library has, from any source. */
  existingKeys: ReadonlySet<string>;
  lastLessonNo: number | null;
  lastTarget: ImportTarget | null;
}

export function getLesson({ id, lessons }: TextbookVolume, lessonId: string): TextbookLesson {
  const lesson = lessons.find((candidate) => candidate.id === lessonId);
  if (!lesson) throw new RangeError(`lessonId must be in volume ${id}, received ${lessonId}`);
  return lesson;
}

/** Reads `biaori-elementary-1/17`, or the id of a word of that lesson. */
export function parseLessonId(lessonId: string): LessonRef {
  const [volumeId = '', lessonNo] = lessonId.split('/');
  return { volumeId, lessonNo: Number(lessonNo) };
}

/** Sorts the numbers and joins consecutive ones: 5, 1, 2, 3 gives "1–3、5". */
export function formatLessonNumbers(lessonNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const lessonNo of [...lessonNumbers].sort((first, second) => first - second)) {
    const range = ranges.at(-1);
    if (range?.last === lessonNo - 1) range.last = lessonNo;
    else ranges.push({ first: lessonNo, last: lessonNo });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join('、');
}

/** Counts the words of `lesson` whose duplicate key is in `existingKeys`. */
export function countExistingWords(
  lesson: TextbookLesson,
  existingKeys: ReadonlySet<string>,
): number {
  return lesson.words.filter((word) => existingKeys.has(word.duplicateKey)).length;
}

/** Finds the first lesson after `lastLessonNo` that has a word missing from the library. */
export function findNextLesson(
  lessons: readonly TextbookLesson[],
  { lastLessonNo, existingKeys }: Pick<VolumeStatus, 'lastLessonNo' | 'existingKeys'>,
): TextbookLesson | undefined {
  if (lastLessonNo === null) return undefined;
  return lessons.find(
    (lesson) =>
      lesson.lessonNo > lastLessonNo &&
      countExistingWords(lesson, existingKeys) < lesson.words.length,
  );
}
