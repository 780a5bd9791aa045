import { MAX_BACKUP_COUNT, type ApiErrorCode, type ApiLocale } from '@wakaba/contracts';
import type { Backup } from '@wakaba/mobile/src/models/backup/backup';
import type { Clock } from '@wakaba/mobile/src/platform/clock';
import { ApiError, type ApiFailure } from '@wakaba/mobile/src/services/api/api-error';
import type {
  BackupClient,
  TransferOptions,
} from '@wakaba/mobile/src/services/backup/backup-client';
import { decompressText } from '@wakaba/mobile/src/services/backup/gzip';

import { listSampleBackups, type StoredBackup } from '../library/sample-backups';
import type { Scenarios } from '../scenarios';
import { TEST_LOGIN } from './test-login';

/** Shorter than the real timeout, and long enough to inspect the progress panel. */
const TRANSFER_TIMEOUT_MS = 3000;

interface FakeBackupClient extends BackupClient {
  /** Newest first. */
  backups: StoredBackup[];
  codeRequests: { email: string; locale: ApiLocale }[];
  /** While this is set, every call fails with it. */
  failure: ApiFailure | null;
}

function createRefusal(code: ApiErrorCode): ApiError {
  return new ApiError({ kind: 'refused', code });
}

function stallTransfer({ signal, onProgress }: TransferOptions): Promise<never> {
  onProgress(0.4);
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError({ kind: 'timeout' })), TRANSFER_TIMEOUT_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The transfer was aborted through signal'));
    });
  });
}

function countSampleBackups(scenarios: Scenarios): number {
  if (scenarios.has('backupLimitReached')) return MAX_BACKUP_COUNT;
  return scenarios.has('sampleLibrary') ? 3 : 0;
}

function toBackup({ id, createdAt, wordCount }: StoredBackup): Backup {
  return { id, createdAt, wordCount };
}

/** One account in memory. `backupUnauthorized` and `backupTimeout` affect uploads and downloads. */
export function createFakeBackupClient(scenarios: Scenarios, clock: Clock): FakeBackupClient {
  async function simulateRequest(): Promise<void> {
    if (client.failure) throw new ApiError(client.failure);
  }

  async function simulateTransfer(options: TransferOptions): Promise<void> {
    await simulateRequest();
    if (scenarios.has('backupUnauthorized')) throw createRefusal('unauthorized');
    if (scenarios.has('backupTimeout')) await stallTransfer(options);
    options.onProgress(1);
  }

  function getBackup(backupId: string): StoredBackup {
    const backup = client.backups.find(({ id }) => id === backupId);
    if (!backup) throw createRefusal('not_found');
    return backup;
  }

  const client: FakeBackupClient = {
    backups: listSampleBackups(countSampleBackups(scenarios), clock.getTime()),
    codeRequests: [],
    failure: scenarios.has('offline') ? { kind: 'unreachable' } : null,
    async requestCode(email, locale) {
      await simulateRequest();
      client.codeRequests.push({ email, locale });
    },
    async verifyCode({ code }) {
      await simulateRequest();
      if (code !== TEST_LOGIN.code) throw createRefusal('invalid_code');
      return TEST_LOGIN.token;
    },
    signOut: simulateRequest,
    async deleteAccount() {
      await simulateRequest();
      client.backups = [];
    },
    async listBackups() {
      await simulateRequest();
      return client.backups.map(toBackup);
    },
    async uploadBackup({ file, idempotencyKey: id }, options) {
      await simulateTransfer(options);
      if (!client.backups.some((backup) => backup.id === id)) {
        if (client.backups.length >= MAX_BACKUP_COUNT) throw createRefusal('backup_limit_reached');
        const { words }: { words: unknown[] } = JSON.parse(await decompressText(file));
        const createdAt = clock.getTime();
        client.backups.unshift({
          id,
          createdAt,
          wordCount: words.length,
          readFile: async () => file,
        });
      }
      return toBackup(getBackup(id));
    },
    async downloadBackup(id, options) {
      await simulateTransfer(options);
      return getBackup(id).readFile();
    },
    async deleteBackup(id) {
      await simulateRequest();
      client.backups.splice(client.backups.indexOf(getBackup(id)), 1);
    },
  };
  return client;
}
