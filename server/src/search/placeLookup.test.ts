import { expect, test } from 'vitest';

import { findPlaceRowsByWords, findPlaceRowsNear } from './placeLookup';
import { insertPlace, ROME } from '../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../dev/testing/server/searchFixtures';

const { database } = await setUpSearchTests();

test('findPlaceRowsNear returns the places within the radius, nearest first', async () => {
  await insertPlace(database, { id: 'second', lat: ROME.lat + 0.002, prominence: 900 });
  await insertPlace(database, { id: 'first', lat: ROME.lat + 0.001, prominence: 100 });
  await insertPlace(database, { lat: ROME.lat + 0.0025, lng: ROME.lng + 0.003 });

  const rows = await findPlaceRowsNear(database, ROME, { radiusMeters: 300, limit: 5 });

  expect(rows.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('findPlaceRowsByWords ranks a rare word above a common one', async () => {
  for (const name of ['The Bar', 'The Pub', 'The Grill']) {
    await insertPlace(database, { local_name: name });
  }
  await insertPlace(database, { local_name: 'Pantheon' });

  const words = ['is', 'the', 'pantheon', 'open'];
  const rows = await findPlaceRowsByWords(database, { cityId: ROME.id, words, limit: 1 });

  expect(rows).toMatchObject([{ local_name: 'Pantheon' }]);
});
