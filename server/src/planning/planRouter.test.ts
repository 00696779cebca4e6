import { beforeEach, expect, test } from 'vitest';

import { dayPlanSchema } from '@contract/walks';

import { createPlanRouter } from './planRouter';
import { insertPlace } from '../../../dev/testing/server/placeFixtures';
import { createStreetGrid, getOffsetPosition } from '../../../dev/testing/server/streetExtract';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { createTestRoutePlanner } from '../../../dev/testing/server/testRoutePlanner';

const MONDAY = '2027-01-11T09:00:00+01:00';
const TUESDAY = '2027-01-12T09:00:00+01:00';
const TERRACE = [1000, -70];

const { database } = await createTestDatabase();
// prettier-ignore
const routePlanner = await createTestRoutePlanner([
  ...createStreetGrid(2000),
  { tags: { highway: 'steps' }, offsets: [[1000, 0], [1000, -50]] },
  { tags: { highway: 'footway' }, offsets: [[1000, -50], TERRACE] },
]);
const client = createTestClient(createPlanRouter({ database, routePlanner }));

function addPlace(id, offset, opening_hours = '24/7') {
  return insertPlace(database, {
    id,
    ...getOffsetPosition(offset),
    opening_hours,
    visit_minutes: 60,
  });
}

beforeEach(async () => {
  await clearTables(database);
  await addPlace('gate', [400, 0]);
  await addPlace('fountain', [800, 0]);
});

function sendRequest(placeIds, options = {}) {
  const startPosition = getOffsetPosition([0, 0]);
  return client.post('/walks/plan').send({ placeIds, startsAt: MONDAY, startPosition, ...options });
}

async function requestPlan(placeIds, options = {}) {
  return dayPlanSchema.parse((await sendRequest(placeIds, options).expect(200)).body);
}

test('orders the places to finish earliest', async () => {
  const { walk } = await requestPlan(['fountain', 'gate']);
  expect(walk.stopPlaceIds).toEqual(['gate', 'fountain']);
});

test('times a visit by the walk to it and its duration', async () => {
  const { visits } = await requestPlan(['fountain', 'gate'], {
    startPosition: getOffsetPosition([50, 0]),
  });
  expect(visits[0]).toMatchObject({
    walkMinutes: 5,
    arrivesAt: '2027-01-11T08:05:00.000Z',
    departsAt: '2027-01-11T09:05:00.000Z',
  });
});

test('starts at the first stop when there is no startPosition', async () => {
  const { visits } = await requestPlan(['fountain', 'gate'], { startPosition: undefined });
  expect(visits[0]).toMatchObject({ arrivesAt: '2027-01-11T08:00:00.000Z', walkMeters: 0 });
});

test('goes first to a distant place that closes early', async () => {
  await addPlace('market', [1500, 0], '07:00-10:30');
  const { walk } = await requestPlan(['gate', 'fountain', 'market']);
  expect(walk.stopPlaceIds).toEqual(['market', 'fountain', 'gate']);
});

test('waits for a place to open', async () => {
  await addPlace('museum', [450, 0], '11:00-18:00');
  const { visits } = await requestPlan(['gate', 'museum'], { startPosition: undefined });
  expect(visits[1]).toMatchObject({ waitMinutes: 59, departsAt: '2027-01-11T11:00:00.000Z' });
});

test.each([
  [MONDAY, [{ placeId: 'museum', reason: 'closed' }]],
  [TUESDAY, []],
  // Still Monday in Los Angeles, but Tuesday in Rome.
  ['2027-01-11T23:00:00-08:00', []],
  ['2027-01-12T17:30:00+01:00', [{ placeId: 'museum', reason: 'doesNotFit' }]],
  ['2027-08-10T09:00:00+02:00', [{ placeId: 'museum', reason: 'closed' }]],
])('applies the hours that hold at %s', async (startsAt, expectedSkipped) => {
  await addPlace('museum', [1200, 0], 'Tu-Su 10:00-18:00; Aug off');
  const { skipped } = await requestPlan(['gate', 'fountain', 'museum'], { startsAt });
  expect(skipped).toEqual(expectedSkipped);
});

test('keeps to clock times on the day that summer time starts', async () => {
  await addPlace('museum', [1200, 0], '10:00-18:00');
  const { visits } = await requestPlan(['gate', 'museum'], {
    startsAt: '2027-03-28T00:30:00+01:00',
  });
  expect(visits[1].departsAt).toBe('2027-03-28T09:00:00.000Z');
});

test('starts no visit after midnight', async () => {
  const { skipped } = await requestPlan(['gate', 'fountain'], {
    startsAt: '2027-01-11T23:30:00+01:00',
  });
  expect(skipped).toEqual([{ placeId: 'fountain', reason: 'doesNotFit' }]);
});

test('visits and marks a place with unknown hours', async () => {
  await addPlace('ruin', [1200, 0], null);
  const { visits } = await requestPlan(['gate', 'ruin']);
  expect(visits.map(({ hasKnownHours }) => hasKnownHours)).toEqual([true, false]);
});

test.each([
  ['far from any street', [-1000, 0], {}],
  ['far from any street, with no startPosition', [-1000, 0], { startPosition: undefined }],
  ['in another city', [900_000, 0], {}],
  ['in another city, with no startPosition', [900_000, 0], { startPosition: undefined }],
  ['that only steps reach, with stepFree', TERRACE, { stepFree: true }],
])('skips a place %s', async (_description, offset, options) => {
  await addPlace('remote', offset);
  const { skipped } = await requestPlan(['remote', 'gate', 'fountain'], options);
  expect(skipped).toEqual([{ placeId: 'remote', reason: 'noRoute' }]);
});

test('has no walk when only one place can be visited', async () => {
  await addPlace('museum', [1200, 0], 'off');
  expect((await requestPlan(['gate', 'museum'])).walk).toBeNull();
});

test('titles the walk in the requested language', async () => {
  expect((await requestPlan(['gate', 'fountain'], { lang: 'ar' })).walk.title).toBe('يوم في روما');
});

test('visits a place once when it is repeated or named by an alias', async () => {
  await database
    .insertInto('place_aliases')
    .values({ alias_id: 'old-gate', place_id: 'gate' })
    .execute();
  const { walk } = await requestPlan(['old-gate', 'fountain', 'gate', 'fountain']);
  expect(walk.stopPlaceIds).toEqual(['gate', 'fountain']);
});

test('refuses fewer than two different places', async () => {
  const response = await sendRequest(['gate', 'gate']).expect(400);
  expect(response.body.error.message).toMatch(/^placeIds: must name at least 2 different places/);
});

test('names an unknown place ID', async () => {
  const response = await sendRequest(['gate', 'missing']).expect(404);
  expect(response.body.error.message).toBe('placeIds[1]: no place has the ID missing');
});

test('refuses a startPosition far from every place', async () => {
  const startPosition = { lat: 51.5, lng: 0 };
  const response = await sendRequest(['gate', 'fountain'], { startPosition }).expect(400);
  expect(response.body.error.message).toMatch(/^startPosition:/);
});
