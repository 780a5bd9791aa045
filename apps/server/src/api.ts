import { accountRoutes } from './auth/account-routes';
import { createMailer } from './auth/mail';
import { signInRoutes } from './auth/sign-in-routes';
import { scheduleFileCleanup } from './backups/cleanup';
import { prepareDirectory } from './backups/files';
import { backupRoutes } from './backups/routes';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { loadBuiltInEntries } from './dictionary/built-in';
import type { Entry } from './dictionary/entry';
import { dictionaryRoutes } from './dictionary/routes';
import type { App } from './http/app';
import { registerErrorHandlers } from './http/error-handlers';
import { healthRoutes } from './http/health';
import { createRateLimiters } from './http/rate-limits';

type ApiOptions = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  backupDirectory: string;
  /** Most common first. */
  builtInEntries: Entry[];
};

/** Prepares the database and the backup directory, then adds every route. Does not listen. */
export async function registerApi(app: App, options: ApiOptions): Promise<void> {
  const { database, pool } = connectDatabase(options.databaseUrl);
  app.addHook('onClose', () => database.destroy());

  await prepareDirectory(options.backupDirectory);
  await migrateDatabase(database);
  if (await loadBuiltInEntries(database, options.builtInEntries)) {
    app.log.info({ entryCount: options.builtInEntries.length }, 'Loaded the built-in dictionary');
  }

  const storage = { database, directory: options.backupDirectory };
  const limiters = createRateLimiters(pool);
  const mailer = createMailer(options.smtpUrl, options.mailFrom);

  registerErrorHandlers(app, database);
  scheduleFileCleanup(app, storage);
  await app.register(healthRoutes, { database });
  await app.register(signInRoutes, { database, limiters, mailer });
  await app.register(accountRoutes, { storage });
  await app.register(backupRoutes, { storage, limiters });
  await app.register(dictionaryRoutes, { database, limiters });
}
