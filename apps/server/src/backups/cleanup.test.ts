import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { signIn } from '../../testing/client';
import { advanceClock, setUpTestServer } from '../../testing/test-server';
import { allocateFileId, getFilePath } from './files';

const server = await setUpTestServer();
const storage = { database: server.database, directory: server.backupDirectory };

async function startServerAfter(minutes: number): Promise<void> {
  advanceClock(minutes * 60);
  await (await server.buildApp()).ready();
}

it('deletes the partial file that a killed server left', async () => {
  await writeFile(getFilePath(storage, await allocateFileId(storage)), 'partial');

  await startServerAfter(120);

  expect(await server.listBackupFiles()).toEqual([]);
});

it('keeps a partial file that another server can still be writing', async () => {
  await writeFile(getFilePath(storage, await allocateFileId(storage)), 'partial');

  await startServerAfter(5);

  expect(await server.listBackupFiles()).toHaveLength(1);
});

it('keeps the file of a backup', async () => {
  await (await signIn(server)).uploadBackup();

  await startServerAfter(120);

  expect(await server.listBackupFiles()).toHaveLength(1);
});

it('keeps a file that the database does not know', async () => {
  await writeFile(getFilePath(storage, randomUUID()), 'written with another DATABASE_URL');

  await startServerAfter(120);

  expect(await server.listBackupFiles()).toHaveLength(1);
});
