import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { BACKUP_CONTENT_TYPE, MAX_BACKUP_BYTES } from '@wakaba/contracts';
import { expect, it } from 'vitest';
import { buildUpload, signIn } from '../../testing/client';
import { setUpTestServer } from '../../testing/test-server';

const server = await setUpTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

function openUpload(token: string) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': BACKUP_CONTENT_TYPE };
  return request(`${serverUrl}/backups`, { method: 'POST', headers });
}

it.each([
  ['an empty body', Buffer.alloc(0)],
  ['uncompressed JSON', Buffer.from('{"formatVersion":1,"appVersion":"1","words":[]}')],
  ['a truncated gzip file', buildUpload().subarray(0, -4)],
  ['a wrong checksum', Buffer.concat([buildUpload().subarray(0, -8), Buffer.alloc(8, 1)])],
  ['bytes after the gzip file', Buffer.concat([buildUpload(), Buffer.alloc(8, 1)])],
  ['zeros after the gzip file', Buffer.concat([buildUpload(), Buffer.alloc(8)])],
  ['truncated JSON', gzipSync('{"formatVersion":1,"appVersion":"1","words":[{}')],
])('rejects %s and keeps no file', async (_description, body) => {
  const client = await signIn(server);

  const response = await client.uploadBackup(body);

  expect(response.json()).toMatchObject({ code: 'invalid_backup' });
  expect(await server.listBackupFiles()).toEqual([]);
});

it('answers 413 when a small body decompresses to more than the limit', async () => {
  const client = await signIn(server);

  const response = await client.uploadBackup(gzipSync(Buffer.alloc(MAX_BACKUP_BYTES + 1, ' ')));

  expect(response.statusCode).toBe(413);
});

it.each([
  ['invalid from its first byte', Buffer.alloc(20_000_000, 1)],
  ['padded with zeros', Buffer.concat([buildUpload(), Buffer.alloc(20_000_000)])],
])('lets the client finish sending a body that is %s', async (_description, body) => {
  const upload = openUpload((await signIn(server)).token).end(body);

  const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);

  expect(response.resume().statusCode).toBe(400);
});

it('stores a body that arrives in many chunks', async () => {
  const client = await signIn(server);
  const words = Array.from({ length: 5000 }, () => ({
    note: `单词${randomBytes(90).toString('hex')}`,
  }));
  const body = buildUpload({ words });

  const [response] = await once(openUpload(client.token).end(body), 'response');
  response.resume();

  const [backup] = await client.listBackups();
  const { rawPayload } = await client.sendRequest('GET', `/backups/${backup?.id}`);
  expect(rawPayload.equals(body)).toBe(true);
});

it('keeps nothing of an upload whose client disconnects', async () => {
  const client = await signIn(server);
  const upload = openUpload(client.token);
  upload.write(buildUpload().subarray(0, 20));
  await expect.poll(server.listBackupFiles).toHaveLength(1);

  await once(upload.destroy(), 'error');

  await expect.poll(server.listBackupFiles).toEqual([]);
  expect(await client.listBackups()).toEqual([]);
});
