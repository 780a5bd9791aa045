import type { BackupDocument } from '@wakaba/contracts';

import type { BackupSummary } from '../../models/backup/backup';
import type { Library } from '../library';
import { countWords } from '../word/word-list';
import { parseDocument } from './parse-document';
import { serializeLibrary } from './serialize-library';

/** Stores a copy of the library in place of the previous snapshot. */
export async function saveSnapshot(library: Library, appVersion: string): Promise<void> {
  const documentText = (await serializeLibrary(library, appVersion)).join('');
  const wordCount = await countWords(library);
  await library.database
    .replaceInto('librarySnapshot')
    .values({ id: 1, createdAt: library.clock.getTime(), wordCount, documentText })
    .execute();
}

export async function findSnapshot({ database }: Library): Promise<BackupSummary | null> {
  const snapshot = await database
    .selectFrom('librarySnapshot')
    .select(['createdAt', 'wordCount'])
    .executeTakeFirst();
  return snapshot ?? null;
}

export async function readSnapshot({ database }: Library): Promise<BackupDocument> {
  const { documentText } = await database
    .selectFrom('librarySnapshot')
    .select('documentText')
    .executeTakeFirstOrThrow();
  return parseDocument(documentText);
}

export async function deleteSnapshot({ database }: Library): Promise<void> {
  await database.deleteFrom('librarySnapshot').execute();
}
