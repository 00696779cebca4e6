import { expect, test } from 'vitest';

import { placeSchema } from '@contract/places';

import { insertPlace } from '../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../dev/testing/server/searchFixtures';

const { database, client } = await setUpSearchTests();

async function getPlace(id, lang = 'en') {
  const { body } = await client.get(`/places/${id}`).query({ lang }).expect(200);
  return placeSchema.parse(body);
}

test('returns the names of a place and its city in the requested language', async () => {
  const { id } = await insertPlace(database, { local_name: 'Colosseo', name_ar: 'الكولوسيوم' });

  expect(await getPlace(id, 'ar')).toMatchObject({
    name: 'الكولوسيوم',
    localName: 'Colosseo',
    cityName: 'روما',
  });
});

test.each([null, '00'])('uses an Arabic local name when name_ar is %s', async (nameAr) => {
  const { id } = await insertPlace(database, {
    local_name: 'الفيشاوي',
    name_en: 'El Fishawy',
    name_ar: nameAr,
  });

  expect(await getPlace(id, 'ar')).toMatchObject({ name: 'الفيشاوي', localName: null });
});

test('falls back to the other language for each text field', async () => {
  const texts = { en: { description: 'An arena.', feeText: '€18' }, ar: { description: 'مدرج.' } };
  const { id } = await insertPlace(database, { texts });

  expect(await getPlace(id, 'ar')).toMatchObject({ description: 'مدرج.', feeText: '€18' });
});

test('gives free-text hours only when the hours are unknown', async () => {
  const texts = { en: { hoursText: 'Mornings' } };
  const unknown = await insertPlace(database, { texts });
  const known = await insertPlace(database, { texts, opening_hours: '09:00-12:00' });

  expect((await getPlace(unknown.id)).hoursText).toBe('Mornings');
  expect((await getPlace(known.id)).hoursText).toBeNull();
});

test('gives a storyId only to a place with source text', async () => {
  const sight = await insertPlace(database, { story_source: { en: 'Built in 80 AD.' } });
  const cafe = await insertPlace(database);

  expect((await getPlace(sight.id)).storyId).toBe(sight.id);
  expect((await getPlace(cafe.id)).storyId).toBeNull();
});

test('resolves the ID of a place that was merged into another', async () => {
  const { id } = await insertPlace(database);
  await database.insertInto('place_aliases').values({ alias_id: 'merged', place_id: id }).execute();

  expect(await getPlace('merged')).toMatchObject({ id, formerIds: ['merged'] });
});

test('resolves an unlisted place', async () => {
  const { id } = await insertPlace(database, { is_listed: false });

  expect(await getPlace(id)).toMatchObject({ id });
});

test('answers 404 for an unknown ID', async () => {
  const { body } = await client.get('/places/osm-n1').expect(404);

  expect(body.error.message).toBe('id: no place has the ID osm-n1');
});
