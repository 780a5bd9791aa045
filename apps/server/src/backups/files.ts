import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpressionBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

export type BackupStorage = { database: Database; directory: string };

/** Far above the request timeout, so no upload of this age is still in progress. */
const ABANDONED_FILE_AGE_MS = 60 * 60_000;

function isUnreferenced({ not, exists, selectFrom }: ExpressionBuilder<Tables, 'backupFiles'>) {
  return not(
    exists(selectFrom('backups').select('fileId').whereRef('fileId', '=', 'backupFiles.id')),
  );
}

/** Creates `directory` if it is missing, and throws unless the server can write to it. */
export async function prepareDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write to BACKUP_DIRECTORY ${directory}`, { cause: error });
  }
}

export function getFilePath({ directory }: BackupStorage, fileId: string): string {
  return join(directory, `${fileId}.json.gz`);
}

/** Records a file before it is written, so that `deleteAbandonedFiles` finds it after a crash. */
export async function allocateFileId({ database }: BackupStorage): Promise<string> {
  const { id } = await database
    .insertInto('backupFiles')
    .defaultValues()
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Flushes the content and the directory entry of a file, so that both survive a power failure. */
export async function syncFile(storage: BackupStorage, fileId: string): Promise<void> {
  // Windows cannot flush a directory or a read-only handle.
  if (process.platform === 'win32') return;
  for (const path of [getFilePath(storage, fileId), storage.directory]) {
    const handle = await open(path);
    await handle.sync().finally(() => handle.close());
  }
}

/** Does nothing when a backup refers to `fileId`. The row outlives the file, so a failure is retried. */
export async function deleteUnreferencedFile(
  storage: BackupStorage,
  fileId: string,
): Promise<void> {
  await storage.database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('backupFiles')
      .where('id', '=', fileId)
      .where(isUnreferenced)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0n) await rm(getFilePath(storage, fileId), { force: true });
  });
}

/** Deletes what interrupted uploads and deletions left. A file without a row is never touched. */
export async function deleteAbandonedFiles(storage: BackupStorage): Promise<void> {
  const files = await storage.database
    .selectFrom('backupFiles')
    .select('id')
    .where('createdAt', '<', new Date(Date.now() - ABANDONED_FILE_AGE_MS))
    .where(isUnreferenced)
    .execute();
  for (const { id } of files) await deleteUnreferencedFile(storage, id);
}
