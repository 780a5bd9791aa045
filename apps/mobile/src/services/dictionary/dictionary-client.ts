import {
  examplesResponseSchema,
  searchResponseSchema,
  type ApiLocale,
  type DictionaryHit,
  type ExampleSentence,
} from '@wakaba/contracts';
import type { AxiosInstance } from 'axios';

/** Shorter than the HTTP client's default timeout, which allows for backup transfers. */
const LOOKUP_TIMEOUT_MS = 10_000;

interface LookupOptions {
  locale: ApiLocale;
  signal: AbortSignal;
}

/** The dictionary routes of the API. Classify a rejection with `getApiFailure`. */
export interface DictionaryClient {
  searchWords(query: string, options: LookupOptions): Promise<DictionaryHit[]>;
  listExamples(entryKey: string, options: LookupOptions): Promise<ExampleSentence[]>;
}

export function createDictionaryClient(httpClient: AxiosInstance): DictionaryClient {
  async function fetchJson(path: string, params: object, { locale, signal }: LookupOptions) {
    const { data } = await httpClient.get<unknown>(path, {
      params,
      signal,
      timeout: LOOKUP_TIMEOUT_MS,
      headers: { 'Accept-Language': locale },
    });
    return data;
  }

  return {
    async searchWords(query, options) {
      return searchResponseSchema.parse(await fetchJson('/dict/search', { q: query }, options));
    },
    async listExamples(entryKey, options) {
      const body = await fetchJson('/dict/examples', { wordId: entryKey }, options);
      return examplesResponseSchema.parse(body);
    },
  };
}
