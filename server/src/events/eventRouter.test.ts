import { beforeEach, expect, test } from 'vitest';

import { cityEventSchema } from '@contract/events';

import { createEventRouter } from './eventRouter';
import { insertPlace, ROME } from '../../../dev/testing/server/placeFixtures';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { upsertPhoto } from '../photos/photoRepository';

const { database } = await createTestDatabase();
const client = createTestClient(createEventRouter({ database }));

beforeEach(async () => {
  await clearTables(database);
  await insertPlace(database, { id: 'osm-w1', name_en: 'Opera House', name_ar: 'دار الأوبرا' });
});

async function insertAndGetEvent(overrides = {}, query = {}) {
  await database
    .insertInto('events')
    .values({
      id: 'event-1-a',
      series_id: 'event-1',
      city_id: ROME.id,
      title: JSON.stringify({ en: 'Concert', ar: 'حفل' }),
      description: JSON.stringify({ en: 'Strings.' }),
      starts_at: new Date('2027-07-01T18:00:00Z'),
      listed_until: new Date('2027-07-01T22:00:00Z'),
      is_all_day: false,
      time_zone: 'Europe/Rome',
      venue_place_id: 'osm-w1',
      ...overrides,
    })
    .execute();
  const response = await client.get('/events/event-1-a').query(query).expect(200);
  return cityEventSchema.parse(response.body);
}

function addPhoto(subject_id) {
  const credit = { author: 'Author', licence: 'CC0', source_url: null };
  return upsertPhoto(database, { subject_id, file_hash: subject_id, sort_index: 0, ...credit });
}

test('gives the UTC offset that applies at the start', async () => {
  expect(await insertAndGetEvent()).toMatchObject({
    startsAt: '2027-07-01T18:00:00.000Z',
    endsAt: null,
    timeZone: 'Europe/Rome',
    utcOffsetMinutes: 120,
  });
});

test('answers in Arabic, with English for a missing field', async () => {
  expect(await insertAndGetEvent({}, { lang: 'ar' })).toMatchObject({
    title: 'حفل',
    description: 'Strings.',
    venueName: 'دار الأوبرا',
  });
});

test('follows a venue that was merged into another place', async () => {
  await database
    .insertInto('place_aliases')
    .values({ alias_id: 'wv-1', place_id: 'osm-w1' })
    .execute();
  expect((await insertAndGetEvent({ venue_place_id: 'wv-1' })).venuePlaceId).toBe('osm-w1');
});

test('names an unlinked venue by its location text', async () => {
  const event = await insertAndGetEvent({ venue_place_id: null, location_text: 'Pier 4' });
  expect(event).toMatchObject({ venue: null, venueName: 'Pier 4' });
});

test("falls back to the venue's photos", async () => {
  await addPhoto('osm-w1');
  expect((await insertAndGetEvent()).photos).toEqual(['/photos/osm-w1-full.webp']);
});

test("prefers the series' photos to the venue's", async () => {
  await Promise.all([addPhoto('osm-w1'), addPhoto('event-1')]);
  expect((await insertAndGetEvent()).photos).toEqual(['/photos/event-1-full.webp']);
});

test('answers 404 for an unknown ID', async () => {
  const response = await client.get('/events/event-2').expect(404);
  expect(response.body.error.message).toBe('id: no event has the ID event-2');
});

test('answers 400 for an unknown language', async () => {
  const response = await client.get('/events/event-1?lang=fr').expect(400);
  expect(response.body.error.message).toMatch(/^lang:/);
});
