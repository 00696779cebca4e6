import type { SavedItem } from '@/domain/collections';
import { getLanguage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { SAVED_RECORD_JOIN } from './savedRecordJoin';
import type { SqlExecutor } from './sqlConnection';

export const INITIAL_ITEM_LIMIT = 100;

/** `placeId` is the ID that the place had when it was saved, which may since have become a former ID. */
export type SavedItemKey = { collectionId: string; placeId: string };

export type SavedPlace = { place: Place; note: string };

/** The first `limit` rows of a collection. SQLite extracts the fields, so no whole record is parsed here. */
export function listSavedItems(
  executor: SqlExecutor,
  collectionId: string,
  limit = INITIAL_ITEM_LIMIT,
): Promise<SavedItem[]> {
  return executor.getRows(
    `SELECT item.place_id AS placeId, item.note,
       record.json ->> '$.name' AS name,
       record.json ->> '$.category' AS category,
       record.json ->> '$.cityName' AS cityName,
       record.json ->> '$.cardPhotos[0]' AS photo
     FROM saved_items AS item ${SAVED_RECORD_JOIN}
     WHERE item.collection_id = ? ORDER BY item.position LIMIT ?`,
    [getLanguage(), collectionId, limit],
  );
}

/** The whole records of a collection, in order. Items that were merged into one place count once. */
export async function listSavedPlaces(
  executor: SqlExecutor,
  collectionId: string,
): Promise<SavedPlace[]> {
  const rows = await executor.getRows<{ json: string; note: string }>(
    `SELECT record.json, item.note FROM saved_items AS item ${SAVED_RECORD_JOIN}
     WHERE item.collection_id = ? ORDER BY item.position`,
    [getLanguage(), collectionId],
  );
  const savedPlacesById = new Map<string, SavedPlace>();
  for (const { json, note } of rows) {
    const place: Place = JSON.parse(json);
    if (!savedPlacesById.has(place.id)) savedPlacesById.set(place.id, { place, note });
  }
  return [...savedPlacesById.values()];
}

/** Finds `place` in every collection, under its current ID or a former one. */
export function findSavedItemKeys(executor: SqlExecutor, place: Place): Promise<SavedItemKey[]> {
  return executor.getRows(
    `SELECT collection_id AS collectionId, place_id AS placeId FROM saved_items
     WHERE place_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([place.id, ...place.formerIds])],
  );
}

type OutdatedFilter = { collectionId: string; storedBefore: Date; limit: number };

/** The IDs of the first saved places whose record is in the other language or older than `storedBefore`. */
export async function listOutdatedPlaceIds(
  executor: SqlExecutor,
  { collectionId, storedBefore, limit }: OutdatedFilter,
): Promise<string[]> {
  const language = getLanguage();
  const rows = await executor.getRows<{ placeId: string }>(
    `SELECT item.place_id AS placeId FROM saved_items AS item ${SAVED_RECORD_JOIN}
     WHERE item.collection_id = ? AND (record.language <> ? OR record.stored_at < ?)
     ORDER BY item.position LIMIT ?`,
    [language, collectionId, language, storedBefore.toISOString(), limit],
  );
  return rows.map(({ placeId }) => placeId);
}
