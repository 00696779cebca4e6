import fc from 'fast-check';

import {
  createCollection,
  deleteCollection,
  listCollections,
  renameCollection,
} from './collectionRepository';
import { listSavedItems } from './savedItemRepository';
import { moveSavedItem, removeSavedItem, restoreSavedItem, savePlace } from './savedItemWrites';
import { CAFE, COLOSSEUM, FORUM, PANTHEON } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 60 };
const PLACES = [COLOSSEUM, FORUM, PANTHEON, CAFE];
const NAMES = ['Rome', 'ROME ', 'Été', ' été ', 'Рим', 'рим', 'روما', 'favourites', ''];

const operationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('create', 'rename', 'delete', 'save', 'save', 'remove', 'undo', 'move'),
    collectionIndex: fc.nat(3),
    name: fc.constantFrom(...NAMES),
    place: fc.constantFrom(...PLACES),
    toIndex: fc.integer({ min: -1, max: PLACES.length }),
  }),
  { minLength: 30, maxLength: 60 },
);

/** Runs `operations` on a new database, and calls `checkInvariant` after each. */
async function runOperations(operations, checkInvariant) {
  const database = createMemoryDatabase();
  let removedItem = null;
  for (const [index, { kind, collectionIndex, name, place, toIndex }] of operations.entries()) {
    const collections = await listCollections(database);
    const collectionId = collections[collectionIndex % collections.length].id;
    const key = { collectionId, placeId: place.id };
    const actions = {
      create: () => createCollection(database, { id: `collection-${index}`, name }),
      rename: () => renameCollection(database, { id: collectionId, name }),
      delete: () => deleteCollection(database, collectionId),
      save: () => savePlace(database, { collectionId, place }),
      remove: async () => (removedItem = (await removeSavedItem(database, key)) ?? removedItem),
      undo: () => removedItem && restoreSavedItem(database, removedItem),
      move: () => moveSavedItem(database, { ...key, toIndex }),
    };
    await actions[kind]();
    await checkInvariant(database);
  }
}

function assertInvariant(checkInvariant) {
  return fc.assert(
    fc.asyncProperty(operationsArbitrary, (operations) =>
      runOperations(operations, checkInvariant),
    ),
    PROPERTY_OPTIONS,
  );
}

test('names stay unique, ignoring case', () =>
  assertInvariant(async (database) => {
    const names = (await listCollections(database)).map(({ name }) => name.trim().toLowerCase());
    expect(names).toEqual([...new Set(names)]);
  }));

test('the positions in each collection stay contiguous from 0', () =>
  assertInvariant(async (database) => {
    const rows = await database.getRows(
      `SELECT position, row_number() OVER (PARTITION BY collection_id ORDER BY position) - 1 AS expectedPosition
       FROM saved_items`,
    );
    expect(rows.filter((row) => row.position !== row.expectedPosition)).toEqual([]);
  }));

test('moves give the order that the same moves give an array', () => {
  const indexArbitrary = fc.nat(PLACES.length - 1);
  const movesArbitrary = fc.array(fc.tuple(indexArbitrary, indexArbitrary));
  return fc.assert(
    fc.asyncProperty(movesArbitrary, async (moves) => {
      const database = createMemoryDatabase();
      const [{ id: collectionId }] = await listCollections(database);
      for (const place of PLACES) await savePlace(database, { collectionId, place });
      const expectedIds = PLACES.map(({ id }) => id);
      for (const [fromIndex, toIndex] of moves) {
        const [placeId] = expectedIds.splice(fromIndex, 1);
        expectedIds.splice(toIndex, 0, placeId);
        await moveSavedItem(database, { collectionId, placeId, toIndex });
      }
      const items = await listSavedItems(database, collectionId);
      expect(items.map(({ placeId }) => placeId)).toEqual(expectedIds);
    }),
    PROPERTY_OPTIONS,
  );
});
