import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildEntryKey, type DictionaryHit } from '@wakaba/contracts';
import { buildDuplicateKey, type Spelling } from '@wakaba/japanese';

import { isValidSearchQuery, type DictionaryFailure } from '../../models/dictionary/dictionary';
import { getApiFailure } from '../../services/api/api-error';
import { findWordIdsByKey } from '../../services/word-import/existing-words';
import { useLocale } from '../../stores/settings-store';
import { useDebouncedValue } from '../useDebouncedValue';
import { useLibraryQuery } from '../useLibrary';
import { useServices } from '../useServices';

const SEARCH_DEBOUNCE_MS = 200;

/** With `networkMode: 'online'` a query pauses while offline and resumes on reconnection. */
function getFailure({ isPaused, error }: UseQueryResult): DictionaryFailure | null {
  if (isPaused) return 'offline';
  if (!error) return null;
  const { kind } = getApiFailure(error);
  return kind === 'unreachable' || kind === 'timeout' ? kind : 'serverError';
}

/**
 * The previous hits stay until those of `query` arrive, so the list does not flicker while typing.
 * `hits` is undefined while loading without such hits.
 */
export function useDictionarySearch(query: string) {
  const { dictionaryClient } = useServices();
  const locale = useLocale();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const search = useQuery({
    queryKey: ['dictionarySearch', locale, debouncedQuery],
    queryFn: ({ signal }) => dictionaryClient.searchWords(debouncedQuery, { locale, signal }),
    enabled: isValidSearchQuery(debouncedQuery),
    networkMode: 'online',
    placeholderData: keepPreviousData,
  });
  const isOutdated = query !== debouncedQuery || search.isPlaceholderData;
  return {
    hits: isOutdated && search.data?.length === 0 ? undefined : search.data,
    isOutdated,
    failure: getFailure(search),
    refetch: search.refetch,
  };
}

/** Returns a function that gives the id of the library word that a hit duplicates, if any. */
export function useExistingWordIds(hits: DictionaryHit[]) {
  const duplicateKeys = hits.map(buildDuplicateKey);
  const { data: wordIdsByKey } = useLibraryQuery(
    ['wordIdsByKey', duplicateKeys],
    (library) => findWordIdsByKey(library, duplicateKeys),
    { placeholderData: keepPreviousData },
  );
  return (hit: DictionaryHit) => wordIdsByKey?.get(buildDuplicateKey(hit));
}

/** `examples` is undefined while loading and after a failure. */
export function useExampleSentences(word: Spelling) {
  const { dictionaryClient } = useServices();
  const locale = useLocale();
  const entryKey = buildEntryKey(word);
  const query = useQuery({
    queryKey: ['exampleSentences', locale, entryKey],
    queryFn: ({ signal }) => dictionaryClient.listExamples(entryKey, { locale, signal }),
    networkMode: 'online',
  });
  return { examples: query.data, failure: getFailure(query), refetch: query.refetch };
}
