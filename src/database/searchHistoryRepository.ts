import { randomUUID } from 'expo-crypto';

import type { LocalDatabase } from './localDatabase';
import type { SqlExecutor } from './sqlConnection';

const MAX_ENTRY_COUNT = 50;

/** Newest first. The order is that of insertion, which a change of the phone's clock cannot upset. */
export async function listRecentSearches(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ query: string }>(
    'SELECT query FROM search_entries ORDER BY rowid DESC',
  );
  return rows.map(({ query }) => query);
}

export function addRecentSearch(database: LocalDatabase, query: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'REPLACE INTO search_entries (id, query, created_at) VALUES (?, ?, ?)',
      [randomUUID(), query, new Date().toISOString()],
    );
    await transaction.runStatement(
      `DELETE FROM search_entries
       WHERE rowid NOT IN (SELECT rowid FROM search_entries ORDER BY rowid DESC LIMIT ?)`,
      [MAX_ENTRY_COUNT],
    );
  });
}

export async function clearRecentSearches(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM search_entries');
}
