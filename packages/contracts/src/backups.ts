import { z } from 'zod';
import { MAX_APP_VERSION_LENGTH } from './limits';

/**
 * The body of `POST /backups` and of the response to `GET /backups/:id` is the gzipped UTF-8 JSON
 * document. Neither has a `Content-Encoding`, so XMLHttpRequest reports progress in both directions.
 */
export const BACKUP_CONTENT_TYPE = 'application/gzip';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** `POST /backups`. A repeated key returns the backup that it first created. */
export const uploadBackupHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z.string().min(1).max(100).optional(),
});

/** The top-level scalars that the server requires of a backup document, beside a `words` array. */
export const backupVersionsSchema = z.object({
  formatVersion: z.int().positive(),
  appVersion: z
    .string()
    .max(MAX_APP_VERSION_LENGTH)
    .regex(/^[ -~]+$/, 'Expected printable ASCII characters'),
});

/** The 201 response of `POST /backups`. */
export const backupMetaSchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: z.iso.datetime(),
  wordCount: z.int().nonnegative(),
  fileId: z.string(),
  appVersion: z.string(),
});

/** `GET /backups`, newest first. */
export const backupListResponseSchema = z.array(backupMetaSchema);

/** `GET /backups/:id` and `DELETE /backups/:id`. */
export const backupParamsSchema = z.object({ id: z.guid() });

export type BackupMeta = z.infer<typeof backupMetaSchema>;
