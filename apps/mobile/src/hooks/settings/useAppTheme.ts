import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '../../stores/settings-store';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../../theme/theme';
import { useServices } from '../useServices';

/** Resolves the theme setting against the system's colour scheme and applies it to native views. */
export function useAppTheme(): Theme {
  const { system } = useServices();
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(
    () => system.applyTheme(preference, theme.colors.background),
    [system, preference, theme],
  );

  return theme;
}
