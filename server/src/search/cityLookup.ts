import { sql } from 'kysely';

import type { Position } from '@contract/common';
import type { BoundingBox } from '@contract/search';

import { expandBox, getBoxAround, isInBox, selectDistance } from './geography';
import { SPATIAL_TIERS } from './scopes';
import { NEARBY_RADIUS_METERS } from './searchPlan';
import { CITY_SUMMARY_COLUMNS, type CitySummaryRow, findCityRow } from '../cities/cityRepository';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { createCityLocator } from '../importers/gazetteer/cityLocator';

const CENTER = sql`point(lng, lat)`;

/** How far a place is assumed to be from the center of its city, at most. */
const MAX_CITY_RADIUS_METERS = 50_000;

/** A position within this distance of a place is in the city of that place. */
const MAX_PLACE_DISTANCE_METERS = 2000;

function findCityOfNearestPlace(
  database: Database,
  position: Position,
): Promise<CitySummaryRow | undefined> {
  const nearestPlaces = SPATIAL_TIERS.map(
    ({ condition }) => sql`(
      select city_id, location from search_places where ${condition}
      order by location <-> point(${position.lng}, ${position.lat}) limit 1
    )`,
  );
  const distance = selectDistance(sql`location`, position);
  const cityId = sql<string>`(
    select city_id from (${sql.join(nearestPlaces, sql` union all `)}) nearest
    where ${distance} <= ${sql.lit(MAX_PLACE_DISTANCE_METERS)} order by ${distance} limit 1
  )`;
  return database
    .selectFrom('cities')
    .select(CITY_SUMMARY_COLUMNS)
    .where('id', '=', cityId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

async function hasCityNear(database: Database, position: Position): Promise<boolean> {
  const city = await database
    .selectFrom('cities')
    .select('id')
    .where(isInBox(CENTER, getBoxAround(position, MAX_CITY_RADIUS_METERS)))
    .orderBy(sql`${CENTER} <-> point(${position.lng}, ${position.lat})`)
    .limit(1)
    .executeTakeFirst();
  return city !== undefined;
}

/** Returns the city of the nearest place, else the city that a place at `position` would get. */
export async function findCityAt(
  database: Database,
  position: Position,
): Promise<CitySummaryRow | undefined> {
  const cityOfNearestPlace = await findCityOfNearestPlace(database, position);
  if (cityOfNearestPlace) return cityOfNearestPlace;
  if (!(await hasCityNear(database, position))) return undefined;
  const { id } = await createCityLocator(database)(position);
  return findCityRow(database, id);
}

/** Returns the cities that may have places near `position`, nearest for their size first. */
export async function findCityIdsNear(
  database: Database,
  position: Position,
  limit: number,
): Promise<string[]> {
  const box = getBoxAround(position, NEARBY_RADIUS_METERS + MAX_CITY_RADIUS_METERS);
  const { rows } = await sql<{ id: string }>`
    select id from cities where place_count > 0 and ${isInBox(CENTER, box)}
    order by ${selectDistance(CENTER, position)} / sqrt(population + 1000), id
    limit ${limit} ${PREPARED}
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Returns the cities that may have places in `box`, those with the most places first. */
export async function findCityIdsInBox(
  database: Database,
  box: BoundingBox,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from cities
    where place_count > 0 and ${isInBox(CENTER, expandBox(box, MAX_CITY_RADIUS_METERS))}
    order by place_count desc, id limit ${limit} ${PREPARED}
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Returns the number of places in the cities whose center is in `box`. */
export async function estimatePlaceCount(database: Database, box: BoundingBox): Promise<number> {
  const { rows } = await sql<{ place_count: number }>`
    select coalesce(sum(place_count), 0)::int as place_count from cities
    where place_count > 0 and ${isInBox(CENTER, box)} ${PREPARED}
  `.execute(database);
  return rows[0].place_count;
}

export type NamedCityRow = CitySummaryRow & { matched_name: string; is_primary: boolean };

/** Returns the major cities that have one of `names`, search words joined without spaces, best first. */
export async function findCitiesByName(
  database: Database,
  names: string[],
): Promise<NamedCityRow[]> {
  return database
    .selectFrom('search_city_names as names')
    .innerJoin('cities', 'cities.id', 'names.city_id')
    .select(CITY_SUMMARY_COLUMNS.map((column) => `cities.${column}` as const))
    .select(['names.name as matched_name', 'is_primary'])
    .where(sql<boolean>`names.name = any(${names}) and (is_primary or place_count > 0)`)
    .orderBy('weight', 'desc')
    .orderBy('cities.id')
    .modifyEnd(PREPARED)
    .execute();
}
