import { resolveDeviceLocale } from '../../models/settings/device-locale';
import { parseSettings, type Settings } from '../../models/settings/settings';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { readStoredJson, writeStoredJson } from '../stored-json';

const SETTINGS_KEY = 'settings.v1';

export async function loadSettings(
  storage: KeyValueStorage,
  deviceLanguageTags: string[],
): Promise<Settings> {
  const storedValue = await readStoredJson(storage, SETTINGS_KEY);
  return parseSettings(storedValue, resolveDeviceLocale(deviceLanguageTags));
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return writeStoredJson(storage, SETTINGS_KEY, settings);
}
