import { sql } from 'kysely';

import type { Database } from '../../database/tables';
import type { ReminderSource } from '../../models/reminder/reminder';
import type { ReminderWord } from '../../models/reminder/reminder-schedule';
import type { Library } from '../library';
import { countWords } from '../word/word-list';

/** A `wordbookId` that is null or no longer exists gives all words, named `allWordsName`. */
export async function getReminderSource(
  library: Library,
  wordbookId: string | null,
  allWordsName: string,
): Promise<ReminderSource> {
  const wordbook = await library.database
    .selectFrom('wordbooks')
    .where('id', '=', wordbookId)
    .select([
      'id as wordbookId',
      'name',
      sql<number>`(select count(*) from wordbookWords where wordbookId = wordbooks.id)`.as(
        'wordCount',
      ),
    ])
    .executeTakeFirst();
  return wordbook ?? { wordbookId: null, name: allWordsName, wordCount: await countWords(library) };
}

function selectSourceWordIds(database: Database, wordbookId: string | null) {
  return wordbookId === null
    ? database.selectFrom('words').select('id as wordId').as('sourceWords')
    : database
        .selectFrom('wordbookWords')
        .where('wordbookId', '=', wordbookId)
        .select('wordId')
        .as('sourceWords');
}

/**
 * Reads the words at `wordIndexes` of `source`. Words are numbered in id order: practising and
 * editing do not change it, and SQLite reads it from an index without loading the other rows.
 */
export async function getWordsByIndex(
  { database }: Library,
  source: ReminderSource,
  wordIndexes: readonly number[],
): Promise<Map<number, ReminderWord>> {
  const numberedWords = database
    .selectFrom(selectSourceWordIds(database, source.wordbookId))
    .select(['wordId', sql<number>`row_number() over (order by wordId) - 1`.as('wordIndex')]);

  const rows = await database
    .selectFrom(numberedWords.as('numberedWords'))
    .innerJoin('words', 'words.id', 'wordId')
    .where('wordIndex', 'in', wordIndexes)
    .select(['wordIndex', 'id', 'kana', 'kanji', 'meaning'])
    .execute();
  return new Map(rows.map(({ wordIndex, ...word }) => [wordIndex, word]));
}
