import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: '若叶单词本',
  slug: 'wakaba',
  scheme: 'wakaba',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.wakaba.notebook' },
  android: { package: 'app.wakaba.notebook' },
};

export default config;
