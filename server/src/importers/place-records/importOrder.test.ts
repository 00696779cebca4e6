import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  record,
  shuffledSubarray,
  tuple,
  uniqueArray,
} from 'fast-check';
import { expect, test } from 'vitest';

import { getRecordKey, type PlaceRecord } from './placeRecord';
import { replacePlaceRecords, savePlaceRecords } from './savePlaceRecords';
import { insertCity, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  createRecord,
  listSearchableIds,
  offsetFromRome,
} from '../../../../dev/testing/server/placeRecordFixtures';
import { createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findCityRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import { findPlaceRows } from '../../places/placeRepository';
import { SOURCE_KINDS } from '../../sourceKinds';
import { createImportSummary } from '../importSummary';

const { database } = await createTestDatabase();
await insertCity(database);

const PARAMETERS = { seed: 20270108, numRuns: 40 };

// Few values per field, so that most records are candidates for a match.
const recordArbitrary = record({
  sourceKind: constantFrom(...SOURCE_KINDS),
  id: constantFrom('osm-n1', 'osm-n2', 'osm-w3', 'wv-1', 'wv-2', 'wv-3', 'guide-1', 'guide-2'),
  names: constantFrom({ en: 'Old Tower' }, { en: 'Belfry' }),
  position: constantFrom(...[0, 20, 200, 400].map((meters) => offsetFromRome(meters)), undefined),
  category: constantFrom('landmark', 'landmark', 'cafe', undefined),
  wikidataId: constantFrom(undefined, undefined, 'Q1', 'Q2'),
  phone: constantFrom(undefined, '111', '222'),
  prominence: constantFrom(undefined, 100, 500),
}).map((fields) => createRecord(fields.sourceKind, fields.id, fields));

const recordsArbitrary = uniqueArray(recordArbitrary, {
  selector: getRecordKey,
  minLength: 3,
  maxLength: 8,
});

async function runAndRollBack<Result>(action: (transaction: Database) => Promise<Result>) {
  const transaction = await database.startTransaction().execute();
  try {
    return await action(transaction);
  } finally {
    await transaction.rollback().execute();
  }
}

function readTablesAfter(batches: PlaceRecord[][]) {
  return runAndRollBack(async (transaction) => {
    for (const batch of batches) await savePlaceRecords(transaction, batch, createImportSummary());
    return {
      places: await transaction.selectFrom('places').selectAll().orderBy('id').execute(),
      aliases: await transaction
        .selectFrom('place_aliases')
        .selectAll()
        .orderBy('alias_id')
        .execute(),
      searchableIds: await listSearchableIds(transaction),
      city: await findCityRow(transaction, ROME.id),
    };
  });
}

test('records saved one by one in any order give the same tables as one batch', async () => {
  const ordersArbitrary = recordsArbitrary.chain((records) =>
    tuple(constant(records), shuffledSubarray(records, { minLength: records.length })),
  );
  await assert(
    asyncProperty(ordersArbitrary, async ([records, shuffledRecords]) => {
      const expectedTables = await readTablesAfter([records]);
      expect(await readTablesAfter(shuffledRecords.map((item) => [item]))).toEqual(expectedTables);
    }),
    PARAMETERS,
  );
});

test('every ID that was once searchable resolves after any series of re-imports', async () => {
  await assert(
    asyncProperty(array(recordsArbitrary, { minLength: 2, maxLength: 4 }), (imports) =>
      runAndRollBack(async (transaction) => {
        const servedIds: string[] = [];
        for (const records of imports) {
          const origins = records.map(({ sourceKind }) => sourceKind);
          await replacePlaceRecords(transaction, { origins, records }, createImportSummary());
          servedIds.push(...(await listSearchableIds(transaction)));
        }
        const placeById = await findPlaceRows(transaction, servedIds);
        expect(servedIds.filter((id) => !placeById.has(id))).toEqual([]);
      }),
    ),
    PARAMETERS,
  );
});
