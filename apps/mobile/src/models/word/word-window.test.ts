import { calculateWindowOffset } from './word-window';

it.each([
  [-1, 0],
  [99, 0],
  [100, 50],
  [7_049, 6_950],
])('with row %i at the top, starts the window at row %i', (firstVisibleIndex, expectedOffset) => {
  expect(calculateWindowOffset(firstVisibleIndex)).toBe(expectedOffset);
});
