import { databaseConfigSchema, readConfig } from '../config';
import { connectDatabase, type Database } from '../database/database';
import { assertMigrated } from '../database/migrate';

/** Runs `action` on the migrated database at `DATABASE_URL`, then closes the pool. */
export async function withDatabase<Result>(
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
  try {
    await assertMigrated(database);
    return await action(database);
  } finally {
    await database.destroy();
  }
}
