import fc from 'fast-check';

import { searchQuerySchema } from '@contract/search';

import {
  fitCamera,
  getSearchBounds,
  isInBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectPosition,
} from './mapCamera';

const SIZE = { width: 390, height: 844 };
const CENTER = { lat: 41.9, lng: 12.5 };

function createRange(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const cameraArbitrary = fc.record({
  center: fc.record({ lat: createRange(-80, 80), lng: createRange(-180, 180) }),
  zoom: createRange(MIN_ZOOM, MAX_ZOOM),
});

test('a fitted camera shows every position', () => {
  const positionArbitrary = fc.record({ lat: createRange(59, 61), lng: createRange(24, 26) });
  fc.assert(
    fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
      const { center, zoom } = fitCamera(positions, SIZE, MAX_ZOOM);
      const centerPoint = projectPosition(center, zoom);
      for (const { x, y } of positions.map((position) => projectPosition(position, zoom))) {
        expect(Math.abs(x - centerPoint.x)).toBeLessThan(SIZE.width / 2 + 0.01);
        expect(Math.abs(y - centerPoint.y)).toBeLessThan(SIZE.height / 2 + 0.01);
      }
    }),
    { seed: 1 },
  );
});

test('a single position is fitted at the maximum zoom', () => {
  expect(fitCamera([CENTER], SIZE, 17).zoom).toBe(17);
});

test('the search bounds contain the corners of the viewport', () => {
  fc.assert(
    fc.property(cameraArbitrary, fc.constantFrom(-0.499, 0.499), (camera, fraction) => {
      const corner = panCamera(camera, fraction * SIZE.width, fraction * SIZE.height).center;
      expect(isInBounds(corner, getSearchBounds(camera, SIZE))).toBe(true);
    }),
    { seed: 2 },
  );
});

test('the search bounds of any camera are a valid bbox parameter', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const bbox = getSearchBounds(camera, SIZE).join(',');
      expect(searchQuerySchema.safeParse({ bbox }).error).toBeUndefined();
    }),
    { seed: 3 },
  );
});

test('a pan of a few points keeps the search bounds', () => {
  const camera = { center: CENTER, zoom: 14 };
  expect(getSearchBounds(panCamera(camera, 2, 2), SIZE)).toEqual(getSearchBounds(camera, SIZE));
});

test('west exceeds east in bounds across the antimeridian', () => {
  const [west, , east] = getSearchBounds({ center: { lat: -17, lng: 179.99 }, zoom: 10 }, SIZE);
  expect(west).toBeGreaterThan(east);
});
