import { RequestError } from '@/api/requestError';
import { listMissingItems, pinItems } from '@/database/downloadItemRepository';
import { readDownloadManifest } from '@/database/downloadManifest';
import { markDownloadCompleted } from '@/database/downloadRepository';
import type { SqlExecutor } from '@/database/sqlConnection';
import type { DownloadItem, DownloadTarget } from '@/domain/downloads';
import type { DownloadRun } from '@/store/downloadStore';

import { downloadItem, type DownloadServices } from './downloadItem';

const CONCURRENT_REQUEST_COUNT = 4;

/** A fetched walk can name new places, and a fetched place new photos. */
const MAX_PASS_COUNT = 3;

/** With neither `isCompleted` nor `error`, the run was stopped or its download deleted. */
type DownloadOutcome = { isCompleted: boolean; error?: unknown };

async function pinManifest(
  transaction: SqlExecutor,
  target: DownloadTarget,
): Promise<{ missingItems: DownloadItem[]; totalCount: number }> {
  const { requiredItems, lockedStories } = await readDownloadManifest(transaction, target);
  await pinItems(transaction, target.id, [...requiredItems, ...lockedStories]);
  const missingItems = await listMissingItems(transaction, target.id, requiredItems);
  return { missingItems, totalCount: requiredItems.length };
}

/** Whether `error` concerns one item only, as the 504 of a story that is still being written does. */
function isItemFailure(error: unknown): boolean {
  return error instanceof RequestError && ['server', 'rejected'].includes(error.kind);
}

/** Downloads the items that are missing now, and resolves to their count. Rejects if any failed. */
async function downloadMissingItems(
  services: DownloadServices,
  target: DownloadTarget,
  run: DownloadRun,
): Promise<number> {
  const { missingItems, totalCount } = await services.database.runTransaction((transaction) =>
    pinManifest(transaction, target),
  );
  const sharedQueue = missingItems.values();
  let doneCount = totalCount - missingItems.length;
  let itemError: unknown;
  let fatalError: unknown;

  async function drainQueue(): Promise<void> {
    for (const item of sharedQueue) {
      if (fatalError || !run.isActive()) return;
      try {
        if (!(await downloadItem(services, target.id, item))) return;
        doneCount += 1;
        run.reportProgress({ doneCount, totalCount });
      } catch (error) {
        if (isItemFailure(error)) itemError = error;
        else fatalError = error;
      }
    }
  }

  run.reportProgress({ doneCount, totalCount });
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
  const error = fatalError ?? itemError;
  if (error) throw error;
  return missingItems.length;
}

/** Stores what the started download of `target` lacks. Each item is committed alone, so a later run resumes. */
export async function runDownload(
  services: DownloadServices,
  target: DownloadTarget,
  run: DownloadRun,
): Promise<DownloadOutcome> {
  try {
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      const itemCount = await downloadMissingItems(services, target, run);
      if (!run.isActive()) return { isCompleted: false };
      if (itemCount === 0) break;
    }
    return { isCompleted: await markDownloadCompleted(services.database, target.id) };
  } catch (error) {
    return { isCompleted: false, error };
  }
}
