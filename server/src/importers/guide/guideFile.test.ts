import { assert, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { stringify } from 'yaml';

import { parseGuideFile } from './guideFile';

function parsePlace(fieldLine: string) {
  return parseGuideFile('rome.yaml', `city: 3169070\nplaces:\n  - id: osm-n1\n    ${fieldLine}\n`)
    .places[0];
}

test('reads a plain string as English', () => {
  expect(parsePlace('fee: Free').fee).toEqual({ en: 'Free' });
});

test('keeps unquoted digits as typed', () => {
  expect(parsePlace('phone: +0039061234').phone).toBe('+0039061234');
});

test('reads a key with no items as an empty list', () => {
  expect(parseGuideFile('rome.yaml', 'city: 1\nwalks:\n').walks).toEqual([]);
});

test.each([
  ['adress: Via Lata', 'places[0].adress: unknown key'],
  ['name: { fr: Tour }', 'places[0].name.fr: unknown key'],
  ['category: hotel', 'places[0].category: Invalid option'],
  ['lat: 41,89', 'places[0].lat: must be a number'],
  ['lat: 91', 'places[0].lat: Too big'],
  ['website: javascript:alert(1)', 'places[0].website: must be an http or https URL'],
  ['hours: whenever we like', 'places[0].hours: must use the opening_hours syntax'],
  ['address: "a\\0b"', 'places[0].address: must not contain NUL'],
  ['address:', 'places[0].address: must not be empty'],
  ['address: null', 'places[0].address: must not be empty'],
  ['id: osm-n2', 'Map keys must be unique'],
])('rejects `%s` with the file, line and field', (fieldLine, expectedMessage) => {
  expect(() => parsePlace(fieldLine)).toThrow(`rome.yaml:4: ${expectedMessage}`);
});

test('rejects a latitude without a longitude', () => {
  expect(() => parsePlace('lat: 41.9')).toThrow(
    'rome.yaml:3: places[0]: must have both lat and lng',
  );
});

test('rejects an empty file', () => {
  expect(() => parseGuideFile('rome.yaml', '')).toThrow('rome.yaml:1: city: is required');
});

test('rejects a repeated place ID', () => {
  expect(() => parseGuideFile('rome.yaml', 'city: 1\nplaces:\n- id: a\n- id: a\n')).toThrow(
    'rome.yaml:4: places[1]: repeats the ID a',
  );
});

test('reads back any address that a YAML library writes', () => {
  const addressArbitrary = string({ unit: 'grapheme-composite' })
    .map((text) => text.normalize().trim())
    .filter(Boolean);
  assert(
    property(addressArbitrary, (address) => {
      const text = stringify({ city: 1, places: [{ id: 'a', address }] });
      expect(parseGuideFile('rome.yaml', text).places[0].address).toBe(address);
    }),
    { seed: 20270108 },
  );
});
