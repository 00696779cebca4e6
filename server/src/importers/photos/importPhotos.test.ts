import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, expect, test, vi } from 'vitest';

import { importPhotos } from './importPhotos';
import { createMissingPhotoManifest } from './missingPhotos';
import { formatCalendar } from '../../../../dev/testing/server/calendarFixtures';
import { insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  createScratchDirectory,
  writeScratchFile,
} from '../../../../dev/testing/server/scratchFiles';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findPhotos } from '../../photos/photoRepository';
import { importEvents } from '../events/importEvents';

const { database } = await createTestDatabase();
let dataDirectory;

function createImage(width) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="4"/>`);
}

beforeEach(async () => {
  await clearTables(database);
  await insertPlace(database, { id: 'osm-n1', name_en: 'Tower', wikidata_id: 'Q1' });
  dataDirectory = createScratchDirectory();
  writeScratchFile('a.svg', createImage(4), dataDirectory);
  writeScratchFile('b.svg', createImage(5), dataDirectory);
});

function writeManifest(rows) {
  return writeScratchFile(
    'photos.csv',
    ['id,file,author,licence,source', ...rows].join('\n'),
    dataDirectory,
  );
}

function importRows(rows, options = {}) {
  return importPhotos({ database, dataDirectory, ...options }, [writeManifest(rows)]);
}

async function listAuthors(subjectId = 'osm-n1') {
  return (await findPhotos(database, [subjectId])).map((photo) => photo.author);
}

function listPhotoFiles() {
  return readdirSync(join(dataDirectory, 'photos'));
}

test('stores photos in manifest order', async () => {
  await importRows(['osm-n1,b.svg,B,CC0,', 'osm-n1,a.svg,A,CC0,https://example.com/a']);
  expect(await listAuthors()).toEqual(['B', 'A']);
});

test('copies a photo of two subjects once at each size', async () => {
  expect((await importRows(['osm-n1,a.svg,A,CC0,', 'Q99,a.svg,A,CC0,'])).addedCount).toBe(2);
  expect(listPhotoFiles()).toHaveLength(2);
});

test('updates only the changed rows on a re-import', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,', 'osm-n1,b.svg,B,CC0,']);
  const summary = await importRows(['osm-n1,a.svg,A,CC0,', 'osm-n1,b.svg,C,CC0,']);
  expect(summary).toMatchObject({ addedCount: 0, unchangedCount: 1, updatedCount: 1 });
});

test('resolves a place alias', async () => {
  await database
    .insertInto('place_aliases')
    .values({ alias_id: 'wv-1', place_id: 'osm-n1' })
    .execute();
  await importRows(['wv-1,a.svg,A,CC0,']);
  expect(await listAuthors()).toEqual(['A']);
});

test("gives an occurrence's photo to its series", async () => {
  const calendar = formatCalendar(['SUMMARY:Fair', 'DTSTART:20200101', 'RRULE:FREQ=MONTHLY']);
  await importEvents(database, { cityId: ROME.id, hasTicketLinks: false }, [
    writeScratchFile('a.ics', calendar),
  ]);
  const event = await database.selectFrom('events').selectAll().executeTakeFirstOrThrow();
  await importRows([`${event.id},a.svg,A,CC0,`]);
  expect(await listAuthors(event.series_id)).toEqual(['A']);
});

test.each([
  ['osm-n1,a.svg,,CC0,', 'author is empty'],
  ['osm-n1,a.svg,A,,', 'licence is empty'],
  ['osm-n1,a.svg,A,CC0,javascript:void(0)', 'source is not an http or https URL'],
  ['osm-n1,c.svg,A,CC0,', 'file does not exist'],
  ['osm-n1,http://photos.example/a.jpg,A,CC0,', 'URL is not https'],
  ['osm-n1,https://photos.example/a.jpg,A,CC0,', 'a download requires --contact'],
  ['osm-n2,a.svg,A,CC0,', 'id is not a known place, a known event or a Wikidata ID'],
])('skips %s and continues', async (row, expectedReason) => {
  const summary = await importRows([row, 'osm-n1,b.svg,B,CC0,']);
  expect(summary).toMatchObject({
    addedCount: 1,
    skippedCountByReason: new Map([[expectedReason, 1]]),
  });
});

test('changes nothing when a later manifest is invalid', async () => {
  const filePaths = [writeManifest(['osm-n1,a.svg,A,CC0,']), writeScratchFile('bad.csv', 'x')];
  await expect(importPhotos({ database, dataDirectory }, filePaths)).rejects.toThrow('bad.csv');
  expect(await listAuthors()).toEqual([]);
});

test('downloads a URL once across imports', async () => {
  const downloadPhoto = vi.fn(async () => createImage(6));
  await importRows(['osm-n1,https://photos.example/a,A,CC0,'], { downloadPhoto });
  await importRows(['osm-n1,https://photos.example/a,A,CC0,'], { downloadPhoto });
  expect(downloadPhoto).toHaveBeenCalledOnce();
});

test('restores deleted photo files', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,']);
  rmSync(join(dataDirectory, 'photos'), { recursive: true });
  await importRows(['osm-n1,a.svg,A,CC0,']);
  expect(listPhotoFiles()).toHaveLength(2);
});

test('keeps the photos of an earlier manifest by default', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,']);
  await importRows(['osm-n1,b.svg,B,CC0,']);
  expect(await listAuthors()).toHaveLength(2);
});

test('shouldReplace deletes an unlisted photo with its files', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,', 'osm-n1,b.svg,B,CC0,']);
  await importRows(['osm-n1,b.svg,B,CC0,'], { shouldReplace: true });
  expect(await listAuthors()).toEqual(['B']);
  expect(listPhotoFiles()).toHaveLength(2);
});

test('shouldReplace empties the gallery of a row that has only an ID', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,']);
  await importRows(['osm-n1'], { shouldReplace: true });
  expect(await listAuthors()).toEqual([]);
});

test('shouldReplace deletes nothing when a row of the gallery is skipped', async () => {
  await importRows(['osm-n1,a.svg,A,CC0,']);
  await importRows(['osm-n1,missing.svg,B,CC0,'], { shouldReplace: true });
  expect(await listAuthors()).toEqual(['A']);
});

test('lists the places without a photo, most prominent first', async () => {
  await importRows(['Q1,a.svg,A,CC0,']);
  await insertPlace(database, { id: 'osm-n2', name_en: '=Gate', prominence: 100 });
  await insertPlace(database, { id: 'osm-n3', name_en: 'Arch', image_name: 'Arch, Rome.jpg' });
  const manifest = await createMissingPhotoManifest(database, { cityId: ROME.id, limit: 10 });
  expect(manifest.trim().split('\n')).toEqual([
    'id,file,author,licence,source,name,image_name',
    'osm-n3,,,,,Arch,"Arch, Rome.jpg"',
    "osm-n2,,,,,'=Gate,",
  ]);
});
