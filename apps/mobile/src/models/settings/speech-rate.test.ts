import { normalizeSpeechRate } from './speech-rate';

it.each([
  [0.699999988, 0.7],
  [1.5000000149, 1.5],
  [1.6, 1.5],
  [0.4, 0.5],
])('normalizes the rate %d to %d', (rate, expected) => {
  expect(normalizeSpeechRate(rate)).toBe(expected);
});
