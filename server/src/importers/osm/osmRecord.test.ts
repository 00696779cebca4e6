import { describe, expect, test } from 'vitest';

import { convertElement } from './osmRecord';
import type { Tags } from './pbf/primitiveBlock';
import { findPlaceKind } from './placeKinds';
import type { PlaceRecord } from '../place-records/placeRecord';

function convertTags(tags: Tags) {
  const element = {
    type: 'node',
    id: 1,
    tags: { name: 'Aurora', ...tags },
    position: { lat: 1, lng: 2 },
  } as const;
  const kind = findPlaceKind(element.tags);
  return (kind && convertElement(element, kind, () => [])) as PlaceRecord;
}

function convertMuseum(tags: Tags) {
  return convertTags({ tourism: 'museum', ...tags });
}

describe('category', () => {
  test.each([
    [{ tourism: 'museum' }, 'landmark'],
    [{ amenity: 'fast_food' }, 'restaurant'],
    [{ amenity: 'cafe', tourism: 'attraction' }, 'cafe'],
    [{ amenity: 'marketplace' }, 'market'],
    [{ tourism: 'viewpoint' }, 'experience'],
    [{ leisure: 'park', wikidata: 'Q1' }, 'experience'],
  ])('%o is a %s', (tags, expectedCategory) => {
    expect(convertTags(tags).category).toBe(expectedCategory);
  });

  test.each([
    { leisure: 'park' },
    { historic: 'memorial', memorial: 'plaque' },
    { tourism: 'hotel', leisure: 'garden', wikipedia: 'en:Aurora' },
    { leisure: 'garden', stars: '5', wikipedia: 'en:Aurora' },
    { tourism: 'attraction', attraction: 'animal' },
    { 'disused:amenity': 'cafe' },
  ])('%o is not a place', (tags) => {
    expect(convertTags(tags)).toBeUndefined();
  });

  test.each([
    [{ disused: 'yes' }, 'disused'],
    [{ access: 'private' }, 'private'],
    [{ name: '???' }, 'no usable name'],
  ])('a museum with %o is skipped', (tags, skipReason) => {
    expect(convertMuseum(tags)).toEqual({ skipReason });
  });

  test('a documented palace that is closed to visitors remains a sight', () => {
    expect(convertTags({ historic: 'palace', access: 'private', wikidata: 'Q1' }).category).toBe(
      'landmark',
    );
  });
});

describe('names', () => {
  test.each([
    [{ name: 'متحف النيل' }, 'متحف النيل'],
    [{ name: 'متحف النيل', 'name:ar': '00' }, 'متحف النيل'],
    [{ 'name:ar': 'Aurora' }, undefined],
    [{ name: 'کاخ گلستان' }, undefined],
  ])('the Arabic name for %o is %s', (tags, expectedName) => {
    expect(convertMuseum(tags).names?.ar).toBe(expectedName);
  });

  test('alternate names include translations and exclude junk', () => {
    const tags = {
      alt_name: 'Dawn;Alba',
      'name:fr': 'Aurore',
      'name:ar': '00',
      'name:etymology': 'Eos',
    };
    expect(convertMuseum(tags).alternateNames).toEqual(['Dawn', 'Alba', 'Aurore']);
  });

  test('control characters become spaces', () => {
    expect(convertMuseum({ name: ' Villa\0\nAurora ' }).localName).toBe('Villa Aurora');
  });
});

test.each([
  ['http://example.org/a', 'http://example.org/a'],
  ['www.example.org', 'https://www.example.org/'],
  ['https://example.org/;https://example.com/', 'https://example.org/'],
  ['javascript:alert(1)', undefined],
  ['info@example.org', undefined],
])('the website %s gives %s', (website, expectedUrl) => {
  expect(convertMuseum({ website }).website).toBe(expectedUrl);
});

test('reads the address and the first phone number', () => {
  const tags = {
    'addr:street': 'Via Lata',
    'addr:housenumber': '3',
    'contact:phone': '+39 06 111;+39 06 222',
  };
  expect(convertMuseum(tags)).toMatchObject({ address: 'Via Lata 3', phone: '+39 06 111' });
});

test('separates cuisines from diets', () => {
  const tags = {
    amenity: 'restaurant',
    cuisine: 'Pizza; vegan',
    'diet:halal': 'yes',
    'diet:kosher': 'no',
  };
  expect(convertTags(tags)).toMatchObject({ cuisines: ['pizza'], diets: ['vegan', 'halal'] });
});

test.each([
  ['yes', ['stepFree']],
  ['limited', []],
  [undefined, undefined],
])('wheelchair=%s gives the amenities %o', (wheelchair, expectedAmenities) => {
  expect(convertMuseum({ wheelchair }).amenities).toEqual(expectedAmenities);
});

test('reads Wikipedia titles from both tag forms, without section links', () => {
  const tags = {
    wikipedia: 'it:Villa_Aurora',
    'wikipedia:en': 'Aurora',
    'wikipedia:de': 'Rom#Museen',
  };
  expect(convertMuseum(tags).wikipediaTitles).toEqual(['en:Aurora', 'it:Villa Aurora']);
});

describe('texts', () => {
  test.each([
    [{ fee: 'no' }, 'Free'],
    [{ fee: 'yes', charge: '9.00 EUR' }, '€9'],
    [{ fee: '100 AED' }, '100 AED'],
    [{ fee: 'unknown' }, undefined],
  ])('the fee for %o is %s', (tags, expectedFee) => {
    expect(convertMuseum(tags).texts?.en?.feeText).toBe(expectedFee);
  });

  test('a bare fee=yes is an unpriced fee', () => {
    expect(convertMuseum({ fee: 'yes' })).toMatchObject({ hasUnpricedFee: true, texts: undefined });
  });

  test('a description in a third language is not shown as English', () => {
    expect(convertMuseum({ description: 'Il biglietto è nominativo.' }).texts).toBeUndefined();
  });

  test('only a long description is a story source', () => {
    const longText = 'Built by a cardinal as a hunting lodge. '.repeat(3).trim();
    expect(convertMuseum({ 'description:en': longText }).storySource).toEqual({ en: longText });
    expect(convertMuseum({ 'description:en': 'Small museum' }).storySource).toBeUndefined();
  });
});

test('prominence falls from a famous sight to a bare attraction and a chain café', () => {
  const documented = { wikidata: 'Q1', wikipedia: 'en:Aurora' };
  const translations = Object.fromEntries(
    ['de', 'en', 'es', 'fr', 'ja', 'ru'].map((code) => [`name:${code}`, code]),
  );
  const scores = [
    { historic: 'monument', ...documented, ...translations },
    { historic: 'monument', ...documented },
    { tourism: 'artwork', ...documented },
    { tourism: 'attraction', name: 'Home' },
    { amenity: 'cafe', brand: 'Aurora' },
  ].map((tags) => convertTags(tags).prominence ?? 0);
  expect(scores).toEqual([...new Set(scores)].sort((first, second) => second - first));
});

test('ranks a museum with a notable building above one with a few translated names', () => {
  const translatedNames = { 'name:fi': 'A', 'name:sv': 'B', 'name:en': 'C', 'name:de': 'D' };
  const tags = { name: 'Aurora', tourism: 'museum', wikidata: 'Q1', architect: 'Anonymous' };
  const building = { type: 'way', id: 1, tags, position: { lat: 1, lng: 2 } } as const;
  expect(convertElement(building, findPlaceKind(tags), () => []).prominence).toBeGreaterThan(
    convertMuseum({ wikidata: 'Q2', ...translatedNames }).prominence,
  );
});
