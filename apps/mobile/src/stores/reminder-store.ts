import { create } from 'zustand';

/** `useReminderSync` rebuilds when `rebuildRequestCount` increases, and sets `hasRebuildFailed`. */
export const useReminderStore = create(() => ({ rebuildRequestCount: 0, hasRebuildFailed: false }));

export function requestReminderRebuild(): void {
  useReminderStore.setState(({ rebuildRequestCount }) => ({
    rebuildRequestCount: rebuildRequestCount + 1,
  }));
}
