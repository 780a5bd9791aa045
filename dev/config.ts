import { version } from '@wakaba/mobile/package.json';
import type { AppConfig } from '@wakaba/mobile/src/configs/app-config';

export function createDevConfig(serverHost = 'localhost'): AppConfig {
  return {
    appVersion: version,
    serverUrl: `http://${serverHost}:3000`,
    storeUrl: 'https://wakaba.example/download',
    feedbackEmail: 'feedback@wakaba.example',
  };
}
