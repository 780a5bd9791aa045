import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set on a mutation that presents its failure itself, without the toast. */
      handlesError?: boolean;
      /** Replaces the toast's default text, which says that nothing was saved. */
      errorMessage?: string;
    };
  }
}

/** `onUnhandledError` runs for every failed mutation without `meta.handlesError`. */
export function createQueryClient(onUnhandledError: (errorMessage?: string) => void): QueryClient {
  return new QueryClient({
    // The default `networkMode` pauses SQLite queries while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, mutation) => {
        if (!mutation.meta?.handlesError) onUnhandledError(mutation.meta?.errorMessage);
      },
    }),
  });
}
