import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Library } from '../services/library';
import { incrementLibraryRevision } from '../stores/library-revision-store';

/** The first element of the key of every query that reads the library. */
export const LIBRARY_QUERY_KEY = 'library';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary requires a LibraryContext provider');
  return library;
}

/**
 * Reads the library. The focused screen reads again after every library mutation. Other screens
 * read again when they regain focus, which also picks up a change of date.
 */
export function useLibraryQuery<Data>(
  key: readonly unknown[],
  readData: (library: Library) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'> = {},
) {
  const library = useLibrary();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => readData(library),
    staleTime: 0,
    ...options,
    enabled: isFocused && options.enabled,
  });
}

/** Changes the library and refreshes its queries. A failure shows the "not saved" toast. */
export function useLibraryMutation<Result, Variables = void>(
  changeLibrary: (library: Library, variables: Variables) => Promise<Result>,
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'> = {},
) {
  const library = useLibrary();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(variables: Variables) {
      const result = await changeLibrary(library, variables);
      incrementLibraryRevision();
      void queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
      return result;
    },
    ...options,
  });
}
