import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Backup } from '../../models/backup/backup';
import { findSnapshot } from '../../services/backup/library-snapshot';
import { useIsOnline } from '../useIsOnline';
import { useLibraryQuery } from '../useLibrary';
import { useServices } from '../useServices';
import { useLocalSignOut } from './useAccount';

const BACKUPS_QUERY_KEY = ['backups'];

export function useBackups() {
  const { backupClient } = useServices();
  const { signOutIfUnauthorized } = useLocalSignOut();
  return useQuery({
    queryKey: BACKUPS_QUERY_KEY,
    async queryFn({ signal }) {
      try {
        return await backupClient.listBackups(signal);
      } catch (error) {
        await signOutIfUnauthorized(error);
        throw error;
      }
    },
    enabled: useIsOnline(),
    staleTime: 0,
    // Discarded on sign-out, so that the next account does not see this list.
    gcTime: 0,
  });
}

export function useBackupCache() {
  const queryClient = useQueryClient();

  function removeCachedBackup(backupId: string): void {
    queryClient.setQueryData<Backup[]>(BACKUPS_QUERY_KEY, (backups) =>
      backups?.filter(({ id }) => id !== backupId),
    );
  }

  /** A retried upload returns a backup that the list can already have. */
  function addCachedBackup(backup: Backup): void {
    queryClient.setQueryData<Backup[]>(
      BACKUPS_QUERY_KEY,
      (backups) => backups && [backup, ...backups.filter(({ id }) => id !== backup.id)],
    );
  }

  return {
    addCachedBackup,
    removeCachedBackup,
    refreshBackups: () => void queryClient.invalidateQueries({ queryKey: BACKUPS_QUERY_KEY }),
  };
}

/** The data is null when the phone keeps no library from before a restore. */
export function useSnapshot() {
  return useLibraryQuery(['snapshot'], findSnapshot);
}
