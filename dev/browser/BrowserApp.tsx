import { App } from '@wakaba/mobile/src/App';
import { deviceClipboard } from '@wakaba/mobile/src/platform/clipboard';
import { deviceClock } from '@wakaba/mobile/src/platform/clock';
import { createDeviceConnectivity } from '@wakaba/mobile/src/platform/connectivity';
import { deviceKeyValueStorage } from '@wakaba/mobile/src/platform/key-value-storage';
import { openDeviceSqlConnection } from '@wakaba/mobile/src/platform/sql';
import { deviceSystem } from '@wakaba/mobile/src/platform/system';
import { createHttpClient } from '@wakaba/mobile/src/services/api/http-client';
import type { AppServices } from '@wakaba/mobile/src/services/app-services';
import { createBackupClient } from '@wakaba/mobile/src/services/backup/backup-client';
import { createDictionaryClient } from '@wakaba/mobile/src/services/dictionary/dictionary-client';
import { randomUUID } from 'expo-crypto';

import { applyScenarios } from '../apply-scenarios';
import { createDevConfig } from '../config';
import { createFakeServices } from '../fakes/fake-services';
import { parseScenarios } from '../scenarios';
import { keepCoveredScreensLaidOut } from './covered-screens';
import { browserFiles } from './files';
import { browserPhotoLibrary } from './photo-library';
import { browserSharing } from './sharing';
import { browserViewCapture } from './view-capture';

/** Uses a device adapter where it runs in a browser. `?server=` replaces the API's address. */
function createBrowserServices(query: URLSearchParams): AppServices {
  const scenarios = parseScenarios(query.get('scenario'));
  const fakes = createFakeServices(scenarios, Date.now());
  const config = createDevConfig(location.hostname);
  const httpClient = createHttpClient(
    query.get('server') ?? config.serverUrl,
    deviceKeyValueStorage,
  );

  const services: AppServices = {
    ...fakes,
    config,
    clock: deviceClock,
    generateId: randomUUID,
    openSqlConnection: openDeviceSqlConnection,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: deviceKeyValueStorage,
    dictionaryClient: createDictionaryClient(httpClient),
    backupClient: createBackupClient(httpClient),
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    files: browserFiles,
    photoLibrary: browserPhotoLibrary,
    sharing: browserSharing,
    viewCapture: browserViewCapture,
    system: {
      ...fakes.system,
      getLanguageTags: deviceSystem.getLanguageTags,
      subscribeToForeground: deviceSystem.subscribeToForeground,
    },
  };
  return applyScenarios(services, scenarios);
}

keepCoveredScreensLaidOut();
const services = createBrowserServices(new URLSearchParams(location.search));

export default function BrowserApp() {
  return <App services={services} />;
}
