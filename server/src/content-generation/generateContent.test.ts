import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { generateContent } from './generateContent';
import { createCompletionHandler, startModelServer } from '../../../dev/testing/server/modelServer';
import { insertCity, ROME } from '../../../dev/testing/server/placeFixtures';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { findCityPage, findCityRow } from '../cities/cityRepository';
import { createImportSummary } from '../importers/importSummary';
import { runImport } from '../importers/place-records/runImport';
import { savePlaceRecords } from '../importers/place-records/savePlaceRecords';
import { createChatCompletionsModel } from '../language-model/chatCompletionsModel';
import { findPlaceRow } from '../places/placeRepository';

const SOURCE = { name: 'Wikivoyage', url: null, licence: 'CC BY-SA 4.0', isModelWritten: false };
const SOURCE_TEXT =
  'The arena was built on a drained lake and held many thousands of people. It is quiet early in the day. Queues are long without a booking.';

const MODEL_OUTPUTS = {
  story: ({ language }) => ({ paragraphs: [language === 'Arabic' ? 'هنا بحيرة.' : 'A lake.'] }),
  visitAdvice: () => ({
    bestTime: { quote: 'It is quiet early in the day', text: 'Early morning' },
    tips: [
      { quote: 'Queues are long without a booking.', text: 'Book ahead.' },
      { quote: 'Entry is free on Sundays.', text: 'Come on Sunday.' },
    ],
  }),
  // The "translation" of a text is the Arabic word for "text" and the length of the original.
  translation: ({ texts }) =>
    Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, translateText(text)])),
};

const { database } = await createTestDatabase();
const modelServer = await startModelServer();
const languageModel = createChatCompletionsModel(modelServer.config);

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database);
  await importPlace();
  setModelOutputs();
});
afterAll(() => modelServer.stop());

function translateText(text) {
  return `نص ${text.length}`;
}

function setModelOutputs(overrides = {}) {
  modelServer.setHandler((response, { body }) => {
    const createOutput = { ...MODEL_OUTPUTS, ...overrides }[body.response_format.json_schema.name];
    createCompletionHandler(createOutput(JSON.parse(body.messages[1].content)))(response);
  });
}

function importPlace(overrides = {}) {
  const record = {
    sourceKind: 'wikivoyage',
    id: 'arena',
    source: SOURCE,
    position: { lat: ROME.lat, lng: ROME.lng },
    cityId: ROME.id,
    category: 'landmark',
    localName: 'Arena',
    texts: { en: { description: 'An old arena.' } },
    storySource: { en: SOURCE_TEXT },
    ...overrides,
  };
  return runImport(database, (transaction) =>
    savePlaceRecords(transaction, [record], createImportSummary()),
  );
}

function insertCityPage(lang, paragraph) {
  const sections = JSON.stringify([{ kind: 'history', title: 'History', paragraphs: [paragraph] }]);
  const sources = JSON.stringify([SOURCE]);
  return database
    .insertInto('city_pages')
    .values({ city_id: ROME.id, lang, source_kind: 'wikivoyage', sections, sources })
    .execute();
}

function runGeneration(options = {}) {
  return generateContent(
    { database, languageModel },
    { placesPerCity: 10, maxCallCount: 100, ...options },
  );
}

function findArena() {
  return findPlaceRow(database, 'arena');
}

