import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table walks (
      id text collate "C" primary key,
      city_id text collate "C" not null references cities,
      origin text not null,
      title jsonb not null,
      description jsonb not null,
      stop_place_ids text[] collate "C" not null,
      lat double precision not null,
      lng double precision not null,
      total_meters integer not null,
      total_minutes integer not null,
      has_step_free_legs boolean not null,
      prominence smallint not null,
      is_listed boolean not null default true,
      title_terms tsvector not null default ''
    );
    create index on walks (city_id);
    create index on walks using gist (point(lng, lat));
    create index on walks using gin (title_terms) with (fastupdate = off);
  `.execute(database);
}
