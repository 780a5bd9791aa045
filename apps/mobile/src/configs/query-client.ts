import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `handlesError` on a mutation that shows its own failure message. */
    mutationMeta: { handlesError?: boolean };
  }
}

/** `onUnhandledError` runs for every failed mutation without `meta.handlesError`. */
export function createQueryClient(onUnhandledError: () => void): QueryClient {
  return new QueryClient({
    // The default `networkMode` pauses SQLite queries while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, mutation) => {
        if (!mutation.meta?.handlesError) onUnhandledError();
      },
    }),
  });
}
