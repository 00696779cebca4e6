import {
  type Collection,
  createNameKey,
  findNameProblem,
  type NameProblem,
  normalizeName,
} from '@/domain/collections';
import { formatMessage, getLanguage } from '@/i18n/formatMessage';

import { SAVED_RECORD_JOIN } from './savedRecordJoin';
import type { SqlExecutor } from './sqlConnection';

export type NamedCollection = Pick<Collection, 'id' | 'name'>;

type CollectionRow = Omit<Collection, 'isDefault'> & { isDefault: number };

/** The default collection first, then the newest. */
export async function listCollections(executor: SqlExecutor): Promise<Collection[]> {
  const rows = await executor.getRows<CollectionRow>(
    `SELECT collection.id, collection.name, collection.is_default AS isDefault,
       (SELECT count(*) FROM saved_items WHERE collection_id = collection.id) AS placeCount,
       record.json ->> '$.cardPhotos[0]' AS coverPhoto,
       record.json ->> '$.category' AS coverCategory
     FROM collections AS collection
     LEFT JOIN saved_items AS item ON item.collection_id = collection.id AND item.position = 0
     LEFT ${SAVED_RECORD_JOIN}
     ORDER BY collection.is_default DESC, collection.rowid DESC`,
    [getLanguage()],
  );
  return rows.map((row) => ({
    ...row,
    name: row.isDefault ? formatMessage('saved.favourites') : row.name,
    isDefault: Boolean(row.isDefault),
  }));
}

export async function readCollection(
  executor: SqlExecutor,
  id: string,
): Promise<Collection | null> {
  const collections = await listCollections(executor);
  return collections.find((collection) => collection.id === id) ?? null;
}

/** Resolves to the reason why the name was refused, or to null once the collection exists. */
export async function createCollection(
  executor: SqlExecutor,
  collection: NamedCollection,
): Promise<NameProblem | null> {
  const name = normalizeName(collection.name);
  const problem = findNameProblem(name);
  if (problem) return problem;
  const { changes } = await executor.runStatement(
    `INSERT INTO collections (id, name, name_key, is_default, created_at) VALUES (?, ?, ?, 0, ?)
     ON CONFLICT (name_key) DO NOTHING`,
    [collection.id, name, createNameKey(name), new Date().toISOString()],
  );
  return changes === 0 ? 'duplicate' : null;
}

/** Renames an existing collection other than the default one. Resolves as `createCollection` does. */
export async function renameCollection(
  executor: SqlExecutor,
  collection: NamedCollection,
): Promise<NameProblem | null> {
  const name = normalizeName(collection.name);
  const problem = findNameProblem(name);
  if (problem) return problem;
  const { changes } = await executor.runStatement(
    'UPDATE OR IGNORE collections SET name = ?, name_key = ? WHERE id = ? AND NOT is_default',
    [name, createNameKey(name), collection.id],
  );
  return changes === 0 ? 'duplicate' : null;
}

/** Deletes the collection and its items. The default collection is never deleted. */
export async function deleteCollection(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM collections WHERE id = ? AND NOT is_default', [id]);
}
