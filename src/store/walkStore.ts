import type { LocalDatabase } from '@/database/localDatabase';
import {
  readWalkProgress,
  updateWalkProgress,
  writeIsWalkOpen,
} from '@/database/walkProgressRepository';
import type { WalkProgress } from '@/domain/walkProgress';

import { createResettableStore } from './resettableStore';
import { reportWriteFailure } from './writeFailure';

/** The in-memory copy of the progress that Walk mode shows. Auto-play changes it outside React. */
export const useWalkStore = createResettableStore<{ progress: WalkProgress | null }>({
  progress: null,
});

/** Loads the progress of `walkId` into the store. Resolves to false if the walk is not in progress. */
export async function openWalk(database: LocalDatabase, walkId: string): Promise<boolean> {
  void writeIsWalkOpen(database, walkId, true).catch(reportWriteFailure);
  const progress = await readWalkProgress(database, walkId);
  if (progress?.state !== 'inProgress') return false;
  useWalkStore.setState({ progress });
  return true;
}

/** Keeps the progress of `walkId`, but the next launch no longer reopens the walk. */
export async function closeWalk(database: LocalDatabase, walkId: string): Promise<void> {
  useWalkStore.setState({ progress: null });
  await writeIsWalkOpen(database, walkId, false).catch(reportWriteFailure);
}

/** Applies `changes` at once, then stores them. A failed write is reported, and the walk goes on. */
export async function changeProgress(
  database: LocalDatabase,
  changes: Partial<Pick<WalkProgress, 'currentIndex' | 'reachedIndex'>>,
): Promise<void> {
  const previousProgress = useWalkStore.getState().progress;
  if (!previousProgress) return;
  const progress = { ...previousProgress, ...changes };
  useWalkStore.setState({ progress });
  await updateWalkProgress(database, progress).catch(reportWriteFailure);
}
