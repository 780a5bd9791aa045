import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform, type AppStateStatus } from 'react-native';

import type { ThemePreference } from '../models/settings/settings';

/** The operating system around the app. */
export interface System {
  /** The name and version, such as "iOS 19.1". */
  getDescription(): string;
  /** The user's preferred languages, most preferred first. */
  getLanguageTags(): string[];
  /** Sets the theme of native views (keyboard, pickers) and the colour behind the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
  openAppSettings(): Promise<void>;
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<unknown>;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscriber. */
  subscribeToForeground(listener: () => void): () => void;
  /** Calls `listener` as the app leaves the foreground. Returns the unsubscriber. */
  subscribeToBackground(listener: () => void): () => void;
}

function subscribeToAppStates(states: AppStateStatus[], listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (states.includes(state)) listener();
  });
  return () => subscription.remove();
}

export const deviceSystem: System = {
  getDescription: () =>
    Platform.OS === 'android' ? `Android ${Platform.constants.Release}` : `iOS ${Platform.Version}`,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: hide,
  openAppSettings: openSettings,
  openUrl: openURL,
  subscribeToForeground: (listener) => subscribeToAppStates(['active'], listener),
  subscribeToBackground: (listener) => subscribeToAppStates(['inactive', 'background'], listener),
};
