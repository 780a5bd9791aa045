import type { FastifyError } from 'fastify';
import { isDatabaseReachable, type Database } from '../database/connection';
import { ApiError, sendApiError } from './api-error';
import type { App } from './app';

/** The backup files are the only ones that a request reads or writes. */
const FILE_SYSTEM_ERROR_CODES = ['EACCES', 'EPERM', 'EROFS', 'ENOSPC', 'EDQUOT', 'ENOENT', 'EIO'];

async function convertToApiError(error: FastifyError, database: Database): Promise<ApiError> {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  // pg reports a lost connection in many forms, some without a code, so a probe decides.
  if (!(await isDatabaseReachable(database))) {
    return new ApiError('database_unavailable', 'The server cannot reach its database');
  }
  return FILE_SYSTEM_ERROR_CODES.includes(error.code)
    ? new ApiError('storage_unavailable', `The server cannot use BACKUP_DIRECTORY: ${error.code}`)
    : new ApiError('internal_error', 'The request failed; the server log has the cause');
}

export function registerErrorHandlers(app: App, database: Database): void {
  app.setNotFoundHandler(({ method, url }, reply) => {
    sendApiError(reply, new ApiError('not_found', `No route matches ${method} ${url}`));
  });

  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    sendApiError(reply, await convertToApiError(error, database));
    if (reply.statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    return reply;
  });
}
