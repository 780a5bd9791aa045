import { randomUUID } from 'expo-crypto';

import type { AppConfig } from './configs/app-config';
import { createDeviceBilling } from './platform/billing';
import { deviceClipboard } from './platform/clipboard';
import { deviceClock } from './platform/clock';
import { createDeviceConnectivity } from './platform/connectivity';
import { deviceFiles } from './platform/files';
import { deviceHaptics } from './platform/haptics';
import { deviceKeyValueStorage } from './platform/key-value-storage';
import { deviceMail } from './platform/mail';
import { createDeviceNotifications } from './platform/notifications';
import { devicePhotoLibrary } from './platform/photo-library';
import { deviceSecureStorage } from './platform/secure-storage';
import { deviceSharing } from './platform/sharing';
import { deviceSpeech } from './platform/speech';
import { openDeviceSqlConnection } from './platform/sql';
import { deviceSystem } from './platform/system';
import { deviceTimePicker } from './platform/time-picker';
import { deviceViewCapture } from './platform/view-capture';
import { createDeviceWatch } from './platform/watch';
import { createHttpClient } from './services/api/http-client';
import type { AppServices } from './services/app-services';
import { createBackupClient } from './services/backup/backup-client';
import { createDictionaryClient } from './services/dictionary/dictionary-client';

export function createDeviceServices(config: AppConfig): AppServices {
  const httpClient = createHttpClient(config.serverUrl, deviceSecureStorage);
  return {
    config,
    clock: deviceClock,
    generateId: randomUUID,
    openSqlConnection: openDeviceSqlConnection,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: deviceSecureStorage,
    dictionaryClient: createDictionaryClient(httpClient),
    backupClient: createBackupClient(httpClient),
    billing: createDeviceBilling(),
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    files: deviceFiles,
    haptics: deviceHaptics,
    mail: deviceMail,
    notifications: createDeviceNotifications(),
    photoLibrary: devicePhotoLibrary,
    sharing: deviceSharing,
    speech: deviceSpeech,
    system: deviceSystem,
    timePicker: deviceTimePicker,
    viewCapture: deviceViewCapture,
    watch: createDeviceWatch(),
  };
}
