import { buildEntryKey } from '@wakaba/contracts';
import type { Database } from '../database/connection';
import type { Entry } from './entry';
import { insertEntries, rewriteDictionary, splitIntoBatches } from './store';

/** Above the rank of every built-in entry. */
const FIRST_IMPORTED_RANK = 1_000_000;

/** `duplicateCount` counts the entries whose key is built in, or came earlier in the same import. */
type ImportCounts = { importedCount: number; duplicateCount: number };

/** An import has no frequency data, so shorter words count as more common. */
function buildRow(entry: Entry) {
  return { ...entry, source: 'imported' as const, rank: FIRST_IMPORTED_RANK + entry.kana.length };
}

/** Adds `entries` in one transaction. Each replaces an earlier import's entry with the same key. */
export function importEntries(
  database: Database,
  entries: Iterable<Entry> | AsyncIterable<Entry>,
): Promise<ImportCounts> {
  return rewriteDictionary(database, async (transaction) => {
    const { lastEarlierId } = await transaction
      .selectFrom('dictionaryEntries')
      .select(({ fn, lit }) => fn.coalesce(fn.max('id'), lit(0)).as('lastEarlierId'))
      .executeTakeFirstOrThrow();

    const counts = { importedCount: 0, duplicateCount: 0 };
    for await (const batch of splitIntoBatches(entries)) {
      await transaction
        .deleteFrom('dictionaryEntries')
        .where('source', '=', 'imported')
        .where('id', '<=', lastEarlierId)
        .where('entryKey', 'in', batch.map(buildEntryKey))
        .execute();
      const insertedCount = await insertEntries(transaction, batch.map(buildRow));
      counts.importedCount += insertedCount;
      counts.duplicateCount += batch.length - insertedCount;
    }
    return counts;
  });
}
