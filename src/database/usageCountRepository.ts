import { MAX_TELEMETRY_COUNT } from '@contract/limits';
import type { TelemetryBatch } from '@contract/telemetry';

import type { LocalDatabase } from './localDatabase';
import type { SqlExecutor } from './sqlConnection';

type UsageCounts = TelemetryBatch['counts'];

export function listUsageCounts(executor: SqlExecutor): Promise<UsageCounts> {
  return executor.getRows('SELECT name, count FROM usage_counts ORDER BY name');
}

/** A stored count stops at `MAX_TELEMETRY_COUNT`, the most that the server accepts. */
export function addUsageCounts(database: LocalDatabase, counts: UsageCounts): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { name, count } of counts) {
      await transaction.runStatement(
        `INSERT INTO usage_counts (name, count) VALUES (?, ?)
         ON CONFLICT (name) DO UPDATE SET count = min(count + excluded.count, ?)`,
        [name, count, MAX_TELEMETRY_COUNT],
      );
    }
  });
}

/** Keeps whatever was counted after `counts` was read. */
export function subtractUsageCounts(database: LocalDatabase, counts: UsageCounts): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { name, count } of counts) {
      await transaction.runStatement('UPDATE usage_counts SET count = count - ? WHERE name = ?', [
        count,
        name,
      ]);
    }
    await transaction.runStatement('DELETE FROM usage_counts WHERE count <= 0');
  });
}

export async function deleteUsageCounts(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM usage_counts');
}
