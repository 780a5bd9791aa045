import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createClient, signIn } from '../../testing/client';
import { advanceClock, setUpTestServer } from '../../testing/test-server';

const server = await setUpTestServer();

it.each([
  ['GET', '/backups'],
  ['POST', '/backups'],
  ['GET', '/backups/:id'],
  ['DELETE', '/backups/:id'],
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
] as const)('answers %s %s with 401 without a token', async (method, path) => {
  const response = await server.app.inject({ method, url: path.replace(':id', randomUUID()) });

  expect(response.statusCode).toBe(401);
});

it('rejects an unknown token', async () => {
  const response = await createClient(server.app, 'unknown').sendRequest('GET', '/backups');

  expect(response.json()).toMatchObject({ code: 'unauthorized' });
});

it('rejects a token after a year', async () => {
  const client = await signIn(server);
  advanceClock(365 * 24 * 3600);

  expect((await client.sendRequest('GET', '/backups')).statusCode).toBe(401);
});

it('ignores an invalid token on the dictionary routes', async () => {
  const response = await createClient(server.app, 'unknown').sendRequest('GET', '/dict/search?q=a');

  expect(response.statusCode).toBe(200);
});
