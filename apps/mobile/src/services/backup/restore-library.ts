import type { BackupDocument } from '@wakaba/contracts';
import type { Insertable } from 'kysely';

import { insertRows } from '../../database/bulk';
import type { Database, Tables } from '../../database/tables';
import type { ProgressListener } from '../../models/backup/backup';
import { toDocumentError } from '../../models/backup/document-error';
import { buildWordbookNameKey } from '../../models/wordbook/wordbook';
import { runInTransaction, type Library } from '../library';
import { buildWordKeys } from '../word/word-rows';
import { saveSnapshot } from './library-snapshot';

/** Referencing tables come first, so that a deletion has nothing to cascade to. */
const TABLE_NAMES = [
  'practiceAnswers',
  'practiceSessions',
  'wordbookWords',
  'wordbooks',
  'words',
] as const;

/** Rows are built batch by batch, because the keys of 10,000 words would block the screen. */
const RECORDS_PER_BATCH = 1000;

function toSqliteBoolean(value: boolean): 0 | 1 {
  return value ? 1 : 0;
}

async function insertDocument(
  database: Database,
  backup: BackupDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = TABLE_NAMES.reduce((count, name) => count + backup[name].length, 0);
  let insertedCount = 0;

  async function insertCollection<Name extends (typeof TABLE_NAMES)[number]>(
    name: Name,
    toRow: (record: BackupDocument[Name][number]) => Insertable<Tables[Name]>,
  ) {
    for (let offset = 0; offset < backup[name].length; offset += RECORDS_PER_BATCH) {
      const records = backup[name].slice(offset, offset + RECORDS_PER_BATCH);
      await insertRows(database, name, records.map(toRow));
      insertedCount += records.length;
      onProgress?.(insertedCount / totalCount);
    }
  }

  await insertCollection('words', (word) => ({ ...word, ...buildWordKeys(word) }));
  await insertCollection('wordbooks', (wordbook) => ({
    ...wordbook,
    nameKey: buildWordbookNameKey(wordbook.name),
    isTextbook: toSqliteBoolean(wordbook.isTextbook),
  }));
  await insertCollection('wordbookWords', (link) => link);
  await insertCollection('practiceSessions', (session) => session);
  await insertCollection('practiceAnswers', (answer) => ({
    ...answer,
    correct: toSqliteBoolean(answer.correct),
  }));
}

/**
 * Saves the library as the snapshot and replaces it with `backup`, in one transaction. `appVersion`
 * is that of the running app.
 */
export async function restoreLibrary(
  library: Library,
  backup: BackupDocument,
  { appVersion, onProgress }: { appVersion: string; onProgress?: ProgressListener },
): Promise<void> {
  onProgress?.(0);
  try {
    await runInTransaction(library, async (transaction) => {
      await saveSnapshot(transaction, appVersion);
      for (const name of TABLE_NAMES) await transaction.database.deleteFrom(name).execute();
      await insertDocument(transaction.database, backup, onProgress);
    });
  } catch (error) {
    // A violated constraint, such as a repeated id, is a fault of `backup` and not of the phone.
    throw String(error).includes('constraint failed') ? toDocumentError(error) : error;
  }
}
