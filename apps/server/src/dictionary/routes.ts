import {
  examplesQuerySchema,
  examplesResponseSchema,
  parseEntryKey,
  searchQuerySchema,
  searchResponseSchema,
  type ApiLocale,
} from '@wakaba/contracts';
import { convertToTraditional } from '@wakaba/data';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/connection';
import { ApiError, ERROR_RESPONSES } from '../http/api-error';
import { buildAddressKey } from '../http/client-address';
import { getRequestLocale } from '../http/locale';
import type { RateLimiters } from '../http/rate-limits';
import { listExamples } from './examples';
import { searchEntries } from './search';

type Options = { database: Database; limiters: RateLimiters };

function localizeChinese(simplifiedText: string, locale: ApiLocale): string {
  return locale === 'zh-Hant' ? convertToTraditional(simplifiedText) : simplifiedText;
}

export const dictionaryRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { database, limiters },
) => {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('vary', 'Accept-Language');
    await limiters.dictionaryRequestsPerIp.consumePoint(buildAddressKey(request.ip));
  });

  app.get(
    '/dict/search',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: searchResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const locale = getRequestLocale(request);
      const hits = await searchEntries(database, request.query.q);
      return hits.map((hit) => ({ ...hit, meaning: localizeChinese(hit.meaning, locale) }));
    },
  );

  app.get(
    '/dict/examples',
    {
      schema: {
        querystring: examplesQuerySchema,
        response: { 200: examplesResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const entryKey = request.query.wordId;
      const spelling = parseEntryKey(entryKey);
      if (!spelling) {
        throw new ApiError('invalid_request', `wordId must be kana|kanji, received ${entryKey}`);
      }
      const locale = getRequestLocale(request);
      const examples = await listExamples(database, spelling);
      return examples.map(({ ja, zh }) => ({ ja, zh: localizeChinese(zh, locale) }));
    },
  );
};
