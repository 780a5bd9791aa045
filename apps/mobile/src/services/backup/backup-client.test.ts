import { AxiosError, AxiosHeaders } from 'axios';
import { createFakeKeyValueStorage } from '@wakaba/dev/fakes/key-value-storage';

import { createHttpClient } from '../api/http-client';
import { saveAccount } from './account-storage';
import { createBackupClient } from './backup-client';
import { getBackupFailure } from './backup-failure';

const TRANSFER_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };

/** A client whose axios adapter answers every request with `response`, without a network. */
async function createClient({
  status,
  data = '',
  contentType = 'application/json; charset=utf-8',
}) {
  const secureStorage = createFakeKeyValueStorage();
  await saveAccount(secureStorage, { email: 'li@example.com', token: 'stored-token' });
  const httpClient = createHttpClient('https://api.wakaba.test', secureStorage);
  const requests = [];
  httpClient.defaults.adapter = async (config) => {
    requests.push(config);
    const headers = new AxiosHeaders({ 'content-type': contentType });
    const response = { status, data, headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
    return response;
  };
  return { client: createBackupClient(httpClient), requests };
}

it('requests the sign-in mail in the interface language', async () => {
  const { client, requests } = await createClient({ status: 204 });

  await client.requestCode('li@example.com', 'zh-Hant');

  expect(requests[0].headers.get('accept-language')).toBe('zh-Hant');
});

it('sends an upload with the token, the gzip content type and the idempotency key', async () => {
  const { client, requests } = await createClient({ status: 500 });

  const upload = { file: new ArrayBuffer(8), idempotencyKey: 'key-1' };
  await Promise.allSettled([client.uploadBackup(upload, TRANSFER_OPTIONS)]);

  expect(requests[0].headers.toJSON()).toMatchObject({
    Authorization: 'Bearer stored-token',
    'Content-Type': 'application/gzip',
    'idempotency-key': 'key-1',
  });
});

it.each([
  ['unauthorized', { status: 401, body: '{"code":"unauthorized","message":""}' }],
  ['notFound', { status: 404, body: '{"code":"not_found","message":""}' }],
  ['server', { status: 502, body: '<h1>Bad Gateway</h1>', contentType: 'text/html' }],
])(
  'reads the failure %s from the bytes of a refused download',
  async (kind, { body, ...response }) => {
    const { client } = await createClient({
      ...response,
      data: new TextEncoder().encode(body).buffer,
    });

    const failure = await client.downloadBackup('id', TRANSFER_OPTIONS).catch(getBackupFailure);

    expect(failure).toEqual({ kind });
  },
);
