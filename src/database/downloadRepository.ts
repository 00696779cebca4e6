import type { DownloadTarget, StoredDownload } from '@/domain/downloads';
import type { SearchCategory } from '@contract/search';

import { readCollection } from './collectionRepository';
import { countPinnedBytes, listMissingItems } from './downloadItemRepository';
import { readDownloadManifest, readStoredWalk } from './downloadManifest';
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

async function readSummary(
  executor: SqlExecutor,
  target: DownloadTarget,
): Promise<DownloadSummary | null> {
  if (target.kind === 'walk') {
    const walk = await readStoredWalk(executor, target.id);
    return walk
      ? { ...target, title: walk.title, photo: walk.cardPhotos[0], category: 'walk' }
      : null;
  }
  const collection = await readCollection(executor, target.id);
  if (!collection) return null;
  const { name, coverPhoto, coverCategory } = collection;
  return { ...target, title: name, photo: coverPhoto, category: coverCategory ?? 'landmark' };
}

/** Returns the newest first. */
export async function listDownloads(executor: SqlExecutor): Promise<DownloadSummary[]> {
  const targets = await executor.getRows<DownloadTarget>(
    'SELECT id, kind FROM downloads ORDER BY rowid DESC',
  );
  const summaries = await Promise.all(targets.map((target) => readSummary(executor, target)));
  return summaries.filter((summary) => summary !== null);
}
