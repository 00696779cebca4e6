import { expect, test } from 'vitest';

import { createVenueFinder } from './venueFinder';
import { insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import { createTestDatabase } from '../../../../dev/testing/server/testDatabase';

const CENTRE = { lat: 41.9, lng: 12.48 };
const SUBURB = { lat: 41.95, lng: 12.48 };

const { database } = await createTestDatabase();
await insertPlace(database, {
  id: 'theatre',
  local_name: 'Teatro Città',
  name_ar: 'مسرح المدينة',
  ...CENTRE,
});
await insertPlace(database, { id: 'central-branch', local_name: 'Bar Uno', ...CENTRE });
await insertPlace(database, { id: 'suburban-branch', local_name: 'Bar Uno', ...SUBURB });
await insertPlace(database, { id: 'cafe', local_name: 'Roma', ...CENTRE });
const findVenue = createVenueFinder(database, ROME);

test.each([
  ['a name before an address', 'TEATRO CITTA (Via Lata 1, Roma)', undefined, 'theatre'],
  ['a name after a room', 'Sala Verdi, Teatro Città', undefined, 'theatre'],
  ['an Arabic name', 'مسرح المدينة، روما', undefined, 'theatre'],
  ['the branch at the position', 'Bar Uno', SUBURB, 'suburban-branch'],
  ['a longer name at the position', 'Teatro Città foyer', CENTRE, 'theatre'],
])('links %s', async (_case, location, position, expectedId) => {
  expect((await findVenue(location, position))?.id).toBe(expectedId);
});

test.each([
  ['a chain without a position', 'Bar Uno', undefined],
  ['a namesake far from the position', 'Teatro Città', SUBURB],
  ['an unrelated place at the position', 'Private studio', CENTRE],
  ["a place that has the city's name", 'Via Lata 1, Roma', undefined],
])('does not link %s', async (_case, location, position) => {
  expect(await findVenue(location, position)).toBeUndefined();
});
