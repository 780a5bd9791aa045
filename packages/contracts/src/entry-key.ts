import { buildDuplicateKey, type Spelling } from '@wakaba/japanese';

/**
 * Returns `kana|kanji`, as in `たべる|食べる` and `これ|`. It is the duplicate key, so the words that
 * the library treats as one also name one dictionary entry.
 */
export function buildEntryKey(spelling: Spelling): string {
  return buildDuplicateKey(spelling);
}

/** Splits at the first `|`. Returns null when `entryKey` has none, or no kana before it. */
export function parseEntryKey(entryKey: string): Spelling | null {
  const separatorIndex = entryKey.indexOf('|');
  if (separatorIndex === -1) return null;
  const kana = entryKey.slice(0, separatorIndex).trim();
  const kanji = entryKey.slice(separatorIndex + 1).trim();
  return kana === '' ? null : { kana, kanji: kanji || null };
}
