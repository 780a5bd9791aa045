import { create } from 'zustand';

import { parseSettings, type Locale, type Settings } from '../models/settings/settings';

/** Filled from storage before the first screen renders. Change it with `useUpdateSettings`. */
export const useSettingsStore = create<Settings>(() => parseSettings({}, 'zh-Hans'));

export function useLocale(): Locale {
  return useSettingsStore((settings) => settings.locale);
}
