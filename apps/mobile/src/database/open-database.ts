import { Kysely, sql } from 'kysely';

import type { SqlConnection } from '../platform/sql';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrate';
import type { Database, Tables } from './tables';

/** Configures and migrates the database. On failure it closes `connection` and keeps the file. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  try {
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma foreign_keys = on`.execute(database);
    // 32 MB. With the default 2 MB, an import writes the same index pages to disk many times.
    await sql`pragma cache_size = -32000`.execute(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}
