import { buildLesson } from '../../../testing/textbooks';
import { countSelectedWords, listSelectedWords, toggleWords } from './textbook-selection';

const firstLesson = buildLesson(1, ['これ', 'それ']);
const secondLesson = buildLesson(2, ['それ', 'あれ']);
const lessons = [firstLesson, secondLesson];
const allIds = new Set(lessons.flatMap((lesson) => lesson.words).map((word) => word.id));

it('completes a partly selected lesson on toggle', () => {
  const selectedIds = toggleWords(firstLesson.words, new Set(['volume/1/これ']));

  expect(countSelectedWords(firstLesson.words, selectedIds)).toBe(2);
});

it('deselects a fully selected lesson and keeps the others', () => {
  expect([...toggleWords(firstLesson.words, allIds)]).toEqual(['volume/2/それ', 'volume/2/あれ']);
});

it('lists words in textbook order, whatever the selection order', () => {
  const words = listSelectedWords(lessons, new Set(['volume/2/あれ', 'volume/1/これ']));

  expect(words.map((word) => word.kana)).toEqual(['これ', 'あれ']);
});

it('lists a word that is selected in two lessons once', () => {
  expect(listSelectedWords(lessons, allIds).map((word) => word.kana)).toEqual([
    'これ',
    'それ',
    'あれ',
  ]);
});

it('records the lesson in which a repeated word was selected', () => {
  expect(listSelectedWords(lessons, new Set(['volume/2/それ']))).toMatchObject([
    { source: 'textbook', sourceRef: 'volume/2/それ' },
  ]);
});
