import { gzipSync } from 'node:zlib';
import { BACKUP_CONTENT_TYPE, type BackupMeta, type VerifyCodeResponse } from '@wakaba/contracts';
import type { InjectOptions } from 'fastify';
import type { App } from '../src';
import type { TestServer } from './test-server';

export const EMAIL = 'li@example.com';

export function requestCode(app: App, email = EMAIL, options: InjectOptions = {}) {
  return app.inject({ method: 'POST', url: '/auth/request', body: { email }, ...options });
}

export function verifyCode(app: App, code: string, email = EMAIL) {
  return app.inject({ method: 'POST', url: '/auth/verify', body: { email, code } });
}

/** Requests a sign-in code and reads it from the mail. */
export async function receiveCode(server: TestServer, email = EMAIL): Promise<string> {
  const response = await requestCode(server.app, email);
  const mail = server.onMail.mock.lastCall?.[0];
  if (response.statusCode !== 204 || !mail)
    throw new Error(`No mail to ${email}: ${response.body}`);
  return mail.code;
}

export function buildUpload(overrides: object = {}): Buffer {
  const document = { formatVersion: 1, appVersion: '1.0.0', words: [{ kana: 'たべる' }] };
  return gzipSync(JSON.stringify({ ...document, ...overrides }));
}

export function createClient(app: App, token: string) {
  const sendRequest = (method: 'GET' | 'POST' | 'DELETE', url: string, options?: InjectOptions) =>
    app.inject({
      method,
      url,
      ...options,
      headers: { authorization: `Bearer ${token}`, ...options?.headers },
    });

  return {
    token,
    sendRequest,
    listBackups: async () => (await sendRequest('GET', '/backups')).json<BackupMeta[]>(),
    uploadBackup: (body: InjectOptions['body'] = buildUpload(), headers = {}) =>
      sendRequest('POST', '/backups', {
        body,
        headers: { 'content-type': BACKUP_CONTENT_TYPE, ...headers },
      }),
  };
}

export async function signIn(server: TestServer, email = EMAIL) {
  const response = await verifyCode(server.app, await receiveCode(server, email), email);
  return createClient(server.app, response.json<VerifyCodeResponse>().token);
}
