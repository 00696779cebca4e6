import { readRemainingCount } from './quotaRepository';
import {
  clearScans,
  completeScan,
  failScan,
  listScanIds,
  readScanUpload,
  readThumbnailUri,
  restartScan,
  startScan,
} from './scanRepository';
import { CAMERA_PHOTO } from '../../dev/fakes/app/fakeCamera';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

const RESULT = {
  kind: 'ticket',
  extractedText: 'ADMIT ONE',
  explanation: 'A ticket for one person.',
  linkedPlaceId: null,
  linkedEventId: null,
  linkedName: null,
};

let database;
beforeEach(async () => {
  database = createMemoryDatabase();
  await startScanWithId('first');
});

function startScanWithId(id) {
  return startScan(database, { id, photo: CAMERA_PHOTO, origin: {} });
}

test('scans are listed newest first', async () => {
  await startScanWithId('second');
  expect(await listScanIds(database)).toEqual(['second', 'first']);
});

test('a failed scan keeps its whole image', async () => {
  await failScan(database, 'first', 'network');
  expect(await readScanUpload(database, 'first')).toEqual({
    imageBase64: CAMERA_PHOTO.imageBase64,
  });
});

test('a successful scan keeps only its thumbnail', async () => {
  await completeScan(database, 'first', RESULT);
  expect(await readScanUpload(database, 'first')).toBeNull();
  expect(await readThumbnailUri(database, 'first')).toContain(CAMERA_PHOTO.thumbnailBase64);
});

test('clearing the history deletes the images', async () => {
  await clearScans(database);
  expect(await readScanUpload(database, 'first')).toBeNull();
  expect(await readThumbnailUri(database, 'first')).toBeNull();
});

test('a result that arrives after clearing is neither stored nor counted', async () => {
  await clearScans(database);
  await completeScan(database, 'first', RESULT);
  expect(await listScanIds(database)).toEqual([]);
  expect(await readRemainingCount(database, 'scans')).toBe(3);
});

test('scans in flight count against the limit', async () => {
  const outcomes = await Promise.all(['second', 'third', 'fourth'].map(startScanWithId));
  expect(outcomes).toEqual(['started', 'started', 'limitReached']);
});

test('concurrent retries start one request', async () => {
  await failScan(database, 'first', 'network');
  const outcomes = await Promise.all([
    restartScan(database, 'first'),
    restartScan(database, 'first'),
  ]);
  expect(outcomes).toEqual(['started', 'ignored']);
});
