import { z } from 'zod';

import { isValidSearchQuery } from './dictionary';

const MAX_RECENT_SEARCH_COUNT = 10;

export function parseRecentSearches(storedValue: unknown): string[] {
  return z.array(z.string()).catch([]).parse(storedValue);
}

/** Puts `query` first, once. A query that cannot be searched is left out. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  if (!isValidSearchQuery(query)) return recentSearches;
  return [...new Set([query, ...recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT);
}
