import { buildDuplicateKey, type Headword } from '@wakaba/japanese';
import type { DictionaryEntry, EntryIndex } from './dictionary';
import type { Lesson, TextbookVolume } from './textbooks';
import { convertToTraditional } from './traditional';

/** `series` and `volume` are ids of the catalog. */
export type TextbookLesson = {
  id: string;
  series: string;
  volume: string;
  lessonNo: number;
  title: string;
  titleTraditional: string;
};

export type TextbookWord = Headword & {
  id: string;
  lessonId: string;
  meaning: string;
  meaningTraditional: string;
};

export type VolumeAsset = { lessons: TextbookLesson[]; words: TextbookWord[] };

function buildLessonId(volume: TextbookVolume, lesson: Lesson): string {
  return `${volume.id}/${lesson.lessonNo}`;
}

/** The id holds the spelling and not the position, so it survives edits to other rows. */
function buildWord(lessonId: string, entry: DictionaryEntry): TextbookWord {
  const { kana, kanji, pos, meaning } = entry;
  const id = `${lessonId}/${buildDuplicateKey(entry)}`;
  return {
    id,
    lessonId,
    kana,
    kanji,
    meaning,
    meaningTraditional: convertToTraditional(meaning),
    pos,
  };
}

export function buildVolumeAsset(volume: TextbookVolume, entryIndex: EntryIndex): VolumeAsset {
  return {
    lessons: volume.lessons.map((lesson) => ({
      id: buildLessonId(volume, lesson),
      series: volume.seriesId,
      volume: volume.id,
      lessonNo: lesson.lessonNo,
      title: lesson.title,
      titleTraditional: convertToTraditional(lesson.title),
    })),
    words: volume.lessons.flatMap((lesson) =>
      lesson.words.map((word) => {
        const key = buildDuplicateKey(word);
        const entry = entryIndex.get(key);
        if (!entry)
          throw new Error(`entryIndex has no entry for ${key}, listed at ${word.location}`);
        return buildWord(buildLessonId(volume, lesson), entry);
      }),
    ),
  };
}
