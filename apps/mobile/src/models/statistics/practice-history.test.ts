import { isPartialSession } from './practice-history';

it.each([
  [19, true],
  [20, false],
])('with %i of 20 rounds answered, isPartialSession is %s', (answeredCount, expected) => {
  expect(isPartialSession({ answeredCount, plannedCount: 20 })).toBe(expected);
});
