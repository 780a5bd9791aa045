import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table dictionary_entries (
      id integer primary key generated always as identity,
      entry_key text collate "C" not null unique,
      source text not null check (source in ('built-in', 'imported')),
      rank integer not null,
      kana text not null,
      kanji text,
      alternative_spellings text[] not null default '{}',
      pos text not null,
      meaning text not null,
      example_ja text,
      example_zh text,
      check ((example_ja is null) = (example_zh is null))
    );
    create index on dictionary_entries (rank) where example_ja is not null;

    -- The "C" collation orders by code point in every database locale, so a prefix is one range.
    -- A foreign key on entry_id would need a second index over millions of rows; rewriteDictionary
    -- deletes the fragments of deleted entries instead.
    create table dictionary_fragments (
      entry_id integer not null,
      rank integer not null,
      match_class smallint not null,
      fragment text collate "C" not null
    );
    create index on dictionary_fragments (fragment, match_class, rank, entry_id);

    create table dictionary_version (checksum text primary key);
  `.execute(database);
}
