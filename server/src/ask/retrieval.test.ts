import { describe, expect, test } from 'vitest';

import { createAnswerInput } from './answerPrompt';
import { retrieveCandidates } from './retrieval';
import {
  AT_TREVI,
  insertSmallRome,
  insertTreviEvent,
} from '../../../dev/testing/server/askFixtures';
import { insertCity, insertPlace, ROME } from '../../../dev/testing/server/placeFixtures';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const WEDNESDAY_NOON = new Date('2027-01-13T12:00+01:00');
const IN_LONDON = { lat: 51.5, lng: -0.12 };

const { database } = await createTestDatabase();
await insertSmallRome(database);
for (const [id, startsAt] of [
  ['yesterday', '2027-01-12T19:00+01:00'],
  ['tonight', '2027-01-13T19:00+01:00'],
  ['saturday', '2027-01-16T19:00+01:00'],
]) {
  await insertTreviEvent(database, { id, title: id, startsAt: new Date(startsAt) });
}

async function getModelInput(text, overrides = {}) {
  const request = {
    city: ROME.id,
    text,
    lang: 'en',
    history: [],
    position: AT_TREVI,
    ...overrides,
  };
  const candidates = await retrieveCandidates(database, ROME, request, WEDNESDAY_NOON);
  return createAnswerInput(request, ROME, candidates, WEDNESDAY_NOON);
}

async function getPlaceIds(relation, text, overrides) {
  const { places } = await getModelInput(text, overrides);
  return places.filter((place) => place.relation === relation).map(({ id }) => id);
}

describe('kind of place', () => {
  test.each([
    ['coffee near me', 'trevi-cafe'],
    ['أين أشرب قهوة؟', 'trevi-cafe'],
    ['ما أقرب مقهًى مفتوح الآن؟', 'trevi-cafe'],
    ['Cafés near the Colosseum', 'namesake-cafe'],
    ['vegetarian lunch', 'vegan'],
    ['أريد مطعمًا نباتيًا', 'vegan'],
    ['Is there any halal food?', 'halal'],
    ['أين أجد أكلًا حلالًا؟', 'halal'],
    ['Any good Egyptian around?', 'halal'],
    ['Best Roman food', 'osteria'],
    ['Where can I try supplì?', 'osteria'],
    ['A cocktail nearby', 'bar'],
    ['best PIZZA in Rome', 'pizzeria'],
    ['أفضل مكان للبيتزا', 'pizzeria'],
    ['Where can we get ice cream?', 'gelateria'],
    ['أريد آيس كريم', 'gelateria'],
    ['Dinner after the Colosseum', 'trattoria'],
    ['مطعم بالقرب من الكولوسيوم', 'trattoria'],
    ['Which museums are worth it?', 'museum'],
    ['ما أفضل المتاحف؟', 'museum'],
    ['Where can I see Italian art?', 'museum'],
    ['nearest mosque', 'mosque'],
    ['أين أقرب مسجد؟', 'mosque'],
    ['Show me beautiful churches', 'church'],
    ['أجمل الكنائس', 'church'],
    ['A park for a picnic', 'park'],
    ['أين أشتري الهدايا؟', 'market'],
    ['Where can I park?', 'market'],
    ['I need a toilet', 'market'],
    ['أين أجد دورة مياه؟', 'market'],
    ['Sights for a wheelchair user', 'museum'],
    ['What should I see?', 'colosseum'],
    ['ماذا أزور في روما؟', 'colosseum'],
    ['What is around me?', 'trevi'],
    ['Where can I get a drink?', 'bar'],
    ['Where did the Vestal Virgins live?', 'forum'],
    ['أين عاشت الكاهنات؟', 'forum'],
    ['The park of the Vestals', 'forum'],
  ])('%s retrieves %s first', async (question, expectedId) => {
    expect((await getPlaceIds('match', question))[0]).toBe(expectedId);
  });

  test('retrieves nothing for a diet that no place has', async () => {
    expect(await getPlaceIds('match', 'kosher dinner')).toEqual([]);
  });
});

describe('named places', () => {
  test.each([
    ['is the Colosseum open?', ['colosseum']],
    ['هل الكولوسيوم مفتوح؟', ['colosseum']],
    ['كم سعر الدخول للكولوسيوم', ['colosseum']],
    ["What are the Colosseum's hours?", ['colosseum']],
    ['Is the coloseum open?', ['colosseum']],
    ['Who built the Trevi?', ['trevi']],
    ['Colosseo or Trevi?', ['colosseum', 'trevi']],
    ['When does the Egyptian Museum close?', ['museum']],
    ['Is Da Remo any good?', ['pizzeria']],
    ['Is the TV tower open?', ['tower']],
    ['Who was Zenobio?', []],
    ['Coffee in Rome', []],
    ['Best Roman food', []],
  ])('%s names %j', async (question, expectedIds) => {
    expect(await getPlaceIds('subject', question)).toEqual(expectedIds);
  });

  test('words of a name do not start a search', async () => {
    expect(await getPlaceIds('match', 'Is the Egyptian Museum open?')).toEqual([]);
  });

  test('gives the model the open state, fee and distance', async () => {
    expect((await getModelInput('is the Colosseum open?')).places[0]).toMatchObject({
      status: 'open',
      statusChangesAt: { day: 'today', time: '16:30' },
      hours: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat 08:30-16:30',
      fee: '€18',
      metersFromUser: 1400,
    });
  });
});

