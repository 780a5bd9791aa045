import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  'invalid_request',
  // The sign-in code is wrong, and the current one can be tried again.
  'invalid_code',
  // The address has no usable sign-in code: it timed out, was used, or has no attempts left.
  'expired_code',
  // The upload is not one complete, gzipped backup document.
  'invalid_backup',
  'unauthorized',
  'not_found',
  'backup_limit_reached',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'mail_unavailable',
  'database_unavailable',
  // The server cannot read or write its backup files.
  'storage_unavailable',
]);

/** The body of every response with a status of 400 or above. */
export const apiErrorSchema = z.object({
  code: apiErrorCodeSchema,
  /** Technical English for programmers. The app shows its own text for `code`. */
  message: z.string(),
  /** Present with `rate_limited`, and equal to the `Retry-After` header. */
  retryAfterSeconds: z.int().positive().optional(),
});

export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
