import { formatShortDate } from '@/domain/dates';
import type { DownloadTarget, StoredDownload } from '@/domain/downloads';
import { createTimeline } from '@/domain/planTimeline';
import { joinDetails } from '@/i18n/bidirectionalText';
import type { SearchCategory } from '@contract/search';

import { readCollection } from './collectionRepository';
import { countPinnedBytes, listMissingItems } from './downloadItemRepository';
import { readDownloadManifest, readStoredWalk } from './downloadManifest';
import { readPlannedWalk } from './plannedWalkRepository';
import type { SqlExecutor } from './sqlConnection';

/** What a list row shows of a downloaded walk or collection. */
export type DownloadSummary = DownloadTarget & {
  title: string;
  photo: string | null | undefined;
  category: SearchCategory;
};

/** Creates the download, or marks an existing one as unfinished. */
export async function markDownloadStarted(
  executor: SqlExecutor,
  { id, kind }: DownloadTarget,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO downloads (id, kind, has_completed, started_at) VALUES (?, ?, 0, ?)
     ON CONFLICT (id) DO UPDATE SET has_completed = 0, started_at = excluded.started_at`,
    [id, kind, new Date().toISOString()],
  );
}

/** Resolves to false if the download has been deleted meanwhile. */
export async function markDownloadCompleted(executor: SqlExecutor, id: string): Promise<boolean> {
  const { changes } = await executor.runStatement(
    'UPDATE downloads SET has_completed = 1 WHERE id = ?',
    [id],
  );
  return changes > 0;
}

/** Deletes the photos that no other download pins. The records become evictable again. */
export async function deleteDownload(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM downloads WHERE id = ?', [id]);
}

/** Compares what is stored with what `target` needs now. Returns null if it was never downloaded. */
export async function readDownload(
  executor: SqlExecutor,
  target: DownloadTarget,
): Promise<StoredDownload | null> {
  const [row] = await executor.getRows<{ hasCompleted: number }>(
    'SELECT has_completed AS hasCompleted FROM downloads WHERE id = ?',
    [target.id],
  );
  if (!row) return null;
  const { requiredItems, lockedStories } = await readDownloadManifest(executor, target);
  const missingItems = await listMissingItems(executor, target.id, requiredItems);
  return {
    doneCount: requiredItems.length - missingItems.length,
    totalCount: requiredItems.length,
    hasCompleted: Boolean(row.hasCompleted),
    hasLockedStories: lockedStories.length > 0,
    byteCount: await countPinnedBytes(executor, target.id),
  };
}

async function readWalkSummary(executor: SqlExecutor, id: string): Promise<DownloadSummary | null> {
  const walk = await readStoredWalk(executor, id);
  if (!walk) return null;
  // All plans for one city have the same title.
  const plan = await readPlannedWalk(executor, id);
  const title = joinDetails([walk.title, plan && formatShortDate(createTimeline(plan).start)]);
  return { kind: 'walk', id, title, photo: walk.cardPhotos[0], category: 'walk' };
}

async function readCollectionSummary(
  executor: SqlExecutor,
  id: string,
): Promise<DownloadSummary | null> {
  const collection = await readCollection(executor, id);
  if (!collection) return null;
  const { name: title, coverPhoto: photo, coverCategory } = collection;
  return { kind: 'collection', id, title, photo, category: coverCategory ?? 'landmark' };
}

/** Returns the newest first. */
export async function listDownloads(executor: SqlExecutor): Promise<DownloadSummary[]> {
  const targets = await executor.getRows<DownloadTarget>(
    'SELECT id, kind FROM downloads ORDER BY rowid DESC',
  );
  const summaries = await Promise.all(
    targets.map(({ kind, id }) =>
      kind === 'walk' ? readWalkSummary(executor, id) : readCollectionSummary(executor, id),
    ),
  );
  return summaries.filter((summary) => summary !== null);
}
