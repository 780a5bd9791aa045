import { buildEntryKey } from '@wakaba/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { Entry } from './entry';
import { buildFragments } from './fragments';

/** An entry takes 10 of the 65,535 parameters that a statement can have. */
const BATCH_SIZE = 1000;

type NewEntry = Entry & Pick<Tables['dictionaryEntries'], 'source' | 'rank'>;

export async function* splitIntoBatches<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncIterable<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Inserts and indexes one batch, without the entries whose key exists. Returns the inserted count. */
export async function insertEntries(transaction: Database, batch: NewEntry[]): Promise<number> {
  const entries = await transaction
    .insertInto('dictionaryEntries')
    .values(batch.map((entry) => ({ ...entry, entryKey: buildEntryKey(entry) })))
    .onConflict((conflict) => conflict.column('entryKey').doNothing())
    .returning(['id', 'rank', 'kana', 'kanji', 'pos', 'meaning', 'alternativeSpellings'])
    .execute();

  const rows = entries.flatMap(({ id, rank, ...word }) =>
    Array.from(buildFragments(word), ([fragment, matchClass]) => ({
      id,
      rank,
      matchClass,
      fragment,
    })),
  );
  await sql`
    insert into dictionary_fragments (entry_id, rank, match_class, fragment)
    select * from unnest(
      ${rows.map((row) => row.id)}::integer[],
      ${rows.map((row) => row.rank)}::integer[],
      ${rows.map((row) => row.matchClass)}::smallint[],
      ${rows.map((row) => row.fragment)}::text[]
    )
  `.execute(transaction);
  return entries.length;
}

/**
 * Runs `writeEntries` in one transaction, after any other writer has finished. Searches read the
 * previous entries until it commits.
 */
export async function rewriteDictionary<Result>(
  database: Database,
  writeEntries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction().execute(async (transaction) => {
    await sql`lock table dictionary_version in exclusive mode`.execute(transaction);
    const writeResult = await writeEntries(transaction);
    await sql`
      delete from dictionary_fragments
      where not exists (select from dictionary_entries where id = entry_id)
    `.execute(transaction);
    return writeResult;
  });
  // Index-only scans need a current visibility map.
  await sql`vacuum analyze dictionary_entries, dictionary_fragments`.execute(database);
  return result;
}
