import { addRecentSearch, parseRecentSearches } from './recent-searches';

it('moves a repeated query to the front', () => {
  expect(addRecentSearch(['橋', '雨'], '雨')).toEqual(['雨', '橋']);
});

it('keeps the ten newest queries', () => {
  expect(addRecentSearch([...'一二三四五六七八九十'], '雨')).toEqual([...'雨一二三四五六七八九']);
});

it.each([
  ['an empty query', ''],
  ['a query of 101 characters', 'あ'.repeat(101)],
  ['a query with a NUL', 'あ\0'],
])('leaves out %s', (_title, query) => {
  expect(addRecentSearch(['橋'], query)).toEqual(['橋']);
});

it.each([[undefined], ['雨'], [[1, 2]]])(
  'reads the stored value %j as no searches',
  (storedValue) => {
    expect(parseRecentSearches(storedValue)).toEqual([]);
  },
);
