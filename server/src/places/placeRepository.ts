import { sql } from 'kysely';

import type { PlaceRow } from './placeTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

/** Returns the places for `ids`, unlisted ones included, keyed by the given ID or alias. */
export async function findPlaceRows(
  database: Database,
  ids: string[],
): Promise<Map<string, PlaceRow>> {
  if (ids.length === 0) return new Map();
  const { rows } = await sql<PlaceRow & { requested_id: string }>`
    select requested_id, places.*
    from unnest((select ${ids}::text[])) requested_id
    join places on places.id = coalesce(
      (select place_id from place_aliases where alias_id = requested_id), requested_id
    ) ${PREPARED}
  `.execute(database);
  return new Map(rows.map(({ requested_id, ...row }) => [requested_id, row]));
}

/** Returns the place that has `id` as its ID or as an alias. */
export async function findPlaceRow(database: Database, id: string): Promise<PlaceRow | undefined> {
  return (await findPlaceRows(database, [id])).get(id);
}
