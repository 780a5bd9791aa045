import {
  emptyResponseSchema,
  requestCodeBodySchema,
  verifyCodeBodySchema,
  verifyCodeResponseSchema,
} from '@wakaba/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/connection';
import { ERROR_RESPONSES } from '../http/api-error';
import { buildAddressKey } from '../http/client-address';
import { getRequestLocale } from '../http/locale';
import type { RateLimiters } from '../http/rate-limits';
import { consumeCode, generateCode, saveCode } from './codes';
import type { Mailer } from './mail';
import { issueToken } from './tokens';
import { upsertUser } from './users';

type Options = { database: Database; limiters: RateLimiters; mailer: Mailer };

/** `users` is read only after a correct code, so no response depends on whether an account exists. */
export const signInRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { database, limiters, mailer },
) => {
  app.post(
    '/auth/request',
    {
      schema: {
        body: requestCodeBodySchema,
        response: { 204: emptyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await limiters.codeRequestsPerIp.consumePoint(buildAddressKey(request.ip));
      await limiters.codeResendPerEmail.consumePoint(email);
      await limiters.codeRequestsPerEmail.consumePoint(email);

      const code = generateCode();
      try {
        await mailer.sendSignInCode(email, code, getRequestLocale(request));
      } catch (error) {
        // No mail was sent, so the user can retry at once and the previous code stays valid.
        await limiters.codeResendPerEmail.resetPoints(email);
        await limiters.codeRequestsPerEmail.refundPoint(email);
        throw error;
      }
      await saveCode(database, email, code);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        body: verifyCodeBodySchema,
        response: { 200: verifyCodeResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      await limiters.codeAttemptsPerIp.consumePoint(buildAddressKey(request.ip));
      await consumeCode(database, email, code);
      return { token: await issueToken(database, await upsertUser(database, email)) };
    },
  );
};
