import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLocalDatabase } from './localDatabase';
import { CORE_SCHEMA } from './migrations/001-core';
import { readPreferences, writePreferences } from './preferenceRepository';
import { createMemoryDatabase, openNodeSqlite } from '../../dev/testing/app/nodeSqlite';

const directory = mkdtempSync(join(tmpdir(), 'rawi-sqlite-'));
afterAll(() => rmSync(directory, { recursive: true }));

function openFile(fileName) {
  return createLocalDatabase(async () => openNodeSqlite(join(directory, fileName)));
}

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO preferences VALUES ('speechRate', '2')");
    throw new Error('second step failed');
  });
}

test('foreign keys are on', async () => {
  expect(await createMemoryDatabase().getRows('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('a failed transaction leaves nothing behind', async () => {
  const database = createMemoryDatabase();
  await expect(runFailingTransaction(database)).rejects.toThrow('second step failed');
  expect(await readPreferences(database)).toEqual({});
});

test('a concurrent statement survives the rollback of a transaction', async () => {
  const database = createMemoryDatabase();
  await Promise.allSettled([
    runFailingTransaction(database),
    database.runStatement("INSERT INTO preferences VALUES ('isNearMe', 'true')"),
  ]);
  expect(await readPreferences(database)).toEqual({ isNearMe: true });
});

test('a reopened file keeps its rows', async () => {
  await writePreferences(openFile('reopened.db'), { units: 'mi' });
  expect(await readPreferences(openFile('reopened.db'))).toEqual({ units: 'mi' });
});

test('a file with only the first migration is upgraded with its rows', async () => {
  await openNodeSqlite(join(directory, 'old.db')).runScript(
    `${CORE_SCHEMA} INSERT INTO preferences VALUES ('speechRate', '1.5'); PRAGMA user_version = 1`,
  );
  const database = openFile('old.db');
  expect(await readPreferences(database)).toEqual({ speechRate: 1.5 });
  expect(await database.getRows('SELECT * FROM saved_items')).toEqual([]);
});

test('a file that cannot be opened is left as it is', async () => {
  const content = 'not a database '.repeat(100);
  writeFileSync(join(directory, 'corrupt.db'), content);
  await expect(readPreferences(openFile('corrupt.db'))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readFileSync(join(directory, 'corrupt.db'), 'utf8')).toBe(content);
});
