import { subDays } from 'date-fns/subDays';
import pino from 'pino';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createStoryJob, getJobId } from './storyGeneration';
import { createStoryRouter } from './storyRouter';
import { createStoryService } from './storyService';
import { createCompletionHandler, startModelServer } from '../../../dev/testing/server/modelServer';
import { insertCity, insertPlace } from '../../../dev/testing/server/placeFixtures';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { createDatabase } from '../database/database';
import { createChatCompletionsModel } from '../language-model/chatCompletionsModel';

const PARAGRAPHS = ['A lake once lay here.', 'Then came the arena.'];
const SOURCES = [{ name: 'Guide', url: null, licence: null, isModelWritten: false }];

const { database, databaseUrl } = await createTestDatabase();
const modelServer = await startModelServer();
const sendStory = createCompletionHandler({ paragraphs: PARAGRAPHS });
let place;

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database);
  place = await insertPlace(database, {
    id: 'arena',
    story_source: { en: 'The arena was built on a drained lake.' },
    sources: SOURCES,
  });
  modelServer.setHandler(sendStory);
});
afterAll(() => modelServer.stop());

/** Each call stands for one server process. */
function createServer({ modelName = 'first-model', timeoutMs, pool = database } = {}) {
  const languageModel = createChatCompletionsModel({ ...modelServer.config, LLM_MODEL: modelName });
  const logger = pino({ level: 'silent' });
  const storyService = createStoryService({ database: pool, languageModel, logger }, timeoutMs);
  async function requestStory(body = {}) {
    return createTestClient(createStoryRouter({ storyService }))
      .post('/story')
      .send({ placeId: 'arena', ...body });
  }
  return { storyService, requestStory };
}

/** Delays the model's responses until the returned function is called. */
function pauseModel() {
  let resumeModel;
  const resumption = new Promise((resolve) => (resumeModel = resolve));
  modelServer.setHandler((response) => resumption.then(() => sendStory(response)));
  return resumeModel;
}

function waitForModelRequest() {
  return vi.waitUntil(() => modelServer.requests.length > 0, { timeout: 10_000 });
}

async function storeOldStory(ageDays) {
  await createServer().requestStory();
  await database
    .updateTable('stories')
    .set({ paragraphs: ['Old.'], generated_at: subDays(new Date(), ageDays) })
    .execute();
}

function setSourceText(text) {
  return database
    .updateTable('places')
    .set({ story_source: JSON.stringify({ en: text }) })
    .execute();
}

describe('lookup', () => {
  test("returns the story with the place's sources", async () => {
    const { body } = await createServer().requestStory();
    expect(body).toEqual({
      id: 'arena-en',
      placeId: 'arena',
      lang: 'en',
      paragraphs: PARAGRAPHS,
      generatedAt: expect.any(String),
      sources: SOURCES,
    });
  });

  test('resolves the ID of a merged place', async () => {
    const alias = { alias_id: 'old-arena', place_id: 'arena' };
    await database.insertInto('place_aliases').values(alias).execute();
    const { body } = await createServer().requestStory({ placeId: 'old-arena' });
    expect(body.placeId).toBe('arena');
  });

  test('answers 404 for an unknown place', async () => {
    expect((await createServer().requestStory({ placeId: 'unknown' })).status).toBe(404);
  });

  test('answers 404 for a place with no source text', async () => {
    await insertPlace(database, { id: 'cafe', story_source: null });
    expect((await createServer().requestStory({ placeId: 'cafe' })).status).toBe(404);
  });
});

