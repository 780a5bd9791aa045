import axios, { type AxiosInstance } from 'axios';

import type { KeyValueStorage } from '../../platform/key-value-storage';

/** The key of the sign-in token in secure storage. */
export const TOKEN_KEY = 'token';

const REQUEST_TIMEOUT_MS = 30_000;

/** Sends the sign-in token, when there is one, with every request. */
export function createHttpClient(serverUrl: string, secureStorage: KeyValueStorage): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use(async (request) => {
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  return client;
}
