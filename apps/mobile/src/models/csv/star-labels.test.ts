import { parseStars } from './star-labels';

it.each(['4', '４', '4.0', '4,0', '4.00E+00', '4 星', '★★★★', '★★★★☆', '⭐️⭐️⭐️⭐️'])(
  'reads %s as 4 stars',
  (text) => {
    expect(parseStars(text)).toBe(4);
  },
);

it.each(['0', '6', '-1', '2.5', '★★★★★★', '☆☆', '重要'])('rejects %s', (text) => {
  expect(parseStars(text)).toBeNull();
});
