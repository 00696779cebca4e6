import { expect, test } from 'vitest';

import { createListingRecords } from './wikivoyagePage';
import { ROME } from '../../../../dev/testing/server/placeFixtures';
import { createImportSummary } from '../importSummary';

const POSITION = 'lat=41.9|long=12.5';

function readRecords(wikitext) {
  const page = { project: 'wikivoyage', language: 'en', title: 'Rome/Old Town', wikitext };
  return createListingRecords(page, ROME, createImportSummary());
}

function readSight(parameters = '') {
  return readRecords(`* {{see\n| name=Tower |${POSITION}\n| ${parameters}\n}}`)[0];
}

test('converts a currency template in the price', () => {
  expect(readSight('price={{EUR|10}}').texts.en.feeText).toBe('€10');
});

test('removes a currency sign that has no amount', () => {
  expect(readSight('price=€Free').texts.en.feeText).toBe('Free');
});

test('gives a bar the category restaurant', () => {
  expect(readRecords(`* {{drink|name=Notte|${POSITION}}}`)[0].category).toBe('restaurant');
});

test('credits the page of the listing', () => {
  expect(readSight().source).toMatchObject({
    url: 'https://en.wikivoyage.org/wiki/Rome/Old_Town',
    licence: 'CC BY-SA 4.0',
  });
});

test('moves advice and directions to the tips', () => {
  const { texts } = readSight(
    'directions=bus 5|content=A [[bell|bell tower]]. Arrive early. It leans.',
  );
  expect(texts.en).toMatchObject({
    description: 'A bell tower. It leans.',
    tips: ['Arrive early.', 'Getting there: bus 5.'],
  });
});

test('keeps uncertain hours as text only', () => {
  expect(readSight('hours=09:00 until dusk')).toMatchObject({
    openingHours: undefined,
    texts: { en: { hoursText: '09:00 until dusk' } },
  });
});

test('splits alt into the local name and alternate names', () => {
  expect(readSight("alt=برج الجرس ''Burj al-Jaras'', Belfry")).toMatchObject({
    localName: 'برج الجرس',
    names: { en: 'Tower', ar: 'برج الجرس' },
    alternateNames: ['Burj al-Jaras', 'Belfry'],
  });
});

test.each(['lat=|long=', 'lat=0|long=0', 'lat=12.5|long=41.9'])(
  'gives no position for %s',
  (coordinates) => {
    expect(readSight(`wikidata=Q1|${coordinates}`).position).toBeUndefined();
  },
);

test.each([
  ['{{see|name=City Zoo', 'experience'],
  ['{{Eat|name=Da Nino', 'restaurant'],
  ['{{drink|name=Caffè Nino', 'cafe'],
  ['{{marker|type=buy|name=Flower Market', 'market'],
  ['==See==\n===Ruins===\n{{listing|name=Arch', 'landmark'],
])('classifies %j as %s', (opening, category) => {
  expect(readRecords(`${opening}|${POSITION}}}`)).toMatchObject([{ category }]);
});

test.each(['{{sleep|name=Hotel', '==Cope==\n{{listing|name=Embassy', '==Events==\n{{do|name=Fair'])(
  'omits %j',
  (opening) => {
    expect(readRecords(`${opening}|${POSITION}}}`)).toEqual([]);
  },
);

test("adds the name without the city's name as an alternate name", () => {
  expect(readSight('name=Grand Café Rome').alternateNames).toEqual(['Grand Café']);
});

test('gives two branches on one page different IDs', () => {
  const [first, second] = readRecords(
    `{{eat|name=Chain|${POSITION}}}{{eat|name=Chain|lat=41.8|long=12.5}}`,
  );
  expect(first.id).not.toBe(second.id);
});

test('keeps the ID of a listing whose other fields change', () => {
  expect(readSight('lat=41.91|price=Free').id).toBe(readSight().id);
});
