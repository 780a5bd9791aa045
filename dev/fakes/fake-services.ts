import type { AppServices } from '@wakaba/mobile/src/services/app-services';
import { Platform } from 'react-native';

import { createDevConfig } from '../config';
import type { Scenarios } from '../scenarios';
import { createFakeBackupClient } from './backup-client';
import { createFakeBilling } from './billing';
import { createFakeClipboard } from './clipboard';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeDictionaryClient } from './dictionary-client';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeKeyValueStorage } from './key-value-storage';
import { createFakeMail } from './mail';
import { createFakeNotifications } from './notifications';
import { createFakePhotoLibrary } from './photo-library';
import { createFakeSharing } from './sharing';
import { createFakeSpeech } from './speech';
import { createFakeSystem } from './system';
import { createFakeTimePicker } from './time-picker';
import { createFakeViewCapture } from './view-capture';
import { createFakeWatch } from './watch';

/** In-memory services that record what the app did. The clock stands still at `time`. */
export function createFakeServices(scenarios: Scenarios, time: number) {
  const clock = createFakeClock(time);
  return {
    config: createDevConfig(),
    clock,
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    dictionaryClient: createFakeDictionaryClient(scenarios),
    backupClient: createFakeBackupClient(scenarios, clock),
    billing: createFakeBilling(scenarios),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(scenarios),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    mail: createFakeMail(scenarios),
    notifications: createFakeNotifications(scenarios),
    photoLibrary: createFakePhotoLibrary(scenarios),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(scenarios),
    system: createFakeSystem(),
    timePicker: createFakeTimePicker(),
    viewCapture: createFakeViewCapture(),
    watch: Platform.OS === 'android' ? null : createFakeWatch(scenarios),
  } satisfies Omit<AppServices, 'generateId' | 'openSqlConnection'>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
