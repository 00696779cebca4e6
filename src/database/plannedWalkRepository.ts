import type { PlannedWalk } from '@/domain/plannedWalk';

import type { LocalDatabase } from './localDatabase';
import type { SqlExecutor } from './sqlConnection';
import { deleteWalkProgress } from './walkProgressRepository';

type PlanRow = { planJson: string };

export async function savePlannedWalk(executor: SqlExecutor, plan: PlannedWalk): Promise<void> {
  await executor.runStatement(
    'REPLACE INTO planned_walks (id, created_at, plan_json) VALUES (?, ?, ?)',
    [plan.walk.id, new Date().toISOString(), JSON.stringify(plan)],
  );
}

export async function readPlannedWalk(
  executor: SqlExecutor,
  walkId: string,
): Promise<PlannedWalk | null> {
  const [row] = await executor.getRows<PlanRow>(
    'SELECT plan_json AS planJson FROM planned_walks WHERE id = ?',
    [walkId],
  );
  return row ? JSON.parse(row.planJson) : null;
}

/** Returns the newest first. */
export async function listPlannedWalks(executor: SqlExecutor): Promise<PlannedWalk[]> {
  const rows = await executor.getRows<PlanRow>(
    'SELECT plan_json AS planJson FROM planned_walks ORDER BY created_at DESC',
  );
  return rows.map(({ planJson }) => JSON.parse(planJson));
}

/** Also deletes the progress of the walk. */
export function deletePlannedWalk(database: LocalDatabase, walkId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM planned_walks WHERE id = ?', [walkId]);
    await deleteWalkProgress(transaction, walkId);
  });
}
