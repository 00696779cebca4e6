import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { CAIRO, insertCity, insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../../dev/testing/server/searchFixtures';
import { indexPlaceNames } from '../nameIndex';

const { database, client, insertCafe, searchIds, getSuggestions } = await setUpSearchTests();
const NEAR_ROME = { lat: 41.9, lng: 12.5 };

async function suggestPlaceIds(query) {
  return (await getSuggestions(query)).places.map(({ id }) => id);
}

beforeEach(async () => {
  await insertPlace(database, {
    id: 'colosseum',
    local_name: 'Colosseo',
    name_en: 'Colosseum',
    name_ar: 'الكولوسيوم',
    prominence: 950,
  });
});

describe('place names', () => {
  test.each([
    'colosseum',
    'Colosseo',
    'coloseum',
    'colossuem',
    'kolosseum',
    'colossseum',
    'COLOS',
    'the colosseum',
    'الكولوسيوم',
    'كولوسيوم',
  ])('%s ranks the Colosseum above cafés named after it', async (q) => {
    await insertCafe('namesake', 'Colosseum');
    await insertCafe('misspelt', 'Coloseum');

    expect((await searchIds({ q, ...NEAR_ROME }))[0]).toBe('colosseum');
    expect((await suggestPlaceIds({ q, ...NEAR_ROME }))[0]).toBe('colosseum');
  });

  test.each([
    ['castel santangelo', "Castel Sant'Angelo"],
    ['sant angelo', 'Castel Sant’Angelo'],
    ['saint peters basilica', 'St Peter’s Basilica'],
    ['st nicholas', 'Saint Nicholas Cathedral'],
    ['castel s', "Castel Sant'Angelo"],
    ['musee oceanographique', 'Musée Océanographique'],
    ['ابراهيم', 'إبراهيم'],
    ['مدرسه', 'مدرسة'],
    ['الحلة', 'الحلّة'],
    ['سوق', 'ســـــوق'],
    ['金閣', '金閣寺'],
  ])('%s finds %s', async (q, name) => {
    await insertCafe('expected', name);

    expect(await searchIds({ q, cityId: ROME.id })).toEqual(['expected']);
    expect(await suggestPlaceIds({ q })).toEqual(['expected']);
  });

  test('corrects a typo in the unfinished name of a sight', async () => {
    expect(await suggestPlaceIds({ q: 'colose' })).toEqual(['colosseum']);
  });

  test('suggests a local correction after the matches in other cities', async () => {
    await insertPlace(database, {
      id: 'elsewhere',
      city_id: CAIRO.id,
      name_en: 'Gardner House',
      prominence: 500,
    });
    await insertCafe('local', 'Rose Garden');

    expect(await suggestPlaceIds({ q: 'gardne', cityId: ROME.id })).toEqual(['elsewhere', 'local']);
  });

  test('corrects a typo that starts an alternate name of a city', async () => {
    await insertCity(database, { id: 'town', name: 'Kitchener', alternate_names: ['Kichener'] });
    await insertPlace(database, { city_id: 'town' });
    await insertCafe('local', 'Roman Kitchen');

    expect(await suggestPlaceIds({ q: 'kichen', cityId: ROME.id })).toEqual(['local']);
  });

  test('completes an inner word when nothing matches as typed', async () => {
    await insertCafe('greco', 'Antico Greco');

    expect(await searchIds({ q: 'anti greco' })).toEqual(['greco']);
  });

  test('suggests a place whose name is followed by its city', async () => {
    expect(await suggestPlaceIds({ q: 'colosseum rome' })).toEqual(['colosseum']);
  });

  test.each(['antico g', 'antico gre', 'antico grec'])(
    'requires the unfinished word of %s to match too',
    async (q) => {
      await insertCafe('greco', 'Antico Greco');
      await insertCafe('forno', 'Antico Forno');

      expect(await suggestPlaceIds({ q })).toEqual(['greco']);
    },
  );

  test('does not correct a short word that matches as typed', async () => {
    await insertCafe('mario', 'Da Mario');
    await insertPlace(database, { local_name: 'Santa Maria', prominence: 900 });

    expect(await searchIds({ q: 'mario', cityId: ROME.id })).toEqual(['mario']);
  });

  test('finds a famous place from another city', async () => {
    expect(await searchIds({ q: 'colos', cityId: CAIRO.id })).toEqual(['colosseum']);
  });

  test('lists a local namesake and then the famous place elsewhere', async () => {
    await insertCafe('local', 'Colosseum', { city_id: CAIRO.id });

    expect(await searchIds({ q: 'colosseum', cityId: CAIRO.id })).toEqual(['local', 'colosseum']);
  });

  test('keeps a text search inside bbox', async () => {
    expect(await searchIds({ q: 'colosseum', bbox: '12.6,41.8,12.7,42' })).toEqual([]);
  });

  test('searches every city of a bbox that holds more than a hundred', async () => {
    for (let index = 0; index < 100; index += 1) {
      await insertCity(database, { id: `city-${index}`, place_count: 10 });
    }
    await insertCafe('outside', 'Colosseum', { city_id: CAIRO.id });

    expect(await searchIds({ q: 'colosseum', bbox: '12,41,13,42' })).toEqual(['colosseum']);
  });

  test('omits a place that is no longer listed', async () => {
    await database.updateTable('places').set({ is_listed: false }).execute();
    await indexPlaceNames(database, ['colosseum']);

    expect(await searchIds({ q: 'colosseum' })).toEqual([]);
  });
});

describe('kinds of place', () => {
  test.each(['museum', 'Museums', 'متحف', 'المتاحف'])('%s finds the local museums', async (q) => {
    await insertPlace(database, {
      id: 'borghese',
      local_name: 'Galleria Borghese',
      place_type: 'museum',
    });
    await insertPlace(database, {
      city_id: CAIRO.id,
      name_en: 'Egyptian Museum',
      place_type: 'museum',
      prominence: 900,
    });

    expect(await searchIds({ q, cityId: ROME.id })).toEqual(['borghese']);
  });

  test('ranks a place with the word in its name above a similar one with the cuisine', async () => {
    await insertCafe('cuisine', 'Hai', { cuisines: ['sushi'], prominence: 190 });
    await insertCafe('name', 'Don Sushi');

    expect(await searchIds({ q: 'sushi', cityId: ROME.id })).toEqual(['name', 'cuisine']);
  });

  test('finds a place whose kind is given only by its name', async () => {
    await insertPlace(database, { id: 'temple', name_en: 'Temple of Vesta' });

    expect(await searchIds({ q: 'temples in rome' })).toEqual(['temple']);
  });

  test('finds a cuisine without treating it as a typo', async () => {
    await insertCafe('remo', 'Da Remo', { cuisines: ['pizza'] });
    await insertPlace(database, { local_name: 'Piazza Navona', prominence: 900 });

    expect(await searchIds({ q: 'pizza', ...NEAR_ROME })).toEqual(['remo']);
  });
});

describe('special characters', () => {
  test.each(['%', '_', "'", '\\', ':* | !', '🍕'])('%s matches nothing', async (q) => {
    expect(await searchIds({ q, cityId: ROME.id })).toEqual([]);
    expect(await getSuggestions({ q })).toEqual({ cities: [], places: [], namedCityId: null });
  });

  test('rejects NUL and names q', async () => {
    const { body } = await client.get('/places/search?q=a%00').expect(400);

    expect(body.error.message).toMatch(/^q:/);
  });

  test('answers any text without a server error', async () => {
    const texts = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'binary' }));
    await fc.assert(
      fc.asyncProperty(texts, fc.constantFrom('search', 'suggest'), async (q, endpoint) => {
        const { status } = await client.get(`/places/${endpoint}`).query({ q, ...NEAR_ROME });
        expect([200, 400]).toContain(status);
      }),
      { seed: 1 },
    );
  });
});
