import { beforeEach, expect, it } from 'vitest';
import { buildEntry } from '../../testing/entries';
import { runInParallel, setUpTestServer } from '../../testing/test-server';
import { loadBuiltInEntries } from './built-in';
import { importEntries } from './import';
import { searchEntries } from './search';

const { database } = await setUpTestServer();
const ENTRIES = [buildEntry('ねこ|猫', 'noun', '猫')];

beforeEach(async () => {
  await loadBuiltInEntries(database, ENTRIES);
});

it('does not load unchanged entries again', async () => {
  expect(await loadBuiltInEntries(database, ENTRIES)).toBe(false);
});

it('replaces a changed entry', async () => {
  await loadBuiltInEntries(database, [buildEntry('ねこ|猫', 'noun', '猫咪')]);

  expect(await searchEntries(database, 'ねこ')).toMatchObject([{ meaning: '猫咪' }]);
});

it('deletes the fragments of a removed entry', async () => {
  await loadBuiltInEntries(database, []);

  const query = database.selectFrom('dictionaryFragments').selectAll().where('fragment', '=', '猫');
  expect(await query.execute()).toEqual([]);
});

it('loads once when two servers start together', async () => {
  const results = await runInParallel(2, () =>
    loadBuiltInEntries(database, [buildEntry('うし|牛')]),
  );

  expect(results.sort()).toEqual([false, true]);
});

it('keeps imported entries', async () => {
  await importEntries(database, [buildEntry('いぬ|犬')]);

  await loadBuiltInEntries(database, []);

  expect(await searchEntries(database, 'いぬ')).toHaveLength(1);
});

it('replaces an imported entry that becomes built in', async () => {
  await importEntries(database, [buildEntry('とり|鳥', 'noun', '禽类')]);

  await loadBuiltInEntries(database, [buildEntry('とり|鳥', 'noun', '鸟')]);

  expect(await searchEntries(database, 'とり')).toMatchObject([{ meaning: '鸟' }]);
});
