import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table place_records (
      id text collate "C" not null,
      source_kind text collate "C" not null,
      origin text collate "C",
      is_retired boolean not null,
      match_keys text[] collate "C" not null,
      content jsonb not null,
      primary key (id, source_kind)
    );
    create index on place_records (origin) where not is_retired;
    create index on place_records using gin (match_keys) with (fastupdate = off);

    create table city_names (
      city_id text collate "C" not null references cities,
      source_kind text not null,
      name_ar text not null,
      primary key (city_id, source_kind)
    );

    create table guide_walks (
      city_id text collate "C" not null references cities,
      source_kind text not null,
      walk_ids text[] not null,
      primary key (city_id, source_kind)
    );
  `.execute(database);
}
