import { buildDuplicateKey } from '@wakaba/japanese';
import type { DictionaryEntry } from './dictionary';
import { collectWordKeys, JLPT_LEVELS, type TextbookVolume } from './textbooks';

/** `commonnessRank` is a small non-negative integer. Lower is more common, and entries can tie. */
export type RankedEntry = DictionaryEntry & { commonnessRank: number };

/**
 * Ranks by the level of the easiest volume that lists an entry, then by the number of volumes that
 * list it. An entry that no volume lists ranks last.
 */
export function rankEntries(entries: DictionaryEntry[], volumes: TextbookVolume[]): RankedEntry[] {
  const wordLists = volumes.map((volume) => ({
    levelIndex: JLPT_LEVELS.indexOf(volume.jlptLevel),
    keys: collectWordKeys(volume),
  }));

  return entries.map((entry) => {
    const key = buildDuplicateKey(entry);
    const levelIndexes = wordLists
      .filter(({ keys }) => keys.has(key))
      .map(({ levelIndex }) => levelIndex);
    const easiestLevelIndex = Math.min(JLPT_LEVELS.length, ...levelIndexes);
    const omissionCount = volumes.length - levelIndexes.length;
    return { ...entry, commonnessRank: easiestLevelIndex * volumes.length + omissionCount };
  });
}
