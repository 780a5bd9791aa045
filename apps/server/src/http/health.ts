import { healthResponseSchema } from '@wakaba/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pingDatabase, type Database } from '../database/connection';
import { ERROR_RESPONSES } from './api-error';

export const healthRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (
  app,
  { database },
) => {
  app.get(
    '/health',
    { logLevel: 'warn', schema: { response: { 200: healthResponseSchema, ...ERROR_RESPONSES } } },
    async () => {
      await pingDatabase(database);
      return { status: 'ok' as const };
    },
  );
};
