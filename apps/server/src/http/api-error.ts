import { apiErrorSchema, type ApiErrorBody, type ApiErrorCode } from '@wakaba/contracts';
import type { FastifyReply } from 'fastify';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  invalid_backup: 400,
  unauthorized: 401,
  not_found: 404,
  backup_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 502,
  database_unavailable: 503,
  storage_unavailable: 503,
};

/** Spread into the `response` schemas of every route. */
export const ERROR_RESPONSES = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

/** A failure whose `code` and `message` are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function sendApiError(reply: FastifyReply, error: ApiError): void {
  const { code, message, retryAfterSeconds } = error;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(STATUS_CODES[code]).send({ code, message, retryAfterSeconds } satisfies ApiErrorBody);
}
