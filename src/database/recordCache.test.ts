import { MAX_EVICTABLE_RECORD_COUNT, readCachedRecord, writeCachedRecord } from './recordCache';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

function createKey(id, language = 'en') {
  return { kind: 'place', id, language };
}

test('prefers the requested language', async () => {
  const database = createMemoryDatabase();
  await writeCachedRecord(database, createKey('a', 'en'), 'English');
  await writeCachedRecord(database, createKey('a', 'ar'), 'Arabic');
  expect(await readCachedRecord(database, createKey('a', 'en'))).toEqual({
    value: 'English',
    language: 'en',
  });
});

test('falls back to the other language', async () => {
  const database = createMemoryDatabase();
  await writeCachedRecord(database, createKey('a', 'en'), 'English');
  expect(await readCachedRecord(database, createKey('a', 'ar'))).toEqual({
    value: 'English',
    language: 'en',
  });
});

test('evicts only the oldest record when one too many is written', async () => {
  const database = createMemoryDatabase();
  for (let index = 0; index <= MAX_EVICTABLE_RECORD_COUNT; index++) {
    await writeCachedRecord(database, createKey(`place-${index}`), index);
    jest.advanceTimersByTime(1);
  }
  expect(await readCachedRecord(database, createKey('place-0'))).toBeNull();
  expect(await readCachedRecord(database, createKey('place-1'))).not.toBeNull();
});
