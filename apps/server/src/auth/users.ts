import { deleteUnreferencedFile, type BackupStorage } from '../backups/files';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';

/** Returns the id of the user with `email`, who is created on the first sign-in. */
export async function upsertUser(database: Database, email: string): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Serializes the uploads and the deletion of one account, across server processes. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', `User ${userId} was deleted`));
}

/** Also deletes the user's tokens, backups and backup files. */
export async function deleteUser(storage: BackupStorage, userId: string): Promise<void> {
  const backups = await storage.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const rows = await transaction
      .deleteFrom('backups')
      .where('userId', '=', userId)
      .returning('fileId')
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return rows;
  });
  for (const { fileId } of backups) await deleteUnreferencedFile(storage, fileId);
}
