import { emptyResponseSchema } from '@wakaba/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { BackupStorage } from '../backups/files';
import { ERROR_RESPONSES } from '../http/api-error';
import { getCredentials, requireAuthentication } from './authentication';
import { revokeToken } from './tokens';
import { deleteUser } from './users';

const schema = { response: { 204: emptyResponseSchema, ...ERROR_RESPONSES } };

export const accountRoutes: FastifyPluginAsyncZod<{ storage: BackupStorage }> = async (
  app,
  { storage },
) => {
  requireAuthentication(app, storage.database);
  // axios labels even an empty POST body with a Content-Type, which Fastify's parsers would reject.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done(null));

  app.post('/auth/sign-out', { schema }, async (request, reply) => {
    await revokeToken(storage.database, getCredentials(request).token);
    return reply.code(204).send();
  });

  app.delete('/account', { schema }, async (request, reply) => {
    await deleteUser(storage, getCredentials(request).userId);
    return reply.code(204).send();
  });
};
