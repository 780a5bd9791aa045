import { sql } from 'kysely';

import { initialSchema } from './migrations/001-initial-schema';
import type { Database } from './tables';

/** Append only: the schema version is the number of migrations that have run. */
const MIGRATIONS = [initialSchema];

/** Runs the pending migrations in one transaction, so a failure leaves the file as it was. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const schemaVersion = rows[0]?.user_version ?? 0;
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
