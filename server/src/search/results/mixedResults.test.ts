import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  insertEvent,
  insertWalk,
  setUpSearchTests,
} from '../../../../dev/testing/server/searchFixtures';

const { database, getSearchPage, searchIds } = await setUpSearchTests();
const cityId = ROME.id;

function insertOccurrence(id, dayOffset, overrides = {}) {
  return insertEvent(database, { id, starts_at: addDays(new Date(), dayOffset), ...overrides });
}

test('lists sights first, with a walk and an event among the first ten', async () => {
  for (let index = 0; index < 12; index += 1) await insertPlace(database);
  await insertWalk(database);
  await insertEvent(database);

  const kinds = (await getSearchPage({ cityId, limit: 10 })).items.map(({ kind }) => kind);

  expect([...new Set(kinds)]).toEqual(['place', 'walk', 'event']);
});

describe('events', () => {
  test('are soonest first under their category, without the ended ones', async () => {
    await insertOccurrence('later', 5);
    await insertOccurrence('ended', -1);
    await insertOccurrence('in-progress', 0);

    expect(await searchIds({ cityId, category: 'event' })).toEqual(['in-progress', 'later']);
  });

  test('leave search once cancelled', async () => {
    await insertOccurrence('cancelled', 1, { is_cancelled: true });

    expect(await searchIds({ cityId, category: 'event' })).toEqual([]);
  });

  test('show only the next occurrence of a series among other kinds', async () => {
    await insertOccurrence('past', -6, { series_id: 'weekly' });
    await insertOccurrence('next', 1, { series_id: 'weekly' });
    await insertOccurrence('later', 8, { series_id: 'weekly' });

    expect(await searchIds({ cityId })).toEqual(['next']);
  });

  test('show every occurrence of a series under their category', async () => {
    await insertOccurrence('next', 1, { series_id: 'weekly' });
    await insertOccurrence('later', 8, { series_id: 'weekly' });

    expect(await searchIds({ cityId, category: 'event' })).toEqual(['next', 'later']);
  });

  test('sort last by distance when they have no position', async () => {
    await insertEvent(database, { id: 'no-position', lat: null, lng: null });
    await insertPlace(database, { id: 'place', lat: 42.2 });

    expect(await searchIds({ lat: 41.9, lng: 12.5, sort: 'distance' })).toEqual([
      'place',
      'no-position',
    ]);
  });

  test('take the amenities of a venue that they name by an alias', async () => {
    await insertPlace(database, { id: 'venue', amenities: ['parking'] });
    await database
      .insertInto('place_aliases')
      .values({ alias_id: 'alias', place_id: 'venue' })
      .execute();
    await insertEvent(database, { id: 'at-venue', venue_place_id: 'alias' });
    await insertEvent(database);

    expect(await searchIds({ cityId, category: 'event', amenities: 'parking' })).toEqual([
      'at-venue',
    ]);
  });

  test('are found by title', async () => {
    await insertEvent(database, { id: 'jazz', title: { en: 'Soirée Jazz' } });
    await insertEvent(database);

    expect(await searchIds({ cityId, q: 'soiree' })).toEqual(['jazz']);
  });

  test('fall back to the title in the other language', async () => {
    await insertEvent(database, { title: { ar: 'حفل' } });

    expect((await getSearchPage({ cityId, lang: 'en' })).items[0].name).toBe('حفل');
  });
});

describe('walks', () => {
  test('need an amenity at every stop', async () => {
    await insertPlace(database, { id: 'a', amenities: ['restroom'] });
    await insertPlace(database, { id: 'b', amenities: ['restroom'] });
    await insertPlace(database, { id: 'c' });
    await insertWalk(database, { id: 'every-stop', stop_place_ids: ['a', 'b'] });
    await insertWalk(database, { stop_place_ids: ['a', 'c'] });

    expect(await searchIds({ cityId, category: 'walk', amenities: 'restroom' })).toEqual([
      'every-stop',
    ]);
  });

  test('need step-free legs to be step-free', async () => {
    await insertPlace(database, { id: 'a', amenities: ['stepFree'] });
    await insertPlace(database, { id: 'b', amenities: ['stepFree'] });
    await insertWalk(database, { id: 'step-free', stop_place_ids: ['a', 'b'] });
    await insertWalk(database, { stop_place_ids: ['a', 'b'], has_step_free_legs: false });

    expect(await searchIds({ cityId, category: 'walk', amenities: 'stepFree' })).toEqual([
      'step-free',
    ]);
  });

  test('are found by title', async () => {
    await insertWalk(database, { id: 'ancient', title: { ar: 'الآثار القديمة' } });
    await insertWalk(database);

    expect(await searchIds({ cityId, q: 'قديمه' })).toEqual(['ancient']);
  });

  test('are omitted once unlisted', async () => {
    await insertWalk(database, { is_listed: false });

    expect(await searchIds({ cityId })).toEqual([]);
  });
});
