import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useState } from 'react';

import { createReminderScheduler } from '../../services/reminder/reminder-scheduler';
import { useLibraryRevisionStore } from '../../stores/library-revision-store';
import { useReminderStore } from '../../stores/reminder-store';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';
import { useReminderSettings } from './useReminderSettings';

/** Every practice answer is a library write. */
const LIBRARY_DEBOUNCE_MS = 3000;

/** Rebuilds the schedule at launch, in the foreground, and when settings or the library change. */
export function useReminderSync(): void {
  const library = useLibrary();
  const { notifications, system } = useServices();
  const [scheduler] = useState(() => createReminderScheduler(library, notifications));
  const settings = useReminderSettings();
  const rebuildRequestCount = useReminderStore((state) => state.rebuildRequestCount);

  const rebuildSchedule = useEffectEvent(() => {
    scheduler.rebuildSchedule(settings).then(
      () => useReminderStore.setState({ hasRebuildFailed: false }),
      () => useReminderStore.setState({ hasRebuildFailed: true }),
    );
  });

  useEffect(() => rebuildSchedule(), [settings, rebuildRequestCount]);

  useEffect(() => system.subscribeToForeground(() => rebuildSchedule()), [system]);

  useEffect(() => {
    const debouncedRebuild = debounce(() => rebuildSchedule(), LIBRARY_DEBOUNCE_MS);
    const unsubscribeFromLibrary = useLibraryRevisionStore.subscribe(debouncedRebuild);
    // Timers stop in the background.
    const unsubscribeFromBackground = system.subscribeToBackground(debouncedRebuild.flush);
    return () => {
      debouncedRebuild.cancel();
      unsubscribeFromLibrary();
      unsubscribeFromBackground();
    };
  }, [system]);
}
