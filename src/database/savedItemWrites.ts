/** Each write keeps the positions of a collection's items contiguous from 0. */

import { MAX_NOTE_LENGTH, type NameProblem } from '@/domain/collections';
import { getLanguage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { createCollection, type NamedCollection } from './collectionRepository';
import type { LocalDatabase } from './localDatabase';
import { readCachedRecord, type RecordKey, writeCachedRecord } from './recordCache';
import { findSavedItemKeys, type SavedItemKey } from './savedItemRepository';
import { SAVED_RECORD_JOIN } from './savedRecordJoin';
import type { SqlExecutor } from './sqlConnection';

type NewItem = { collectionId: string; place: Place };

type ItemFields = { position: number; note: string; savedAt: string };

/** Holds the record too, because the cache may evict it as soon as the item is removed. */
export type RemovedItem = NewItem & ItemFields;

async function countItems(transaction: SqlExecutor, collectionId: string): Promise<number> {
  const [{ itemCount }] = await transaction.getRows<{ itemCount: number }>(
    'SELECT count(*) AS itemCount FROM saved_items WHERE collection_id = ?',
    [collectionId],
  );
  return itemCount;
}

/** A copy that came from the cache is not written again: it may be in the other language. */
async function storeRecord(transaction: SqlExecutor, place: Place): Promise<void> {
  const key: RecordKey = { kind: 'place', id: place.id, language: getLanguage() };
  const cached = await readCachedRecord<Place>(transaction, key);
  if (cached?.value.fetchedAt !== place.fetchedAt) await writeCachedRecord(transaction, key, place);
}

/** Inserts at `item.position`, by default at the end. Does nothing if the collection holds the place. */
async function insertItem(
  transaction: SqlExecutor,
  item: NewItem & Partial<ItemFields>,
): Promise<void> {
  const { collectionId, place, note = '', savedAt = new Date().toISOString() } = item;
  const existingKeys = await findSavedItemKeys(transaction, place);
  if (existingKeys.some((key) => key.collectionId === collectionId)) return;
  const position = Math.min(item.position ?? Infinity, await countItems(transaction, collectionId));
  await transaction.runStatement(
    'UPDATE saved_items SET position = position + 1 WHERE collection_id = ? AND position >= ?',
    [collectionId, position],
  );
  await transaction.runStatement(
    'INSERT INTO saved_items (collection_id, place_id, position, note, saved_at) VALUES (?, ?, ?, ?, ?)',
    [collectionId, place.id, position, note, savedAt],
  );
  await storeRecord(transaction, place);
}

/** Appends the place to the collection and stores its whole record. */
export function savePlace(database: LocalDatabase, item: NewItem): Promise<void> {
  return database.runTransaction((transaction) => insertItem(transaction, item));
}

export function savePlaceToNewCollection(
  database: LocalDatabase,
  collection: NamedCollection,
  place: Place,
): Promise<NameProblem | null> {
  return database.runTransaction(async (transaction) => {
    const problem = await createCollection(transaction, collection);
    if (!problem) await insertItem(transaction, { collectionId: collection.id, place });
    return problem;
  });
}

/** Resolves to the argument for `restoreSavedItem`, or to null if there was no such item. */
export function removeSavedItem(
  database: LocalDatabase,
  { collectionId, placeId }: SavedItemKey,
): Promise<RemovedItem | null> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.getRows<ItemFields & { json: string }>(
      `SELECT item.position, item.note, item.saved_at AS savedAt, record.json
       FROM saved_items AS item ${SAVED_RECORD_JOIN}
       WHERE item.collection_id = ? AND item.place_id = ?`,
      [getLanguage(), collectionId, placeId],
    );
    if (!row) return null;
    const { json, ...fields } = row;
    await transaction.runStatement(
      'DELETE FROM saved_items WHERE collection_id = ? AND place_id = ?',
      [collectionId, placeId],
    );
    await transaction.runStatement(
      'UPDATE saved_items SET position = position - 1 WHERE collection_id = ? AND position > ?',
      [collectionId, fields.position],
    );
    return { collectionId, place: JSON.parse(json), ...fields };
  });
}

/** Undoes `removeSavedItem`, unless the collection has been deleted since. */
export function restoreSavedItem(database: LocalDatabase, item: RemovedItem): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.getRows('SELECT 1 FROM collections WHERE id = ?', [
      item.collectionId,
    ]);
    if (rows.length > 0) await insertItem(transaction, item);
  });
}

/** `toIndex` is clamped to the collection's bounds. */
export function moveSavedItem(
  database: LocalDatabase,
  { collectionId, placeId, toIndex }: SavedItemKey & { toIndex: number },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [item] = await transaction.getRows<{ position: number }>(
      'SELECT position FROM saved_items WHERE collection_id = ? AND place_id = ?',
      [collectionId, placeId],
    );
    if (!item) return;
    const lastIndex = (await countItems(transaction, collectionId)) - 1;
    const from = item.position;
    const to = Math.max(0, Math.min(toIndex, lastIndex));
    await transaction.runStatement(
      `UPDATE saved_items SET position = CASE place_id WHEN ? THEN ? ELSE position + ? END
       WHERE collection_id = ? AND position BETWEEN ? AND ?`,
      [placeId, to, Math.sign(from - to), collectionId, Math.min(from, to), Math.max(from, to)],
    );
  });
}

export async function writeNote(
  executor: SqlExecutor,
  { collectionId, placeId, note }: SavedItemKey & { note: string },
): Promise<void> {
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RangeError(
      `note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`,
    );
  }
  await executor.runStatement(
    'UPDATE saved_items SET note = ? WHERE collection_id = ? AND place_id = ?',
    [note.trim(), collectionId, placeId],
  );
}
