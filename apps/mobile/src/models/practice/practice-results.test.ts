import { formatDuration, summarizeRun } from './practice-results';

it('counts every wrong answer and lists each wrong word once', () => {
  const answers = [
    { wordId: 'first', isCorrect: false, at: 2000 },
    { wordId: 'second', isCorrect: true, at: 3000 },
    { wordId: 'first', isCorrect: false, at: 4000 },
  ];

  expect(summarizeRun({ session: { startedAt: 1000 }, answers })).toEqual({
    attemptCount: 3,
    correctCount: 1,
    wrongCount: 2,
    wrongWordIds: ['first'],
    durationMs: 3000,
  });
});

it.each([
  [0, '0:00'],
  [9999, '0:09'],
  [161_000, '2:41'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
