import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now()
    );

    create table sign_in_codes (
      email text primary key,
      code_hash bytea not null,
      salt bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on tokens (user_id);

    -- The columns that rate-limiter-flexible requires. An unlogged table spares every search a
    -- disk flush; its counters restart only after PostgreSQL crashes.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
