import { isPartialSession, summarizeSession } from './practice-history';

function buildSession(answers) {
  return {
    startedAt: 1000,
    answeredCount: answers.length,
    correctCount: answers.filter((answer) => answer.isCorrect).length,
    answers: answers.map((answer) => ({ word: null, isCorrect: false, at: 1000, ...answer })),
  };
}

it.each([
  [19, true],
  [20, false],
])('with %i of 20 rounds answered, isPartialSession is %s', (answeredCount, expected) => {
  expect(isPartialSession({ answeredCount, plannedCount: 20 })).toBe(expected);
});

describe('summarizeSession', () => {
  it('lists each wrong word once', () => {
    const session = buildSession([
      { word: { id: 'first' } },
      { word: { id: 'second' }, isCorrect: true },
      { word: { id: 'first' } },
    ]);

    expect(summarizeSession(session).wrongWordIds).toEqual(['first']);
  });

  it('counts the wrong answer of a deleted word without listing the word', () => {
    const session = buildSession([{ word: null }]);

    expect(summarizeSession(session)).toMatchObject({ wrongCount: 1, wrongWordIds: [] });
  });

  it('measures the duration up to the last answer', () => {
    expect(summarizeSession(buildSession([{ at: 3000 }, { at: 9000 }])).durationMs).toBe(8000);
  });

  it('gives a duration of 0 when the clock was set back', () => {
    expect(summarizeSession(buildSession([{ at: 500 }])).durationMs).toBe(0);
  });
});
