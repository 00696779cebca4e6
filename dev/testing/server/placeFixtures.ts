import { randomUUID } from 'node:crypto';

import { findCityRow } from '../../../server/src/cities/cityRepository';
import type { CityRow } from '../../../server/src/cities/cityTables';
import type { Database } from '../../../server/src/database/database';
import type { PlaceRow } from '../../../server/src/places/placeTables';
import { indexCityNames, indexPlaceNames } from '../../../server/src/search/nameIndex';

export const ROME: CityRow = {
  id: '3169070',
  name: 'Rome',
  name_ar: 'روما',
  alternate_names: ['Roma'],
  country_code: 'IT',
  feature_code: 'PPLC',
  population: 2_318_895,
  lat: 41.89193,
  lng: 12.51133,
  time_zone: 'Europe/Rome',
  place_count: 0,
};

export const CAIRO: CityRow = {
  id: '360630',
  name: 'Cairo',
  name_ar: 'القاهرة',
  alternate_names: ['Le Caire'],
  country_code: 'EG',
  feature_code: 'PPLC',
  population: 9_606_916,
  lat: 30.06263,
  lng: 31.24967,
  time_zone: 'Africa/Cairo',
  place_count: 0,
};

/** Inserts or replaces a city, by default Rome, and indexes it. */
export async function insertCity(
  database: Database,
  overrides: Partial<CityRow> = {},
): Promise<CityRow> {
  const isRome = (overrides.id ?? ROME.id) === ROME.id;
  const city = { ...ROME, ...(isRome ? {} : { name_ar: null, alternate_names: [] }), ...overrides };
  await database
    .insertInto('cities')
    .values(city)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(city))
    .execute();
  await indexCityNames(database, [city.id]);
  return city;
}

/** Inserts and indexes a place, by default a landmark in Rome. Inserts Rome if it is missing. */
export async function insertPlace(
  database: Database,
  { texts = {}, sources = [], story_source, ...overrides }: Partial<PlaceRow> = {},
): Promise<PlaceRow> {
  const cityId = overrides.city_id ?? ROME.id;
  const city = (await findCityRow(database, cityId)) ?? (await insertCity(database));
  const place = await database
    .insertInto('places')
    .values({
      id: `test-${randomUUID()}`,
      city_id: city.id,
      category: 'landmark',
      place_type: 'attraction',
      lat: city.lat,
      lng: city.lng,
      time_zone: city.time_zone,
      country_code: city.country_code,
      local_name: overrides.name_en ?? 'Test place',
      prominence: 500,
      texts: JSON.stringify(texts),
      sources: JSON.stringify(sources),
      story_source: story_source ? JSON.stringify(story_source) : null,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .updateTable('cities')
    .set((builder) => ({ place_count: builder('place_count', '+', Number(place.is_listed)) }))
    .where('id', '=', city.id)
    .execute();
  await indexPlaceNames(database, [place.id]);
  if (city.place_count === 0) await indexCityNames(database, [city.id]);
  return place;
}
