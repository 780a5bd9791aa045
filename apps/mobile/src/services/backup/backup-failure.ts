import type { ApiErrorCode } from '@wakaba/contracts';
import { isAxiosError } from 'axios';

import { DocumentError, type DocumentFailure } from '../../models/backup/document-error';
import { getApiFailure } from '../api/api-error';

const REFUSAL_KINDS = {
  invalid_request: 'server',
  invalid_code: 'invalidCode',
  expired_code: 'expiredCode',
  invalid_backup: 'server',
  unauthorized: 'unauthorized',
  not_found: 'notFound',
  backup_limit_reached: 'limitReached',
  payload_too_large: 'tooLarge',
  rate_limited: 'rateLimited',
  internal_error: 'server',
  mail_unavailable: 'mailUnavailable',
  database_unavailable: 'server',
  storage_unavailable: 'server',
} as const satisfies Record<ApiErrorCode, string>;

interface BackupFailure {
  /** A translation key under `backup.errors`. */
  kind:
    | (typeof REFUSAL_KINDS)[ApiErrorCode]
    | DocumentFailure
    | 'unreachable'
    | 'timeout'
    | 'unexpected';
  retryAfterSeconds?: number;
}

const PERMANENT_KINDS: BackupFailure['kind'][] = ['corrupt', 'newerFormat', 'tooLarge', 'notFound'];

/** Classifies anything that sign-in, an upload or a restore throws. */
export function getBackupFailure(error: unknown): BackupFailure {
  if (error instanceof DocumentError) return { kind: error.failure };
  const failure = getApiFailure(error);
  // A response without the API's error body, such as a proxy's 502 page.
  if (failure.kind === 'unexpected' && isAxiosError(error)) return { kind: 'server' };
  if (failure.kind !== 'refused') return failure;
  return { kind: REFUSAL_KINDS[failure.code], retryAfterSeconds: failure.retryAfterSeconds };
}

export function isRetryable(error: unknown): boolean {
  return !PERMANENT_KINDS.includes(getBackupFailure(error).kind);
}

export function isCodeRejection(error: unknown): boolean {
  const { kind } = getBackupFailure(error);
  return kind === 'invalidCode' || kind === 'expiredCode';
}
