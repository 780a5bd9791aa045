import { buildDuplicateKey } from '@wakaba/japanese';
import { sql } from 'kysely';

import { selectValues } from '../../database/bulk';
import { parseLessonId, type LessonRef, type VolumeStatus } from '../../models/textbook/textbook';
import type { ImportTarget } from '../../models/word-import/word-import';
import type { Word } from '../../models/word/word';
import type { Library } from '../library';
import { findExistingKeys } from '../word-import/existing-words';
import { loadVolumeAsset } from './volume-assets';

/** About four lessons. Reading the links of all 3,400 words of N1 takes longer than a frame. */
const RECENT_WORD_LIMIT = 200;

type ImportedWord = Pick<Word, 'id' | 'sourceRef' | 'createdAt'>;

/** Starts a query on the words imported from textbooks, newest first. */
function selectImportedWords({ database }: Library) {
  return database
    .selectFrom('words')
    .select(['id', 'sourceRef', 'createdAt'])
    .where('source', '=', 'textbook')
    .orderBy('sequence', 'desc');
}

function getSourceLesson(word: ImportedWord | undefined): LessonRef | null {
  return word?.sourceRef ? parseLessonId(word.sourceRef) : null;
}

export async function findLastImportedLesson(library: Library): Promise<LessonRef | null> {
  return getSourceLesson(await selectImportedWords(library).limit(1).executeTakeFirst());
}

/**
 * Finds the wordbook that has more than half of the last import among `recentWords`. Links, unlike
 * a stored name or id, remain valid after a rename, a merge and a restore.
 */
async function findLastTarget(
  { database }: Library,
  recentWords: ImportedWord[],
): Promise<ImportTarget | null> {
  // The words of one import have the same `createdAt`.
  const lastImportAt = recentWords[0]?.createdAt;
  if (lastImportAt === undefined) return null;
  const lastImportWords = recentWords.filter(({ createdAt }) => createdAt === lastImportAt);

  const wordbook = await database
    .selectFrom('words')
    .innerJoin('wordbookWords', 'wordId', 'words.id')
    .innerJoin('wordbooks', 'wordbooks.id', 'wordbookId')
    .select(['name', 'isTextbook'])
    .where('words.id', 'in', selectValues(recentWords.map(({ id }) => id)))
    .groupBy('wordbooks.id')
    .having(sql`sum(words.createdAt = ${lastImportAt})`, '>', lastImportWords.length / 2)
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('isTextbook', 'desc')
    .orderBy('wordbooks.createdAt')
    .limit(1)
    .executeTakeFirst();
  return wordbook ? { name: wordbook.name, isTextbook: wordbook.isTextbook === 1 } : null;
}

export async function getVolumeStatus(library: Library, volumeId: string): Promise<VolumeStatus> {
  const duplicateKeys = loadVolumeAsset(volumeId).words.map(buildDuplicateKey);
  const recentWords = await selectImportedWords(library)
    .where('sourceRef', 'like', `${volumeId}/%`)
    .limit(RECENT_WORD_LIMIT)
    .execute();
  return {
    existingKeys: await findExistingKeys(library, duplicateKeys),
    lastLessonNo: getSourceLesson(recentWords[0])?.lessonNo ?? null,
    lastTarget: await findLastTarget(library, recentWords),
  };
}
