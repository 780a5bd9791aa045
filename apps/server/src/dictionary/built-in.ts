import { buildEntryKey } from '@wakaba/contracts';
import {
  DATA_DIRECTORY,
  rankEntries,
  readAlternativeSpellings,
  readDictionaryEntries,
  readTextbookVolumes,
} from '@wakaba/data';
import { buildDuplicateKey } from '@wakaba/japanese';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { computeSha256 } from '../hash';
import type { Entry } from './entry';
import { buildFragments } from './fragments';
import { insertEntries, rewriteDictionary, splitIntoBatches } from './store';

function readSpellingsByKey(): Map<string, string[]> {
  const spellingsByKey = new Map<string, string[]>();
  for (const row of readAlternativeSpellings(DATA_DIRECTORY)) {
    const key = buildDuplicateKey(row);
    spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), row.spelling]);
  }
  return spellingsByKey;
}

/** Reads data/dictionary with data/spellings.tsv, most common first. */
export function readBuiltInEntries(): Entry[] {
  const spellingsByKey = readSpellingsByKey();
  return rankEntries(readDictionaryEntries(DATA_DIRECTORY), readTextbookVolumes(DATA_DIRECTORY))
    .sort((left, right) => left.commonnessRank - right.commonnessRank)
    .map(({ kana, kanji, pos, meaning, exampleJa, exampleZh }) => ({
      kana,
      kanji,
      pos,
      meaning,
      exampleJa,
      exampleZh,
      alternativeSpellings: spellingsByKey.get(buildDuplicateKey({ kana, kanji })),
    }));
}

async function isLoaded(database: Database, checksum: string): Promise<boolean> {
  const version = await database.selectFrom('dictionaryVersion').selectAll().executeTakeFirst();
  return version?.checksum === checksum;
}

/**
 * Replaces the built-in entries, and any imported entry with one of their keys. Returns false when
 * the database already holds `entries`.
 */
export async function loadBuiltInEntries(database: Database, entries: Entry[]): Promise<boolean> {
  // The fragments are included, so that a change to a text rule also rebuilds the index.
  const entryHashes = entries.map((entry) =>
    computeSha256(JSON.stringify([entry, ...buildFragments(entry)])),
  );
  const checksum = computeSha256(entryHashes.join());
  if (await isLoaded(database, checksum)) return false;

  return rewriteDictionary(database, async (transaction) => {
    // Another process can have loaded them while this one waited for the lock.
    if (await isLoaded(transaction, checksum)) return false;

    await sql`
      delete from dictionary_entries
      where source = 'built-in' or entry_key = any(${entries.map(buildEntryKey)})
    `.execute(transaction);
    const rows = entries.map((entry, rank) => ({ ...entry, rank, source: 'built-in' as const }));
    for await (const batch of splitIntoBatches(rows)) await insertEntries(transaction, batch);

    await transaction.deleteFrom('dictionaryVersion').execute();
    await transaction.insertInto('dictionaryVersion').values({ checksum }).execute();
    return true;
  });
}
