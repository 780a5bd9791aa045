import { calculateResendDelaySeconds, extractCodeDigits, roundUpDelay } from './sign-in';

it.each([
  ['004217', '004217'],
  ['验证码 ００４ 217', '004217'],
  ['004217，10 分钟内有效', '004217'],
  ['12a', '12'],
  ['abc', ''],
])('extracts from %j the code digits %j', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});

it.each([
  [0, 60],
  [59_999, 1],
  [60_000, 0],
  [600_000, 0],
])('%i ms after a code was sent, the resend delay is %i s', (elapsedMs, expected) => {
  expect(calculateResendDelaySeconds(1000, 1000 + elapsedMs)).toBe(expected);
});

it.each([
  [60, 60, 'seconds'],
  [61, 2, 'minutes'],
  [3600, 60, 'minutes'],
  [3601, 2, 'hours'],
])('rounds a delay of %i s up to %i %s', (seconds, count, unit) => {
  expect(roundUpDelay(seconds)).toEqual({ count, unit });
});
