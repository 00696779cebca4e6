import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table stories (
      place_id text collate "C" not null,
      lang text not null,
      model text not null,
      source_text text not null,
      paragraphs text[] not null,
      generated_at timestamptz not null,
      primary key (place_id, lang, model)
    );

    create table story_leases (
      story_key text collate "C" primary key,
      owner_id uuid not null,
      expires_at timestamptz not null
    );

    create table stored_completions (
      request_hash text collate "C" primary key,
      text text not null
    );

    create table reports (
      id bigint generated always as identity primary key,
      created_at timestamptz not null default now(),
      kind text not null,
      reason text not null,
      lang text not null,
      place_id text collate "C",
      text text not null
    );
    create index on reports (created_at);

    create index on places (city_id, prominence) where is_listed and texts <> '{}';
  `.execute(database);
}
