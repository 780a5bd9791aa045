import { seedGeneratedLibrary } from '@wakaba/dev/library/generated-library';
import { PARTS_OF_SPEECH } from '@wakaba/japanese';
import fc from 'fast-check';

import { APP_VERSION, dumpLibrary } from '../../../testing/backup-documents';
import { createTestLibrary, insertWord, insertWords, TEST_TIME } from '../../../testing/factories';
import { PRACTICE_MODES } from '../../models/practice/practice-session';
import { STAR_LEVELS } from '../../models/word/word';
import { WORDBOOK_COLORS } from '../../models/wordbook/wordbook';
import { recordAnswer } from '../practice/practice-answers';
import { deleteWords } from '../word/words';
import { createWordbook } from '../wordbook/wordbooks';
import { compressText, decompressText } from './gzip';
import { parseDocument } from './parse-document';
import { restoreLibrary } from './restore-library';
import { serializeLibrary } from './serialize-library';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: 'binary-ascii', minLength: 1 }),
  fc.constantFrom('𠮟る', 'か\u3099', 'ｺﾝﾋﾞﾆ', '\uFEFF吃\u2028', 'null', '007', '[1]', '"\\'),
);
const timeArbitrary = fc.integer({ min: 0, max: TEST_TIME });

const wordbookArbitrary = fc.record({
  name: textArbitrary,
  color: fc.constantFrom(...WORDBOOK_COLORS),
  isTextbook: fc.boolean(),
});

const wordArbitrary = fc.record({
  kana: textArbitrary,
  kanji: fc.option(textArbitrary),
  meaning: textArbitrary,
  pos: fc.constantFrom(...PARTS_OF_SPEECH),
  stars: fc.constantFrom(...STAR_LEVELS),
  note: fc.option(textArbitrary),
  source: fc.constantFrom('manual', 'search', 'textbook', 'csv'),
  sourceRef: fc.option(textArbitrary),
  createdAt: timeArbitrary,
  updatedAt: timeArbitrary,
  wordbookIndexes: fc.subarray([0, 1, 2]),
  isDeleted: fc.boolean(),
});

const sessionArbitrary = fc.record({
  mode: fc.constantFrom(...PRACTICE_MODES),
  filters: fc.json(),
  plannedCount: fc.integer({ min: 10, max: 200 }),
  answers: fc.array(
    fc.record({
      wordIndex: fc.nat(),
      isCorrect: fc.boolean(),
      answerText: fc.option(textArbitrary),
      delayMs: fc.nat(),
    }),
  ),
});

const libraryArbitrary = fc.record({
  wordbooks: fc.array(wordbookArbitrary, { maxLength: 3 }),
  words: fc.array(wordArbitrary, { minLength: 1 }),
  sessions: fc.array(sessionArbitrary, { maxLength: 4 }),
});

/** Writes through the app's own services, so the review state has real FSRS values. */
async function createLibrary({ wordbooks, words, sessions }) {
  const library = await createTestLibrary();
  const allWordbookIds = [];
  for (const [index, { name, ...input }] of wordbooks.entries()) {
    allWordbookIds.push((await createWordbook(library, { ...input, name: index + name })).id);
  }

  const wordIds = [];
  for (const { wordbookIndexes, isDeleted, ...word } of words) {
    const wordbookIds = allWordbookIds.filter((_, index) => wordbookIndexes.includes(index));
    wordIds.push((await insertWord(library, { ...word, wordbookIds })).id);
  }

  let at = TEST_TIME;
  for (const { answers, ...input } of sessions) {
    const session = { ...input, id: library.generateId(), startedAt: at };
    for (const { wordIndex, delayMs, ...answer } of answers) {
      at += delayMs;
      const wordId = wordIds[wordIndex % wordIds.length];
      await recordAnswer(library, session, { ...answer, wordId, at });
    }
  }

  const deletedIds = wordIds.filter((_, index) => words[index].isDeleted);
  await deleteWords(library, deletedIds);
  return library;
}

/** Restores the backup file of `source` over another library, and returns that library. */
async function runRoundTrip(source) {
  const file = await compressText(await serializeLibrary(source, APP_VERSION));
  const target = await createTestLibrary();
  await insertWords(target);
  const backup = await parseDocument(await decompressText(file));
  await restoreLibrary(target, backup, { appVersion: APP_VERSION });
  return target;
}

it('restores every column of any library without loss', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async (input) => {
    const source = await createLibrary(input);

    const target = await runRoundTrip(source);

    expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
  });
  await fc.assert(property, { seed: 20270108, numRuns: 100 });
});

it.each([
  ['an empty library', { wordCount: 0, wordbookCount: 0, answerCount: 0 }],
  ['a library of several pages', { wordCount: 2001, wordbookCount: 3, answerCount: 3000 }],
])('restores %s without loss', async (_description, size) => {
  const source = await createTestLibrary();
  await seedGeneratedLibrary(source, size);

  const target = await runRoundTrip(source);

  expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
});
