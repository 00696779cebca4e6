import { sql } from 'kysely';
import { afterAll } from 'vitest';

import { createDatabase, type Database } from '../../../server/src/database/database';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createScratchDatabase } from '../../server/localDatabase';

type TestDatabase = { database: Database; databaseUrl: string };

/** Creates a migrated, empty database that is dropped after the calling test file. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const { databaseUrl, drop } = await createScratchDatabase();
  const database = createDatabase(databaseUrl, { options: '-c jit=off -c synchronous_commit=off' });
  afterAll(async () => {
    await database.destroy();
    await drop();
  });
  await migrateDatabase(database);
  return { database, databaseUrl };
}

export async function clearTables(database: Database): Promise<void> {
  const tables = (await database.introspection.getTables()).filter(({ isView }) => !isView);
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(database);
}
