import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/sqlConnection';

export async function openExpoSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('rawi.db');
  return {
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runStatement: (sql, parameters = []) => database.runAsync(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
  };
}
