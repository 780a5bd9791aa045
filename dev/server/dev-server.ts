import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import cors from '@fastify/cors';
import { createApp, readBuiltInEntries, registerApi, type Entry } from '@wakaba/server';
import { createDatabaseIfMissing, createTemporaryStorage, getDevDatabaseUrl } from './storage';
import { startMailServer, type ReceivedMail } from './mail-server';

const DEV_PORT = 3000;
const DEV_BACKUP_DIRECTORY = fileURLToPath(new URL('../.data/backups', import.meta.url));

type ServerOptions = {
  /** Receives each sign-in mail. By default its code is printed. */
  onMail?: (mail: ReceivedMail) => void;
  /** By default, data/dictionary. */
  builtInEntries?: Entry[];
};

type Resources = { host: string; port: number; databaseUrl: string; backupDirectory: string };

type DevServer = { url: string; close(): Promise<void> };

function printSignInCode({ to, code }: ReceivedMail): void {
  console.log(`Sign-in code for ${to}: ${code}`);
}

async function startServers({
  host,
  port,
  onMail = printSignInCode,
  builtInEntries = readBuiltInEntries(),
  ...storageOptions
}: ServerOptions & Resources): Promise<DevServer> {
  const mailServer = await startMailServer(onMail);
  const app = createApp({ logger: { level: 'warn' } });
  app.addHook('onClose', () => mailServer.close());
  try {
    // The browser preview has another origin. Phones do not apply CORS.
    await app.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
    await registerApi(app, {
      ...storageOptions,
      builtInEntries,
      smtpUrl: mailServer.url,
      mailFrom: 'Wakaba <no-reply@wakaba.test>',
    });
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }
  const address = app.server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${address.port}`, close: () => app.close() };
}

/**
 * Starts the API on the dev database, on every network interface so that a phone can reach it.
 * Prints one line and returns null when PostgreSQL is unreachable.
 */
export async function startDevServer(): Promise<DevServer | null> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(`API not started: cannot use PostgreSQL at DATABASE_URL (${message || code}).`);
    return null;
  }
  return startServers({
    host: '0.0.0.0',
    port: DEV_PORT,
    databaseUrl,
    backupDirectory: DEV_BACKUP_DIRECTORY,
  });
}

/** Starts the API on loopback, with a database and a backup directory that `close` deletes. */
export async function startTemporaryServer(options: ServerOptions = {}): Promise<DevServer> {
  const storage = await createTemporaryStorage();
  try {
    const { databaseUrl, backupDirectory } = storage;
    const host = '127.0.0.1';
    const server = await startServers({ host, port: 0, databaseUrl, backupDirectory, ...options });
    return { url: server.url, close: () => server.close().finally(storage.remove) };
  } catch (error) {
    await storage.remove();
    throw error;
  }
}
