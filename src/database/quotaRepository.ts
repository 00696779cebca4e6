import { calculateRemainingCount, getQuotaDate, type QuotaFeature } from '@/domain/quota';

import { readIsPremium } from './entitlementRepository';
import type { SqlExecutor } from './sqlConnection';

const IN_FLIGHT_QUERIES: Record<QuotaFeature, string> = {
  questions: "SELECT 1 FROM chat_messages WHERE status = 'sending'",
  scans: "SELECT 1 FROM scans WHERE status = 'pending'",
};

export async function readRemainingCount(
  executor: SqlExecutor,
  feature: QuotaFeature,
  now = new Date(),
): Promise<number> {
  const [usage] = await executor.getRows<{ usedCount: number }>(
    'SELECT used_count AS usedCount FROM quota_usage WHERE local_date = ? AND feature = ?',
    [getQuotaDate(now), feature],
  );
  const inFlightRows = await executor.getRows(IN_FLIGHT_QUERIES[feature]);
  return calculateRemainingCount(feature, {
    isPremium: await readIsPremium(executor),
    usedCount: usage?.usedCount ?? 0,
    inFlightCount: inFlightRows.length,
  });
}

export async function incrementUsedCount(
  executor: SqlExecutor,
  feature: QuotaFeature,
  now = new Date(),
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO quota_usage (local_date, feature, used_count) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET used_count = used_count + 1`,
    [getQuotaDate(now), feature],
  );
}

/** Call at launch: marks the requests that the previous process left in flight as failed. */
export async function failInterruptedRequests(executor: SqlExecutor): Promise<void> {
  await executor.runStatement(
    "UPDATE chat_messages SET status = 'failed' WHERE status = 'sending'",
  );
  await executor.runStatement("UPDATE scans SET status = 'failed' WHERE status = 'pending'");
}
