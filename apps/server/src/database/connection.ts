import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = Kysely<Tables>;

/**
 * An "error" event without a listener ends the process. The pool discards the broken connection by
 * itself, and a query that was using it rejects with the same error.
 */
function ignoreConnectionError(): void {}

/** Connects on the first query. `database.destroy()` also ends `pool`. */
export function connectDatabase(databaseUrl: string): { database: Database; pool: Pool } {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

export async function isDatabaseReachable(database: Database): Promise<boolean> {
  try {
    await pingDatabase(database);
    return true;
  } catch {
    return false;
  }
}
