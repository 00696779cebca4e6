import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table search_places (
      id text collate "C" primary key,
      city_id text collate "C" not null,
      category text collate "C" not null,
      amenity_mask smallint not null,
      prominence smallint not null,
      location point not null,
      names text collate "C" not null,
      terms tsvector not null
    );
    create index on search_places using gin (terms) with (fastupdate = off);
    create index on search_places (city_id, prominence, id)
      include (category, amenity_mask, location);
    create index on search_places (prominence, id) include (category, amenity_mask, location);
    create index on search_places using gist (location)
      include (id, city_id, category, amenity_mask, prominence) where prominence >= 400;
    create index on search_places using gist (location)
      include (id, city_id, category, amenity_mask, prominence) where prominence < 400;

    create table search_city_names (
      city_id text collate "C" not null,
      name text collate "C" not null,
      weight smallint not null,
      is_primary boolean not null
    );
    create index on search_city_names (city_id);
    create index on search_city_names (name, weight desc) include (city_id);
    create index on search_city_names (name) include (weight, city_id) where is_primary;

    create table search_word_variants (
      variant text collate "C" not null,
      word text collate "C" not null,
      primary key (variant, word)
    );

    create index on cities using gist (point(lng, lat));
    create index on cities using gist (point(lng, lat)) where place_count > 0;
  `.execute(database);
}
