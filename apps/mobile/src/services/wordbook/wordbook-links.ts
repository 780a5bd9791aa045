import { selectValues } from '../../database/bulk';
import { runInTransaction, type Library } from '../library';

export interface LinkResult {
  addedCount: number;
  /** The number of words that the wordbook already had. */
  existingCount: number;
}

/** Links every word to every wordbook. Skips ids that no longer exist. Returns the new link count. */
export async function insertLinks(
  { database }: Library,
  wordbookIds: string[],
  wordIds: string[],
): Promise<number> {
  const links = database
    .selectFrom(['wordbooks', 'words'])
    .select(['wordbooks.id as wordbookId', 'words.id as wordId'])
    .where('wordbooks.id', 'in', selectValues(wordbookIds))
    .where('words.id', 'in', selectValues(wordIds));
  const result = await database
    .insertInto('wordbookWords')
    .columns(['wordbookId', 'wordId'])
    .expression(links)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}

export async function addWordsToWordbook(
  library: Library,
  wordbookId: string,
  wordIds: string[],
): Promise<LinkResult> {
  const addedCount = await insertLinks(library, [wordbookId], wordIds);
  return { addedCount, existingCount: wordIds.length - addedCount };
}

export async function removeWordsFromWordbook(
  { database }: Library,
  wordbookId: string,
  wordIds: string[],
): Promise<void> {
  await database
    .deleteFrom('wordbookWords')
    .where('wordbookId', '=', wordbookId)
    .where('wordId', 'in', selectValues(wordIds))
    .execute();
}

export function moveWordsToWordbook(
  library: Library,
  { sourceId, targetId }: { sourceId: string; targetId: string },
  wordIds: string[],
): Promise<LinkResult> {
  return runInTransaction(library, async (transaction) => {
    await removeWordsFromWordbook(transaction, sourceId, wordIds);
    return addWordsToWordbook(transaction, targetId, wordIds);
  });
}

export async function listWordbookIdsOfWord(
  { database }: Library,
  wordId: string,
): Promise<string[]> {
  const links = await database
    .selectFrom('wordbookWords')
    .select('wordbookId')
    .where('wordId', '=', wordId)
    .execute();
  return links.map((link) => link.wordbookId);
}

export function setWordbooksOfWord(
  library: Library,
  wordId: string,
  wordbookIds: string[],
): Promise<void> {
  return runInTransaction(library, async (transaction) => {
    await transaction.database.deleteFrom('wordbookWords').where('wordId', '=', wordId).execute();
    await insertLinks(transaction, wordbookIds, [wordId]);
  });
}
