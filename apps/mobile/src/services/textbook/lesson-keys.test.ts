import { TEST_VOLUME } from '../../../testing/textbooks';
import { listLessonDuplicateKeys } from './lesson-keys';
import { loadVolume } from './textbooks';

it('lists the distinct keys of lessons from several volumes', () => {
  const lessons = [TEST_VOLUME.lessons[0], loadVolume('minna-elementary-1', 'zh-Hans').lessons[0]];
  const keys = lessons.flatMap((lesson) => lesson.words).map((word) => word.duplicateKey);

  expect(listLessonDuplicateKeys(lessons.map((lesson) => lesson.id))).toEqual([...new Set(keys)]);
});

it.each(['jlpt-n6/1', 'jlpt-n5/99', ''])(
  'lists no keys for the unknown lesson "%s"',
  (lessonId) => {
    expect(listLessonDuplicateKeys([lessonId])).toEqual([]);
  },
);
