import { containsKanji } from '@wakaba/japanese';

import type { WordDraft } from './word';

/** Prefills Add Word from a search: 食べる goes to the kanji field, たべる or taberu to kana. */
export function buildDraftFromQuery(query: string): WordDraft {
  const text = query.trim();
  return containsKanji(text) ? { kanji: text } : { kana: text };
}
