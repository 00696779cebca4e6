import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { isDatabaseUnavailable } from './connectionErrors';
import { createDatabase } from './database';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { databaseUrl } = await createTestDatabase();
const SLOW_QUERY = sql`select pg_sleep(60)`;

function createSingleConnectionDatabase() {
  const database = createDatabase(databaseUrl, { max: 1, checkoutTimeoutMs: 1000 });
  onTestFinished(() => database.destroy());
  return database;
}

test('a query with no response fails as an unavailable database', async () => {
  const database = createSingleConnectionDatabase();
  await expect(SLOW_QUERY.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);
});

test('the pool replaces a connection that timed out', async () => {
  const database = createSingleConnectionDatabase();
  await expect(SLOW_QUERY.execute(database)).rejects.toThrow();
  const { rows } = await sql`select 1 as value`.execute(database);
  expect(rows).toEqual([{ value: 1 }]);
});
