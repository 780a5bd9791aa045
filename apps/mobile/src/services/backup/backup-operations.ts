import type { BackupDocument } from '@wakaba/contracts';

import type { Backup, BackupProgress } from '../../models/backup/backup';
import type { Library } from '../library';
import type { BackupClient } from './backup-client';
import { getBackupFailure } from './backup-failure';
import { compressText, decompressText } from './gzip';
import { parseDocument } from './parse-document';
import { serializeLibrary } from './serialize-library';

export interface OperationContext {
  client: BackupClient;
  appVersion: string;
  /** Aborts the network transfer. */
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

export async function uploadLibrary(
  { client, appVersion, signal, onProgress }: OperationContext,
  library: Library,
  idempotencyKey: string,
): Promise<Backup> {
  onProgress({ phase: 'compressing', ratio: 0 });
  const file = await compressText(await serializeLibrary(library, appVersion), (ratio) =>
    onProgress({ phase: 'compressing', ratio }),
  );
  onProgress({ phase: 'uploading', ratio: 0 });
  return client.uploadBackup(
    { file, idempotencyKey },
    { signal, onProgress: (ratio) => onProgress({ phase: 'uploading', ratio }) },
  );
}

/** Throws a `DocumentError` unless this release can restore the backup. */
export async function downloadDocument(
  { client, signal, onProgress }: OperationContext,
  backupId: string,
): Promise<BackupDocument> {
  onProgress({ phase: 'downloading', ratio: 0 });
  const file = await client.downloadBackup(backupId, {
    signal,
    onProgress: (ratio) => onProgress({ phase: 'downloading', ratio }),
  });
  const backup = await parseDocument(
    await decompressText(file, (ratio) => onProgress({ phase: 'validating', ratio })),
  );
  // Cancel can be pressed between the last byte and the next render.
  if (signal.aborted) throw new Error(`The download of backupId ${backupId} was aborted`);
  return backup;
}

/** A 404 counts as success: another device, or an attempt that timed out, deleted the backup. */
export async function deleteBackup({ client }: OperationContext, backupId: string): Promise<void> {
  try {
    await client.deleteBackup(backupId);
  } catch (error) {
    if (getBackupFailure(error).kind !== 'notFound') throw error;
  }
}
