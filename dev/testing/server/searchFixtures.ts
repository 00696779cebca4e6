import { randomUUID } from 'node:crypto';

import { addDays, addHours } from 'date-fns';
import type supertest from 'supertest';
import { beforeEach } from 'vitest';

import {
  type SearchResponse,
  searchResponseSchema,
  type SuggestResponse,
  suggestResponseSchema,
} from '@contract/search';

import { CAIRO, insertCity, insertPlace, ROME } from './placeFixtures';
import { createTestClient } from './testClient';
import { clearTables, createTestDatabase } from './testDatabase';
import { createCityRouter } from '../../../server/src/cities/cityRouter';
import type { Database } from '../../../server/src/database/database';
import type { EventRow } from '../../../server/src/events/eventTables';
import { createPlaceRouter } from '../../../server/src/places/placeRouter';
import type { PlaceRow } from '../../../server/src/places/placeTables';
import { formatTitleTerms } from '../../../server/src/search/titleTerms';
import type { WalkRow } from '../../../server/src/walks/walkTables';

type SearchTestContext = {
  database: Database;
  client: supertest.Agent;
  insertCafe: (id: string, name: string, overrides?: Partial<PlaceRow>) => Promise<void>;
  getSearchPage: (query: object) => Promise<SearchResponse>;
  searchIds: (query: object) => Promise<string[]>;
  getSuggestions: (query: object) => Promise<SuggestResponse>;
};

/** Serves the place and city routers from a database that holds Rome and Cairo before each test. */
export async function setUpSearchTests(): Promise<SearchTestContext> {
  const { database } = await createTestDatabase();
  const client = createTestClient(createPlaceRouter({ database }), createCityRouter({ database }));

  beforeEach(async () => {
    await clearTables(database);
    await insertCity(database, ROME);
    await insertCity(database, CAIRO);
  });

  async function insertCafe(
    id: string,
    name: string,
    overrides?: Partial<PlaceRow>,
  ): Promise<void> {
    await insertPlace(database, {
      id,
      local_name: name,
      category: 'cafe',
      place_type: 'cafe',
      prominence: 150,
      ...overrides,
    });
  }

  async function getSearchPage(query: object): Promise<SearchResponse> {
    const { body } = await client.get('/places/search').query(query).expect(200);
    return searchResponseSchema.parse(body);
  }

  async function getSuggestions(query: object): Promise<SuggestResponse> {
    const { body } = await client.get('/places/suggest').query(query).expect(200);
    return suggestResponseSchema.parse(body);
  }

  async function searchIds(query: object): Promise<string[]> {
    return (await getSearchPage(query)).items.map(({ id }) => id);
  }

  return { database, client, insertCafe, getSearchPage, searchIds, getSuggestions };
}

/** Inserts a walk, by default in the center of Rome. */
export async function insertWalk(
  database: Database,
  { title = { en: 'Test walk' }, description = {}, ...overrides }: Partial<WalkRow> = {},
): Promise<void> {
  await database
    .insertInto('walks')
    .values({
      id: `walk-${randomUUID()}`,
      city_id: ROME.id,
      origin: 'guide',
      title: JSON.stringify(title),
      description: JSON.stringify(description),
      title_terms: formatTitleTerms(title, 'walk'),
      stop_place_ids: [],
      lat: ROME.lat,
      lng: ROME.lng,
      total_meters: 2000,
      total_minutes: 90,
      has_step_free_legs: true,
      prominence: 800,
      ...overrides,
    })
    .execute();
}

/** Inserts one occurrence of an event, by default two hours tomorrow in the center of Rome. */
export async function insertEvent(
  database: Database,
  {
    title = { en: 'Test event' },
    description = {},
    starts_at = addDays(new Date(), 1),
    ...overrides
  }: Partial<EventRow> = {},
): Promise<void> {
  await database
    .insertInto('events')
    .values({
      id: `event-${randomUUID()}`,
      series_id: randomUUID(),
      city_id: ROME.id,
      title: JSON.stringify(title),
      description: JSON.stringify(description),
      title_terms: formatTitleTerms(title, 'event'),
      starts_at,
      listed_until: addHours(starts_at, 2),
      is_all_day: false,
      time_zone: ROME.time_zone,
      lat: ROME.lat,
      lng: ROME.lng,
      ...overrides,
    })
    .execute();
}
