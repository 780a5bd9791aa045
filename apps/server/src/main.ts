import closeWithGrace from 'close-with-grace';
import { registerApi } from './api';
import { parseEnvironment, serverEnvironmentSchema } from './config';
import { readBuiltInEntries } from './dictionary/built-in';
import { createApp } from './http/app';

/** The app's request timeout, so that every request it still waits for can finish. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

const environment = parseEnvironment(serverEnvironmentSchema, process.env);
const app = createApp({ logger: true, trustProxy: environment.TRUST_PROXY });

await registerApi(app, {
  databaseUrl: environment.DATABASE_URL,
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  backupDirectory: environment.BACKUP_DIRECTORY,
  builtInEntries: readBuiltInEntries(),
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
  if (err) app.log.fatal({ err }, 'Shutting down after an unhandled error');
  else app.log.info({ signal }, 'Shutting down');
  await app.close();
});

await app.listen({ host: environment.HOST, port: environment.PORT });
