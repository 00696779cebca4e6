import Database from 'better-sqlite3';

import { createLocalDatabase, type LocalDatabase } from '@/database/localDatabase';
import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

/** Real SQLite for Node. */
export function openNodeSqlite(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath);
  // better-sqlite3 turns foreign keys on by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    getRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.prepare<SqlValue[], Row>(sql).all(...parameters),
    runStatement: async (sql, parameters = []) => database.prepare(sql).run(...parameters),
    runScript: async (sql) => void database.exec(sql),
  };
}

export function createMemoryDatabase(): LocalDatabase {
  return createLocalDatabase(async () => openNodeSqlite());
}
