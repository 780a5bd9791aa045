import { buildDuplicateKey } from '@wakaba/japanese';

import { insertRows } from '../../database/bulk';
import type { ImportReport, ImportRequest } from '../../models/word-import/word-import';
import type { NewWord } from '../../models/word/word';
import { buildWordbookNameKey } from '../../models/wordbook/wordbook';
import { runInTransaction, type Library } from '../library';
import { buildNewWordRow } from '../word/word-rows';
import { addWordsToWordbook } from '../wordbook/wordbook-links';
import { createWordbook } from '../wordbook/wordbooks';
import { findWordIdsByKey } from './existing-words';

/** The screen renders between batches. At 3 statements a batch, 10,000 words take 60. */
const WORDS_PER_BATCH = 500;

async function findOrCreateWordbook(
  library: Library,
  target: ImportRequest['target'],
): Promise<ImportReport['wordbook']> {
  const row = await library.database
    .selectFrom('wordbooks')
    .select(['id', 'name', 'color', 'isTextbook'])
    .where('nameKey', '=', buildWordbookNameKey(target.name))
    .executeTakeFirst();
  return row ? { ...row, isTextbook: row.isTextbook === 1 } : createWordbook(library, target);
}

/** Inserts the words that the library lacks and links all of them. Returns the inserted count. */
async function importBatch(
  library: Library,
  words: readonly NewWord[],
  wordbookId: string,
  createdAt: number,
): Promise<number> {
  const wordIdsByKey = await findWordIdsByKey(library, words.map(buildDuplicateKey));
  const rows = [];
  for (const word of words) {
    if (wordIdsByKey.has(buildDuplicateKey(word))) continue;
    const row = buildNewWordRow(word, library.generateId(), createdAt);
    wordIdsByKey.set(row.duplicateKey, row.id);
    rows.push(row);
  }
  await insertRows(library.database, 'words', rows);
  await addWordsToWordbook(library, wordbookId, [...wordIdsByKey.values()]);
  return rows.length;
}

/**
 * Imports `words` in one transaction. A duplicate joins the target wordbook and is otherwise
 * unchanged. `onProgress` receives a ratio between 0 and 1.
 */
export function importWords(
  library: Library,
  { words, target }: ImportRequest,
  onProgress?: (ratio: number) => void,
): Promise<ImportReport> {
  // With one `createdAt`, the list falls back to insertion order, which is the source's order.
  const createdAt = library.clock.getTime();
  return runInTransaction(library, async (transaction) => {
    const wordbook = await findOrCreateWordbook(transaction, target);
    let addedCount = 0;
    for (let offset = 0; offset < words.length; offset += WORDS_PER_BATCH) {
      const batch = words.slice(offset, offset + WORDS_PER_BATCH);
      addedCount += await importBatch(transaction, batch, wordbook.id, createdAt);
      onProgress?.((offset + batch.length) / words.length);
    }
    return { wordbook, addedCount, skippedCount: words.length - addedCount };
  });
}
