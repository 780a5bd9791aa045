import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { MAX_BACKUP_COUNT } from '@wakaba/contracts';
import type { Selectable } from 'kysely';
import { lockUser } from '../auth/users';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import { readDocumentSummary } from './document-summary';
import {
  allocateFileId,
  deleteUnreferencedFile,
  getFilePath,
  syncFile,
  type BackupStorage,
} from './files';
import { receiveUpload } from './upload';

export type Backup = Selectable<Tables['backups']>;

type BackupKey = Pick<Backup, 'userId' | 'id'>;
type UploadKey = Pick<Backup, 'userId' | 'idempotencyKey'>;

export function listBackups(database: Database, userId: string): Promise<Backup[]> {
  return database
    .selectFrom('backups')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Another user's backup is reported exactly like one that does not exist. */
function getBackup(database: Database, { userId, id }: BackupKey): Promise<Backup> {
  return database
    .selectFrom('backups')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No backup has id ${id}`));
}

/** Returns the backup of an earlier attempt, or null when a slot is free. Otherwise throws. */
async function checkSlot(database: Database, key: UploadKey): Promise<Backup | null> {
  const backups = await listBackups(database, key.userId);
  const existing = backups.find(
    ({ idempotencyKey }) => idempotencyKey !== null && idempotencyKey === key.idempotencyKey,
  );
  if (existing) return existing;
  if (backups.length < MAX_BACKUP_COUNT) return null;
  throw new ApiError('backup_limit_reached', `The account already has ${MAX_BACKUP_COUNT} backups`);
}

/** The row is inserted after the file is validated and flushed, so a listed backup is complete. */
export async function createBackup(
  storage: BackupStorage,
  key: UploadKey,
  body: Readable,
): Promise<Backup> {
  // This check only avoids needless work; the one under the lock is the one that counts.
  const existing = await checkSlot(storage.database, key);
  if (existing) return existing;

  const fileId = await allocateFileId(storage);
  const filePath = getFilePath(storage, fileId);
  try {
    await receiveUpload(body, filePath);
    const summary = await readDocumentSummary(filePath);
    await syncFile(storage, fileId);

    return await storage.database.transaction().execute(async (transaction) => {
      await lockUser(transaction, key.userId);
      const concurrent = await checkSlot(transaction, key);
      if (concurrent) return concurrent;
      return transaction
        .insertInto('backups')
        .values({ ...key, ...summary, fileId })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
  } finally {
    await deleteUnreferencedFile(storage, fileId);
  }
}

/** The open file stays readable even if the backup is deleted during the download. */
export async function openBackup(
  storage: BackupStorage,
  key: BackupKey,
): Promise<{ stream: Readable; byteCount: number }> {
  const { fileId } = await getBackup(storage.database, key);
  const file = await open(getFilePath(storage, fileId));
  const { size } = await file.stat();
  return { stream: file.createReadStream(), byteCount: size };
}

export async function deleteBackup(storage: BackupStorage, key: BackupKey): Promise<void> {
  const { id, fileId } = await getBackup(storage.database, key);
  await storage.database.deleteFrom('backups').where('id', '=', id).execute();
  await deleteUnreferencedFile(storage, fileId);
}