describe('storage', () => {
  test('serves a story for 30 days', async () => {
    await storeOldStory(29);
    expect((await createServer().requestStory()).body.paragraphs).toEqual(['Old.']);
  });

  test('regenerates an expired story', async () => {
    await storeOldStory(31);
    expect((await createServer().requestStory()).body.paragraphs).toEqual(PARAGRAPHS);
  });

  test('serves an expired story when the model fails', async () => {
    await storeOldStory(31);
    modelServer.setHandler((response) => response.sendStatus(500));
    expect((await createServer().requestStory()).body.paragraphs).toEqual(['Old.']);
  });

  test('regenerates a story whose source text changed', async () => {
    await storeOldStory(1);
    await setSourceText('The arena replaced a lake.');
    expect((await createServer().requestStory()).body.paragraphs).toEqual(PARAGRAPHS);
  });

  test('serves the earlier story when its source text has grown and the model fails', async () => {
    await storeOldStory(1);
    await setSourceText(`It had eighty gates.\n\n${place.story_source.en}`);
    modelServer.setHandler((response) => response.sendStatus(500));
    expect((await createServer().requestStory()).body.paragraphs).toEqual(['Old.']);
  });

  test('never serves a story whose source text was corrected', async () => {
    await storeOldStory(1);
    await setSourceText('The arena was built on a hill.');
    modelServer.setHandler((response) => response.sendStatus(500));
    expect((await createServer().requestStory()).status).toBe(502);
  });

  test("does not serve another model's story", async () => {
    await storeOldStory(1);
    const { body } = await createServer({ modelName: 'second-model' }).requestStory();
    expect(body.paragraphs).toEqual(PARAGRAPHS);
  });

  test('keeps a story for each language', async () => {
    await storeOldStory(1);
    modelServer.setHandler(createCompletionHandler({ paragraphs: ['كانت هنا بحيرة.'] }));
    const { requestStory } = createServer();
    expect((await requestStory({ lang: 'ar' })).body.paragraphs).toEqual(['كانت هنا بحيرة.']);
    expect((await requestStory()).body.paragraphs).toEqual(['Old.']);
  });

  test.each([
    ['prose', createCompletionHandler('I cannot write that story.')],
    ['truncated JSON', createCompletionHandler('{"paragraphs": ["A', { finishReason: 'length' })],
    ['the wrong language', createCompletionHandler({ paragraphs: ['كانت هنا بحيرة.'] })],
  ])('does not store %s, so that a retry succeeds', async (_name, handler) => {
    const { requestStory } = createServer();
    modelServer.setHandler(handler);
    expect((await requestStory()).body.error.code).toBe('model_output_invalid');
    modelServer.setHandler(sendStory);
    expect((await requestStory()).body.paragraphs).toEqual(PARAGRAPHS);
  });
});

describe('concurrency', () => {
  test('concurrent requests to two processes make one model call', async () => {
    const resumeModel = pauseModel();
    const responses = [createServer(), createServer()].flatMap(({ requestStory }) =>
      Array.from({ length: 5 }, () => requestStory()),
    );
    await waitForModelRequest();
    resumeModel();
    for (const { body } of await Promise.all(responses)) {
      expect(body.paragraphs).toEqual(PARAGRAPHS);
    }
    expect(modelServer.requests).toHaveLength(1);
  });

  test('a generation holds no database connection', async () => {
    const pool = createDatabase(databaseUrl, { max: 1 });
    onTestFinished(() => pool.destroy());
    const resumeModel = pauseModel();
    const response = createServer({ pool }).requestStory();
    await waitForModelRequest();
    expect(await pool.selectFrom('places').select('id').execute()).toEqual([{ id: 'arena' }]);
    resumeModel();
    await response;
  });

  test('a long generation renews its lease', async () => {
    const resumeModel = pauseModel();
    const response = createServer().requestStory();
    await waitForModelRequest();
    const leaseQuery = database.selectFrom('story_leases').select('expires_at');
    const [firstLease] = await leaseQuery.execute();
    const renewedLeaseQuery = leaseQuery.where(
      'expires_at',
      '>',
      new Date(firstLease.expires_at.getTime() + 1000),
    );
    await expect.poll(() => renewedLeaseQuery.execute(), { timeout: 10_000 }).toHaveLength(1);
    resumeModel();
    await response;
  });

  test('takes over the lease of a killed process once it expires', async () => {
    const lease = {
      story_key: getJobId(createStoryJob(place, 'en', 'first-model')),
      owner_id: crypto.randomUUID(),
      expires_at: new Date(Date.now() + 500),
    };
    await database.insertInto('story_leases').values(lease).execute();
    const { body } = await createServer().requestStory();
    expect(Date.parse(body.generatedAt)).toBeGreaterThan(lease.expires_at.getTime());
  });

  test('stores a generation that outlasts its request', async () => {
    const { requestStory, storyService } = createServer({ timeoutMs: 20 });
    const resumeModel = pauseModel();
    expect((await requestStory()).body.error.code).toBe('story_pending');
    resumeModel();
    await storyService.waitForGenerations();
    expect((await requestStory()).body.paragraphs).toEqual(PARAGRAPHS);
    expect(modelServer.requests).toHaveLength(1);
  });
});
