import { sql } from 'kysely';

import { createCityEntries } from './entries/cityEntries';
import { createPlaceEntry, INDEXED_PLACE_COLUMNS } from './entries/placeEntry';
import { MIN_NOTABLE_PROMINENCE } from './scopes';
import { addToVocabulary, listCorrectablePrefixes } from './typoCorrection';
import type { Database } from '../database/database';
import { splitSearchWords } from '../text/foldText';

async function insertEntries(
  database: Database,
  tableName: 'search_places' | 'search_city_names',
  entries: object[],
): Promise<void> {
  const table = sql.table(tableName);
  await sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(entries)})
  `.execute(database);
}

/**
 * Updates the search index for `placeIds`, deleted and unlisted places included. Call it in the
 * transaction that writes any column of those places.
 */
export async function indexPlaceNames(database: Database, placeIds: string[]): Promise<void> {
  if (placeIds.length === 0) return;
  const hasGivenId = sql<boolean>`id = any(${placeIds})`;
  const places = await database
    .selectFrom('places')
    .select(INDEXED_PLACE_COLUMNS)
    .where(hasGivenId)
    .where('is_listed', '=', true)
    .execute();
  const entries = places.map(createPlaceEntry);
  await database.deleteFrom('search_places').where(hasGivenId).execute();
  await insertEntries(database, 'search_places', entries);
  const words = entries.flatMap(({ names }) => names.split(' '));
  const prefixes = places
    .filter(({ prominence }) => prominence >= MIN_NOTABLE_PROMINENCE)
    .flatMap((place) => splitSearchWords([place.local_name, place.name_en, place.name_ar].join()))
    .flatMap(listCorrectablePrefixes);
  await addToVocabulary(database, [...words, ...prefixes]);
}

/**
 * Updates the search index for `cityIds`. Call it in the transaction that writes the names or the
 * `place_count` of those cities.
 */
export async function indexCityNames(database: Database, cityIds: string[]): Promise<void> {
  if (cityIds.length === 0) return;
  const cities = await database
    .selectFrom('cities')
    .selectAll()
    .where(sql<boolean>`id = any(${cityIds})`)
    .execute();
  const entries = cities.flatMap(createCityEntries);
  await database
    .deleteFrom('search_city_names')
    .where(sql<boolean>`city_id = any(${cityIds})`)
    .execute();
  await insertEntries(database, 'search_city_names', entries);
  await addToVocabulary(
    database,
    entries.filter((entry) => entry.is_primary).map(({ name }) => name),
  );
}
