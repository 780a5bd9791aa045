import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { startDevServer, startTemporaryServer } from './dev-server';
import { startMailServer } from './mail-server';

const onMail = vi.fn();
const server = await startTemporaryServer({ onMail, builtInEntries: [] });

afterAll(() => server.close());
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function findClosedPort(): Promise<string> {
  const mailServer = await startMailServer(vi.fn());
  await mailServer.close();
  return new URL(mailServer.url).port;
}

it('passes a sign-in mail to onMail', async () => {
  await fetch(`${server.url}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'li@example.com' }),
  });

  expect(onMail.mock.lastCall).toMatchObject([{ to: 'li@example.com' }]);
});

it('lets the browser preview send an authorized DELETE', async () => {
  const { headers } = await fetch(`${server.url}/account`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(headers.get('access-control-allow-methods')).toContain('DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});

it('lets the browser preview read an error response', async () => {
  const { headers } = await fetch(`${server.url}/backups`);

  expect(headers.get('access-control-allow-origin')).toBe('*');
});

it('prints one line naming DATABASE_URL when PostgreSQL is unreachable', async () => {
  vi.stubEnv('DATABASE_URL', `postgres://127.0.0.1:${await findClosedPort()}/wakaba_dev`);
  const warn = vi.spyOn(console, 'warn').mockReturnValue();

  expect(await startDevServer()).toBeNull();
  expect(warn.mock.calls).toEqual([[expect.stringContaining('DATABASE_URL')]]);
});
