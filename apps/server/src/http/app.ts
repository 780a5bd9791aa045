import fastify, { type FastifyServerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ApiError, sendApiError } from './api-error';

/** The time in which a client must send a whole request, a backup included. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const MAX_JSON_BODY_BYTES = 4096;

export type App = ReturnType<typeof createApp>;

/** Returns a Fastify instance without routes; `registerApi` adds them. */
export function createApp(options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'> = {}) {
  const app = fastify({
    ...options,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // Fastify's own 503 during shutdown does not have the API's error format.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => {
      sendApiError(reply, new ApiError('invalid_request', error.message));
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  // Closing ends only the connections that are idle at that moment. One that was busy would
  // otherwise delay the shutdown until its keep-alive timeout.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
