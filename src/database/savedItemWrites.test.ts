import { FAVOURITES_ID as collectionId } from '@/domain/collections';
import { setLanguage } from '@/i18n/formatMessage';

import { listCollections } from './collectionRepository';
import { writeCachedRecord } from './recordCache';
import { listSavedItems, listSavedPlaces } from './savedItemRepository';
import {
  removeSavedItem,
  restoreSavedItem,
  savePlace,
  savePlaceToNewCollection,
  writeNote,
} from './savedItemWrites';
import { COLOSSEUM, FORUM } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

const ITEM_KEY = { collectionId, placeId: COLOSSEUM.id };
const MERGED_PLACE = { ...FORUM, formerIds: [COLOSSEUM.id] };

let database;

beforeEach(async () => {
  database = createMemoryDatabase();
  await savePlace(database, { collectionId, place: COLOSSEUM });
});

function cacheColosseum(language, place) {
  return writeCachedRecord(database, { kind: 'place', id: COLOSSEUM.id, language }, place);
}

test('saving stores the whole record', async () => {
  expect(await listSavedPlaces(database, collectionId)).toEqual([{ place: COLOSSEUM, note: '' }]);
});

test('concurrent saves of one place add one item', async () => {
  const item = { collectionId, place: FORUM };
  await Promise.all([savePlace(database, item), savePlace(database, item)]);
  expect(await listSavedItems(database, collectionId)).toHaveLength(2);
});

test('a place saved under a former ID is not saved again', async () => {
  await savePlace(database, { collectionId, place: MERGED_PLACE });
  expect(await listSavedItems(database, collectionId)).toHaveLength(1);
});

test('two saved places that were merged give one record', async () => {
  await savePlace(database, { collectionId, place: FORUM });
  await cacheColosseum('en', MERGED_PLACE);
  expect(await listSavedPlaces(database, collectionId)).toHaveLength(1);
});

test.each([
  ['en', 'Colosseum'],
  ['ar', 'الكولوسيوم'],
])('with both records cached, language %s lists %s', async (language, expectedName) => {
  await cacheColosseum('ar', { ...COLOSSEUM, name: 'الكولوسيوم' });
  setLanguage(language);
  expect(await listSavedItems(database, collectionId)).toMatchObject([{ name: expectedName }]);
});

test('a failed record write rolls back the new collection', async () => {
  await database.runStatement(
    "CREATE TRIGGER fail_write BEFORE INSERT ON cached_records BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(
    savePlaceToNewCollection(database, { id: 'trip', name: 'Trip' }, FORUM),
  ).rejects.toMatchObject({ message: 'disk full' });
  expect(await listCollections(database)).toHaveLength(1);
});

test('restoring an item brings back its note and its evicted record', async () => {
  await writeNote(database, { ...ITEM_KEY, note: 'Go early' });
  const removedItem = await removeSavedItem(database, ITEM_KEY);
  await database.runStatement('DELETE FROM cached_records');
  await restoreSavedItem(database, removedItem);
  expect(await listSavedPlaces(database, collectionId)).toEqual([
    { place: COLOSSEUM, note: 'Go early' },
  ]);
});

test('a note of 201 characters is refused', async () => {
  await expect(writeNote(database, { ...ITEM_KEY, note: 'x'.repeat(201) })).rejects.toThrow(
    'note must have at most 200 characters, received 201',
  );
});
