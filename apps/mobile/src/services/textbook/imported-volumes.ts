import { buildDuplicateKey } from '@wakaba/japanese';
import { sql } from 'kysely';

import type { Database } from '../../database/tables';
import { parseLessonId, type LessonRef, type VolumeStatus } from '../../models/textbook/textbook';
import type { ImportTarget } from '../../models/word-import/word-import';
import type { Library } from '../library';
import { findExistingKeys } from '../word-import/existing-words';
import { loadVolumeAsset } from './volume-assets';

/** Starts a query on the words imported from `volumeId`, or from any volume. */
function selectImportedWords(database: Database, volumeId?: string) {
  const query = database.selectFrom('words').where('source', '=', 'textbook');
  return volumeId === undefined ? query : query.where('sourceRef', 'like', `${volumeId}/%`);
}

function selectLastImportedWord(database: Database, volumeId?: string) {
  return selectImportedWords(database, volumeId).orderBy('sequence', 'desc').limit(1);
}

export async function findLastImportedLesson(
  { database }: Library,
  volumeId?: string,
): Promise<LessonRef | null> {
  const word = await selectLastImportedWord(database, volumeId)
    .select('sourceRef')
    .executeTakeFirst();
  return word?.sourceRef ? parseLessonId(word.sourceRef) : null;
}

/**
 * Finds the wordbook that has more than half of the words last imported from `volumeId`. Links,
 * unlike a stored name or id, remain valid after a rename, a merge and a restore.
 */
async function findLastTarget(
  { database }: Library,
  volumeId: string,
): Promise<ImportTarget | null> {
  // The words of one import have the same `createdAt`.
  const lastImport = await selectImportedWords(database, volumeId)
    .select(({ fn }) => ['createdAt', fn.countAll<number>().as('wordCount')])
    .where('createdAt', '=', selectLastImportedWord(database, volumeId).select('createdAt'))
    .groupBy('createdAt')
    .executeTakeFirst();
  if (!lastImport) return null;

  const wordbook = await selectImportedWords(database, volumeId)
    .innerJoin('wordbookWords', 'wordId', 'words.id')
    .innerJoin('wordbooks', 'wordbooks.id', 'wordbookId')
    .select(['name', 'isTextbook'])
    .groupBy('wordbooks.id')
    .having(sql`sum(words.createdAt = ${lastImport.createdAt})`, '>', lastImport.wordCount / 2)
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('isTextbook', 'desc')
    .orderBy('wordbooks.createdAt')
    .limit(1)
    .executeTakeFirst();
  return wordbook ? { name: wordbook.name, isTextbook: wordbook.isTextbook === 1 } : null;
}

export async function getVolumeStatus(library: Library, volumeId: string): Promise<VolumeStatus> {
  const duplicateKeys = loadVolumeAsset(volumeId).words.map(buildDuplicateKey);
  return {
    existingKeys: await findExistingKeys(library, duplicateKeys),
    lastLessonNo: (await findLastImportedLesson(library, volumeId))?.lessonNo ?? null,
    lastTarget: await findLastTarget(library, volumeId),
  };
}
