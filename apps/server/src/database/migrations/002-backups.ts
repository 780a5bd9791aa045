import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table backup_files (
      id uuid primary key default gen_random_uuid(),
      created_at timestamptz not null default now()
    );

    create table backups (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      file_id uuid not null unique references backup_files,
      idempotency_key text,
      word_count integer not null,
      app_version text not null,
      created_at timestamptz not null default now(),
      unique (user_id, idempotency_key)
    );
  `.execute(database);
}
