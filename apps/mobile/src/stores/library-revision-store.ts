import { create } from 'zustand';

/** `revision` increases after every change to the library. Reminders and the watch follow it. */
export const useLibraryRevisionStore = create(() => ({ revision: 0 }));

export function incrementLibraryRevision(): void {
  useLibraryRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
