import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { importOsm } from './importOsm';
import { type TestExtract, writePbfFile } from '../../../../dev/testing/server/pbfWriter';
import { insertCity, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  listSearchableIds,
  offsetFromRome,
} from '../../../../dev/testing/server/placeRecordFixtures';
import {
  createScratchDirectory,
  writeScratchFile,
} from '../../../../dev/testing/server/scratchFiles';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findCityRow } from '../../cities/cityRepository';
import { findPlaceRow } from '../../places/placeRepository';

const { database } = await createTestDatabase();

const MUSEUM_TAGS = { tourism: 'museum', name: 'Aurora' };
const CORNER_NODES = [
  { id: 1, lat: 41.89, lng: 12.49 },
  { id: 2, lat: 41.89, lng: 12.492 },
  { id: 3, lat: 41.892, lng: 12.492 },
  { id: 4, lat: 41.892, lng: 12.49 },
];

function createCafe(id: number, northMeters = 0, eastMeters = 0) {
  return {
    id,
    ...offsetFromRome(northMeters, eastMeters),
    tags: { amenity: 'cafe', name: `Café ${id}` },
  };
}

function writeExtract(extract: TestExtract, fileName = 'rome.osm.pbf') {
  const filePath = join(createScratchDirectory(), fileName);
  writePbfFile(filePath, extract);
  return filePath;
}

function importExtract(extract: TestExtract, fileName?: string) {
  return importOsm({ database }, [writeExtract(extract, fileName)]);
}

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database, { name_ar: null });
});

test('imports a node with an ID beyond 32 bits', async () => {
  await importExtract({
    nodes: [{ id: 13_000_000_001, lat: 41.89, lng: 12.49, tags: MUSEUM_TAGS }],
  });
  expect(await findPlaceRow(database, 'osm-n13000000001')).toMatchObject({
    local_name: 'Aurora',
    lat: 41.89,
    lng: 12.49,
    city_id: ROME.id,
    story_source: null,
    sources: [{ url: 'https://www.openstreetmap.org/node/13000000001', licence: 'ODbL' }],
  });
});

test('positions a relation at the center of its member ways', async () => {
  await importExtract({
    nodes: CORNER_NODES,
    ways: [
      { id: 1, nodeIds: [1, 2] },
      { id: 2, nodeIds: [2, 3, 4, 1] },
    ],
    relations: [{ id: 1, wayIds: [1, 2], tags: { ...MUSEUM_TAGS, type: 'multipolygon' } }],
  });
  expect(await findPlaceRow(database, 'osm-r1')).toMatchObject({ lat: 41.891, lng: 12.491 });
});

test('positions a way by those of its nodes that the extract has', async () => {
  await importExtract({
    nodes: CORNER_NODES,
    ways: [{ id: 1, nodeIds: [1, 99, 3, 1], tags: MUSEUM_TAGS }],
  });
  expect(await findPlaceRow(database, 'osm-w1')).toMatchObject({ lat: 41.891, lng: 12.491 });
});

test('skips a way whose nodes are all missing', async () => {
  const summary = await importExtract({ ways: [{ id: 1, nodeIds: [98, 99], tags: MUSEUM_TAGS }] });
  expect([...summary.skippedCountByReason]).toEqual([['no position in the extract', 1]]);
});

test('merges five objects with one Wikidata ID into the best documented one', async () => {
  const part = { tourism: 'attraction', wikidata: 'Q1' };
  const tagLists = [
    { ...part, name: 'North wing' },
    { ...part, name: 'South wing' },
    { ...part, name: 'City Gate', historic: 'monument', wikipedia: 'en:City Gate' },
    { ...part, name: 'City Gate' },
    part,
  ];
  const ways = tagLists.map((tags, index) => ({ id: index + 1, nodeIds: [1, 2, 3, 1], tags }));
  await importExtract({ nodes: CORNER_NODES, ways });
  expect(await listSearchableIds(database)).toEqual(['osm-w3']);
});

test.each([
  [{ amenity: 'parking' }, 145, ['parking']],
  [{ amenity: 'parking' }, 155, []],
  [{ amenity: 'parking', access: 'private' }, 10, []],
  [{ amenity: 'toilets' }, 70, ['restroom']],
  [{ amenity: 'toilets' }, 80, []],
])('%o at %d m gives the nearby amenities %o', async (tags, distanceMeters, expectedAmenities) => {
  await importExtract({
    nodes: [createCafe(1), { id: 2, ...offsetFromRome(0, distanceMeters), tags }],
  });
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({
    amenities: expectedAmenities,
    nearby_amenities: expectedAmenities,
  });
});

