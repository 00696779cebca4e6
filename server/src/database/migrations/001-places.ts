import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cities (
      id text collate "C" primary key,
      name text not null,
      name_ar text,
      alternate_names text[] not null,
      country_code text not null,
      feature_code text not null,
      population integer not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      place_count integer not null default 0
    );

    create table city_pages (
      city_id text collate "C" not null references cities,
      lang text not null,
      source_kind text not null,
      sections jsonb not null,
      sources jsonb not null,
      primary key (city_id, lang, source_kind)
    );

    create table places (
      id text collate "C" primary key,
      city_id text collate "C" not null references cities,
      category text not null,
      place_type text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      country_code text not null,
      local_name text not null,
      name_en text,
      name_ar text,
      alternate_names text[] not null default '{}',
      address text,
      website text,
      phone text,
      cuisines text[] not null default '{}',
      diets text[] not null default '{}',
      opening_hours text,
      amenities text[] not null default '{}',
      nearby_amenities text[] not null default '{}',
      visit_minutes integer,
      wikidata_id text collate "C",
      image_name text,
      prominence smallint not null,
      is_listed boolean not null default true,
      texts jsonb not null,
      story_source jsonb,
      sources jsonb not null
    );
    create index on places (city_id, prominence) include (is_listed);

    create table place_aliases (
      alias_id text collate "C" primary key,
      place_id text collate "C" not null references places deferrable initially deferred
    );
    create index on place_aliases (place_id);
  `.execute(database);
}
