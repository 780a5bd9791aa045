import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small unencrypted values: settings, remembered choices and the cached entitlement. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;
