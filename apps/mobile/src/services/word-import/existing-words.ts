import { selectValues } from '../../database/bulk';
import type { Library } from '../library';

/** Maps each of `duplicateKeys` that the library has to the id of a word with that key. */
export async function findWordIdsByKey(
  { database }: Library,
  duplicateKeys: readonly string[],
): Promise<Map<string, string>> {
  const words = await database
    .selectFrom('words')
    .select(['duplicateKey', 'id'])
    .where('duplicateKey', 'in', selectValues(duplicateKeys))
    .execute();
  return new Map(words.map((word) => [word.duplicateKey, word.id]));
}

/** Returns those of `duplicateKeys` that the library has. Reads the index only. */
export async function findExistingKeys(
  { database }: Library,
  duplicateKeys: readonly string[],
): Promise<Set<string>> {
  const words = await database
    .selectFrom('words')
    .select('duplicateKey')
    .where('duplicateKey', 'in', selectValues(duplicateKeys))
    .execute();
  return new Set(words.map((word) => word.duplicateKey));
}
