import {
  buildWordbookNameKey,
  createWordbookInputSchema,
  getDefaultWordbookColor,
  type Wordbook,
  type WordbookInput,
} from '../../models/wordbook/wordbook';
import { runInTransaction, type Library } from '../library';
import { listWordIds } from '../word/word-list';
import { addWordsToWordbook, type LinkResult } from './wordbook-links';

/** Uniqueness of the name is enforced by the table's `nameKey` constraint. */
const wordbookInputSchema = createWordbookInputSchema();

async function countWordbooks({ database }: Library): Promise<number> {
  const { wordbookCount } = await database
    .selectFrom('wordbooks')
    .select(database.fn.countAll<number>().as('wordbookCount'))
    .executeTakeFirstOrThrow();
  return wordbookCount;
}

export async function createWordbook(
  library: Library,
  {
    name,
    color,
    isTextbook = false,
  }: Pick<Wordbook, 'name'> & Partial<Pick<Wordbook, 'color' | 'isTextbook'>>,
): Promise<Wordbook> {
  const input = wordbookInputSchema.parse({
    name,
    color: color ?? getDefaultWordbookColor(await countWordbooks(library)),
  });
  const wordbook = {
    ...input,
    id: library.generateId(),
    isTextbook,
    createdAt: library.clock.getTime(),
  };
  await library.database
    .insertInto('wordbooks')
    .values({ ...wordbook, nameKey: buildWordbookNameKey(name), isTextbook: isTextbook ? 1 : 0 })
    .execute();
  return wordbook;
}

export async function updateWordbook(
  { database }: Library,
  wordbookId: string,
  input: WordbookInput,
): Promise<void> {
  await database
    .updateTable('wordbooks')
    .set({ ...wordbookInputSchema.parse(input), nameKey: buildWordbookNameKey(input.name) })
    .where('id', '=', wordbookId)
    .execute();
}

/** Deletes the wordbook and its links. Its words stay in the library. */
export async function deleteWordbook({ database }: Library, wordbookId: string): Promise<void> {
  await database.deleteFrom('wordbooks').where('id', '=', wordbookId).execute();
}

/** Adds the source wordbook's words to the target, then deletes the source. */
export async function mergeWordbooks(
  library: Library,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<LinkResult> {
  if (sourceId === targetId) {
    throw new RangeError(`sourceId must differ from targetId, received ${sourceId} for both`);
  }
  return runInTransaction(library, async (transaction) => {
    const wordIds = await listWordIds(transaction, {
      scope: { kind: 'inWordbook', wordbookId: sourceId },
    });
    const result = await addWordsToWordbook(transaction, targetId, wordIds);
    await deleteWordbook(transaction, sourceId);
    return result;
  });
}
