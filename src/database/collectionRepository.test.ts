import { FAVOURITES_ID } from '@/domain/collections';
import { setLanguage } from '@/i18n/formatMessage';

import {
  createCollection,
  deleteCollection,
  listCollections,
  readCollection,
  renameCollection,
} from './collectionRepository';
import { savePlace } from './savedItemWrites';
import { CAFE, COLOSSEUM } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

let database;

beforeEach(() => {
  database = createMemoryDatabase();
});

test('a new database holds only an empty Favourites', async () => {
  expect(await listCollections(database)).toMatchObject([
    { id: FAVOURITES_ID, name: 'Favourites', isDefault: true, placeCount: 0 },
  ]);
});

test('Favourites is named in the current language', async () => {
  setLanguage('ar');
  expect(await readCollection(database, FAVOURITES_ID)).toMatchObject({ name: 'المفضلة' });
});

test.each([
  ['Été', ' été '],
  ['Été', 'E\u0301te\u0301'],
  ['Москва', 'МОСКВА'],
  ['Οδός', 'ΟΔΌΣ'],
  ['Straße', 'STRASSE'],
  ['İstanbul', 'istanbul'],
  ['Day 1', 'day \u00a0 1'],
  ['رحلتي', '\u200fرحلتي'],
])('after %j, %j is a duplicate', async (firstName, secondName) => {
  await createCollection(database, { id: 'first', name: firstName });
  expect(await createCollection(database, { id: 'second', name: secondName })).toBe('duplicate');
});

test('names that differ by an accent are distinct', async () => {
  await createCollection(database, { id: 'first', name: 'Pâte' });
  expect(await createCollection(database, { id: 'second', name: 'Pâté' })).toBeNull();
});

test.each([
  ['  ', 'empty'],
  ['\u200b', 'empty'],
  ['x'.repeat(40), null],
  ['x'.repeat(41), 'tooLong'],
  ['favourites', 'duplicate'],
  ['المفضلة', 'duplicate'],
  ["'); DROP TABLE collections; --", null],
])('the name %j has the problem %s', async (name, expectedProblem) => {
  expect(await createCollection(database, { id: 'trip', name })).toBe(expectedProblem);
});

test('a collection can change the case of its own name', async () => {
  await createCollection(database, { id: 'trip', name: 'rome' });
  await renameCollection(database, { id: 'trip', name: ' Rome ' });
  expect(await readCollection(database, 'trip')).toMatchObject({ name: 'Rome' });
});

test("a rename to another collection's name is refused", async () => {
  await createCollection(database, { id: 'first', name: 'Rome' });
  await createCollection(database, { id: 'second', name: 'Cairo' });
  expect(await renameCollection(database, { id: 'second', name: 'ROME' })).toBe('duplicate');
});

test('Favourites is not deleted', async () => {
  await deleteCollection(database, FAVOURITES_ID);
  expect(await listCollections(database)).toHaveLength(1);
});

test('the cover is the first place', async () => {
  await savePlace(database, { collectionId: FAVOURITES_ID, place: COLOSSEUM });
  await savePlace(database, { collectionId: FAVOURITES_ID, place: CAFE });
  expect(await readCollection(database, FAVOURITES_ID)).toMatchObject({
    coverPhoto: COLOSSEUM.cardPhotos[0],
    coverCategory: 'landmark',
  });
});
