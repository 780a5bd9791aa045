import { addDays } from 'date-fns';

import { listSelectedWords } from '../src/models/textbook/textbook-selection';
import { loadVolume } from '../src/services/textbook/textbooks';
import { importWords } from '../src/services/word-import/import-words';

/** 标日初级上, whose lesson 7 teaches 食べる. */
export const TEST_VOLUME = loadVolume('biaori-elementary-1', 'zh-Hans');

export function countLessonWords(...lessonNumbers) {
  return lessonNumbers.flatMap((lessonNo) => TEST_VOLUME.lessons[lessonNo - 1].words).length;
}

/** Advances the clock by one day, then imports one lesson into the wordbook called `name`. */
export function importLesson(
  library,
  lessonNo,
  { volume = TEST_VOLUME, name = volume.wordbookName } = {},
) {
  library.clock.setTime(addDays(library.clock.getTime(), 1));
  const selectedIds = new Set(volume.lessons[lessonNo - 1].words.map((word) => word.id));
  return importWords(library, {
    words: listSelectedWords(volume.lessons, selectedIds),
    target: { name, isTextbook: name === volume.wordbookName },
  });
}

/** Each of `kanaValues` is also the duplicate key of its word. */
export function buildLesson(lessonNo, kanaValues) {
  const id = `volume/${lessonNo}`;
  const words = kanaValues.map((kana) => ({
    id: `${id}/${kana}`,
    kana,
    kanji: null,
    meaning: '释义',
    pos: 'noun',
    duplicateKey: kana,
  }));
  return { id, lessonNo, title: '标题', words };
}
