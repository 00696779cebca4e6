import { beforeEach, expect, test } from 'vitest';
import { stringify } from 'yaml';

import { importGuides } from './importGuides';
import { createFakeRoutePlanner } from '../../../../dev/fakes/server/fakeRoutePlanner';
import { CAIRO, insertCity, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  createRecord,
  importRecords,
  listSearchableIds,
} from '../../../../dev/testing/server/placeRecordFixtures';
import { writeScratchFile } from '../../../../dev/testing/server/scratchFiles';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findCityPage, findCityRow } from '../../cities/cityRepository';
import { findPlaceRow } from '../../places/placeRepository';
import { findWalkRow } from '../../walks/walkRepository';

const { database } = await createTestDatabase();
const dependencies = { database, routePlanner: createFakeRoutePlanner() };

const GATE = { id: 'gate', category: 'landmark', name: 'Gate', lat: 41.89, lng: 12.49 };
const WELL = { id: 'well', category: 'landmark', name: 'Well', lat: 41.895, lng: 12.49 };
const WALK = { id: 'old-town', title: 'Old town', stops: ['gate', 'well'] };

function writeGuide(fields: object) {
  return writeScratchFile('guide.yaml', stringify({ city: ROME.id, ...fields }));
}

function importGuide(fields: object) {
  return importGuides(dependencies, [writeGuide(fields)]);
}

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database, { name_ar: null });
  await insertCity(database, CAIRO);
});

test('imports a place with texts in both languages', async () => {
  await importGuide({
    places: [{ ...GATE, fee: { en: 'Free', ar: 'مجانًا' }, tips: ['Go early.'] }],
  });
  expect((await findPlaceRow(database, 'gate'))?.texts).toEqual({
    en: { feeText: 'Free', tips: ['Go early.'] },
    ar: { feeText: 'مجانًا' },
  });
});

test('imports a walk', async () => {
  await importGuide({ places: [GATE, WELL], walks: [WALK] });
  expect(await findWalkRow(database, 'old-town')).toMatchObject({
    title: { en: 'Old town' },
    stop_place_ids: ['gate', 'well'],
  });
});

test('splits a section into paragraphs at blank lines', async () => {
  await importGuide({
    sections: [{ kind: 'history', title: 'Origins', text: 'One\nline.\n\nTwo.' }],
  });
  expect((await findCityPage(database, ROME.id, 'en')).sections).toEqual([
    { kind: 'history', title: 'Origins', paragraphs: ['One line.', 'Two.'] },
  ]);
});

test('sets the Arabic name of the city', async () => {
  await importGuide({ name: { ar: 'روما' } });
  expect(await findCityRow(database, ROME.id)).toMatchObject({ name_ar: 'روما' });
});

test('a correction changes only its fields, even when its place is imported later', async () => {
  await importGuide({ places: [{ id: 'osm-n1', phone: '222' }] });
  await importRecords(database, [
    createRecord('osm', 'osm-n1', { phone: '111', address: 'Via Lata 1' }),
  ]);
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({
    phone: '222',
    address: 'Via Lata 1',
  });
});

test('reports a correction that matches no place', async () => {
  const { places } = await importGuide({ places: [{ id: 'osm-n1', phone: '222' }] });
  expect([...places.skippedCountByReason.keys()]).toEqual([expect.stringContaining('osm-n1')]);
});

test('a model-written guide does not override OpenStreetMap', async () => {
  await importRecords(database, [createRecord('osm', 'osm-n1', { phone: '111' })]);
  await importGuide({ modelWritten: true, places: [{ id: 'osm-n1', phone: '222' }] });
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({
    phone: '111',
    sources: [{ isModelWritten: false }, { isModelWritten: true }],
  });
});

test('unlists the places and walks that a re-imported guide lacks', async () => {
  await importGuide({ places: [GATE, WELL], walks: [WALK] });
  await importGuide({ places: [GATE] });
  expect(await listSearchableIds(database)).toEqual(['gate']);
  expect(await findWalkRow(database, 'old-town')).toMatchObject({ is_listed: false });
});

test("an operator's guide keeps the places and walks of a model-written one", async () => {
  await importGuide({ modelWritten: true, places: [GATE, WELL], walks: [WALK] });
  await importGuide({ places: [{ id: 'gate', phone: '222' }] });
  expect(await listSearchableIds(database)).toEqual(['gate', 'well']);
  expect(await findWalkRow(database, 'old-town')).toMatchObject({ is_listed: true });
});

test.each([
  ['a byte order mark', '\ufeff', '\n'],
  ['CRLF line endings', '', '\r\n'],
  ['CR line endings', '', '\r'],
])('a file with %s gives the same places', async (_, prefix, lineEnding) => {
  const guide = { city: ROME.id, places: [{ ...GATE, storySource: 'One.\n\nTwo.' }] };
  await importGuide(guide);
  const filePath = writeScratchFile(
    'guide.yaml',
    prefix + stringify(guide).replaceAll('\n', lineEnding),
  );
  expect((await importGuides(dependencies, [filePath])).places.unchangedCount).toBe(1);
});

test.each([
  [{ city: '1' }, 'guide.yaml:1: city: the gazetteer has no city with the ID 1'],
  [{ city: CAIRO.id }, `is also a guide for ${CAIRO.id}`],
  [{ places: [{ id: 'tower', name: 'Tower' }] }, 'guide.yaml:3: places[0].category: is required'],
  [{ places: [GATE] }, `guide.yaml:3: places[0].id: gate is in the guide for city ${CAIRO.id}`],
  [{ walks: [WALK] }, 'guide.yaml:7: walks[0].stops[1]: no place has the ID well'],
])('rejects %j and imports none of the files', async (fields, expectedMessage) => {
  const filePaths = [
    writeGuide({ city: CAIRO.id, places: [{ ...GATE, lat: 30.05, lng: 31.26 }] }),
    writeGuide(fields),
  ];
  await expect(importGuides(dependencies, filePaths)).rejects.toThrow(expectedMessage);
  expect(await listSearchableIds(database)).toEqual([]);
});

test('rejects swapped coordinates', async () => {
  await expect(
    importGuide({ places: [{ ...GATE, lat: GATE.lng, lng: GATE.lat }] }),
  ).rejects.toThrow('places[0].lat: lat and lng must be within 200 km of Rome');
});

test('imports the sample guides', async () => {
  const { places, walks } = await importGuides(dependencies, [
    'dev/sample-data/rome.yaml',
    'dev/sample-data/cairo.yaml',
  ]);
  expect(await listSearchableIds(database)).toHaveLength(places.addedCount);
  expect(walks.addedCount).toBeGreaterThan(0);
});
