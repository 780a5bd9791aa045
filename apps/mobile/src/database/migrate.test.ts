import { createNodeSqlConnection } from '@wakaba/dev/node/sql-connection';
import { Kysely } from 'kysely';

import { createDialect } from './dialect';
import { migrateDatabase } from './migrate';

const FIRST_MIGRATION = ['create table notes (text)', "insert into notes values ('kept')"];

async function createVersionOneDatabase() {
  const connection = createNodeSqlConnection();
  const database = new Kysely({ dialect: createDialect(connection) });
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return { database, readNotes: () => connection.readRows('select * from notes', []) };
}

it('runs only the migrations that are pending', async () => {
  const { database, readNotes } = await createVersionOneDatabase();

  await migrateDatabase(database, [FIRST_MIGRATION, ['alter table notes add stars default 3']]);

  expect(await readNotes()).toEqual([{ text: 'kept', stars: 3 }]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const { database, readNotes } = await createVersionOneDatabase();

  const migration = migrateDatabase(database, [FIRST_MIGRATION, ['delete from notes', 'invalid']]);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await readNotes()).toEqual([{ text: 'kept' }]);
});

it('refuses a database written by a newer release', async () => {
  const { database } = await createVersionOneDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'user_version must be at most 0, received 1',
  );
});