test("takes a city's Arabic name from the node that has the city's name", async () => {
  await importExtract({
    nodes: [
      { id: 1, ...offsetFromRome(0), tags: { place: 'town', name: 'Ostia', 'name:ar': 'أوستيا' } },
      { id: 2, ...offsetFromRome(900), tags: { place: 'city', name: 'Roma', 'name:ar': 'روما' } },
    ],
  });
  expect(await findCityRow(database, ROME.id)).toMatchObject({ name_ar: 'روما' });
});

describe('a second import', () => {
  /** Returns five cafés for each column, 100 m apart. An ID is ten times the column plus the row. */
  function createGrid(columns: number[]) {
    return columns.flatMap((column) =>
      [1, 2, 3, 4, 5].map((row) => createCafe(10 * column + row, 100 * row, 100 * column)),
    );
  }

  test('of the same extract changes nothing', async () => {
    await importExtract({ nodes: createGrid([1]) });
    const summary = await importExtract({ nodes: createGrid([1]) });
    expect(summary).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 5,
      removedCount: 0,
    });
  });

  test('unlists a place that has left the extract, whose ID still resolves', async () => {
    await importExtract({ nodes: [createCafe(1), createCafe(2)] });
    await importExtract({ nodes: [createCafe(1)] });
    expect(await listSearchableIds(database)).toEqual(['osm-n1']);
    expect(await findPlaceRow(database, 'osm-n2')).toMatchObject({ local_name: 'Café 2' });
  });

  test('recognizes a renamed download by its header box', async () => {
    await importExtract({ headerBox: [12, 41, 13, 42], nodes: [createCafe(1), createCafe(2)] });
    await importExtract({ headerBox: [12, 41, 13, 42], nodes: [createCafe(1)] }, 'new.osm.pbf');
    expect(await listSearchableIds(database)).toEqual(['osm-n1']);
  });

  test('unlists a missing place that a renamed download with no header box surrounds', async () => {
    await importExtract({ nodes: createGrid([1, 2, 3]) });
    await importExtract(
      { nodes: createGrid([1, 2, 3]).filter(({ id }) => id !== 23) },
      'new.osm.pbf',
    );
    expect(await findPlaceRow(database, 'osm-n23')).toMatchObject({ is_listed: false });
  });

  test.each([
    ['neighboring', [5, 6]],
    ['overlapping', [3, 4, 5, 6]],
    ['mostly overlapping', [2, 3, 4, 5]],
    ['contained', [2, 3]],
  ])('of a %s extract unlists nothing', async (_, columns) => {
    await importExtract({ nodes: createGrid([1, 2, 3, 4]) });
    const summary = await importExtract({ nodes: createGrid(columns) }, 'other.osm.pbf');
    expect(summary.removedCount).toBe(0);
  });

  test('of an extract that was filtered to a few places unlists nothing', async () => {
    const nodes = createGrid([1, 2, 3, 4, 5]);
    await importExtract({ nodes });
    const summary = await importExtract({
      nodes: nodes.filter(({ id }) => [11, 15, 51, 55].includes(id)),
    });
    expect(summary.removedCount).toBe(0);
  });

  test('of another area with the same file name and header box unlists nothing', async () => {
    await importExtract({ headerBox: [-180, -90, 180, 90], nodes: createGrid([1, 2, 3]) });
    const summary = await importExtract({
      headerBox: [-180, -90, 180, 90],
      nodes: createGrid([3, 4]),
    });
    expect(summary.removedCount).toBe(0);
  });
});

test.each<[string, (bytes: Buffer) => Buffer | string]>([
  ['empty', () => ''],
  ['XML', () => '<?xml version="1.0"?><osm/>'],
  ['truncated', (bytes) => bytes.subarray(0, -5)],
  ['corrupt', (bytes) => bytes.fill(7, bytes.length - 20)],
])('rejects a file that is %s, and imports none of the files', async (_, damageContent) => {
  const validPath = writeExtract({ nodes: [createCafe(1)] });
  const invalidPath = writeScratchFile('bad.osm.pbf', damageContent(readFileSync(validPath)));
  await expect(importOsm({ database }, [validPath, invalidPath])).rejects.toThrow(
    `${invalidPath}: not a valid .osm.pbf file`,
  );
  expect(await listSearchableIds(database)).toEqual([]);
});
