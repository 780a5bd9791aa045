import fc from 'fast-check';

import {
  buildDistinctWords,
  buildPracticeWord,
  PROPERTY_OPTIONS,
  randomSourceArbitrary,
} from '../../../testing/practice-words';
import { advanceRound, applyAnswer, createRun, removeCurrentWord } from './practice-run';

/** Answers every round except those in `deletedRoundNumbers`, whose words it deletes. */
function simulateRun({ mode = 'A', pool, roundCount, deletedRoundNumbers = [], random }) {
  const plan = { words: pool.slice(0, roundCount), distractorPool: pool, roundCount };
  let run = createRun({ id: 'session', mode, filters: '{}', startedAt: 0 }, plan, random);
  const rounds = [];
  while (run.status === 'running') {
    rounds.push(run.round);
    const answer = { wordId: run.round.word.id, isCorrect: true, answerText: null, at: 0 };
    run = deletedRoundNumbers.includes(run.round.number)
      ? removeCurrentWord(run, random)
      : advanceRound(applyAnswer(run, answer), random);
  }
  return { run, rounds, words: rounds.map(({ word }) => word) };
}

function assertRunProperty(arbitraries, assertRun) {
  const optionsArbitrary = fc.record({
    pool: fc.integer({ min: 2, max: 12 }).map(buildDistinctWords),
    roundCount: fc.integer({ min: 5, max: 40 }),
    random: randomSourceArbitrary,
    ...arbitraries,
  });
  fc.assert(
    fc.property(optionsArbitrary, (options) => assertRun({ ...options, ...simulateRun(options) })),
    PROPERTY_OPTIONS,
  );
}

describe('draw order', () => {
  it('runs roundCount rounds', () => {
    assertRunProperty({}, ({ rounds, roundCount }) => {
      expect(rounds).toHaveLength(roundCount);
    });
  });

  it('repeats no word within a pass through the pool', () => {
    assertRunProperty({}, ({ words, pool }) => {
      for (let index = 0; index < words.length; index += pool.length) {
        const passWords = words.slice(index, index + pool.length);
        expect(new Set(passWords).size).toBe(passWords.length);
      }
    });
  });

  it('never draws a word twice in a row', () => {
    assertRunProperty({}, ({ words }) => {
      expect(words.filter((word, index) => word === words[index - 1])).toEqual([]);
    });
  });

  it('repeats the only word', () => {
    const pool = buildDistinctWords(1);

    expect(simulateRun({ pool, roundCount: 5 }).words).toEqual(Array(5).fill(pool[0]));
  });
});

describe('deleting the current word', () => {
  const arbitraries = {
    mode: fc.constantFrom('A', 'B_zhToKana'),
    pool: fc.integer({ min: 4, max: 12 }).map(buildDistinctWords),
    deletedRoundNumbers: fc.uniqueArray(fc.integer({ min: 1, max: 10 })),
  };

  it('removes it from later rounds and options', () => {
    assertRunProperty(arbitraries, ({ rounds, deletedRoundNumbers }) => {
      for (const round of rounds.filter(({ number }) => deletedRoundNumbers.includes(number))) {
        const laterWords = rounds
          .slice(round.number)
          .flatMap(({ word, options }) => [word, ...options]);
        expect(laterWords).not.toContain(round.word);
      }
    });
  });

  it('leaves plannedCount equal to the answer count of a finished run', () => {
    assertRunProperty(arbitraries, ({ run }) => {
      expect(run.session.plannedCount).toBe(run.answers.length);
    });
  });

  it.each([
    ['A', 1],
    ['B_kanaToZh', 4],
  ])('ends mode %s early when the pool had %i words', (mode, wordCount) => {
    const pool = buildDistinctWords(wordCount);

    const { run } = simulateRun({ mode, pool, roundCount: 10, deletedRoundNumbers: [2] });

    expect(run).toMatchObject({ status: 'outOfWords', round: { number: 2 } });
  });

  it('drops the rounds of words that no longer have three distractors', () => {
    const synonyms = [buildPracticeWord('きっぷ', '票'), buildPracticeWord('チケット', '票')];
    const pool = [...buildDistinctWords(3), ...synonyms];

    const { run, words } = simulateRun({
      mode: 'B_zhToKana',
      pool,
      roundCount: 5,
      deletedRoundNumbers: [1],
    });

    expect(words).toEqual(pool.slice(0, 3));
    expect(run.session.plannedCount).toBe(2);
  });
});
