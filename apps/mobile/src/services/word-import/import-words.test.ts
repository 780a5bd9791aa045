import { createNodeSqlConnection } from '@wakaba/dev/node/sql-connection';

import { buildNewWord, createTestLibrary, insertWord } from '../../../testing/factories';
import { failStatements } from '../../../testing/faults';
import { countWordsByWordbook } from '../../../testing/wordbooks';
import { openDatabase } from '../../database/open-database';
import { listWords } from '../word/word-list';
import { createWordbook } from '../wordbook/wordbooks';
import { importWords } from './import-words';

const target = { name: 'JLPT N5', isTextbook: true };

function buildNewWords(wordCount) {
  return Array.from({ length: wordCount }, (_, index) => buildNewWord({ kanji: `語${index}` }));
}

function listWordRows({ database }) {
  return database.selectFrom('words').selectAll().execute();
}

it('leaves the stars, meaning and history of a duplicate unchanged', async () => {
  const library = await createTestLibrary();
  await insertWord(library, { meaning: '吃饭', stars: 5, correctCount: 2, attemptCount: 3 });
  const expectedRows = await listWordRows(library);

  const report = await importWords(library, { words: [buildNewWord()], target });

  expect(report).toMatchObject({ addedCount: 0, skippedCount: 1 });
  expect(await listWordRows(library)).toEqual(expectedRows);
});

it('links a duplicate to the target and keeps its other wordbooks', async () => {
  const library = await createTestLibrary();
  const travel = await createWordbook(library, { name: '旅行' });
  await insertWord(library, { wordbookIds: [travel.id] });

  await importWords(library, { words: [buildNewWord()], target });

  expect(await countWordsByWordbook(library)).toEqual({ 旅行: 1, 'JLPT N5': 1 });
});

it.each([
  [{ kana: 'ｺﾝﾋﾞﾆ', kanji: null }, { kana: 'コンビニ', kanji: null }, 1],
  [{ kana: 'はし', kanji: '橋' }, { kana: 'はし', kanji: '箸' }, 0],
])('of %j and %j in one import, skips %i', async (firstWord, secondWord, skippedCount) => {
  const words = [buildNewWord(firstWord), buildNewWord(secondWord)];

  expect(await importWords(await createTestLibrary(), { words, target })).toMatchObject({
    skippedCount,
  });
});

it('reuses a wordbook whose name differs only in width and letter case', async () => {
  const library = await createTestLibrary();
  await createWordbook(library, { name: 'jlpt Ｎ５' });

  await importWords(library, { words: [buildNewWord()], target });

  expect(await countWordsByWordbook(library)).toEqual({ 'jlpt Ｎ５': 1 });
});

it('keeps the source order in a list sorted by newest first', async () => {
  const library = await createTestLibrary();

  await importWords(library, { words: buildNewWords(3), target });

  const words = await listWords(library, {}, { sortKey: 'createdAt', sortDir: 'desc' });
  expect(words.map((word) => word.kanji)).toEqual(['語0', '語1', '語2']);
});

it('reports partial progress, then completion', async () => {
  const onProgress = jest.fn();

  await importWords(await createTestLibrary(), { words: buildNewWords(1500), target }, onProgress);

  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('rolls back earlier batches and the new wordbook when a later write fails', async () => {
  const connection = createNodeSqlConnection();
  const library = { ...(await createTestLibrary()), database: await openDatabase(connection) };
  await insertWord(library);
  const expectedRows = await listWordRows(library);
  const failNextBatch = () => failStatements(connection, /insert into "wordbookWords"/);

  const result = importWords(library, { words: buildNewWords(1500), target }, failNextBatch);

  await expect(result).rejects.toThrow('disk is full');
  expect(await listWordRows(library)).toEqual(expectedRows);
  expect(await countWordsByWordbook(library)).toEqual({});
});
