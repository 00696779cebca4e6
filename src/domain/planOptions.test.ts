import fc from 'fast-check';

import {
  createDefaultOptions,
  createPlanRequest,
  getCityTime,
  resolveStartPoint,
} from './planOptions';
import { COLOSSEUM, EGYPTIAN_MUSEUM, FIXED_NOW, FORUM } from '../../dev/fakes/app/fixedRecords';

const NOW = new Date(FIXED_NOW);

function createRequest(changes, zone = {}) {
  const place = { ...COLOSSEUM, ...zone };
  return createPlanRequest(
    [place, FORUM],
    { ...createDefaultOptions(getCityTime(NOW, place)), ...changes },
    NOW,
  );
}

test("a date months ahead uses the city's offset on that date", () => {
  expect(createRequest({ date: new Date(2027, 6, 5) }).startsAt).toBe('2027-07-05T07:00:00.000Z');
});

test('a start time that has passed means now', () => {
  expect(createRequest({ minute: 8 * 60 }).startsAt).toBe(FIXED_NOW);
});

test("a time zone that the phone lacks falls back to the server's offset", () => {
  const zone = { timeZone: 'Asia/Unknown', utcOffsetMinutes: 330 };
  expect(createRequest({ date: new Date(2027, 0, 20) }, zone).startsAt).toBe(
    '2027-01-20T03:30:00.000Z',
  );
});

test("startsAt shows the chosen date and time on the city's clock", () => {
  const timeZones = [
    'Europe/Berlin',
    'Africa/Cairo',
    'Pacific/Kiritimati',
    'America/Santiago',
    'Asia/Kathmandu',
  ];
  const property = fc.property(
    fc.constantFrom(...timeZones),
    fc.integer({ min: 15, max: 400 }),
    fc.integer({ min: 5 * 60, max: 22 * 60 + 30 }),
    (timeZone, dayOfYear, minute) => {
      const expectedTime = { date: new Date(2027, 0, dayOfYear), minute };
      const { startsAt } = createRequest(expectedTime, { timeZone });
      expect(getCityTime(new Date(startsAt), { timeZone })).toEqual(expectedTime);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['today in the morning', 'Europe/Rome', 13],
  ['tomorrow in the evening', 'Asia/Tokyo', 14],
  ["the city's own date across the date line", 'Pacific/Kiritimati', 14],
])('the default date is %s', (_description, timeZone, expectedDay) => {
  expect(createDefaultOptions(getCityTime(NOW, { timeZone })).date).toEqual(
    new Date(2027, 0, expectedDay),
  );
});

test('a start at a place sends only its coordinates', () => {
  const { startPosition } = createRequest({ start: { kind: 'place', position: FORUM } });
  expect(startPosition).toEqual({ lat: FORUM.lat, lng: FORUM.lng });
});

test('a start point in another city is replaced by the first stop', () => {
  expect(resolveStartPoint({ kind: 'place', position: FORUM }, [EGYPTIAN_MUSEUM])).toEqual({
    kind: 'firstStop',
  });
});
