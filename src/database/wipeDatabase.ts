import type { LocalDatabase } from './localDatabase';

/** The SQL condition for the rows that a table keeps. A table that is not listed keeps none. */
const KEPT_ROW_CONDITIONS: Record<string, string | undefined> = {
  entitlement: 'TRUE',
  collections: 'is_default',
  preferences: "name = 'isTelemetryEnabled'",
};

/** Reads the tables from the schema, so that a table added later is wiped without a change here. */
export function wipeDatabase(database: LocalDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('PRAGMA defer_foreign_keys = ON');
    const tables = await transaction.getRows<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    );
    for (const { name } of tables) {
      await transaction.runStatement(
        `DELETE FROM "${name}" WHERE NOT (${KEPT_ROW_CONDITIONS[name] ?? 'FALSE'})`,
      );
    }
  });
}

/** Returns free pages to the file system, and empties the write-ahead log of deleted content. */
export async function compactDatabase(database: LocalDatabase): Promise<void> {
  await database.runStatement('VACUUM');
  await database.getRows('PRAGMA wal_checkpoint(TRUNCATE)');
}
