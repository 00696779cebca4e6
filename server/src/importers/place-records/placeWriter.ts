import { sql } from 'kysely';

import { upsertRows } from './batches';
import type { Database } from '../../database/database';
import type { PlaceRow, PlaceTables } from '../../places/placeTables';
import { indexCityNames, indexPlaceNames } from '../../search/nameIndex';

export type AliasRow = PlaceTables['place_aliases'];
type ListingRow = Pick<PlaceRow, 'id' | 'city_id' | 'is_listed'>;

/** Deletes the places that have become aliases, and moves their aliases and photos. */
async function replaceWithAliases(database: Database, aliases: AliasRow[]): Promise<void> {
  if (aliases.length === 0) return;
  const moves = sql`jsonb_populate_recordset(null::place_aliases, ${JSON.stringify(aliases)}) moves`;
  const aliasIds = aliases.map(({ alias_id }) => alias_id);
  await sql`
    update place_aliases set place_id = moves.place_id from ${moves}
    where place_aliases.place_id = moves.alias_id
  `.execute(database);
  await sql`
    with moved as (delete from photos where subject_id = any(${aliasIds}) returning *)
    insert into photos
    select photo.* from moved join ${moves} on moves.alias_id = moved.subject_id,
      jsonb_populate_record(
        null::photos, to_jsonb(moved) || jsonb_build_object('subject_id', moves.place_id)
      ) photo
    on conflict do nothing
  `.execute(database);
  await sql`delete from places where id = any(${aliasIds})`.execute(database);
}

async function updatePlaceCounts(
  database: Database,
  previousRows: ListingRow[],
  rows: ListingRow[],
): Promise<void> {
  const deltaByCityId = new Map<string, number>();
  const addDelta = ({ city_id, is_listed }: ListingRow, delta: number): void => {
    if (is_listed) deltaByCityId.set(city_id, (deltaByCityId.get(city_id) ?? 0) + delta);
  };
  for (const row of previousRows) addDelta(row, -1);
  for (const row of rows) addDelta(row, 1);
  const { rows: cities } = await sql<{ id: string }>`
    update cities set place_count = place_count + delta
    from unnest(${[...deltaByCityId.keys()]}::text[], ${[...deltaByCityId.values()]}::int[])
      deltas (city_id, delta)
    where id = city_id and delta <> 0 returning id
  `.execute(database);
  const cityIds = cities.map(({ id }) => id);
  await indexCityNames(database, cityIds);
}

/**
 * Replaces the places that have one of `recordIds` with `places` and `aliases`. A previous place that
 * is in neither is unlisted, so that its ID still resolves.
 */
export async function writePlaces(
  database: Database,
  recordIds: string[],
  places: PlaceRow[],
  aliases: AliasRow[],
): Promise<void> {
  const previousRows = await database
    .selectFrom('places')
    .select(['id', 'city_id', 'is_listed'])
    .where(sql<boolean>`id = any(${recordIds})`)
    .execute();
  const previousIds = new Set(previousRows.map(({ id }) => id));
  const placeIds = places.map(({ id }) => id);
  const resolvedIds = new Set([...placeIds, ...aliases.map(({ alias_id }) => alias_id)]);
  const orphanedIds = [...previousIds].filter((id) => !resolvedIds.has(id));
  const formerPlaceAliases = aliases.filter(({ alias_id }) => previousIds.has(alias_id));

  await upsertRows(database, 'places', ['id'], places);
  await sql`update places set is_listed = false where id = any(${orphanedIds})`.execute(database);
  await sql`delete from place_aliases where alias_id = any(${placeIds})`.execute(database);
  await replaceWithAliases(database, formerPlaceAliases);
  await upsertRows(database, 'place_aliases', ['alias_id'], aliases);
  await updatePlaceCounts(database, previousRows, places);
  await indexPlaceNames(database, [...new Set([...previousIds, ...placeIds])]);
}
