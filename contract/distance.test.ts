import { expect, test } from 'vitest';

import { calculateDistanceMeters } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceMeters({ lat: 41, lng: 12 }, { lat: 42, lng: 12 })).toBeCloseTo(
    111_195,
    0,
  );
});

test('takes the short way across the antimeridian', () => {
  expect(calculateDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111_195,
    0,
  );
});
