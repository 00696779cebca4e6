import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';

import { ENDPOINTS } from '@contract/endpoints';

import { insertCity, insertPlace } from '../../dev/testing/server/placeFixtures';
import { createTestApp } from '../../dev/testing/server/testApp';
import { createTestDatabase } from '../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();
const { id: cityId, lat, lng } = await insertCity(database);
const placeIds = [
  (await insertPlace(database, { id: 'osm-n1' })).id,
  (await insertPlace(database, { id: 'osm-n2' })).id,
];
const [placeId] = placeIds;
const position = { lat, lng };

const { app } = createTestApp(database, {
  INSTALL_REQUESTS_PER_MINUTE: '100000',
  INSTALL_MODEL_REQUESTS_PER_HOUR: '100000',
  ADDRESS_MODEL_REQUESTS_PER_HOUR: '100000',
});
const client = supertest.agent(app).set('X-Install-Id', randomUUID());

/** Each run corrupts one field of these, so that the others do not hide it. */
const VALID_INPUTS = {
  '/places/search': { q: 'museum', ...position },
  '/places/suggest': { q: 'mus', ...position },
  '/story': { placeId },
  '/ask': { city: cityId, text: 'Where is coffee?' },
  '/scan': { imageBase64: 'AAAA' },
  '/route': { from: position, to: position },
  '/walks/plan': { placeIds, startsAt: '2027-01-13T09:00:00Z' },
  '/reports': { kind: 'story', reason: 'other', text: 'A story.' },
  '/telemetry': { platform: 'ios', appVersion: '1.0.0', counts: [{ name: 'appOpened', count: 1 }] },
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.constantFrom(
    '',
    '%',
    '_',
    "'",
    '\\',
    '\0',
    '😀',
    'NaN',
    '1e999',
    '-1',
    '1,2,3',
    '__proto__',
    'constructor',
    'x'.repeat(5000),
  ),
);

const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 3 }),
  fc.record({ lat: fc.double(), lng: fc.double() }),
  fc.constantFrom(
    '\ud800',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    Array(1000).fill(placeId),
  ),
);

function sendInput({ method, path }, { id = placeId, ...input }) {
  if (method === 'post') return client.post(path).send(input);
  return client.get(path.replace('{id}', `x${encodeURIComponent(id)}`)).query(input);
}

test.each(ENDPOINTS)(
  '$path serves a corrupted field or names a parameter in a 4xx',
  async (endpoint) => {
    const { pathParameters, query, body } = endpoint;
    const fieldNames = Object.keys({ ...pathParameters?.shape, ...query?.shape, ...body?.shape });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldNames),
        body ? valueArbitrary : textArbitrary,
        async (fieldName, value) => {
          const response = await sendInput(endpoint, {
            ...VALID_INPUTS[endpoint.path],
            [fieldName]: value,
          });
          expect(response.status).toBeLessThan(500);
          if (!response.ok)
            expect(fieldNames).toContain(/^\w+/.exec(response.body.error.message)[0]);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  },
);

test('a path with broken percent-encoding is a 400', async () => {
  const { body } = await client.get('/places/%E0%A4%A').expect(400);
  expect(body.error.message).toMatch(/^id:/);
});

describe.each(ENDPOINTS.filter(({ body }) => body))('$path', ({ path }) => {
  test.each([
    ['no body', '', 400],
    ['truncated JSON', '{"text": "a', 400],
    ['deep nesting', '['.repeat(40_000) + ']'.repeat(40_000), 400],
    ['an oversized body', JSON.stringify({ text: 'x'.repeat(7_000_000) }), 413],
  ])('refuses %s', async (_label, text, expectedStatus) => {
    const response = await client.post(path).type('json').send(text);
    expect(response.status).toBe(expectedStatus);
  });
});
