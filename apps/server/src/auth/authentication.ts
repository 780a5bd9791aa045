import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { findTokenUserId } from './tokens';

type Credentials = { userId: string; token: string };

const DECORATOR_NAME = 'credentials';

/** Makes every route of the plugin `app` answer 401, before it reads a body, without a valid token. */
export function requireAuthentication(app: FastifyInstance, database: Database): void {
  app.decorateRequest(DECORATOR_NAME, null);
  app.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token && (await findTokenUserId(database, token));
    if (!userId) throw new ApiError('unauthorized', 'Authorization must be a valid bearer token');
    request.setDecorator<Credentials>(DECORATOR_NAME, { userId, token });
    reply.header('cache-control', 'no-store');
  });
}

/** Throws in a route that `requireAuthentication` does not cover. */
export function getCredentials(request: FastifyRequest): Credentials {
  return request.getDecorator<Credentials>(DECORATOR_NAME);
}
