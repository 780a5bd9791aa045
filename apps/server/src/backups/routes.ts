import { Readable } from 'node:stream';
import {
  BACKUP_CONTENT_TYPE,
  backupListResponseSchema,
  backupMetaSchema,
  backupParamsSchema,
  emptyResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  uploadBackupHeadersSchema,
  type BackupMeta,
} from '@wakaba/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getCredentials, requireAuthentication } from '../auth/authentication';
import { ERROR_RESPONSES } from '../http/api-error';
import type { RateLimiters } from '../http/rate-limits';
import { createBackup, deleteBackup, listBackups, openBackup, type Backup } from './backups';
import type { BackupStorage } from './files';

type Options = { storage: BackupStorage; limiters: RateLimiters };

const gzipStreamSchema = z.instanceof(Readable, { error: `Expected ${BACKUP_CONTENT_TYPE} data` });

function buildBackupMeta(backup: Backup): BackupMeta {
  const { id, userId, createdAt, wordCount, fileId, appVersion } = backup;
  return { id, userId, createdAt: createdAt.toISOString(), wordCount, fileId, appVersion };
}

export const backupRoutes: FastifyPluginAsyncZod<Options> = async (app, { storage, limiters }) => {
  requireAuthentication(app, storage.database);
  // The handler receives the request stream, so that no upload is buffered.
  app.addContentTypeParser(BACKUP_CONTENT_TYPE, (_request, stream, done) => done(null, stream));

  app.get(
    '/backups',
    { schema: { response: { 200: backupListResponseSchema, ...ERROR_RESPONSES } } },
    async (request) => {
      const backups = await listBackups(storage.database, getCredentials(request).userId);
      return backups.map(buildBackupMeta);
    },
  );

  app.post(
    '/backups',
    {
      schema: {
        headers: uploadBackupHeadersSchema,
        body: gzipStreamSchema,
        response: { 201: backupMetaSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { userId } = getCredentials(request);
      const idempotencyKey = request.headers[IDEMPOTENCY_KEY_HEADER] ?? null;
      await limiters.uploadsPerUser.consumePoint(userId);
      const backup = await createBackup(storage, { userId, idempotencyKey }, request.body);
      return reply.code(201).send(buildBackupMeta(backup));
    },
  );

  app.get(
    '/backups/:id',
    {
      schema: {
        params: backupParamsSchema,
        response: { 200: gzipStreamSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { userId } = getCredentials(request);
      const { stream, byteCount } = await openBackup(storage, { userId, id: request.params.id });
      return reply.type(BACKUP_CONTENT_TYPE).header('content-length', byteCount).send(stream);
    },
  );

  app.delete(
    '/backups/:id',
    {
      schema: {
        params: backupParamsSchema,
        response: { 204: emptyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { userId } = getCredentials(request);
      await deleteBackup(storage, { userId, id: request.params.id });
      return reply.code(204).send();
    },
  );
};
