import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { findTimeZone } from './timeZones';
import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import { getBoxAround, isInBox, selectDistance } from '../../search/geography';

const CITY_COLUMNS = [
  'id',
  'name',
  'country_code',
  'population',
  'lat',
  'lng',
  'time_zone',
] as const;

type LocatedCity = Pick<CityRow, (typeof CITY_COLUMNS)[number]>;

/** Returns the city that a traveller at `position` would name. */
export type CityLocator = (position: Position) => Promise<LocatedCity>;

/** Districts, and places that are abandoned, destroyed or historical. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLQ', 'PPLW', 'PPLH', 'PPLCH'];

/** The radius of a city is this factor times the square root of its population: 12 km for a million. */
const RADIUS_FACTOR = 12;
/** Added to every population, because GeoNames gives 0 for many villages. */
const BASE_POPULATION = 2000;
/** A town within the radius of a city this many times its size is a suburb. */
const SUBURB_POPULATION_RATIO = 3;
/** A time zone whose towns are all smaller, such as the Vatican's, counts as part of its neighbor. */
const MIN_ZONE_POPULATION = 1000;

const CELLS_PER_DEGREE = 20;
const CELL_RADIUS_METERS = 4000;
const SEARCH_RADIUS_METERS = 65_000;
const MAX_CANDIDATE_COUNT = 40;
const MAX_CACHED_CELL_COUNT = 1000;

/** Returns the cities that are nearest for their size, or the nearest one in an unpopulated area. */
async function findCandidates(database: Database, center: Position): Promise<LocatedCity[]> {
  const location = sql`point(lng, lat)`;
  const query = database
    .selectFrom('cities')
    .select(CITY_COLUMNS)
    .where('feature_code', 'not in', EXCLUDED_FEATURE_CODES);
  const distanceToCell = sql`greatest(500, ${selectDistance(location, center)} - ${CELL_RADIUS_METERS})`;
  const candidates = await query
    .where(isInBox(location, getBoxAround(center, SEARCH_RADIUS_METERS)))
    .orderBy(sql`${distanceToCell} / sqrt(population + ${BASE_POPULATION})`)
    .orderBy('id')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  if (candidates.length > 0) return candidates;
  return query
    .orderBy(sql`${location} <-> point(${center.lng}, ${center.lat})`)
    .limit(1)
    .execute();
}

/** Returns the distance from `position` to `city` in units of the city's radius. */
function calculateRelativeDistance(city: LocatedCity, position: Position): number {
  const radiusMeters = RADIUS_FACTOR * Math.sqrt(city.population + BASE_POPULATION);
  return calculateDistanceMeters(city, position) / radiusMeters;
}

/** Time zone boundaries approximate country borders, which the gazetteer lacks. */
function filterDomesticCities(candidates: LocatedCity[], position: Position): LocatedCity[] {
  if (candidates.every((city) => city.time_zone === candidates[0].time_zone)) return candidates;
  const timeZone = findTimeZone(position);
  const domesticCities = candidates.filter((city) => city.time_zone === timeZone);
  const hasTown = domesticCities.some((city) => city.population >= MIN_ZONE_POPULATION);
  return hasTown ? domesticCities : candidates;
}

function selectCity(candidates: LocatedCity[], position: Position): LocatedCity {
  const [nearest, ...others] = filterDomesticCities(candidates, position)
    .map((city) => ({ city, relativeDistance: calculateRelativeDistance(city, position) }))
    .sort((first, second) => first.relativeDistance - second.relativeDistance);
  let selectedCity = nearest.city;
  for (const { city, relativeDistance } of others) {
    const isMuchLarger = city.population > SUBURB_POPULATION_RATIO * selectedCity.population;
    if (relativeDistance <= 1 && isMuchLarger) selectedCity = city;
  }
  return selectedCity;
}

export function createCityLocator(database: Database): CityLocator {
  const candidatesByCell = new LRUCache<string, LocatedCity[]>({ max: MAX_CACHED_CELL_COUNT });
  return async (position) => {
    const lat = Math.round(position.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const lng = Math.round(position.lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const cell = `${lat},${lng}`;
    const candidates = candidatesByCell.get(cell) ?? (await findCandidates(database, { lat, lng }));
    if (candidates.length === 0) throw new Error('The gazetteer is empty: run npm run db:migrate');
    candidatesByCell.set(cell, candidates);
    return selectCity(candidates, position);
  };
}
