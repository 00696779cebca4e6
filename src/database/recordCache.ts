import type { Language } from '@contract/common';

import type { SqlExecutor } from './sqlConnection';

/** Saved and downloaded records do not count toward this limit and are never evicted. */
export const MAX_EVICTABLE_RECORD_COUNT = 500;

export type RecordKey = {
  kind: 'place' | 'story' | 'city' | 'walk' | 'event' | 'route';
  id: string;
  language: Language;
};

type CachedRecord<Value> = { value: Value; language: Language };

/** Prefers `key.language`, and falls back to the other language. */
export async function readCachedRecord<Value>(
  executor: SqlExecutor,
  key: RecordKey,
): Promise<CachedRecord<Value> | null> {
  const [row] = await executor.getRows<{ json: string; language: Language }>(
    `SELECT json, language FROM cached_records WHERE kind = ? AND id = ?
     ORDER BY language = ? DESC LIMIT 1`,
    [key.kind, key.id, key.language],
  );
  return row ? { value: JSON.parse(row.json), language: row.language } : null;
}

async function evictOldestRecords(transaction: SqlExecutor): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM cached_records WHERE rowid IN (
       SELECT rowid FROM cached_records AS record
       WHERE NOT EXISTS (SELECT 1 FROM saved_items WHERE place_id = record.id)
         AND NOT EXISTS (
           SELECT 1 FROM download_records WHERE kind = record.kind AND record_id = record.id
         )
       ORDER BY stored_at DESC LIMIT -1 OFFSET ?
     )`,
    [MAX_EVICTABLE_RECORD_COUNT],
  );
}

/** Evicts nothing, and so takes constant time. For a record that a download has pinned. */
export async function replaceRecord(
  transaction: SqlExecutor,
  key: RecordKey,
  value: unknown,
): Promise<void> {
  await transaction.runStatement(
    'REPLACE INTO cached_records (kind, id, language, stored_at, json) VALUES (?, ?, ?, ?, ?)',
    [key.kind, key.id, key.language, new Date().toISOString(), JSON.stringify(value)],
  );
}

export async function writeCachedRecord(
  transaction: SqlExecutor,
  key: RecordKey,
  value: unknown,
): Promise<void> {
  await replaceRecord(transaction, key, value);
  await evictOldestRecords(transaction);
}
