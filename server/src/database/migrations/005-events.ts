import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table events (
      id text collate "C" primary key,
      series_id text collate "C" not null,
      calendar_id text collate "C",
      city_id text collate "C" not null references cities,
      title jsonb not null,
      title_terms tsvector not null default '',
      description jsonb not null,
      starts_at timestamptz not null,
      ends_at timestamptz,
      listed_until timestamptz not null,
      is_all_day boolean not null,
      is_cancelled boolean not null default false,
      time_zone text not null,
      venue_place_id text collate "C",
      location_text text,
      lat double precision,
      lng double precision,
      ticket_url text
    );
    create index on events (city_id, listed_until);
    create index on events (series_id, starts_at);
    create index on events using gin (title_terms) with (fastupdate = off);
    create index on events using gist (point(lng, lat));
  `.execute(database);
}
