import { buildDuplicateKey, type Spelling } from '@wakaba/japanese';

import { selectValues } from '../../database/bulk';
import type { NewWord, Stars, Word, WordInput } from '../../models/word/word';
import { runInTransaction, type Library } from '../library';
import { setWordbooksOfWord } from '../wordbook/wordbook-links';
import { buildNewWordRow, buildWordKeys, WORD_COLUMNS } from './word-rows';

export async function findWord({ database }: Library, wordId: string): Promise<Word | null> {
  const word = await database
    .selectFrom('words')
    .select(WORD_COLUMNS)
    .where('id', '=', wordId)
    .executeTakeFirst();
  return word ?? null;
}

export async function findDuplicateWord(
  { database }: Library,
  spelling: Spelling,
): Promise<Word | null> {
  const word = await database
    .selectFrom('words')
    .select(WORD_COLUMNS)
    .where('duplicateKey', '=', buildDuplicateKey(spelling))
    .executeTakeFirst();
  return word ?? null;
}

export function createWord(
  library: Library,
  word: NewWord,
  wordbookIds: string[] = [],
): Promise<Word> {
  return runInTransaction(library, async (transaction) => {
    const row = buildNewWordRow(word, library.generateId(), library.clock.getTime());
    await transaction.database.insertInto('words').values(row).execute();
    await setWordbooksOfWord(transaction, row.id, wordbookIds);
    return row;
  });
}

export function updateWord(
  library: Library,
  wordId: string,
  input: WordInput,
  wordbookIds: string[],
): Promise<void> {
  return runInTransaction(library, async (transaction) => {
    await transaction.database
      .updateTable('words')
      .set({ ...input, ...buildWordKeys(input), updatedAt: library.clock.getTime() })
      .where('id', '=', wordId)
      .execute();
    await setWordbooksOfWord(transaction, wordId, wordbookIds);
  });
}

export async function setWordStars(
  { database, clock }: Library,
  wordIds: string[],
  stars: Stars,
): Promise<void> {
  await database
    .updateTable('words')
    .set({ stars, updatedAt: clock.getTime() })
    .where('id', 'in', selectValues(wordIds))
    .execute();
}

/** Foreign keys remove the words' links and set `wordId` of their answers to null. */
export async function deleteWords({ database }: Library, wordIds: string[]): Promise<void> {
  await database.deleteFrom('words').where('id', 'in', selectValues(wordIds)).execute();
}
