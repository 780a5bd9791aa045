import { utf8toString } from '@exodus/bytes/utf8.js';
import {
  BACKUP_CONTENT_TYPE,
  backupListResponseSchema,
  backupMetaSchema,
  IDEMPOTENCY_KEY_HEADER,
  verifyCodeResponseSchema,
  type ApiLocale,
  type BackupMeta,
  type VerifyCodeBody,
} from '@wakaba/contracts';
import type { AxiosInstance, AxiosResponseHeaders } from 'axios';

import type { Backup, ProgressListener } from '../../models/backup/backup';

interface BackupUpload {
  /** The gzipped backup document. */
  file: ArrayBuffer;
  /** The same for every attempt at one backup, so that a retry takes no second slot. */
  idempotencyKey: string;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** The account and backup routes of the API. Classify a rejection with `getBackupFailure`. */
export interface BackupClient {
  requestCode(email: string, locale: ApiLocale): Promise<void>;
  /** Resolves to the token. */
  verifyCode(body: VerifyCodeBody): Promise<string>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Newest first. */
  listBackups(signal: AbortSignal): Promise<Backup[]>;
  uploadBackup(upload: BackupUpload, options: TransferOptions): Promise<Backup>;
  downloadBackup(id: string, options: TransferOptions): Promise<ArrayBuffer>;
  deleteBackup(id: string): Promise<void>;
}

function toBackup({ id, createdAt, wordCount }: BackupMeta): Backup {
  return { id, createdAt: Date.parse(createdAt), wordCount };
}

/** With `responseType: 'arraybuffer'` the JSON body of an error also arrives as bytes. */
function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = headers.hasContentType('application/json');
  return isJson ? JSON.parse(utf8toString(new Uint8Array(body))) : body;
}

export function createBackupClient(httpClient: AxiosInstance): BackupClient {
  return {
    async requestCode(email, locale) {
      await httpClient.post('/auth/request', { email }, { headers: { 'Accept-Language': locale } });
    },
    async verifyCode(body) {
      const { data } = await httpClient.post('/auth/verify', body);
      return verifyCodeResponseSchema.parse(data).token;
    },
    async signOut() {
      await httpClient.post('/auth/sign-out');
    },
    async deleteAccount() {
      await httpClient.delete('/account');
    },
    async listBackups(signal) {
      const { data } = await httpClient.get('/backups', { signal });
      return backupListResponseSchema.parse(data).map(toBackup);
    },
    async uploadBackup({ file, idempotencyKey }, { signal, onProgress }) {
      const { data } = await httpClient.post('/backups', file, {
        headers: { 'Content-Type': BACKUP_CONTENT_TYPE, [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return toBackup(backupMetaSchema.parse(data));
    },
    async downloadBackup(id, { signal, onProgress }) {
      const { data } = await httpClient.get<ArrayBuffer>(`/backups/${id}`, {
        responseType: 'arraybuffer',
        transformResponse: decodeErrorBody,
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return data;
    },
    async deleteBackup(id) {
      await httpClient.delete(`/backups/${id}`);
    },
  };
}
