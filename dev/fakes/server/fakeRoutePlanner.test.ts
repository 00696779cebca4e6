import { expect, test } from 'vitest';

import { routeSchema } from '@contract/routes';

import { addFakeRouteFallback } from './fakeRoutePlanner';
import { createStreetGrid, getOffsetPosition } from '../../testing/server/streetExtract';
import { createTestRoutePlanner } from '../../testing/server/testRoutePlanner';

const TOP_OF_STEPS = [0, -80];
const steps = { tags: { highway: 'steps' }, offsets: [[0, 0], TOP_OF_STEPS] };
const routePlanner = addFakeRouteFallback(
  await createTestRoutePlanner([...createStreetGrid(1000), steps]),
);

function findRouteTo(offset, stepFree = false) {
  return routePlanner.findRoute({
    from: getOffsetPosition([0, 0]),
    to: getOffsetPosition(offset),
    stepFree,
  });
}

test('uses real streets where the tiles cover both ends', async () => {
  expect((await findRouteTo([300, 0])).steps[0].streetName).toBe('Row 0');
});

test('invents a route somewhat longer than the straight line outside the tiles', async () => {
  const { distanceMeters } = routeSchema.parse(await findRouteTo([-1000, 0]));
  expect(distanceMeters).toBeGreaterThan(1000);
  expect(distanceMeters).toBeLessThan(1500);
});

test('keeps a real "no step-free route"', async () => {
  expect(await findRouteTo(TOP_OF_STEPS, true)).toBeNull();
});
