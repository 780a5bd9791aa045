import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { i18n } from '../../i18n';
import type { Settings } from '../../models/settings/settings';
import { saveSettings } from '../../services/settings/settings-storage';
import { useSettingsStore } from '../../stores/settings-store';
import { useServices } from '../useServices';

/** Returns a function that applies `changes` at once and then stores the settings. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { keyValueStorage } = useServices();
  const { mutate: storeSettings } = useMutation({
    mutationFn: () => saveSettings(keyValueStorage, useSettingsStore.getState()),
  });

  return useCallback(
    (changes) => {
      useSettingsStore.setState(changes);
      if (changes.locale) void i18n.changeLanguage(changes.locale);
      storeSettings();
    },
    [storeSettings],
  );
}