describe('time and position', () => {
  test("gives the model the city's local time", async () => {
    expect((await getModelInput('Hello')).localTime).toBe('Wednesday 2027-01-13 12:00');
  });

  test('leaves closed places out when asked what is open', async () => {
    expect(await getPlaceIds('match', 'coffee open now')).not.toContain('closed-cafe');
  });

  test('keeps a place that is closed now when asked about later', async () => {
    expect((await getPlaceIds('match', 'coffee open tonight'))[0]).toBe('closed-cafe');
  });

  test('leaves out a place that is closed on the day in question', async () => {
    const gallery = { id: 'gallery', place_type: 'gallery', opening_hours: 'Tu-Su 10:00-18:00' };
    await insertPlace(database, { ...gallery, prominence: 100 });
    expect(await getPlaceIds('match', 'Art on Monday')).not.toContain('gallery');
    expect(await getPlaceIds('match', 'Art on Tuesday')).toContain('gallery');
  });

  test('ranks by prominence for a user who is far from the city', async () => {
    const placeIds = await getPlaceIds('match', 'coffee', { position: IN_LONDON });
    expect(placeIds[0]).toBe('namesake-cafe');
  });

  test('crosses a city border for the nearest place', async () => {
    const position = { lat: 41.9027, lng: 12.4541 };
    const city = await insertCity(database, { id: '6691831', name: 'Vatican City', ...position });
    await insertPlace(database, { id: 'vatican-park', city_id: city.id, place_type: 'garden' });
    expect((await getPlaceIds('match', 'nearest garden', { position }))[0]).toBe('vatican-park');
  });
});

describe('conversation', () => {
  const history = [
    { role: 'user', text: 'Where can I eat near me?' },
    { role: 'assistant', text: 'Try these.', placeRefs: ['pizzeria', 'trattoria', 'deleted'] },
  ];

  test('a carried place is the subject', async () => {
    expect(await getPlaceIds('subject', 'Worth it?', { placeId: 'museum' })).toEqual(['museum']);
  });

  test('searches near a carried place', async () => {
    const placeIds = await getPlaceIds('match', 'Coffee?', { placeId: 'trattoria' });
    expect(placeIds[0]).toBe('namesake-cafe');
  });

  test.each(['Is it open?', 'هل هو مفتوح؟'])('%s points at the last answer', async (question) => {
    expect(await getPlaceIds('subject', question, { history })).toEqual(['pizzeria']);
  });

  test("keeps the last answer's other places as candidates", async () => {
    expect(await getPlaceIds('earlierAnswer', 'Is it open?', { history })).toEqual(['trattoria']);
  });

  test('a follow-up keeps the kind of place', async () => {
    const placeIds = await getPlaceIds('match', 'And near the Colosseum?', { history });
    expect(placeIds[0]).toBe('trattoria');
  });

  test('a new question drops the kind of place', async () => {
    expect((await getPlaceIds('match', 'What should I see?', { history }))[0]).toBe('colosseum');
  });
});

describe('walks, events and advice', () => {
  test.each(['Suggest a walk', 'اقترح جولة'])('%s retrieves walks', async (question) => {
    expect((await getModelInput(question)).walks).toMatchObject([{ title: 'Highlights' }]);
  });

  test.each([
    ['Any events?', ['tonight', 'saturday']],
    ["What's on this evening?", ['tonight']],
    ['Concerts this weekend', ['saturday']],
    ['ما الفعاليات يوم السبت؟', ['saturday']],
  ])('%s retrieves the events %j', async (question, expectedTitles) => {
    const { events } = await getModelInput(question);
    expect(events.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test.each([
    ['How do I get around?', 'The metro has two lines.'],
    ['Is the city safe?', 'Beware of pickpockets.'],
    ['هل المدينة آمنة؟', 'Beware of pickpockets.'],
    ['Who was Romulus?', 'Romulus founded the city.'],
  ])('%s retrieves its advice first', async (question, expectedParagraph) => {
    expect((await getModelInput(question)).advice[0]).toBe(expectedParagraph);
  });

  test("sends only the page's first paragraph when none is relevant", async () => {
    expect((await getModelInput('coffee near me')).advice).toEqual(['Romulus founded the city.']);
  });
});