describe('places', () => {
  test('keeps the tips of a reply that omits bestTime', async () => {
    setModelOutputs({ visitAdvice: () => ({ tips: MODEL_OUTPUTS.visitAdvice().tips }) });
    await runGeneration();
    expect((await findArena()).texts.en.tips).toEqual(['Book ahead.']);
  });

  test('reads translations that are wrapped like the input', async () => {
    setModelOutputs({ translation: (input) => ({ texts: MODEL_OUTPUTS.translation(input) }) });
    await runGeneration();
    expect((await findArena()).name_ar).toBe(translateText('Arena'));
  });

  test('stores a story in both languages', async () => {
    await runGeneration();
    const stories = await database.selectFrom('stories').select('lang').orderBy('lang').execute();
    expect(stories).toEqual([{ lang: 'ar' }, { lang: 'en' }]);
  });

  test('adds only the advice that quotes the source text', async () => {
    await runGeneration();
    expect((await findArena()).texts.en).toMatchObject({
      bestTime: 'Early morning',
      tips: ['Book ahead.'],
    });
  });

  test('translates the name, description and advice', async () => {
    await runGeneration();
    expect(await findArena()).toMatchObject({
      name_ar: translateText('Arena'),
      texts: {
        ar: {
          description: translateText('An old arena.'),
          bestTime: translateText('Early morning'),
          tips: [translateText('Book ahead.')],
        },
      },
    });
  });

  test('credits generated text as model-written', async () => {
    await runGeneration();
    expect((await findArena()).sources).toMatchObject([SOURCE, { isModelWritten: true }]);
  });

  test('keeps imported facts', async () => {
    const texts = { en: { description: 'Old.', tips: ['Look up.'] }, ar: { description: 'قديم.' } };
    await importPlace({ names: { ar: 'الحلبة' }, texts });
    await runGeneration();
    expect(await findArena()).toMatchObject({ name_ar: 'الحلبة', texts });
  });

  test('translates a description again after an import changed it', async () => {
    await runGeneration();
    await importPlace({ texts: { en: { description: 'A ruin.' } } });
    await runGeneration();
    expect((await findArena()).texts.ar.description).toBe(translateText('A ruin.'));
  });

  test('replaces text that was generated before the place got another ID', async () => {
    await runGeneration();
    await importPlace({ sourceKind: 'osm', id: 'osm-n1', texts: { en: { description: 'Ruin.' } } });
    await runGeneration();
    expect((await findArena()).texts.ar.description).toBe(translateText('Ruin.'));
  });

  test('takes the most prominent places', async () => {
    await importPlace({ id: 'tower', localName: 'Tower', prominence: 900 });
    await runGeneration({ placesPerCity: 1 });
    const places = await database.selectFrom('stories').select('place_id').distinct().execute();
    expect(places).toEqual([{ place_id: 'tower' }]);
  });

  test('skips a translation that is not Arabic, and continues', async () => {
    setModelOutputs({ translation: ({ texts }) => texts });
    const { places, stories } = await runGeneration();
    expect([...places.skippedCountByReason]).toEqual([[expect.stringContaining('Arabic'), 1]]);
    expect(stories.addedCount).toBe(2);
  });
});

describe('cities', () => {
  test('adds a missing Arabic name', async () => {
    await insertCity(database, { name_ar: null });
    await runGeneration({ cityId: ROME.id });
    expect((await findCityRow(database, ROME.id)).name_ar).toBe(translateText('Rome'));
  });

  test("translates the page and keeps its source's credit", async () => {
    await insertCityPage('en', 'Founded long ago.');
    await runGeneration();
    expect(await findCityPage(database, ROME.id, 'ar')).toMatchObject({
      sections: [{ kind: 'history', paragraphs: [translateText('Founded long ago.')] }],
      sources: [SOURCE, { isModelWritten: true }],
    });
  });

  test('does not translate a page that was imported in Arabic', async () => {
    await insertCityPage('en', 'Founded long ago.');
    await insertCityPage('ar', 'تأسست قديمًا.');
    expect((await runGeneration()).cities.addedCount).toBe(0);
  });

  test('rejects an unknown city', async () => {
    await expect(runGeneration({ cityId: '1' })).rejects.toThrow('--city: no city has the ID 1');
  });
});

describe('calls', () => {
  test('stops at its call limit', async () => {
    expect((await runGeneration({ maxCallCount: 3 })).isStoppedAtLimit).toBe(true);
    expect(modelServer.requests).toHaveLength(3);
  });

  test('resumes without repeating a call', async () => {
    for (const maxCallCount of [1, 2, 100, 100]) await runGeneration({ maxCallCount });
    const tasks = modelServer.requests.map(({ body }) => body.response_format.json_schema.name);
    expect(tasks).toEqual(['visitAdvice', 'translation', 'story', 'story']);
  });

  test('ends at the first failure of the model server', async () => {
    modelServer.setHandler((response) => response.sendStatus(401));
    await expect(runGeneration()).rejects.toThrow('LLM_BASE_URL responded with status 401');
    expect(modelServer.requests).toHaveLength(1);
  });
});
