import { buildEntryKey, searchQuerySchema, type DictionaryHit } from '@wakaba/contracts';

import type { WordDraft } from '../word/word';

/** `offline` means that the device has no connection, so no request was sent. */
export type DictionaryFailure = 'offline' | 'unreachable' | 'timeout' | 'serverError';

export function isValidSearchQuery(query: string): boolean {
  return searchQuerySchema.safeParse({ q: query }).success;
}

export function buildDraftFromHit(hit: DictionaryHit): WordDraft {
  return { ...hit, source: 'search', sourceRef: buildEntryKey(hit) };
}
