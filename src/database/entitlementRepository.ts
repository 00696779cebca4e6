import type { Entitlement } from '@/domain/entitlement';

import type { SqlExecutor } from './sqlConnection';

export async function readIsPremium(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.getRows('SELECT 1 FROM entitlement WHERE is_premium');
  return rows.length > 0;
}

export async function writeEntitlement(
  executor: SqlExecutor,
  entitlement: Entitlement,
): Promise<void> {
  await executor.runStatement(
    'REPLACE INTO entitlement (id, is_premium, product_id, verified_at) VALUES (1, ?, ?, ?)',
    [Number(entitlement.premium), entitlement.productId, entitlement.verifiedAt],
  );
}
