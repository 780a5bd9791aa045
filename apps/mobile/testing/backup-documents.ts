import type { BackupDocument } from '@wakaba/contracts';
import { seedGeneratedLibrary } from '@wakaba/dev/library/generated-library';
import { sql } from 'kysely';

import { serializeLibrary } from '../src/services/backup/serialize-library';
import { createTestLibrary } from './factories';

export const APP_VERSION = '1.0.0';

/** A valid document with 3 words, 2 wordbooks, 3 links, 1 practice session and 20 answers. */
export async function buildBackupDocument(): Promise<BackupDocument> {
  const library = await createTestLibrary();
  await seedGeneratedLibrary(library, { wordCount: 3, wordbookCount: 2, answerCount: 20 });
  return JSON.parse((await serializeLibrary(library, APP_VERSION)).join(''));
}

/**
 * Returns every column of every table of the library, so that a table or column which the document
 * omits fails a comparison. `sequence` is represented by the order of the rows.
 */
export async function dumpLibrary({ database }) {
  const dump = {};
  for (const { name } of await database.introspection.getTables()) {
    if (name === 'librarySnapshot') continue;
    const { rows } = await sql`select * from ${sql.table(name)} not indexed`.execute(database);
    dump[name] = rows.map(({ sequence, ...row }) => row);
  }
  return dump;
}
