import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table dictionary_entries add column alternative_spellings text[] not null default '{}'
  `.execute(database);
}
