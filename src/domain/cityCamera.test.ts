import { calculateDistanceMeters } from '@contract/distance';

import { getCityCamera } from './cityCamera';
import { COLOSSEUM, FORUM, PANTHEON, ROME } from '../../dev/fakes/app/fixedRecords';

const SIZE = { width: 300, height: 400 };
const CENTRAL_SIGHTS = [COLOSSEUM, FORUM, PANTHEON];

test('a city with no sights opens on its centre', () => {
  expect(getCityCamera(ROME, [], SIZE).center).toBe(ROME);
});

test('a city with sights opens on them', () => {
  const { center } = getCityCamera(ROME, CENTRAL_SIGHTS, SIZE);
  expect(calculateDistanceMeters(center, FORUM)).toBeLessThan(500);
});

test('an outlying sight does not change the camera', () => {
  const sights = [{ lat: 41.75, lng: 12.29 }, ...CENTRAL_SIGHTS];
  expect(getCityCamera(ROME, sights, SIZE)).toEqual(getCityCamera(ROME, CENTRAL_SIGHTS, SIZE));
});
