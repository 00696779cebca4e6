import { beforeEach, describe, expect, test } from 'vitest';

import { CAIRO, insertCity, insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../../dev/testing/server/searchFixtures';

const { database, insertCafe, getSearchPage, searchIds, getSuggestions } = await setUpSearchTests();

async function suggestCityIds(q) {
  return (await getSuggestions({ q })).cities.map(({ id }) => id);
}

beforeEach(async () => {
  await insertPlace(database, { id: 'colosseum', name_en: 'Colosseum', prominence: 950 });
});

describe('city names', () => {
  test.each(['ro', 'rome', 'roma', 'rmoe', 'روما'])('%s suggests Rome, Italy first', async (q) => {
    await insertCity(database, {
      id: '4219762',
      name: 'Rome',
      country_code: 'US',
      population: 36_000,
    });
    await insertCity(database, {
      id: '932151',
      name: 'Roma',
      country_code: 'LS',
      population: 14_000,
    });

    expect((await suggestCityIds(q))[0]).toBe(ROME.id);
  });

  test('suggests only the largest of the namesakes in one country that have no places', async () => {
    await insertCity(database, { id: 'large', name: 'Marino', population: 40_000 });
    await insertCity(database, { id: 'small', name: 'Marino', population: 900 });

    expect(await suggestCityIds('marino')).toEqual(['large']);
  });

  test('ignores a machine romanization among the alternate names', async () => {
    await insertCity(database, { id: 'lome', name: 'Lomé', alternate_names: ['rome'] });

    expect(await suggestCityIds('rome')).toEqual([ROME.id]);
  });

  test('ranks a city with places above a larger namesake without', async () => {
    await insertCity(database, {
      id: 'large',
      name: 'Tripoli',
      country_code: 'LY',
      population: 1_100_000,
    });
    await insertCity(database, { id: 'small', name: 'Tripoli', population: 20_000 });
    await insertPlace(database, { city_id: 'small' });

    expect(await suggestCityIds('tripoli')).toEqual(['small', 'large']);
  });

  test.each([
    ['roma', ROME.id],
    ['القاهرة', CAIRO.id],
    ['rom', null],
  ])('%s has the namedCityId %s', async (q, expectedId) => {
    expect((await getSuggestions({ q })).namedCityId).toBe(expectedId);
  });

  test('gives no namedCityId for a town without places that shares a word with a sight', async () => {
    await insertCity(database, { id: 'town', name: 'Trevi', population: 8000 });
    await insertPlace(database, { name_en: 'Trevi Fountain' });

    expect((await getSuggestions({ q: 'trevi' })).namedCityId).toBeNull();
  });

  test('ranks a district below a smaller town', async () => {
    await insertCity(database, {
      id: 'district',
      name: 'Chelsea',
      population: 60_000,
      feature_code: 'PPLX',
    });
    await insertCity(database, {
      id: 'town',
      name: 'Chelsea',
      country_code: 'US',
      population: 30_000,
    });

    expect(await suggestCityIds('chelsea')).toEqual(['town', 'district']);
  });

  test.each([{ q: 'Rome' }, { q: 'Rome, Italy' }, { q: 'rmoe' }, { q: 'روما', cityId: CAIRO.id }])(
    'searching for %j lists the sights of Rome',
    async (query) => {
      expect(await getSearchPage(query)).toMatchObject({
        items: [{ id: 'colosseum' }],
        city: { id: ROME.id },
      });
    },
  );

  test('searching for a city without places returns that city and no items', async () => {
    expect(await getSearchPage({ q: 'cairo' })).toMatchObject({
      items: [],
      city: { id: CAIRO.id },
    });
  });

  test.each(['colosseum rome', 'rome coloseum', 'landmarks in Rome'])(
    '%s searches in Rome',
    async (q) => {
      await insertCafe('other', 'Greco');

      expect(await searchIds({ q, cityId: CAIRO.id })).toEqual(['colosseum']);
    },
  );

  test('prefers a local place whose name holds the name of another city', async () => {
    await insertCafe('in-rome', 'Cafe Greco');
    await insertCafe('in-cairo', 'Cafe Roma', { city_id: CAIRO.id });

    expect(await searchIds({ q: 'cafe roma', cityId: CAIRO.id })).toEqual(['in-cairo']);
  });
});
