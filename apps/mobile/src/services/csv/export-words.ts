import { DEFAULT_COLUMNS } from '../../models/csv/csv-columns';
import type { WordInput } from '../../models/word/word';
import type { Library } from '../library';
import { selectMatchingWords } from '../word/word-filter';

/** Lists one wordbook, or without `wordbookId` the whole library, in the order added. */
export function listWordsForExport(
  { database }: Library,
  wordbookId?: string,
): Promise<WordInput[]> {
  return selectMatchingWords(database, {
    scope: wordbookId ? { kind: 'inWordbook', wordbookId } : { kind: 'all' },
  })
    .select(DEFAULT_COLUMNS)
    .orderBy('sequence')
    .execute();
}
