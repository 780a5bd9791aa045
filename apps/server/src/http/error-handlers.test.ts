import { rename } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { executeAdminStatement } from '../../../../dev/server/storage';
import { requestCode, signIn } from '../../testing/client';
import { setUpTestServer } from '../../testing/test-server';

const server = await setUpTestServer();
const { app, buildApp, databaseName, databaseUrl, backupDirectory } = server;

async function setDatabaseAvailable(isAvailable: boolean): Promise<void> {
  await executeAdminStatement(
    databaseUrl,
    `alter database ${databaseName} allow_connections ${isAvailable}`,
  );
  await executeAdminStatement(
    databaseUrl,
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [databaseName],
  );
}

it.each([
  ['/unknown', 404, 'not_found'],
  ['/backups/%E0%A4%A', 400, 'invalid_request'],
])('answers GET %s with %i in the error format', async (url, statusCode, code) => {
  const response = await app.inject(url);

  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

it.each([
  ['malformed', '{"email":', 'invalid_request'],
  ['oversized', JSON.stringify({ email: 'a'.repeat(5000) }), 'payload_too_large'],
])('rejects a JSON body that is %s', async (_description, body, code) => {
  const headers = { 'content-type': 'application/json' };

  const response = await app.inject({ method: 'POST', url: '/auth/request', headers, body });

  expect(response.json()).toMatchObject({ code });
});

it('keeps the cause of an unexpected error out of the response', async () => {
  const failingApp = await buildApp();
  failingApp.get('/failure', () => Promise.reject(new Error('internal detail')));

  const response = await failingApp.inject('/failure');

  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain('internal detail');
});

describe('while the backup directory is unavailable', () => {
  beforeEach(() => rename(backupDirectory, `${backupDirectory}-moved`));
  afterEach(() => rename(`${backupDirectory}-moved`, backupDirectory));

  it('answers an upload with 503', async () => {
    const response = await (await signIn(server)).uploadBackup();

    expect(response.statusCode).toBe(503);
    expect(response.json()).toMatchObject({ code: 'storage_unavailable' });
  });

  it('does not list the failed upload', async () => {
    const client = await signIn(server);

    await client.uploadBackup();

    expect(await client.listBackups()).toEqual([]);
  });
});

describe('while the database is unavailable', () => {
  beforeEach(() => setDatabaseAvailable(false));
  afterEach(() => setDatabaseAvailable(true));

  it.each(['/health', '/dict/search?q=a', '/backups'])('answers GET %s with 503', async (url) => {
    const response = await app.inject({ url, headers: { authorization: 'Bearer token' } });

    expect(response.statusCode).toBe(503);
    expect(response.json()).toMatchObject({ code: 'database_unavailable' });
  });

  it('answers a code request with 503', async () => {
    expect((await requestCode(app)).statusCode).toBe(503);
  });

  it('recovers without a restart', async () => {
    await app.inject('/health');

    await setDatabaseAvailable(true);

    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });
});
