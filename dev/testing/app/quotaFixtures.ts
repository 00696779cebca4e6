import { incrementUsedCount } from '@/database/quotaRepository';
import type { SqlExecutor } from '@/database/sqlConnection';
import type { QuotaFeature } from '@/domain/quota';

/** Records `usedCount` successful requests of `feature` on the local date of `now`. */
export async function consumeQuota(
  executor: SqlExecutor,
  feature: QuotaFeature,
  usedCount: number,
  now = new Date(),
): Promise<void> {
  for (let index = 0; index < usedCount; index++) await incrementUsedCount(executor, feature, now);
}
