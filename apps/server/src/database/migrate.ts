import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as backups from './migrations/002-backups';
import * as dictionary from './migrations/003-dictionary';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-backups': backups,
  '003-dictionary': dictionary,
};

/** Kysely holds a database lock while it migrates, so processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
