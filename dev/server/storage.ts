import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wakaba_dev';
const CONNECTION_TIMEOUT_MS = 5000;

type TemporaryStorage = {
  databaseName: string;
  databaseUrl: string;
  backupDirectory: string;
  remove: () => Promise<void>;
};

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the "postgres" database of the server that `databaseUrl` names. */
export async function executeAdminStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** The "C" locale exists on every system and accepts UTF-8, whatever the cluster's defaults are. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await executeAdminStatement(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount !== 0) return;
  await executeAdminStatement(
    databaseUrl,
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`,
  );
}

/** Creates an empty backup directory, and an empty database beside the dev database. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseName = `wakaba_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const backupDirectory = await mkdtemp(join(tmpdir(), 'wakaba-backups-'));
  return {
    databaseName,
    databaseUrl,
    backupDirectory,
    async remove() {
      await rm(backupDirectory, { recursive: true, force: true });
      await executeAdminStatement(databaseUrl, `drop database ${databaseName} with (force)`);
    },
  };
}
