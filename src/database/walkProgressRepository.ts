import type { WalkProgress } from '@/domain/walkProgress';
import type { Walk } from '@contract/walks';

import type { SqlExecutor } from './sqlConnection';

type ProgressRow = Omit<WalkProgress, 'walk'> & { walkJson: string };

const SELECT_PROGRESS = `
  SELECT walk_json AS walkJson, current_index AS currentIndex, reached_index AS reachedIndex, state
  FROM walk_progress`;

function convertRow({ walkJson, ...fields }: ProgressRow): WalkProgress {
  return { ...fields, walk: JSON.parse(walkJson) };
}

export async function readWalkProgress(
  executor: SqlExecutor,
  walkId: string,
): Promise<WalkProgress | null> {
  const [row] = await executor.getRows<ProgressRow>(`${SELECT_PROGRESS} WHERE walk_id = ?`, [
    walkId,
  ]);
  return row ? convertRow(row) : null;
}

/** Returns the unfinished walk that was updated last. */
export async function readActiveProgress(executor: SqlExecutor): Promise<WalkProgress | null> {
  const [row] = await executor.getRows<ProgressRow>(
    `${SELECT_PROGRESS} WHERE state = 'inProgress' ORDER BY updated_at DESC LIMIT 1`,
  );
  return row ? convertRow(row) : null;
}

/** Stores a snapshot of `walk` at its first stop, replacing any earlier progress. */
export async function createWalkProgress(executor: SqlExecutor, walk: Walk): Promise<void> {
  await executor.runStatement(
    `REPLACE INTO walk_progress (walk_id, current_index, state, is_open, updated_at, walk_json)
     VALUES (?, 0, 'inProgress', 0, ?, ?)`,
    [walk.id, new Date().toISOString(), JSON.stringify(walk)],
  );
}

/** Writes nothing if the progress has been finished or deleted meanwhile. */
export async function updateWalkProgress(
  executor: SqlExecutor,
  { walk, currentIndex, reachedIndex, state }: WalkProgress,
): Promise<void> {
  await executor.runStatement(
    `UPDATE walk_progress SET current_index = ?, reached_index = ?, state = ?, updated_at = ?
     WHERE walk_id = ? AND state = 'inProgress'`,
    [currentIndex, reachedIndex, state, new Date().toISOString(), walk.id],
  );
}

/** Returns a finished walk to the stop where it was finished. */
export async function resumeWalkProgress(executor: SqlExecutor, walkId: string): Promise<void> {
  await executor.runStatement(
    `UPDATE walk_progress SET state = 'inProgress', updated_at = ? WHERE walk_id = ?`,
    [new Date().toISOString(), walkId],
  );
}

/** Records whether Walk mode is showing the walk. The flag stays set if the app is killed. */
export async function writeIsWalkOpen(
  executor: SqlExecutor,
  walkId: string,
  isOpen: boolean,
): Promise<void> {
  await executor.runStatement(
    'UPDATE walk_progress SET is_open = ?, updated_at = ? WHERE walk_id = ?',
    [Number(isOpen), new Date().toISOString(), walkId],
  );
}

/** Returns the ID of the walk that was used last, if the user has neither left nor finished it. */
export async function readOpenWalkId(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.getRows<{ walkId: string; isOpen: number }>(
    `SELECT walk_id AS walkId, is_open AND state = 'inProgress' AS isOpen
     FROM walk_progress ORDER BY updated_at DESC LIMIT 1`,
  );
  return row?.isOpen ? row.walkId : null;
}

export async function deleteWalkProgress(executor: SqlExecutor, walkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM walk_progress WHERE walk_id = ?', [walkId]);
}
