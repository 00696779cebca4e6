import { beforeEach, expect, test } from 'vitest';

import { findReferencedWikipediaTitles } from './placeRecordRepository';
import { insertCity, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  createRecord,
  importRecords,
  listSearchableIds,
} from '../../../../dev/testing/server/placeRecordFixtures';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findCityRow } from '../../cities/cityRepository';
import { findPlaceRow } from '../../places/placeRepository';

const { database } = await createTestDatabase();

const osmRecord = createRecord('osm', 'osm-n1', {
  wikidataId: 'Q1',
  wikipediaTitles: ['en:Old Tower'],
});
const listing = createRecord('wikivoyage', 'wv-1', { address: 'Via Lata 1' });

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database);
});

test('derives the city, country and time zone from the position', async () => {
  await importRecords(database, [osmRecord]);
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({
    city_id: ROME.id,
    country_code: 'IT',
    time_zone: 'Europe/Rome',
  });
});

test('counts a repeated record as unchanged and an edited one as updated', async () => {
  await importRecords(database, [osmRecord, listing]);
  const summary = await importRecords(database, [osmRecord, { ...listing, phone: '111' }]);
  expect(summary).toMatchObject({ addedCount: 0, updatedCount: 1, unchangedCount: 1 });
});

test("a listing's ID resolves to the OpenStreetMap place imported after it", async () => {
  await importRecords(database, [listing]);
  await importRecords(database, [osmRecord]);
  expect(await findPlaceRow(database, 'wv-1')).toMatchObject({
    id: 'osm-n1',
    address: 'Via Lata 1',
  });
});

test('a merged place is searchable once and counted once', async () => {
  await importRecords(database, [listing]);
  await importRecords(database, [osmRecord]);
  expect(await listSearchableIds(database)).toEqual(['osm-n1']);
  expect(await findCityRow(database, ROME.id)).toMatchObject({ place_count: 1 });
});

test('photos follow a place to its new ID', async () => {
  await importRecords(database, [listing]);
  await database
    .insertInto('photos')
    .values({ subject_id: 'wv-1', file_hash: 'a1', sort_index: 0, author: 'A', licence: 'CC0' })
    .execute();
  await importRecords(database, [osmRecord]);
  expect(await database.selectFrom('photos').selectAll().execute()).toMatchObject([
    { subject_id: 'osm-n1', file_hash: 'a1' },
  ]);
});

test('a listing with no position joins the place that later arrives with its Wikidata ID', async () => {
  await importRecords(database, [{ ...listing, position: undefined, wikidataId: 'Q1' }]);
  expect(await listSearchableIds(database)).toEqual([]);
  await importRecords(database, [osmRecord]);
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({ address: 'Via Lata 1' });
});

test('a re-import keeps what other sources gave', async () => {
  await importRecords(database, [osmRecord, listing]);
  await importRecords(database, [{ ...osmRecord, phone: '111' }], ['osm']);
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({
    phone: '111',
    address: 'Via Lata 1',
  });
});

test('a retired place leaves search but still resolves', async () => {
  await importRecords(database, [listing]);
  await importRecords(database, [], ['wikivoyage']);
  expect(await listSearchableIds(database)).toEqual([]);
  expect(await findPlaceRow(database, 'wv-1')).toMatchObject({
    is_listed: false,
    address: 'Via Lata 1',
  });
});

test('a retired place is listed again when its record returns', async () => {
  await importRecords(database, [listing]);
  await importRecords(database, [], ['wikivoyage']);
  await importRecords(database, [listing]);
  expect(await listSearchableIds(database)).toEqual(['wv-1']);
});

test('the ID of a node resolves to the way that replaced it', async () => {
  await importRecords(database, [osmRecord]);
  await importRecords(database, [{ ...osmRecord, id: 'osm-w7' }], ['osm']);
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({ id: 'osm-w7', is_listed: true });
});

test('a record that no longer matches becomes a place of its own', async () => {
  await importRecords(database, [osmRecord, listing]);
  await importRecords(database, [{ ...listing, names: { en: 'Belfry' } }]);
  expect(await findPlaceRow(database, 'wv-1')).toMatchObject({ id: 'wv-1' });
  expect(await findPlaceRow(database, 'osm-n1')).toMatchObject({ address: null });
});

test('finds the Wikipedia titles that places refer to', async () => {
  await importRecords(database, [osmRecord]);
  const titles = await findReferencedWikipediaTitles(database, ['en:Old Tower', 'en:Algebra']);
  expect([...titles]).toEqual(['en:Old Tower']);
});
