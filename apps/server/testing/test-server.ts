import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { startMailServer, type ReceivedMail } from '../../../dev/server/mail-server';
import { createTemporaryStorage } from '../../../dev/server/storage';
import { connectDatabase, createApp, registerApi, type App, type Entry } from '../src';

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

/**
 * Builds the API on a temporary database and a local SMTP server, for one test file. Everything but
 * the dictionary is cleared after each test.
 */
export async function setUpTestServer(builtInEntries: Entry[] = []) {
  const storage = await createTemporaryStorage();
  const { databaseName, databaseUrl, backupDirectory } = storage;
  const { database } = connectDatabase(databaseUrl);
  const onMail = vi.fn<(mail: ReceivedMail) => void>();
  const mailServer = await startMailServer(onMail);
  const logLines: string[] = [];
  const apps: App[] = [];

  /** Apps share only the database and the directory, as separate server processes do. */
  async function buildApp(trustProxy?: string[]): Promise<App> {
    const app = createApp({
      trustProxy,
      logger: { stream: { write: (line) => logLines.push(line) } },
    });
    apps.push(app);
    await registerApi(app, {
      databaseUrl,
      backupDirectory,
      builtInEntries,
      smtpUrl: mailServer.url,
      mailFrom: 'no-reply@wakaba.test',
    });
    return app;
  }

  const listBackupFiles = () => readdir(backupDirectory);

  // Freezes `Date`, so that no limit or code expires except through `advanceClock`.
  beforeEach(() => advanceClock(0));

  afterEach(async () => {
    vi.useRealTimers();
    onMail.mockReset();
    logLines.length = 0;
    await sql`
      delete from users; delete from backup_files; delete from sign_in_codes; delete from rate_limits
    `.execute(database);
    for (const fileName of await listBackupFiles()) await rm(join(backupDirectory, fileName));
  });

  afterAll(async () => {
    await Promise.all([...apps.map((app) => app.close()), mailServer.close(), database.destroy()]);
    await storage.remove();
  });

  return {
    app: await buildApp(),
    buildApp,
    database,
    databaseName,
    databaseUrl,
    backupDirectory,
    listBackupFiles,
    onMail,
    logLines,
  };
}

/** Moves `Date` forward. Timers keep running in real time. */
export function advanceClock(seconds: number): void {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

export function runInParallel<Result>(
  count: number,
  action: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export function countStatusCodes(responses: { statusCode: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
