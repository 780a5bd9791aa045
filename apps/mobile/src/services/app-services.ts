import type { AppConfig } from '../configs/app-config';
import type { Billing } from '../platform/billing';
import type { Clipboard } from '../platform/clipboard';
import type { Clock } from '../platform/clock';
import type { Connectivity } from '../platform/connectivity';
import type { Files } from '../platform/files';
import type { Haptics } from '../platform/haptics';
import type { KeyValueStorage } from '../platform/key-value-storage';
import type { Mail } from '../platform/mail';
import type { Notifications } from '../platform/notifications';
import type { PhotoLibrary } from '../platform/photo-library';
import type { Sharing } from '../platform/sharing';
import type { Speech } from '../platform/speech';
import type { SqlConnection } from '../platform/sql';
import type { System } from '../platform/system';
import type { TimePicker } from '../platform/time-picker';
import type { ViewCapture } from '../platform/view-capture';
import type { Watch } from '../platform/watch';
import type { BackupClient } from './backup/backup-client';
import type { DictionaryClient } from './dictionary/dictionary-client';

/** Everything outside the app's own code. An entry point hands it to `<App>`. */
export interface AppServices {
  config: AppConfig;
  clock: Clock;
  generateId: () => string;
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  dictionaryClient: DictionaryClient;
  backupClient: BackupClient;
  billing: Billing;
  clipboard: Clipboard;
  connectivity: Connectivity;
  files: Files;
  haptics: Haptics;
  mail: Mail;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  speech: Speech;
  system: System;
  timePicker: TimePicker;
  viewCapture: ViewCapture;
  /** Null on a platform without a watch app. */
  watch: Watch | null;
}
