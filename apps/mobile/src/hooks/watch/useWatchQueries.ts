import {
  mutationOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getWatchStatus, syncWatch, type WatchContext } from '../../services/watch/watch-sync';
import { useLocale } from '../../stores/settings-store';
import { showToast } from '../../stores/toast-store';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';

const STATUS_QUERY_KEY = ['watchStatus'];

export function refreshWatchStatus(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
}

/** The shared `scope` runs the tasks that change the transfer record one after another. */
export function buildWatchMutation<Result>(queryClient: QueryClient, task: () => Promise<Result>) {
  return mutationOptions({
    scope: { id: 'watch' },
    meta: { handlesError: true },
    mutationFn: task,
    onSettled: () => refreshWatchStatus(queryClient),
  });
}

/** Returns null on a platform without a watch app. */
export function useWatchContext(): WatchContext | null {
  const { watch, keyValueStorage: storage } = useServices();
  const library = useLibrary();
  return useMemo(() => watch && { watch, library, storage }, [watch, library, storage]);
}

export function useWatchStatus() {
  const context = useWatchContext();
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: context ? () => getWatchStatus(context) : skipToken,
    staleTime: 0,
  });
}

/** Sends a snapshot even when the library is unchanged, and reports the result in a toast. */
export function useManualWatchSync() {
  const { t } = useTranslation();
  const context = useWatchContext();
  const queryClient = useQueryClient();
  const locale = useLocale();

  async function sendSnapshot(): Promise<boolean> {
    return context !== null && syncWatch(context, { locale, isForced: true });
  }

  function showResult(isSent: boolean): void {
    if (isSent) showToast({ message: t('watch.syncStarted') });
    else showToast({ tone: 'error', message: t('watch.syncFailed') });
  }

  return useMutation({
    ...buildWatchMutation(queryClient, sendSnapshot),
    onSuccess: showResult,
    onError: () => showResult(false),
  });
}
