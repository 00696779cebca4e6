import { describe, expect, test } from 'vitest';

import { CAIRO, insertCity, insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../../dev/testing/server/searchFixtures';

const { database, client, getSearchPage, searchIds } = await setUpSearchTests();
const CENTER = { lat: ROME.lat, lng: ROME.lng };
const METERS_PER_DEGREE = 111_195;

function insertPlaceAtDistance(id, meters, overrides = {}) {
  return insertPlace(database, { id, lat: ROME.lat + meters / METERS_PER_DEGREE, ...overrides });
}

describe('a city', () => {
  test('lists its own places by prominence', async () => {
    await insertPlace(database, { id: 'minor', prominence: 100 });
    await insertPlace(database, { id: 'famous', prominence: 900 });
    await insertPlace(database, { city_id: CAIRO.id });

    expect(await searchIds({ cityId: ROME.id })).toEqual(['famous', 'minor']);
  });

  test('sorts by distance from a position far outside it', async () => {
    await insertPlaceAtDistance('south', -500);
    await insertPlaceAtDistance('north', 500);

    expect(await searchIds({ cityId: ROME.id, lat: 60, lng: 25, sort: 'distance' })).toEqual([
      'north',
      'south',
    ]);
  });

  test('answers 404 for an unknown cityId', async () => {
    const { body } = await client.get('/places/search?cityId=1').expect(404);

    expect(body.error.message).toMatch(/^cityId:/);
  });
});

describe('near a position', () => {
  test('ignores city borders', async () => {
    await insertCity(database, { id: 'vatican', name: 'Vatican City' });
    await insertPlaceAtDistance('in-rome', 100);
    await insertPlaceAtDistance('in-vatican', 900, { city_id: 'vatican' });

    expect(await searchIds(CENTER)).toEqual(['in-rome', 'in-vatican']);
  });

  test('blends prominence and closeness', async () => {
    await insertPlaceAtDistance('near-cafe', 50, { prominence: 150 });
    await insertPlaceAtDistance('near-sight', 1500, { prominence: 900 });
    await insertPlaceAtDistance('far-sight', 25_000, { prominence: 950 });

    expect(await searchIds(CENTER)).toEqual(['near-sight', 'near-cafe', 'far-sight']);
  });

  test('sorts by distance whatever the prominence', async () => {
    await insertPlaceAtDistance('third', 9000, { prominence: 100 });
    await insertPlaceAtDistance('second', 700, { prominence: 900 });
    await insertPlaceAtDistance('first', 0, { prominence: 100 });

    expect(await searchIds({ ...CENTER, sort: 'distance' })).toEqual(['first', 'second', 'third']);
  });

  test('omits places beyond 50 km', async () => {
    await insertPlaceAtDistance('far', 60_000);

    expect(await searchIds(CENTER)).toEqual([]);
  });

  test('returns the city of the nearest place', async () => {
    await insertCity(database, { id: 'suburb', name: 'Suburb', lat: 42, population: 900 });
    await insertPlace(database, { lat: 42.001 });

    expect((await getSearchPage({ lat: 42, lng: ROME.lng })).city?.id).toBe(ROME.id);
  });

  test('returns a city that has no places yet', async () => {
    expect((await getSearchPage({ lat: 30.04, lng: 31.23 })).city).toMatchObject({
      id: CAIRO.id,
      placeCount: 0,
    });
  });

  test('returns no city at sea', async () => {
    expect((await getSearchPage({ lat: 0, lng: 0 })).city).toBeNull();
  });

  test('rejects sort=distance without a position', async () => {
    const { body } = await client.get('/places/search?sort=distance').expect(400);

    expect(body.error.message).toBe('sort: distance requires lat and lng');
  });
});

describe('a viewport', () => {
  test('rejects sort=distance when it holds too many places', async () => {
    await insertCity(database, { place_count: 20_000 });

    const { body } = await client
      .get('/places/search')
      .query({ ...CENTER, bbox: '0,30,20,50', sort: 'distance' })
      .expect(400);

    expect(body.error.message).toBe('sort: distance requires a bbox of fewer than 20000 places');
  });

  test('holds only the places inside it', async () => {
    await insertPlace(database, { id: 'inside' });
    await insertPlace(database, { lng: 12.7 });

    expect(await searchIds({ bbox: '12.4,41.8,12.6,42' })).toEqual(['inside']);
  });

  test.each([0, 1_000_000])(
    'gives the most prominent places when cities hold %i others',
    async (placeCount) => {
      await insertCity(database, { place_count: placeCount });
      await insertPlace(database, { id: 'first', prominence: 900 });
      await insertPlace(database, { id: 'third', prominence: 100 });
      await insertPlace(database, { id: 'second', prominence: 300, city_id: CAIRO.id });

      expect(await searchIds({ bbox: '-180,-90,180,90', limit: 2 })).toEqual(['first', 'second']);
    },
  );
});

test.each([{ bbox: '179,-17,-179,-16' }, { lat: -16.8, lng: 179.995 }])(
  '%j spans the antimeridian',
  async (query) => {
    await insertPlace(database, { id: 'west', lat: -16.8, lng: 179.99 });
    await insertPlace(database, { id: 'east', lat: -16.8, lng: -179.99 });
    await insertPlace(database, { lat: -16.8, lng: 0 });

    expect(await searchIds(query)).toEqual(['west', 'east']);
  },
);

describe('filters', () => {
  test('landmark includes experience', async () => {
    await insertPlace(database, { id: 'landmark' });
    await insertPlace(database, { id: 'experience', category: 'experience' });
    await insertPlace(database, { category: 'cafe' });

    expect(await searchIds({ ...CENTER, category: 'landmark' })).toEqual([
      'landmark',
      'experience',
    ]);
  });

  test('amenities combine with AND', async () => {
    await insertPlace(database, { id: 'both', amenities: ['parking', 'restroom'] });
    await insertPlace(database, { amenities: ['parking', 'stepFree'] });
    await insertPlace(database);

    expect(await searchIds({ ...CENTER, amenities: 'parking,restroom' })).toEqual(['both']);
  });
});
