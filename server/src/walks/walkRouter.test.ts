import { beforeEach, expect, test } from 'vitest';

import { walkSchema } from '@contract/walks';

import { saveWalk } from './saveWalk';
import { createWalkRouter } from './walkRouter';
import { insertPlace, ROME } from '../../../dev/testing/server/placeFixtures';
import { createStreetGrid, getOffsetPosition } from '../../../dev/testing/server/streetExtract';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { createTestRoutePlanner } from '../../../dev/testing/server/testRoutePlanner';

const { database } = await createTestDatabase();
// prettier-ignore
const routePlanner = await createTestRoutePlanner([
  ...createStreetGrid(1000),
  { tags: { highway: 'steps' }, offsets: [[500, 0], [500, -80]] },
]);
const client = createTestClient(createWalkRouter({ database }));

function addPlace(id, offset, amenities = ['stepFree']) {
  return insertPlace(database, { id, ...getOffsetPosition(offset), amenities, visit_minutes: 30 });
}

beforeEach(async () => {
  await clearTables(database);
  await addPlace('gate', [0, 0]);
  await addPlace('fountain', [400, 300]);
});

function saveStops(stopPlaceIds) {
  const title = { en: 'Old town', ar: 'البلدة القديمة' };
  const walk = { id: 'old-town', cityId: ROME.id, origin: 'guide', title, description: {} };
  return saveWalk(database, routePlanner, { ...walk, stopPlaceIds });
}

async function getWalk(lang = 'en') {
  return walkSchema.parse((await client.get('/walks/old-town').query({ lang }).expect(200)).body);
}

test('serves the stops in order', async () => {
  await saveStops(['fountain', 'gate']);
  expect((await getWalk()).stops.map(({ id }) => id)).toEqual(['fountain', 'gate']);
});

test('serves the title in the requested language', async () => {
  await saveStops(['gate', 'fountain']);
  expect((await getWalk('ar')).title).toBe('البلدة القديمة');
});

test('totals the routed legs and the visits', async () => {
  await saveStops(['gate', 'fountain']);
  expect(await getWalk()).toMatchObject({ totalMeters: expect.closeTo(700, -1), totalMinutes: 69 });
});

test('measures a leg without a route as a straight line', async () => {
  await addPlace('island', [-900, 0]);
  await saveStops(['gate', 'island']);
  expect((await getWalk()).totalMeters).toBe(900);
});

test.each([
  ['step-free stops and legs', [500, 0], ['stepFree'], true],
  ['a stop that is not step-free', [500, 0], [], false],
  ['a leg that needs steps', [500, -80], ['stepFree'], false],
])('derives isStepFree for %s', async (_description, offset, amenities, expected) => {
  await addPlace('museum', offset, amenities);
  await saveStops(['gate', 'museum']);
  expect((await getWalk()).isStepFree).toBe(expected);
});

test('shows the first photo of each stop that has one', async () => {
  const photos = ['first', 'second'].map((name, index) => ({
    subject_id: 'fountain',
    file_hash: name,
    sort_index: index,
    author: name,
    licence: 'CC0',
  }));
  await database.insertInto('photos').values(photos).execute();
  await saveStops(['gate', 'fountain']);
  expect(await getWalk()).toMatchObject({
    photos: [expect.stringContaining('first')],
    photoCredits: [{ author: 'first' }],
  });
});

test('saveWalk reports what it changed', async () => {
  expect(await saveStops(['gate', 'fountain'])).toBe('added');
  expect(await saveStops(['gate', 'fountain'])).toBe('unchanged');
  expect(await saveStops(['fountain', 'gate'])).toBe('updated');
});

test('saveWalk names an unknown stop', async () => {
  await expect(saveStops(['gate', 'missing'])).rejects.toThrow('no place has the ID missing');
});

test('answers 404 for an unknown walk', async () => {
  await client.get('/walks/missing').expect(404);
});
