import { formatDuration, summarizeAnswers } from './practice-results';

const STARTED_AT = 1000;

function buildSummary(answers) {
  const defaultAnswer = { wordId: 'word', isCorrect: false, at: STARTED_AT };
  return summarizeAnswers(
    answers.map((answer) => ({ ...defaultAnswer, ...answer })),
    STARTED_AT,
  );
}

it('counts every answer of a repeated word', () => {
  expect(buildSummary([{}, { isCorrect: true }, {}])).toMatchObject({
    attemptCount: 3,
    correctCount: 1,
    wrongCount: 2,
  });
});

it('lists each wrong word once', () => {
  const answers = [{ wordId: 'first' }, { wordId: 'second', isCorrect: true }, { wordId: 'first' }];

  expect(buildSummary(answers).wrongWordIds).toEqual(['first']);
});

it('counts the wrong answer of a deleted word without listing the word', () => {
  expect(buildSummary([{ wordId: null }])).toMatchObject({ wrongCount: 1, wrongWordIds: [] });
});

it('measures the duration up to the last answer', () => {
  expect(buildSummary([{ at: 3000 }, { at: 9000 }]).durationMs).toBe(8000);
});

it('gives a duration of 0 when the clock was set back', () => {
  expect(buildSummary([{ at: 500 }]).durationMs).toBe(0);
});

it.each([
  [0, '0:00'],
  [9999, '0:09'],
  [161_000, '2:41'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
