import { buildBackupDocument } from '../../../testing/backup-documents';
import { parseDocument } from './parse-document';

it('ignores fields that it does not know', async () => {
  const backup = await buildBackupDocument();
  const words = backup.words.map((word) => ({ ...word, pitchAccent: 2 }));

  expect(await parseDocument(JSON.stringify({ ...backup, words, tags: [] }))).toEqual(backup);
});

it('reports a newer format version, whatever the rest of the document is', async () => {
  const documentText = JSON.stringify({ formatVersion: 2, appVersion: '2.0.0', words: ['食べる'] });

  await expect(parseDocument(documentText)).rejects.toMatchObject({ failure: 'newerFormat' });
});

it.each([
  ['truncated JSON', (backup) => JSON.stringify(backup).slice(0, -1)],
  ['JSON that is not an object', () => 'null'],
  ['a missing collection', ({ practiceAnswers, ...backup }) => JSON.stringify(backup)],
])('reports %s as corrupt', async (_description, serializeDocument) => {
  const documentText = serializeDocument(await buildBackupDocument());

  await expect(parseDocument(documentText)).rejects.toMatchObject({ failure: 'corrupt' });
});

it.each([
  ['words', { stars: 6 }],
  ['words', { meaning: null }],
  ['wordbookWords', { wordId: 'missing' }],
  ['wordbookWords', { wordbookId: 'missing' }],
  ['practiceAnswers', { wordId: 'missing' }],
  ['practiceAnswers', { sessionId: 'missing' }],
])('reports a record of %s with %j as corrupt', async (collectionName, overrides) => {
  const backup = await buildBackupDocument();
  Object.assign(backup[collectionName][0], overrides);

  await expect(parseDocument(JSON.stringify(backup))).rejects.toMatchObject({ failure: 'corrupt' });
});
