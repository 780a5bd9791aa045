import type { KeyValueStorage } from '../platform/key-value-storage';

/** Returns undefined when `key` is missing or its text is not JSON. The caller validates it. */
export async function readStoredJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function writeStoredJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
