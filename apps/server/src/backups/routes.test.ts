import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildUpload, createClient, signIn } from '../../testing/client';
import { countStatusCodes, runInParallel, setUpTestServer } from '../../testing/test-server';

const server = await setUpTestServer();
const RETRY_HEADERS = { 'idempotency-key': randomUUID() };

describe('POST /backups', () => {
  it('takes the word count and the app version from the document', async () => {
    const client = await signIn(server);

    const response = await client.uploadBackup(
      buildUpload({ appVersion: '1.2.3', words: [{}, {}] }),
    );

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ wordCount: 2, appVersion: '1.2.3' });
  });

  it('rejects a body that is not labelled as gzip', async () => {
    const client = await signIn(server);

    const response = await client.uploadBackup('{}', { 'content-type': 'application/json' });

    expect(response.json()).toMatchObject({ code: 'invalid_request' });
  });

  it('keeps exactly ten of twenty parallel uploads to two servers', async () => {
    const client = await signIn(server);
    const secondClient = createClient(await server.buildApp(), client.token);

    const responses = await runInParallel(20, (index) =>
      (index % 2 ? client : secondClient).uploadBackup(),
    );

    expect(countStatusCodes(responses)).toEqual({ 201: 10, 409: 10 });
    expect(await client.listBackups()).toHaveLength(10);
    expect(await server.listBackupFiles()).toHaveLength(10);
  });

  it('accepts an upload after one of ten backups is deleted', async () => {
    const client = await signIn(server);
    const { id } = (await client.uploadBackup()).json();
    await runInParallel(9, () => client.uploadBackup());

    await client.sendRequest('DELETE', `/backups/${id}`);

    expect((await client.uploadBackup()).statusCode).toBe(201);
  });

  it('stores parallel retries of one upload once', async () => {
    const client = await signIn(server);

    const responses = await runInParallel(5, () =>
      client.uploadBackup(buildUpload(), RETRY_HEADERS),
    );

    expect(countStatusCodes(responses)).toEqual({ 201: 5 });
    expect(await server.listBackupFiles()).toHaveLength(1);
  });

  it('answers a retry of the tenth upload with its backup', async () => {
    const client = await signIn(server);
    await runInParallel(9, () => client.uploadBackup());
    const original = await client.uploadBackup(buildUpload(), RETRY_HEADERS);

    const retry = await client.uploadBackup(buildUpload(), RETRY_HEADERS);

    expect(retry.json()).toEqual(original.json());
  });

  it('scopes an idempotency key to its user', async () => {
    await (await signIn(server)).uploadBackup(buildUpload(), RETRY_HEADERS);
    const otherClient = await signIn(server, 'wang@example.com');

    await otherClient.uploadBackup(buildUpload(), RETRY_HEADERS);

    expect(await otherClient.listBackups()).toHaveLength(1);
  });
});

describe('GET /backups', () => {
  it('lists the newest backup first', async () => {
    const client = await signIn(server);
    const older = await client.uploadBackup();
    const newer = await client.uploadBackup();

    expect(await client.listBackups()).toEqual([newer.json(), older.json()]);
  });

  it("omits other users' backups", async () => {
    await (await signIn(server)).uploadBackup();

    expect(await (await signIn(server, 'wang@example.com')).listBackups()).toEqual([]);
  });
});

describe('/backups/:id', () => {
  it('downloads the uploaded bytes', async () => {
    const client = await signIn(server);
    const upload = buildUpload();
    const { id } = (await client.uploadBackup(upload)).json();

    const response = await client.sendRequest('GET', `/backups/${id}`);

    expect(response.rawPayload).toEqual(upload);
    expect(response.headers['content-length']).toBe(String(upload.length));
  });

  it('deletes the row and the file', async () => {
    const client = await signIn(server);
    const { id } = (await client.uploadBackup()).json();

    await client.sendRequest('DELETE', `/backups/${id}`);

    expect(await client.listBackups()).toEqual([]);
    expect(await server.listBackupFiles()).toEqual([]);
  });

  it.each(['GET', 'DELETE'] as const)(
    "answers %s of another user's id with 404",
    async (method) => {
      const { id } = (await (await signIn(server)).uploadBackup()).json();
      const otherClient = await signIn(server, 'wang@example.com');

      expect((await otherClient.sendRequest(method, `/backups/${id}`)).statusCode).toBe(404);
    },
  );

  it('rejects an id that is not a UUID', async () => {
    const client = await signIn(server);

    expect((await client.sendRequest('GET', '/backups/latest')).statusCode).toBe(400);
  });
});
