import { addDays } from 'date-fns';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { calculateDistanceMeters } from '@contract/distance';

import { insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  insertEvent,
  insertWalk,
  setUpSearchTests,
} from '../../../../dev/testing/server/searchFixtures';

const { database, client, getSearchPage, searchIds } = await setUpSearchTests();
const POSITION = { lat: 41.9, lng: 12.5 };
const ITEM_COUNT = 36;

/** Few distinct values, so that many items tie. */
const itemArbitrary = fc.record({
  kind: fc.constantFrom('place', 'place', 'walk', 'event'),
  lat: fc.constantFrom(41.9, 41.901, 41.91, 41.95, 42.1),
  lng: fc.constantFrom(12.5, 12.503),
  prominence: fc.constantFrom(100, 399, 400, 900),
});

beforeEach(async () => {
  const title = { en: 'Forum' };
  const startsAt = addDays(new Date(), 1);
  for (const { kind, prominence, ...position } of fc.sample(itemArbitrary, {
    seed: 1,
    numRuns: ITEM_COUNT,
  })) {
    if (kind === 'place')
      await insertPlace(database, { ...position, prominence, name_en: title.en });
    if (kind === 'walk') await insertWalk(database, { ...position, prominence, title });
    if (kind === 'event') await insertEvent(database, { ...position, title, starts_at: startsAt });
  }
});

async function collectIds(query) {
  const { items, nextCursor } = await getSearchPage(query);
  const laterIds = nextCursor ? await collectIds({ ...query, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

test('pages of any size concatenate to the whole list', async () => {
  const areas = [POSITION, { cityId: ROME.id }, { bbox: '12,41,13,43' }, { q: 'forum' }];
  const queries = areas
    .flatMap((area) => [area, { ...area, ...POSITION, sort: 'distance' }])
    .flatMap((query) => [query, { ...query, q: 'forum' }]);

  for (const query of queries) {
    const expectedIds = await searchIds({ ...query, limit: 200 });
    expect(new Set(expectedIds).size).toBe(ITEM_COUNT);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 12 }), async (limit) => {
        expect(await collectIds({ ...query, limit })).toEqual(expectedIds);
      }),
      { seed: 1, numRuns: 2 },
    );
  }
});

test('distances ascend across the three kinds', async () => {
  const { items } = await getSearchPage({ ...POSITION, sort: 'distance', limit: 200 });
  const distances = items.map((item) => calculateDistanceMeters(POSITION, item));

  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('later pages keep the position of the first page', async () => {
  const query = { ...POSITION, sort: 'distance', limit: 10 };
  const { nextCursor: cursor } = await getSearchPage(query);

  expect(await searchIds({ ...query, cursor, lat: 42.1 })).toEqual(
    await searchIds({ ...query, cursor }),
  );
});

test('rejects a malformed cursor', async () => {
  const { body } = await client.get('/places/search?cursor=e30').expect(400);

  expect(body.error.message).toMatch(/^cursor:/);
});

test('rejects the cursor of a different search', async () => {
  const { nextCursor: cursor } = await getSearchPage({ ...POSITION, limit: 1 });

  const { status } = await client
    .get('/places/search')
    .query({ ...POSITION, sort: 'distance', cursor });

  expect(status).toBe(400);
});
