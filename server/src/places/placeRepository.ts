import { type RawBuilder, sql } from 'kysely';

import type { PlaceRow, PlaceTables } from './placeTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

/** Returns the ID of the place that the column `idColumn` names by its ID or by an alias. */
export function selectPlaceId(idColumn: string): RawBuilder<string> {
  const id = sql.ref(idColumn);
  return sql`coalesce((select place_id from place_aliases where alias_id = ${id}), ${id})`;
}

/** Returns the places for `ids`, unlisted ones included, keyed by the given ID or alias. */
export async function findPlaceRows(
  database: Database,
  ids: string[],
): Promise<Map<string, PlaceRow>> {
  if (ids.length === 0) return new Map();
  const { rows } = await sql<PlaceRow & { requested_id: string }>`
    select requested_id, places.*
    from unnest((select ${ids}::text[])) requested_id
    join places on places.id = ${selectPlaceId('requested_id')} ${PREPARED}
  `.execute(database);
  return new Map(rows.map(({ requested_id, ...row }) => [requested_id, row]));
}

/** Returns the place that has `id` as its ID or as an alias. */
export async function findPlaceRow(database: Database, id: string): Promise<PlaceRow | undefined> {
  return (await findPlaceRows(database, [id])).get(id);
}

export function findAliases(
  database: Database,
  placeIds: string[],
): Promise<PlaceTables['place_aliases'][]> {
  return database
    .selectFrom('place_aliases')
    .select(['alias_id', 'place_id'])
    .where(sql<boolean>`place_id = any(${placeIds})`)
    .modifyEnd(PREPARED)
    .execute();
}
