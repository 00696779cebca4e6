import type { DownloadItem } from '@/domain/downloads';
import { getLanguage } from '@/i18n/formatMessage';

import type { SqlExecutor } from './sqlConnection';

/** Turns one parameter, a JSON array of items, into rows. */
const SELECT_ITEMS = `SELECT key AS position, value ->> 'kind' AS kind, value ->> 'id' AS id FROM json_each(?)`;

const ITEM_CONDITION = 'download_id = ? AND kind = ? AND record_id = ?';

/** Makes `items` the only ones that the download pins. Does nothing if the download is gone. */
export async function pinItems(
  transaction: SqlExecutor,
  downloadId: string,
  items: DownloadItem[],
): Promise<void> {
  const parameters = [JSON.stringify(items), downloadId];
  await transaction.runStatement(
    `DELETE FROM download_records
     WHERE kind || ' ' || record_id NOT IN (SELECT kind || ' ' || id FROM (${SELECT_ITEMS}))
       AND download_id = ?`,
    parameters,
  );
  await transaction.runStatement(
    `INSERT OR IGNORE INTO download_records (download_id, kind, record_id)
     SELECT download.id, item.kind, item.id FROM (${SELECT_ITEMS}) AS item
     JOIN downloads AS download ON download.id = ?`,
    parameters,
  );
}

export async function isItemPinned(
  executor: SqlExecutor,
  downloadId: string,
  { kind, id }: DownloadItem,
): Promise<boolean> {
  const rows = await executor.getRows(`SELECT 1 FROM download_records WHERE ${ITEM_CONDITION}`, [
    downloadId,
    kind,
    id,
  ]);
  return rows.length > 0;
}

/** Records that the server no longer has the item, so that the download can complete without it. */
export async function markItemUnavailable(
  executor: SqlExecutor,
  downloadId: string,
  { kind, id }: DownloadItem,
): Promise<void> {
  await executor.runStatement(
    `UPDATE download_records SET is_unavailable = 1 WHERE ${ITEM_CONDITION}`,
    [downloadId, kind, id],
  );
}

/**
 * Returns those of `items` that are not both pinned and stored in the current language. A route has
 * no language. A place that was cached over a day before the download started counts as missing,
 * because its opening hours cover only one week.
 */
export function listMissingItems(
  executor: SqlExecutor,
  downloadId: string,
  items: DownloadItem[],
): Promise<DownloadItem[]> {
  return executor.getRows(
    `SELECT item.kind, item.id FROM (${SELECT_ITEMS}) AS item
     WHERE NOT EXISTS (
       SELECT 1 FROM download_records AS pin JOIN downloads AS download ON download.id = pin.download_id
       WHERE pin.download_id = ? AND pin.kind = item.kind AND pin.record_id = item.id AND (
         pin.is_unavailable
         OR EXISTS (SELECT 1 FROM downloaded_photos WHERE url = item.id)
         OR EXISTS (
           SELECT 1 FROM cached_records AS record
           WHERE record.kind = item.kind AND record.id = item.id
             AND (record.kind = 'route' OR record.language = ?)
             AND (record.kind <> 'place' OR julianday(download.started_at) - julianday(record.stored_at) < 1)
         )
       )
     )
     ORDER BY item.position`,
    [JSON.stringify(items), downloadId, getLanguage()],
  );
}

export async function countPinnedBytes(executor: SqlExecutor, downloadId: string): Promise<number> {
  const [{ byteCount }] = await executor.getRows<{ byteCount: number }>(
    `SELECT total(length(photo.webp)) + total(octet_length(record.json)) AS byteCount
     FROM download_records AS pin
     LEFT JOIN downloaded_photos AS photo ON photo.url = pin.record_id
     LEFT JOIN cached_records AS record ON record.kind = pin.kind AND record.id = pin.record_id
     WHERE pin.download_id = ?`,
    [downloadId],
  );
  return byteCount;
}
