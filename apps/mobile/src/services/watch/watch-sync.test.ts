import { createFakeKeyValueStorage } from '@wakaba/dev/fakes/key-value-storage';
import { createFakeWatch } from '@wakaba/dev/fakes/watch';

import { createTestLibrary, TEST_TIME } from '../../../testing/factories';
import { seedWordbooks } from '../../../testing/wordbooks';
import { getWatchStatus, recordTransferFailure, syncWatch } from './watch-sync';

const OPTIONS = { locale: 'zh-Hans' };

/** The watch already has a snapshot of the five words. */
async function createSyncedContext() {
  const context = {
    watch: createFakeWatch(new Set()),
    library: await createTestLibrary(),
    storage: createFakeKeyValueStorage(),
  };
  await seedWordbooks(context.library);
  await syncWatch(context, OPTIONS);
  return context;
}

it('reports the time and word count of the last snapshot', async () => {
  const context = await createSyncedContext();

  expect(await getWatchStatus(context)).toEqual({ kind: 'sent', sentAt: TEST_TIME, wordCount: 5 });
});

it('does not send an unchanged library again', async () => {
  const context = await createSyncedContext();
  context.library.clock.setTime(TEST_TIME + 60_000);

  await syncWatch(context, OPTIONS);

  expect(context.watch.snapshots).toHaveLength(1);
});

it('sends an unchanged library when forced', async () => {
  const context = await createSyncedContext();

  await syncWatch(context, { ...OPTIONS, isForced: true });

  expect(context.watch.snapshots).toHaveLength(2);
});

it.each([
  ['a meaning is edited', (database) => database.updateTable('words').set({ meaning: '吃饭' })],
  ['stars change', (database) => database.updateTable('words').set({ stars: 5 })],
  ['every word is deleted', (database) => database.deleteFrom('words')],
  ['words leave a wordbook', (database) => database.deleteFrom('wordbookWords')],
  [
    'a wordbook is renamed',
    (database) =>
      database.updateTable('wordbooks').set({ name: '出差' }).where('name', '=', '旅行'),
  ],
])('sends again after %s', async (_change, buildQuery) => {
  const context = await createSyncedContext();
  await buildQuery(context.library.database).execute();

  expect(await syncWatch(context, OPTIONS)).toBe(true);
});

it.each([
  ['a practice answer', { attemptCount: 1, correctCount: 1, dueAt: TEST_TIME, intervalDays: 3 }],
  ['an edited note', { note: '自动词', updatedAt: TEST_TIME + 1 }],
])('does not send again after %s', async (_change, columns) => {
  const context = await createSyncedContext();
  await context.library.database.updateTable('words').set(columns).execute();

  expect(await syncWatch(context, OPTIONS)).toBe(false);
});

it.each(['notPaired', 'appNotInstalled'])(
  'does not read the library while %s',
  async (availability) => {
    const context = await createSyncedContext();
    context.watch.setAvailability(availability);
    await context.library.database.destroy();

    expect(await syncWatch(context, { ...OPTIONS, isForced: true })).toBe(false);
  },
);

it('sends an unchanged library to a reinstalled watch app', async () => {
  const context = await createSyncedContext();
  context.watch.setAvailability('appNotInstalled');
  await syncWatch(context, OPTIONS);
  context.watch.setAvailability('ready');

  expect(await syncWatch(context, OPTIONS)).toBe(true);
});

it('increases the sequence when the clock is set back', async () => {
  const context = await createSyncedContext();
  context.library.clock.setTime(TEST_TIME - 60_000);

  await syncWatch(context, { ...OPTIONS, isForced: true });

  expect(context.watch.snapshots.map(({ sequence }) => sequence)).toEqual([
    TEST_TIME,
    TEST_TIME + 1,
  ]);
});

it('sends again after a failed transfer', async () => {
  const context = await createSyncedContext();

  await recordTransferFailure(context, context.watch.snapshots[0].sequence);

  expect(await syncWatch(context, OPTIONS)).toBe(true);
});

it('ignores the failure of a superseded transfer', async () => {
  const context = await createSyncedContext();
  await syncWatch(context, { ...OPTIONS, isForced: true });

  await recordTransferFailure(context, context.watch.snapshots[0].sequence);

  expect(await getWatchStatus(context)).toMatchObject({ kind: 'sent' });
});

it('records a failure when the snapshot cannot be queued', async () => {
  const context = await createSyncedContext();
  jest.spyOn(context.watch, 'sendSnapshot').mockRejectedValue(new Error('disk is full'));

  await expect(syncWatch(context, { ...OPTIONS, isForced: true })).rejects.toThrow('disk is full');

  expect(await getWatchStatus(context)).toEqual({ kind: 'failed' });
});

it('sends again when the stored transfer record is invalid', async () => {
  const context = await createSyncedContext();
  await context.storage.setItem('watch.lastTransfer', '{"sequence":"1"}');

  expect(await syncWatch(context, OPTIONS)).toBe(true);
});
