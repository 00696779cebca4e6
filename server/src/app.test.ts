import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import supertest from 'supertest';
import { beforeEach, describe, expect, test } from 'vitest';

import { ENDPOINTS } from '@contract/endpoints';

import { createTestApp } from '../../dev/testing/server/testApp';
import { createTestDatabase } from '../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();

beforeEach(() => sql`truncate rate_limits`.execute(database));

function createClient(app, installId = randomUUID()) {
  return supertest.agent(app).set('X-Install-Id', installId);
}

function createFailingDatabase(error) {
  return database.withPlugin({
    transformQuery() {
      throw error;
    },
  });
}

describe('requests', () => {
  const { app } = createTestApp(database);

  test('/health needs no install ID', async () => {
    await supertest(app).get('/health').expect(200, { status: 'ok' });
  });

  test('/openapi.json describes every endpoint', async () => {
    const { body } = await supertest(app).get('/openapi.json').expect(200);
    expect(Object.keys(body.paths)).toEqual([...ENDPOINTS.map(({ path }) => path), '/health']);
  });

  test.each(ENDPOINTS)('$path requires an install ID', async ({ method, path }) => {
    const { body } = await supertest(app)[method](path.replace('{id}', '1')).expect(400);
    expect(body.error.message).toMatch(/^X-Install-Id:/);
  });

  test('an unknown path is a JSON 404', async () => {
    const { body } = await createClient(app).get('/unknown').expect(404);
    expect(body.error.code).toBe('not_found');
  });

  test('an unavailable database is a 503', async () => {
    const error = Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });
    await supertest(createTestApp(createFailingDatabase(error)).app)
      .get('/health')
      .expect(503);
  });
});

describe('rate limits', () => {
  const SUGGEST_URL = '/places/suggest?q=rome';

  test('an install past its limit gets a 429 with Retry-After', async () => {
    const client = createClient(createTestApp(database, { INSTALL_REQUESTS_PER_MINUTE: '1' }).app);
    await client.get(SUGGEST_URL).expect(200);
    await client.get(SUGGEST_URL).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('a new install ID does not escape the limit of its address', async () => {
    const { app } = createTestApp(database, { ADDRESS_REQUESTS_PER_MINUTE: '1' });
    await createClient(app).get(SUGGEST_URL).expect(200);
    await createClient(app).get(SUGGEST_URL).expect(429);
  });

  test.each([
    ['ignored without a trusted proxy', '0', '192.0.2.1', '192.0.2.2', 429],
    ['used behind a trusted proxy', '1', '192.0.2.1', '192.0.2.2', 200],
    ['grouped by IPv6 prefix', '1', '2001:db8::1', '2001:db8::2', 429],
  ])(
    'X-Forwarded-For is %s',
    async (_label, proxyCount, firstAddress, secondAddress, expectedStatus) => {
      const { app } = createTestApp(database, {
        ADDRESS_REQUESTS_PER_MINUTE: '1',
        TRUSTED_PROXY_COUNT: proxyCount,
      });
      await createClient(app).get(SUGGEST_URL).set('X-Forwarded-For', firstAddress).expect(200);
      await createClient(app)
        .get(SUGGEST_URL)
        .set('X-Forwarded-For', secondAddress)
        .expect(expectedStatus);
    },
  );

  test('the endpoints that call the model share a lower limit', async () => {
    const client = createClient(
      createTestApp(database, { INSTALL_MODEL_REQUESTS_PER_HOUR: '1' }).app,
    );
    await client.post('/story').send({ placeId: 'osm-n1' }).expect(404);
    await client.post('/ask').send({ city: '1', text: 'Coffee?' }).expect(429);
  });
});

describe('logs', () => {
  const SEARCH_URL = '/places/search?q=privatetext&lat=41.8765&lng=12.4321';

  test('a request is logged by its route, without query or install ID', async () => {
    const { app, logLines } = createTestApp(database);
    const installId = randomUUID();
    await createClient(app, installId).get(SEARCH_URL).expect(200);
    expect(logLines.join()).toContain('"route":"/places/search"');
    expect(logLines.join()).not.toMatch(new RegExp(`privatetext|41\\.8765|${installId}`));
  });

  test('an error that quotes the input reaches neither the log nor the client', async () => {
    const { app, logLines } = createTestApp(
      createFailingDatabase(new Error('bad value privatetext')),
    );
    const { text } = await createClient(app).get(SEARCH_URL).expect(500);
    expect(text + logLines.join()).not.toContain('privatetext');
  });
});
