import { describe, expect, it } from 'vitest';
import { signIn } from '../../testing/client';
import { advanceClock, setUpTestServer } from '../../testing/test-server';

const server = await setUpTestServer();

async function signInTwice() {
  const phone = await signIn(server);
  advanceClock(60);
  return { phone, tablet: await signIn(server) };
}

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const client = await signIn(server);

    await client.sendRequest('POST', '/auth/sign-out');

    expect((await client.sendRequest('GET', '/backups')).statusCode).toBe(401);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts an empty body labelled %s',
    async (contentType) => {
      const client = await signIn(server);
      const headers = { 'content-type': contentType, 'content-length': '0' };

      const response = await client.sendRequest('POST', '/auth/sign-out', { headers });

      expect(response.statusCode).toBe(204);
    },
  );

  it('keeps other devices signed in', async () => {
    const { phone, tablet } = await signInTwice();

    await phone.sendRequest('POST', '/auth/sign-out');

    expect((await tablet.sendRequest('GET', '/backups')).statusCode).toBe(200);
  });
});

describe('DELETE /account', () => {
  it('signs every device out', async () => {
    const { phone, tablet } = await signInTwice();

    await phone.sendRequest('DELETE', '/account');

    expect((await tablet.sendRequest('GET', '/backups')).statusCode).toBe(401);
  });

  it('deletes the backup files of that account only', async () => {
    const client = await signIn(server);
    const otherClient = await signIn(server, 'wang@example.com');
    await client.uploadBackup();
    const { fileId } = (await otherClient.uploadBackup()).json();

    await client.sendRequest('DELETE', '/account');

    expect(await server.listBackupFiles()).toEqual([`${fileId}.json.gz`]);
  });

  it('lets the address start a new, empty account', async () => {
    const client = await signIn(server);
    await client.uploadBackup();
    await client.sendRequest('DELETE', '/account');
    advanceClock(60);

    expect(await (await signIn(server)).listBackups()).toEqual([]);
  });
});
