import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';

import { POLYLINE_PRECISION } from '@contract/protocol';
import { routeResponseSchema } from '@contract/routes';

import { createRouteRouter } from './routeRouter';
import { createStreetGrid, getOffsetPosition } from '../../../dev/testing/server/streetExtract';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { createTestRoutePlanner } from '../../../dev/testing/server/testRoutePlanner';

const FOOTWAY = { highway: 'footway' };
const STREET = { highway: 'residential' };
const STEPS = { highway: 'steps' };

// Each feature is attached to the southern edge of the grid.
// prettier-ignore
const routePlanner = await createTestRoutePlanner([
  ...createStreetGrid(2000),
  // A 100 m private shortcut and a 400 m public path.
  { tags: { ...FOOTWAY, access: 'private' }, offsets: [[0, 0], [0, -100]] },
  { tags: FOOTWAY, offsets: [[0, 0], [-150, 0], [-150, -100], [0, -100], [0, -120]] },
  // Two 100 m shortcuts that restrict only vehicles, each with a 200 m alternative.
  { tags: { ...STREET, motor_vehicle: 'destination' }, offsets: [[200, 0], [200, -100]] },
  { tags: FOOTWAY, offsets: [[200, 0], [250, -1], [250, -100], [200, -100], [200, -150]] },
  { tags: { ...STREET, access: 'private', foot: 'yes' }, offsets: [[1800, 0], [1800, -100]] },
  { tags: FOOTWAY, offsets: [[1800, 0], [1850, -1], [1850, -100], [1800, -100], [1800, -150]] },
  // 50 m of steps and a 300 m ramp.
  { tags: STEPS, offsets: [[500, 0], [500, -50]] },
  { tags: FOOTWAY, offsets: [[600, 0], [600, -75], [500, -75], [500, -50]] },
  // A terrace that only 50 m of steps reach.
  { tags: STEPS, offsets: [[1000, 0], [1000, -50]] },
  { tags: FOOTWAY, offsets: [[1000, -50], [1000, -70]] },
  // A terrace that only an escalator reaches.
  { tags: { ...STEPS, conveying: 'yes' }, offsets: [[1200, 0], [1200, -50]] },
  { tags: FOOTWAY, offsets: [[1200, -50], [1200, -70]] },
  // A 100 m square with entrances at opposite corners.
  { tags: FOOTWAY, offsets: [[1500, 0], [1500, -50]] },
  {
    tags: { highway: 'pedestrian', area: 'yes' },
    offsets: [[1500, -50], [1600, -50], [1600, -150], [1500, -150], [1500, -50]],
  },
  { tags: FOOTWAY, offsets: [[1600, -150], [1600, -200]] },
]);
const client = createTestClient(createRouteRouter({ routePlanner }));

function sendRequest(fromOffset, toOffset, options = {}) {
  const [from, to] = [fromOffset, toOffset].map((offset) => getOffsetPosition(offset));
  return client.post('/route').send({ from, to, mode: 'walking', ...options });
}

async function findRoute(fromOffset, toOffset, options = {}) {
  const response = await sendRequest(fromOffset, toOffset, options).expect(200);
  return routeResponseSchema.parse(response.body).route;
}

test('measures distance and duration along the streets', async () => {
  const route = await findRoute([0, 0], [400, 0]);
  expect(route.distanceMeters).toBeCloseTo(400, -1);
  expect(route.durationSeconds).toBeCloseTo(300, -1);
});

test('draws the line from the start to the destination', async () => {
  const points = polyline.decode(
    (await findRoute([0, 0], [400, 300])).polyline,
    POLYLINE_PRECISION,
  );
  const { lat, lng } = getOffsetPosition([400, 300]);
  expect(points.at(-1)).toEqual([expect.closeTo(lat, 5), expect.closeTo(lng, 5)]);
});

test('gives each step a maneuver and a street name', async () => {
  expect((await findRoute([230, 200], [300, 270])).steps).toMatchObject([
    { maneuver: 'depart', streetName: 'Row 200', distanceMeters: expect.closeTo(70, -1) },
    { maneuver: 'left', streetName: 'Column 300', distanceMeters: expect.closeTo(70, -1) },
    { maneuver: 'arrive', distanceMeters: 0 },
  ]);
});

test('takes the public path instead of a private shortcut', async () => {
  expect((await findRoute([0, 20], [0, -120])).distanceMeters).toBeCloseTo(440, -1);
});

test.each([
  ['motor_vehicle=destination', 200],
  ['access=private and foot=yes', 1800],
])('takes a shortcut tagged %s', async (_tags, east) => {
  expect((await findRoute([east, 50], [east, -150])).distanceMeters).toBeCloseTo(200, -1);
});

test('takes steps by default', async () => {
  expect((await findRoute([500, 0], [500, -50])).distanceMeters).toBeCloseTo(50, -1);
});

test('takes the ramp when stepFree is set', async () => {
  const route = await findRoute([500, 0], [500, -50], { stepFree: true });
  expect(route.distanceMeters).toBeCloseTo(300, -1);
});

test.each([
  ['to', [900, 0], [1000, -50]],
  ['from', [1000, -50], [900, 0]],
])('has no step-free route %s a terrace that only steps reach', async (_direction, from, to) => {
  expect(await findRoute(from, to, { stepFree: true })).toBeNull();
});

test('names an escalator', async () => {
  const { steps } = await findRoute([1100, 0], [1200, -70]);
  expect(steps.map(({ maneuver }) => maneuver)).toContain('escalator');
});

test('has no step-free route over an escalator', async () => {
  expect(await findRoute([1100, 0], [1200, -70], { stepFree: true })).toBeNull();
});

test('crosses a pedestrian square', async () => {
  expect((await findRoute([1500, -50], [1600, -150])).distanceMeters).toBeCloseTo(141, -1);
});

test('has an empty route from a position to itself', async () => {
  expect((await findRoute([250, 200], [250, 200])).distanceMeters).toBe(0);
});

test.each([false, true])(
  'has no route to a position far from any street, stepFree %s',
  async (stepFree) => {
    expect(await findRoute([0, 0], [-1000, 1000], { stepFree })).toBeNull();
  },
);

test('has no route outside the tiles', async () => {
  expect(await findRoute([500_000, 0], [500_400, 0])).toBeNull();
});

test('has no route at the pole', async () => {
  const pole = { lat: 90, lng: 180 };
  await client
    .post('/route')
    .send({ from: pole, to: pole, stepFree: true })
    .expect(200, { route: null });
});

test('refuses ends that are too far apart', async () => {
  const response = await sendRequest([0, 0], [0, 25_100]).expect(400);
  expect(response.body.error.message).toMatch(/^to: must be within 25000 m of from/);
});

test('refuses another travel mode', async () => {
  const response = await sendRequest([0, 0], [400, 0], { mode: 'driving' }).expect(400);
  expect(response.body.error.message).toMatch(/^mode:/);
});
