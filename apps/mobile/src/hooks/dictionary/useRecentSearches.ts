import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { addRecentSearch } from '../../models/dictionary/recent-searches';
import {
  loadRecentSearches,
  saveRecentSearches,
} from '../../services/dictionary/recent-search-storage';
import { useServices } from '../useServices';

const QUERY_KEY = ['recentSearches'];

/** `recentSearches` is newest first. */
export function useRecentSearches() {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadRecentSearches(keyValueStorage),
  });
  const { mutate: storeSearches } = useMutation({
    mutationFn: (queries: string[]) => saveRecentSearches(keyValueStorage, queries),
    onSuccess: (_result, queries) => queryClient.setQueryData(QUERY_KEY, queries),
  });

  return {
    recentSearches,
    recordSearch: (query: string) => storeSearches(addRecentSearch(recentSearches, query)),
    clearSearches: () => storeSearches([]),
  };
}
