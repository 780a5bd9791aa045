import { describe, expect, it } from 'vitest';
import { EMAIL, receiveCode, requestCode, signIn, verifyCode } from '../../testing/client';
import {
  advanceClock,
  countStatusCodes,
  runInParallel,
  setUpTestServer,
} from '../../testing/test-server';

const server = await setUpTestServer();
const { app, database, onMail } = server;

function buildWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function rejectNextMail(): void {
  onMail.mockImplementationOnce(({ code }) => {
    throw new Error(`Rejected as spam: ${code}`);
  });
}

describe('POST /auth/request', () => {
  it('mails a six-digit code to the trimmed, lower-cased address', async () => {
    await requestCode(app, ' Li@Example.COM ');

    expect(onMail.mock.lastCall).toMatchObject([
      { to: EMAIL, code: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  it.each([
    ['zh-Hans', '登录验证码'],
    ['zh-Hant', '登入驗證碼'],
  ])('writes the mail in %s', async (locale, expected) => {
    await requestCode(app, EMAIL, { headers: { 'accept-language': locale } });

    expect(onMail.mock.lastCall?.[0].text).toContain(expected);
  });

  it('rejects an invalid address', async () => {
    expect((await requestCode(app, 'li')).json()).toMatchObject({ code: 'invalid_request' });
  });

  it('answers alike for an existing and an unknown account', async () => {
    await signIn(server);
    advanceClock(60);

    const { statusCode, body } = await requestCode(app, EMAIL);

    expect(await requestCode(app, 'unknown@example.com')).toMatchObject({ statusCode, body });
  });

  it('reports a failed send', async () => {
    rejectNextMail();

    const response = await requestCode(app);

    expect(response.statusCode).toBe(502);
    expect(response.json()).toMatchObject({ code: 'mail_unavailable' });
  });

  it('allows an immediate retry after a failed send', async () => {
    rejectNextMail();
    await requestCode(app);

    expect((await requestCode(app)).statusCode).toBe(204);
  });

  it('logs the reason for a failed send without the code', async () => {
    rejectNextMail();

    await requestCode(app);

    expect(server.logLines.join()).toContain('Rejected as spam: [code]');
  });
});

describe('POST /auth/verify', () => {
  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i seconds old with %i', async (ageSeconds, statusCode) => {
    const code = await receiveCode(server);
    advanceClock(ageSeconds);

    expect((await verifyCode(app, code)).statusCode).toBe(statusCode);
  });

  it('accepts a code once, also in parallel', async () => {
    const code = await receiveCode(server);

    const responses = await runInParallel(4, () => verifyCode(app, code));

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 400: 3 });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, statusCode) => {
    const code = await receiveCode(server);
    await runInParallel(wrongCount, () => verifyCode(app, buildWrongCode(code)));

    expect((await verifyCode(app, code)).statusCode).toBe(statusCode);
  });

  it('compares only five of twenty parallel attempts', async () => {
    const code = await receiveCode(server);

    const responses = await runInParallel(20, () => verifyCode(app, buildWrongCode(code)));

    expect(responses.filter(({ body }) => body.includes('invalid_code'))).toHaveLength(5);
  });

  it('gives a new code five new attempts', async () => {
    const firstCode = await receiveCode(server);
    await runInParallel(5, () => verifyCode(app, buildWrongCode(firstCode)));
    advanceClock(60);

    expect((await verifyCode(app, await receiveCode(server))).statusCode).toBe(200);
  });

  it('rejects the code of another address', async () => {
    const code = await receiveCode(server);

    const response = await verifyCode(app, code, 'wang@example.com');

    expect(response.json()).toMatchObject({ code: 'expired_code' });
  });

  it('signs one address in to the same account again', async () => {
    await (await signIn(server)).uploadBackup();
    advanceClock(60);

    const client = await signIn(server, EMAIL.toUpperCase());

    expect(await client.listBackups()).toHaveLength(1);
  });
});

describe('secrets', () => {
  it('stores no code in plain text', async () => {
    const code = await receiveCode(server);

    const row = await database.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();

    expect(Object.values(row).join()).not.toContain(code);
  });

  it('stores no token in plain text', async () => {
    const { token } = await signIn(server);

    const row = await database.selectFrom('tokens').selectAll().executeTakeFirstOrThrow();

    expect(Object.values(row).join()).not.toContain(token);
  });

  it('logs neither the code nor the token', async () => {
    const client = await signIn(server);
    await client.listBackups();

    const secrets = new RegExp(`"${onMail.mock.lastCall?.[0].code}|${client.token}`);
    expect(server.logLines.join()).not.toMatch(secrets);
  });
});
