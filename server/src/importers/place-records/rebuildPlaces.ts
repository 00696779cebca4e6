import { clusterRecords } from './clusterRecords';
import { type MergedPlace, mergeRecords } from './mergeRecords';
import { isCompleteRecord, type StoredRecord } from './placeRecord';
import { type AliasRow, writePlaces } from './placeWriter';
import { findCitySummaryRows } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import type { PlaceRow } from '../../places/placeTables';
import { createCityLocator } from '../gazetteer/cityLocator';
import { findTimeZone } from '../gazetteer/timeZones';

/** Adds the time zone, and the city where no record names one. */
async function locatePlaces(database: Database, places: MergedPlace[]): Promise<PlaceRow[]> {
  const namedCityIds = new Set(places.flatMap((place) => place.city_id ?? []));
  const namedCities = await findCitySummaryRows(database, [...namedCityIds]);
  const cityById = new Map(namedCities.map((city) => [city.id, city]));
  const locateCity = createCityLocator(database);
  const rows: PlaceRow[] = [];
  for (const place of places) {
    const city = cityById.get(place.city_id ?? '') ?? (await locateCity(place));
    rows.push({
      ...place,
      city_id: city.id,
      country_code: city.country_code,
      time_zone: findTimeZone(place) ?? city.time_zone,
    });
  }
  return rows;
}

/** The ID of any complete record may have been served as a place ID. */
function listAliases(cluster: StoredRecord[], placeId: string): AliasRow[] {
  const recordIds = new Set(cluster.filter(isCompleteRecord).map(({ id }) => id));
  recordIds.delete(placeId);
  return [...recordIds].map((id) => ({ alias_id: id, place_id: placeId }));
}

/** Rebuilds the places of `records`, which must include every record that can match one of them. */
export async function rebuildPlaces(database: Database, records: StoredRecord[]): Promise<void> {
  const places: MergedPlace[] = [];
  const aliases: AliasRow[] = [];
  for (const cluster of clusterRecords(records)) {
    const place = mergeRecords(cluster);
    if (!place) continue;
    places.push(place);
    aliases.push(...listAliases(cluster, place.id));
  }
  const recordIds = records.map(({ id }) => id);
  await writePlaces(database, recordIds, await locatePlaces(database, places), aliases);
}
