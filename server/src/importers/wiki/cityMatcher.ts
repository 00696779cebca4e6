import { sql } from 'kysely';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { removeTitleQualifier } from './wikiPage';
import { findCityRow } from '../../cities/cityRepository';
import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import { getBoxAround, isInBox } from '../../search/geography';
import { splitSearchWords } from '../../text/foldText';

/** What a page says about the city that it may describe. */
export type CityQuery = { title: string; position: Position | undefined; radiusMeters: number };
export type CityMatcher = (query: CityQuery) => Promise<CityRow | undefined>;

export const CITY_RADIUS_METERS = 25_000;

/** A name without a position matches only a city this large, and this much larger than any namesake. */
const MIN_MAJOR_POPULATION = 100_000;
const MIN_POPULATION_RATIO = 10;

function normalizeName(name: string): string {
  return splitSearchWords(name).join('');
}

function listNames(city: CityRow): string[] {
  return [city.name, city.name_ar ?? city.name, ...city.alternate_names].map(normalizeName);
}

/** A city's own name wins over another's alternate name, then the nearest wins. */
async function findNearbyCity(
  database: Database,
  name: string,
  position: Position,
  radiusMeters: number,
): Promise<CityRow | undefined> {
  const cities = await database
    .selectFrom('cities')
    .selectAll()
    .where(isInBox(sql`point(lng, lat)`, getBoxAround(position, radiusMeters)))
    .execute();
  cities.sort(
    (left, right) =>
      calculateDistanceMeters(position, left) - calculateDistanceMeters(position, right),
  );
  return (
    cities.find((city) => normalizeName(city.name) === name) ??
    cities.find((city) => listNames(city).includes(name))
  );
}

/** Returns the IDs of major cities by each name that no city of comparable size shares. */
async function loadMajorCityIds(database: Database): Promise<Map<string, string>> {
  const cities = await database
    .selectFrom('cities')
    .selectAll()
    .where('population', '>=', MIN_MAJOR_POPULATION)
    .orderBy('population', 'desc')
    .execute();
  const largestPopulationByName = new Map<string, number>();
  const cityIdByName = new Map<string, string>();
  for (const city of cities) {
    for (const name of new Set(listNames(city))) {
      const largestPopulation = largestPopulationByName.get(name);
      if (largestPopulation === undefined) {
        largestPopulationByName.set(name, city.population);
        cityIdByName.set(name, city.id);
      } else if (largestPopulation < city.population * MIN_POPULATION_RATIO) {
        cityIdByName.delete(name);
      }
    }
  }
  return cityIdByName;
}

export function createCityMatcher(database: Database): CityMatcher {
  let majorCityIdByName: Map<string, string> | undefined;
  return async ({ title, position, radiusMeters }) => {
    if (position)
      return findNearbyCity(
        database,
        normalizeName(removeTitleQualifier(title)),
        position,
        radiusMeters,
      );
    majorCityIdByName ??= await loadMajorCityIds(database);
    // The qualifier stays, because `Paris (Texas)` is not the major city.
    const cityId = majorCityIdByName.get(normalizeName(title));
    return cityId ? findCityRow(database, cityId) : undefined;
  };
}
