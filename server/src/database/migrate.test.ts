import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabase } from './database';
import { assertMigrated, migrateDatabase } from './migrate';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database, databaseUrl } = await createTestDatabase();

async function createEmptyDatabase(encoding) {
  const url = new URL(databaseUrl);
  url.pathname += '_empty';
  const name = sql.id(url.pathname.slice(1));
  await sql`
    create database ${name} template template0 locale 'C' encoding ${sql.lit(encoding)}
  `.execute(database);
  const emptyDatabase = createDatabase(url.href);
  onTestFinished(async () => {
    await emptyDatabase.destroy();
    await sql`drop database ${name} with (force)`.execute(database);
  });
  return emptyDatabase;
}

test('a second run applies no migration', async () => {
  expect(await migrateDatabase(database)).toBe(0);
});

test('a database that is not UTF-8 is refused', async () => {
  const asciiDatabase = await createEmptyDatabase('SQL_ASCII');
  await expect(migrateDatabase(asciiDatabase)).rejects.toThrow('has the encoding SQL_ASCII');
});

test('a pending migration is named', async () => {
  const emptyDatabase = await createEmptyDatabase('UTF8');
  await expect(assertMigrated(emptyDatabase)).rejects.toThrow('lacks migration 001-places');
});
