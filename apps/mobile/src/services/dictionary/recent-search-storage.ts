import { parseRecentSearches } from '../../models/dictionary/recent-searches';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { readStoredJson, writeStoredJson } from '../stored-json';

const RECENT_SEARCHES_KEY = 'recentSearches.v1';

export async function loadRecentSearches(storage: KeyValueStorage): Promise<string[]> {
  return parseRecentSearches(await readStoredJson(storage, RECENT_SEARCHES_KEY));
}

export function saveRecentSearches(storage: KeyValueStorage, queries: string[]): Promise<void> {
  return writeStoredJson(storage, RECENT_SEARCHES_KEY, queries);
}
