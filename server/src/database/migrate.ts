import { Migrator, sql } from 'kysely';

import type { Database } from './database';
import * as places from './migrations/001-places';
import * as search from './migrations/002-search';
import * as placeRecords from './migrations/003-place-records';
import * as photos from './migrations/004-photos';
import * as events from './migrations/005-events';
import * as walks from './migrations/006-walks';
import * as generatedText from './migrations/007-generated-text';
import * as counters from './migrations/008-counters';

/** A released migration never changes: append a new one. */
const MIGRATIONS = {
  '001-places': places,
  '002-search': search,
  '003-place-records': placeRecords,
  '004-photos': photos,
  '005-events': events,
  '006-walks': walks,
  '007-generated-text': generatedText,
  '008-counters': counters,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
}

/** `SQL_ASCII`, the default of a C-locale cluster, stores Arabic but matches its typos by bytes. */
async function assertUtf8Encoding(database: Database): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(database);
  const encoding = rows[0].server_encoding;
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database at DATABASE_URL has the encoding ${encoding}: create it with --encoding UTF8`,
    );
  }
}

/** Applies the pending migrations in one transaction and returns their count. */
export async function migrateDatabase(database: Database): Promise<number> {
  await assertUtf8Encoding(database);
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
  return results.length;
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingMigration = migrations.find(({ executedAt }) => !executedAt);
  if (pendingMigration) {
    throw new Error(
      `The database at DATABASE_URL lacks migration ${pendingMigration.name}: run npm run db:migrate`,
    );
  }
}
