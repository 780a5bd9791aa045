import { buildLesson } from '../../../testing/textbooks';
import { findNextLesson, formatLessonNumbers, getLesson, parseLessonId } from './textbook';

it.each([
  [[17], '17'],
  [[5, 1, 2, 3], '1–3、5'],
  [[10, 9, 2], '2、9–10'],
])('formats the lesson numbers %j as %s', (lessonNumbers, expected) => {
  expect(formatLessonNumbers(lessonNumbers)).toBe(expected);
});

it.each(['jlpt-n5/12', 'jlpt-n5/12/たべる|食べる'])('parses the volume and lesson of %s', (id) => {
  expect(parseLessonId(id)).toEqual({ volumeId: 'jlpt-n5', lessonNo: 12 });
});

it('rejects a lesson id from another volume', () => {
  const volume = { id: 'volume', lessons: [buildLesson(1, ['これ'])] };

  expect(() => getLesson(volume, 'jlpt-n5/1')).toThrow('received jlpt-n5/1');
});

describe('findNextLesson', () => {
  const lessons = [
    buildLesson(1, ['これ']),
    buildLesson(2, ['それ', 'あれ']),
    buildLesson(3, ['どれ']),
  ];

  it.each([
    ['returns nothing before the first import', null, [], undefined],
    ['returns the lesson after the last import', 1, ['これ'], 2],
    ['returns a lesson that the library has in part', 1, ['これ', 'それ'], 2],
    ['skips a lesson that the library has in full', 1, ['これ', 'それ', 'あれ'], 3],
    ['returns nothing after the final lesson', 3, ['どれ'], undefined],
  ])('%s', (_title, lastLessonNo, keys, expectedLessonNo) => {
    const nextLesson = findNextLesson(lessons, { lastLessonNo, existingKeys: new Set(keys) });

    expect(nextLesson?.lessonNo).toBe(expectedLessonNo);
  });
});
