import axios from 'axios';

import { createDictionaryClient } from './dictionary-client';

function createClient(responseBody) {
  const adapter = jest.fn(async (config) => ({ data: responseBody, status: 200, config }));
  return { client: createDictionaryClient(axios.create({ adapter })), adapter };
}

function buildOptions(overrides = {}) {
  return { locale: 'zh-Hans', signal: new AbortController().signal, ...overrides };
}

it.each([
  ['searchWords', 'A&B #100%+', '/dict/search', 'q'],
  ['listExamples', 'たべる|食べる', '/dict/examples', 'wordId'],
])('%s sends %s as one query parameter', async (methodName, text, expectedPath, parameterName) => {
  const { client, adapter } = createClient([]);

  await client[methodName](text, buildOptions());

  const url = new URL(axios.getUri(adapter.mock.lastCall[0]), 'http://localhost');
  expect([url.pathname, ...url.searchParams]).toEqual([expectedPath, [parameterName, text]]);
});

it('asks for the script of the interface', async () => {
  const { client, adapter } = createClient([]);

  await client.searchWords('雨', buildOptions({ locale: 'zh-Hant' }));

  expect(adapter.mock.lastCall[0].headers.get('Accept-Language')).toBe('zh-Hant');
});

it('rejects the sign-in page of a captive portal', async () => {
  const { client } = createClient('<html></html>');

  await expect(client.searchWords('雨', buildOptions())).rejects.toThrow('expected array');
});
