import type { ThemePreference } from '@wakaba/mobile/src/models/settings/settings';

import { createEmitter } from './emitter';

export function createFakeSystem() {
  const foreground = createEmitter();
  const background = createEmitter();
  const openedUrls: string[] = [];
  const system = {
    openedUrls,
    languageTags: ['zh-Hans-CN'],
    backgroundColor: '',
    isSplashScreenVisible: true,
    settingsOpenCount: 0,
    getDescription: () => 'TestOS 1.0',
    getLanguageTags: (): string[] => system.languageTags,
    applyTheme(_preference: ThemePreference, backgroundColor: string) {
      system.backgroundColor = backgroundColor;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    async openAppSettings() {
      system.settingsOpenCount += 1;
    },
    openUrl: async (url: string) => void openedUrls.push(url),
    subscribeToForeground: foreground.addListener,
    enterForeground: foreground.emitEvent,
    subscribeToBackground: background.addListener,
    enterBackground: background.emitEvent,
  };
  return system;
}
