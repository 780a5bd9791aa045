import { expect, it } from 'vitest';
import { EMAIL, requestCode, signIn, verifyCode } from '../../testing/client';
import {
  advanceClock,
  countStatusCodes,
  runInParallel,
  setUpTestServer,
} from '../../testing/test-server';
import type { App } from './app';
import { RATE_LIMITS } from './rate-limits';

const server = await setUpTestServer();
const { app } = server;

function requestCodesThroughProxy(target: App, requestCount: number) {
  return runInParallel(requestCount, (index) =>
    requestCode(target, `user${index}@example.com`, {
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    }),
  );
}

it('says how long to wait before another code can be sent', async () => {
  await requestCode(app);
  advanceClock(45);

  const response = await requestCode(app);

  expect(response.json()).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 15 });
  expect(response.headers['retry-after']).toBe('15');
});

it('shares a limit between two servers', async () => {
  const secondApp = await server.buildApp();

  const responses = await runInParallel(6, (index) => requestCode(index % 2 ? app : secondApp));

  expect(countStatusCodes(responses)).toEqual({ 204: 1, 429: 5 });
});

it('caps the codes sent to one address in a day', async () => {
  const { points } = RATE_LIMITS.codeRequestsPerEmail;

  for (let index = 0; index <= points; index++) {
    await requestCode(app, EMAIL);
    advanceClock(60);
  }

  expect(server.onMail).toHaveBeenCalledTimes(points);
});

it('limits code requests per IP address, whatever X-Forwarded-For claims', async () => {
  const { points } = RATE_LIMITS.codeRequestsPerIp;

  const responses = await requestCodesThroughProxy(app, points + 1);

  expect(countStatusCodes(responses)).toEqual({ 204: points, 429: 1 });
});

it('limits each client of a trusted proxy separately', async () => {
  const requestCount = RATE_LIMITS.codeRequestsPerIp.points + 1;

  const responses = await requestCodesThroughProxy(
    await server.buildApp(['127.0.0.1']),
    requestCount,
  );

  expect(countStatusCodes(responses)).toEqual({ 204: requestCount });
});

it('limits code attempts per IP address', async () => {
  const { points } = RATE_LIMITS.codeAttemptsPerIp;

  const responses = await runInParallel(points + 1, () => verifyCode(app, '000000'));

  expect(countStatusCodes(responses)).toEqual({ 400: points, 429: 1 });
});

it('limits uploads per user, invalid ones included', async () => {
  const { points } = RATE_LIMITS.uploadsPerUser;
  const client = await signIn(server);

  const responses = await runInParallel(points + 1, () => client.uploadBackup('invalid'));

  expect(countStatusCodes(responses)).toEqual({ 400: points, 429: 1 });
});

it('limits both dictionary routes together per IP address', async () => {
  const { points } = RATE_LIMITS.dictionaryRequestsPerIp;
  for (let index = 1; index < points; index++) await app.inject('/dict/search');

  const responses = await runInParallel(2, () => app.inject('/dict/examples?wordId=a|'));

  expect(countStatusCodes(responses)).toEqual({ 200: 1, 429: 1 });
});
