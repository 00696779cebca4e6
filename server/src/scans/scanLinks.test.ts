import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';

import { findScanLinks, NEARBY_RADIUS_METERS } from './scanLinks';
import {
  AT_COLOSSEUM,
  AT_TREVI,
  insertSmallRome,
  insertTreviEvent,
} from '../../../dev/testing/server/askFixtures';
import { ROME } from '../../../dev/testing/server/placeFixtures';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { findPlaceRowsNear } from '../search/placeLookup';

const { database } = await createTestDatabase();
const startsAt = addDays(new Date(), 3);
await insertSmallRome(database);
await insertTreviEvent(database, { id: 'jazz', title: 'Moonlight Jazz', startsAt });
await insertTreviEvent(database, { id: 'tosca', title: 'Tosca', startsAt });

async function findLinks(kind, extractedText, position) {
  const lookup = { radiusMeters: NEARBY_RADIUS_METERS, limit: 10 };
  const nearbyPlaces = position ? await findPlaceRowsNear(database, position, lookup) : [];
  return findScanLinks(database, { kind, extractedText }, { city: ROME, position, nearbyPlaces });
}

test.each([
  ['a sight ahead of its namesake', 'plaque', 'THE COLOSSEUM', AT_COLOSSEUM, 'colosseum'],
  ['a name in Arabic', 'other', 'مرحبًا بكم في نافورة تريفي', AT_TREVI, 'trevi'],
  ['a nearby restaurant', 'other', 'Pizzeria DA REMO', AT_TREVI, 'pizzeria'],
  [
    'a distant sight on a ticket',
    'ticket',
    'Valido per un ingresso COLOSSEO',
    AT_TREVI,
    'colosseum',
  ],
  ['a heading, with no position', 'plaque', 'Fountain of Trevi\n1762', undefined, 'trevi'],
])('links %s', async (_name, kind, text, position, expectedId) => {
  expect((await findLinks(kind, text, position)).place?.id).toBe(expectedId);
});

test.each([
  ['a position alone', 'other', 'No smoking', AT_COLOSSEUM],
  ["the city's name", 'other', 'ROME', AT_COLOSSEUM],
  ['a common word', 'other', 'Coffee', ROME],
  ['half of a name', 'other', 'Drinking fountain', AT_TREVI],
  ['a distant restaurant', 'other', 'DA REMO', AT_COLOSSEUM],
  ['a distant namesake', 'other', 'Hotel Colosseo', AT_TREVI],
  ['a passing mention', 'plaque', 'Here lived a poet who loved the Colosseum', AT_TREVI],
])('links no place from %s', async (_name, kind, text, position) => {
  expect((await findLinks(kind, text, position)).place).toBeUndefined();
});

test('links the event on a poster, and its venue', async () => {
  expect(await findLinks('poster', 'Live!\nMOONLIGHT\nJAZZ')).toMatchObject({
    event: { id: 'jazz' },
    place: { id: 'trevi' },
  });
});

test('links a one-word title together with its venue', async () => {
  expect((await findLinks('poster', 'TOSCA at the Trevi Fountain')).event?.id).toBe('tosca');
});

test.each([
  ['a one-word title alone', 'TOSCA'],
  ['part of a title', 'Jazz club'],
  ['a ticket from another year', 'Moonlight Jazz\n16 May 1966'],
])('links no event from %s', async (_name, text) => {
  expect((await findLinks('ticket', text)).event).toBeUndefined();
});
