import { generateWords } from '@wakaba/dev/library/generated-words';

import { createTestLibrary, insertWord, insertWords } from '../../../testing/factories';
import { EMPTY_FILTERS } from '../../models/practice/practice-setup';
import { startPractice } from './start-practice';

const mode = 'B_zhToKana';

let library;
let wordIds;
beforeEach(async () => {
  library = await createTestLibrary();
  wordIds = listIds(await insertWords(library));
});

function listIds(words) {
  return words.map(({ id }) => id).sort();
}

it('takes words and distractors from the filtered pool only', async () => {
  await insertWord(library, { kana: 'ほん', meaning: '书', stars: 1 });
  const filters = { ...EMPTY_FILTERS, stars: [3] };

  const run = await startPractice(library, { source: 'filters', mode, filters, roundCount: 20 });

  expect(listIds(run.words)).toEqual(wordIds);
  expect(listIds(run.distractorPool)).toEqual(wordIds);
});

it('finds distractors of a rare part of speech in a large library', async () => {
  const nouns = generateWords(2000).map((word) => ({ ...word, pos: 'noun' }));
  const particles = generateWords(4, 2).map((word) => ({ ...word, pos: 'particle' }));
  await insertWords(library, nouns);
  const particleIds = listIds(await insertWords(library, particles));

  const run = await startPractice(library, { source: 'words', mode, wordIds: particleIds });

  expect(listIds(run.round.options)).toEqual(particleIds);
});

it('gives each word of a review one round', async () => {
  const run = await startPractice(library, { source: 'review', mode, roundCount: 20 });

  expect(run.session.plannedCount).toBe(wordIds.length);
});

it('takes the distractors of a review from the whole library', async () => {
  const run = await startPractice(library, { source: 'review', mode, roundCount: 1 });

  expect(listIds(run.distractorPool)).toEqual(wordIds);
});

it('takes the options of a single word from distractorIds', async () => {
  const distractorIds = wordIds.slice(0, 4);

  const run = await startPractice(library, {
    source: 'words',
    mode,
    wordIds: [wordIds[0]],
    distractorIds,
  });

  expect(listIds(run.round.options)).toEqual(distractorIds);
});

it('falls back to mode A when mode B has too few distractors', async () => {
  const distractorIds = wordIds.slice(0, 3);

  const run = await startPractice(library, { source: 'words', mode, wordIds, distractorIds });

  expect(run.session.mode).toBe('A');
});

it('returns null when every requested word has been deleted', async () => {
  expect(await startPractice(library, { source: 'words', mode, wordIds: ['deleted'] })).toBeNull();
});
