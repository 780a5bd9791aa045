import type { KeyValueStorage } from '../../platform/key-value-storage';
import { TOKEN_KEY } from '../api/http-client';

/** Kept beside the token, because the iOS keychain outlives a reinstall and other storage does not. */
const EMAIL_KEY = 'email';

/** Resolves to null when nobody is signed in. */
export async function loadAccountEmail(secureStorage: KeyValueStorage): Promise<string | null> {
  const token = await secureStorage.getItem(TOKEN_KEY);
  return token === null ? null : secureStorage.getItem(EMAIL_KEY);
}

export async function saveAccount(
  secureStorage: KeyValueStorage,
  { email, token }: { email: string; token: string },
): Promise<void> {
  await secureStorage.setItem(EMAIL_KEY, email);
  await secureStorage.setItem(TOKEN_KEY, token);
}

export async function removeAccount(secureStorage: KeyValueStorage): Promise<void> {
  await secureStorage.removeItem(TOKEN_KEY);
  await secureStorage.removeItem(EMAIL_KEY);
}
