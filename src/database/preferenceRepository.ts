import type { Preferences } from '@/domain/preferences';

import type { LocalDatabase } from './localDatabase';
import type { SqlExecutor } from './sqlConnection';

export async function readPreferences(executor: SqlExecutor): Promise<Partial<Preferences>> {
  const rows = await executor.getRows<{ name: string; json: string }>(
    'SELECT name, json FROM preferences',
  );
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export function writePreferences(
  database: LocalDatabase,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [name, value] of Object.entries(changes)) {
      await transaction.runStatement('REPLACE INTO preferences (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}
