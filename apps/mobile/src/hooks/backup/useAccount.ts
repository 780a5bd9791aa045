import { useQuery, useQueryClient } from '@tanstack/react-query';

import { loadAccountEmail, removeAccount } from '../../services/backup/account-storage';
import { getBackupFailure } from '../../services/backup/backup-failure';
import { recordExpiredToken, resetSignIn } from '../../stores/account-store';
import { useServices } from '../useServices';

export const ACCOUNT_QUERY_KEY = ['account'];

/** The data is null when nobody is signed in. */
export function useAccountEmail() {
  const { secureStorage } = useServices();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => loadAccountEmail(secureStorage) });
}

/** Both functions return to the sign-in form. Neither contacts the server or changes the library. */
export function useLocalSignOut() {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();

  async function signOutLocally(): Promise<void> {
    await removeAccount(secureStorage);
    resetSignIn();
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, null);
  }

  async function signOutIfUnauthorized(error: unknown): Promise<void> {
    if (getBackupFailure(error).kind !== 'unauthorized') return;
    const email = await loadAccountEmail(secureStorage);
    if (email === null) return;
    await signOutLocally();
    recordExpiredToken(email);
  }

  return { signOutLocally, signOutIfUnauthorized };
}
