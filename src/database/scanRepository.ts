import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';

import type { RequestFailureKind } from '@/api/requestError';
import type { StartOutcome } from '@/domain/quota';
import type { ScanPhoto } from '@/services/scanPhoto';
import type { ScanRequest, ScanResult } from '@contract/scans';

import type { LocalDatabase } from './localDatabase';
import { incrementUsedCount, readRemainingCount } from './quotaRepository';
import type { SqlExecutor } from './sqlConnection';

/** Where the photo was chosen. A later retry sends this, not where the user is by then. */
type ScanOrigin = Pick<ScanRequest, 'cityId' | 'position'>;

export type ScanDraft = { id: string; photo: ScanPhoto; origin: ScanOrigin };

export type Scan = {
  id: string;
  imageLocalUri: string;
  status: 'pending' | 'done' | 'failed';
  failureKind: RequestFailureKind | null;
  /** Set once `status` is `done`. */
  result: ScanResult | null;
  createdAt: string;
};

/** Newest first. */
export async function listScanIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ id: string }>(
    'SELECT id FROM scans ORDER BY sequence DESC',
  );
  return rows.map(({ id }) => id);
}

export async function readScan(executor: SqlExecutor, scanId: string): Promise<Scan | null> {
  const [row] = await executor.getRows<Omit<Scan, 'result'> & { resultJson: string | null }>(
    `SELECT id, image_local_uri AS imageLocalUri, status, failure_kind AS failureKind,
       result_json AS resultJson, created_at AS createdAt
     FROM scans WHERE id = ?`,
    [scanId],
  );
  if (!row) return null;
  const { resultJson, ...fields } = row;
  return { ...fields, result: resultJson ? JSON.parse(resultJson) : null };
}

export async function readThumbnailUri(
  executor: SqlExecutor,
  scanId: string,
): Promise<string | null> {
  const [row] = await executor.getRows<{ jpeg: Uint8Array }>(
    'SELECT jpeg FROM scan_thumbnails WHERE scan_id = ?',
    [scanId],
  );
  return row ? `data:image/jpeg;base64,${encodeBase64(row.jpeg)}` : null;
}

/** Returns null once the scan is done or deleted. */
export async function readScanUpload(
  executor: SqlExecutor,
  scanId: string,
): Promise<Omit<ScanRequest, 'lang'> | null> {
  const [row] = await executor.getRows<{ jpeg: Uint8Array; originJson: string }>(
    'SELECT jpeg, origin_json AS originJson FROM scan_uploads WHERE scan_id = ?',
    [scanId],
  );
  return row ? { ...JSON.parse(row.originJson), imageBase64: encodeBase64(row.jpeg) } : null;
}

/** Stores the draft as a pending scan if the quota allows it. */
export function startScan(
  database: LocalDatabase,
  { id, photo, origin }: ScanDraft,
): Promise<StartOutcome> {
  return database.runTransaction(async (transaction) => {
    if (await readScan(transaction, id)) return 'ignored';
    if ((await readRemainingCount(transaction, 'scans')) === 0) return 'limitReached';
    await transaction.runStatement(
      "INSERT INTO scans (id, image_local_uri, status, created_at) VALUES (?, ?, 'pending', ?)",
      [id, photo.uri, new Date().toISOString()],
    );
    await transaction.runStatement('INSERT INTO scan_thumbnails (scan_id, jpeg) VALUES (?, ?)', [
      id,
      decodeBase64(photo.thumbnailBase64),
    ]);
    await transaction.runStatement(
      'INSERT INTO scan_uploads (scan_id, origin_json, jpeg) VALUES (?, ?, ?)',
      [id, JSON.stringify(origin), decodeBase64(photo.imageBase64)],
    );
    return 'started';
  });
}

/** Makes a failed scan pending again if the quota allows it. */
export function restartScan(database: LocalDatabase, scanId: string): Promise<StartOutcome> {
  return database.runTransaction(async (transaction) => {
    if ((await readScan(transaction, scanId))?.status !== 'failed') return 'ignored';
    if ((await readRemainingCount(transaction, 'scans')) === 0) return 'limitReached';
    await transaction.runStatement(
      "UPDATE scans SET status = 'pending', failure_kind = NULL WHERE id = ?",
      [scanId],
    );
    return 'started';
  });
}

/** Stores `result`, and counts the scan if it has text. Resolves to false if it is no longer pending. */
export function completeScan(
  database: LocalDatabase,
  scanId: string,
  result: ScanResult,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const { changes } = await transaction.runStatement(
      "UPDATE scans SET status = 'done', result_json = ? WHERE id = ? AND status = 'pending'",
      [JSON.stringify(result), scanId],
    );
    if (changes === 0) return false;
    await transaction.runStatement('DELETE FROM scan_uploads WHERE scan_id = ?', [scanId]);
    if (result.extractedText) await incrementUsedCount(transaction, 'scans');
    return true;
  });
}

export async function failScan(
  executor: SqlExecutor,
  scanId: string,
  failureKind: RequestFailureKind | null,
): Promise<void> {
  await executor.runStatement(
    "UPDATE scans SET status = 'failed', failure_kind = ? WHERE id = ? AND status = 'pending'",
    [failureKind, scanId],
  );
}

export async function deleteScan(executor: SqlExecutor, scanId: string): Promise<void> {
  await executor.runStatement('DELETE FROM scans WHERE id = ?', [scanId]);
}

export async function clearScans(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM scans');
}
