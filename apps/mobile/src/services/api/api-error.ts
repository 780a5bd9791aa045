import { apiErrorSchema, type ApiErrorCode } from '@wakaba/contracts';
import { AxiosError, isAxiosError } from 'axios';

export type ApiFailure =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'refused'; code: ApiErrorCode; retryAfterSeconds?: number }
  | { kind: 'unexpected' };

/** A failure that is already classified. */
export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
  }
}

/** Classifies anything that a call to the server throws. */
export function getApiFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.failure;
  if (!isAxiosError(error)) return { kind: 'unexpected' };
  if (error.code === AxiosError.ETIMEDOUT) return { kind: 'timeout' };
  if (!error.response) return { kind: 'unreachable' };

  const { data: body } = apiErrorSchema.safeParse(error.response.data);
  if (!body) return { kind: 'unexpected' };
  return { kind: 'refused', code: body.code, retryAfterSeconds: body.retryAfterSeconds };
}
