import { expect, test } from 'vitest';

import { citySchema } from '@contract/cities';

import { insertPlace, ROME } from '../../../dev/testing/server/placeFixtures';
import { setUpSearchTests } from '../../../dev/testing/server/searchFixtures';

const { database, client } = await setUpSearchTests();

async function getRome(lang = 'en') {
  const { body } = await client.get(`/cities/${ROME.id}`).query({ lang }).expect(200);
  return citySchema.parse(body);
}

function insertPage(sourceKind, lang) {
  const sections = [{ kind: 'history', title: `${sourceKind} ${lang}`, paragraphs: ['Text'] }];
  return database
    .insertInto('city_pages')
    .values({
      city_id: ROME.id,
      lang,
      source_kind: sourceKind,
      sections: JSON.stringify(sections),
      sources: '[]',
    })
    .execute();
}

test('names the city and its country in the requested language', async () => {
  expect(await getRome('ar')).toMatchObject({ name: 'روما', countryName: 'إيطاليا', sections: [] });
});

test('lists landmarks by prominence as the top sights', async () => {
  await insertPlace(database, { id: 'second', prominence: 500 });
  await insertPlace(database, { id: 'first', prominence: 900 });
  await insertPlace(database, { category: 'cafe', prominence: 600 });

  expect((await getRome()).topSights.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('uses the page of the source with the highest precedence', async () => {
  await insertPage('modelGuide', 'en');
  await insertPage('wikivoyage', 'en');

  expect((await getRome()).sections[0].title).toBe('wikivoyage en');
});

test('prefers the requested language to source precedence', async () => {
  await insertPage('wikivoyage', 'en');
  await insertPage('generated', 'ar');

  expect((await getRome('ar')).sections[0].title).toBe('generated ar');
});

test('falls back to a page in the other language', async () => {
  await insertPage('wikivoyage', 'en');

  expect((await getRome('ar')).sections[0].title).toBe('wikivoyage en');
});

test('answers 404 for an unknown ID', async () => {
  const { body } = await client.get('/cities/1').expect(404);

  expect(body.error.message).toBe('id: no city has the ID 1');
});
