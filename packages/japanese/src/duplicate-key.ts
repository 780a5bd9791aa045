import type { Spelling } from './headword';
import { normalizeWidth } from './normalization';

/**
 * Returns `kana|kanji`, trimmed and width-normalized. A `kanji` that only repeats `kana`
 * (テレビ, テレビ) counts as absent. The kana script is significant: かき and カキ differ.
 */
export function buildDuplicateKey(spelling: Spelling): string {
  const kana = normalizeWidth(spelling.kana).trim();
  const kanji = normalizeWidth(spelling.kanji ?? '').trim();
  return `${kana}|${kanji === kana ? '' : kanji}`;
}
