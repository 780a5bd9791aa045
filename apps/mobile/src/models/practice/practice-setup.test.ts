import { EMPTY_FILTERS, parsePracticeSetup } from './practice-setup';

it.each([undefined, null, 'text', []])('returns the defaults for the stored value %j', (value) => {
  expect(parsePracticeSetup(value)).toEqual({
    mode: 'A',
    choiceMode: 'B_zhToKana',
    roundCount: 20,
    filters: EMPTY_FILTERS,
  });
});

it.each([
  [4, 20],
  [5, 5],
  [7.5, 20],
  [200, 200],
  [201, 20],
])('reads the stored roundCount %d as %d', (roundCount, expected) => {
  expect(parsePracticeSetup({ roundCount }).roundCount).toBe(expected);
});

it('keeps the valid fields beside an invalid one', () => {
  const setup = parsePracticeSetup({ mode: 'C', filters: { stars: [9], partsOfSpeech: ['noun'] } });

  expect(setup).toMatchObject({ mode: 'C', filters: { stars: [], partsOfSpeech: ['noun'] } });
});
