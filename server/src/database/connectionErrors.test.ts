import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { isDatabaseUnavailable } from './connectionErrors';
import { createDatabase } from './database';

function createError(properties) {
  return Object.assign(new Error('failed'), properties);
}

test('a missing Unix socket is an unavailable database', async () => {
  const database = createDatabase('postgres:///rawi?host=/missing-directory');
  await expect(sql`select 1`.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);
});

test('a missing file is not an unavailable database', () => {
  expect(isDatabaseUnavailable(createError({ code: 'ENOENT', syscall: 'open' }))).toBe(false);
});

test.each([
  ['a shutdown', '57P01', true],
  ['too many connections', '53300', true],
  ['a syntax error', '42601', false],
])('%s, SQLSTATE %s, is an unavailable database: %s', (_label, code, expected) => {
  expect(isDatabaseUnavailable(createError({ code }))).toBe(expected);
});
