import { formatPercentage } from './accuracy';

it.each([
  [null, '—'],
  [0, '0%'],
  [1 / 300, '1%'],
  [5 / 6, '83%'],
  [199 / 200, '99%'],
  [1, '100%'],
])('formats the ratio %p as %s', (ratio, expectedText) => {
  expect(formatPercentage(ratio)).toBe(expectedText);
});
