import { MutationObserver, useQueryClient, type QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';

import type { WatchEvent } from '../../models/watch/watch-transfer';
import type { System } from '../../platform/system';
import {
  recordTransferFailure,
  syncWatch,
  type WatchContext,
} from '../../services/watch/watch-sync';
import { useLibraryRevisionStore } from '../../stores/library-revision-store';
import { useSettingsStore } from '../../stores/settings-store';
import { useServices } from '../useServices';
import { buildWatchMutation, refreshWatchStatus, useWatchContext } from './useWatchQueries';

/** Also covers the launch, when the session reports no watch until it has been activated. */
const SYNC_DELAY_MS = 3000;

/** Returns the function that stops syncing. */
function startWatchSync(context: WatchContext, system: System, queryClient: QueryClient) {
  function runTask(task: () => Promise<unknown>): void {
    new MutationObserver(queryClient, buildWatchMutation(queryClient, task))
      .mutate()
      .catch((error) => console.warn('Watch sync failed', error));
  }

  function runSync({ isForced }: { isForced: boolean }): void {
    runTask(() => syncWatch(context, { locale: useSettingsStore.getState().locale, isForced }));
  }

  const scheduleSync = debounce(() => runSync({ isForced: false }), SYNC_DELAY_MS);

  function handleEvent(event: WatchEvent): void {
    switch (event.kind) {
      case 'availabilityChanged':
        void refreshWatchStatus(queryClient);
        return scheduleSync();
      case 'snapshotRequested':
        return runSync({ isForced: true });
      case 'transferFailed':
        // An immediate retry would loop for as long as the watch has no free storage.
        return runTask(() => recordTransferFailure(context, event.sequence));
    }
  }

  const unsubscribers = [
    context.watch.subscribeToEvents(handleEvent),
    useLibraryRevisionStore.subscribe(scheduleSync),
    useSettingsStore.subscribe((settings, previousSettings) => {
      if (settings.locale !== previousSettings.locale) scheduleSync();
    }),
    system.subscribeToForeground(scheduleSync),
    system.subscribeToBackground(scheduleSync.flush),
  ];
  scheduleSync();

  return () => {
    scheduleSync.cancel();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the watch's copy of the library current. */
export function useWatchSync(): void {
  const context = useWatchContext();
  const { system } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => (context ? startWatchSync(context, system, queryClient) : undefined),
    [context, system, queryClient],
  );
}
