import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLocalDatabase } from './localDatabase';
import { addRecentSearch } from './searchHistoryRepository';
import { compactDatabase, wipeDatabase } from './wipeDatabase';
import { createMemoryDatabase, openNodeSqlite } from '../../dev/testing/app/nodeSqlite';

test('wipes tables that it does not know, whatever their foreign keys', async () => {
  const database = createMemoryDatabase();
  await database.runStatement('CREATE TABLE parents (id INTEGER PRIMARY KEY)');
  await database.runStatement('CREATE TABLE children (parent_id INTEGER REFERENCES parents)');
  await database.runStatement('INSERT INTO parents VALUES (1)');
  await database.runStatement('INSERT INTO children VALUES (1)');
  await wipeDatabase(database);
  expect(await database.getRows('SELECT * FROM parents UNION ALL SELECT * FROM children')).toEqual(
    [],
  );
});

test('wiped text is in none of the database files after compaction', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'rawi-wipe-'));
  try {
    const database = createLocalDatabase(async () => openNodeSqlite(join(directory, 'rawi.db')));
    await addRecentSearch(database, 'private clinic');
    await wipeDatabase(database);
    await compactDatabase(database);
    const matchingFiles = readdirSync(directory).filter((name) =>
      readFileSync(join(directory, name)).includes('private clinic'),
    );
    expect(matchingFiles).toEqual([]);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
