import type { Position } from '@contract/common';
import type { BoundingBox, SearchQuery, SearchResponse } from '@contract/search';

import { estimatePlaceCount, findCityAt } from './cityLookup';
import { interpretText } from './matching/textInterpretation';
import { findEventResults } from './results/eventResults';
import { countOtherKindSlots, interleaveKinds, mergeByScore } from './results/mergeResults';
import { findPlaceResults } from './results/placeResults';
import { encodeCursor, readCursor, type SearchCursor } from './results/searchCursor';
import { attachPhotos, type ItemKind, type SearchResult } from './results/searchResults';
import { findWalkResults } from './results/walkResults';
import type { SearchArea, SearchPlan } from './searchPlan';
import { createCitySummary } from '../cities/cityPresenter';
import { type CitySummaryRow, findCitySummaryRows } from '../cities/cityRepository';
import type { Database } from '../database/database';
import { createInvalidInputError, createNotFoundError } from '../http/httpError';
import { splitSearchWords } from '../text/foldText';

const MIN_DENSE_VIEWPORT_DEGREES = 1;
const MIN_DENSE_VIEWPORT_PLACE_COUNT = 20_000;

const FIND_RESULTS = { place: findPlaceResults, walk: findWalkResults, event: findEventResults };

async function findRequestCity(
  database: Database,
  cityId?: string,
  position?: Position,
): Promise<CitySummaryRow | undefined> {
  if (!cityId) return position && findCityAt(database, position);
  const [city] = await findCitySummaryRows(database, [cityId]);
  if (!city) throw createNotFoundError('cityId', cityId, 'city');
  return city;
}

async function createViewportArea(
  database: Database,
  box: BoundingBox,
  sort: SearchQuery['sort'],
): Promise<SearchArea> {
  const [, south, , north] = box;
  const isDense =
    north - south >= MIN_DENSE_VIEWPORT_DEGREES &&
    (await estimatePlaceCount(database, box)) >= MIN_DENSE_VIEWPORT_PLACE_COUNT;
  if (isDense && sort === 'distance') {
    throw createInvalidInputError(
      `sort: distance requires a bbox of fewer than ${MIN_DENSE_VIEWPORT_PLACE_COUNT} places`,
    );
  }
  return { kind: 'viewport', box, isDense };
}

/** `bbox` takes precedence over `cityId`, and `cityId` over `position`. */
async function resolveArea(
  database: Database,
  { bbox, cityId, sort }: SearchQuery,
  position?: Position,
): Promise<{ area: SearchArea; city?: CitySummaryRow }> {
  const city = await findRequestCity(database, cityId, position);
  if (bbox) return { city, area: await createViewportArea(database, bbox, sort) };
  if (cityId) return { city, area: { kind: 'city', cityId } };
  if (position) return { city, area: { kind: 'nearby', position, cityId: city?.id } };
  return { area: { kind: 'world' } };
}

function listKinds({ area, category, textSearch }: SearchPlan): ItemKind[] {
  if (category === 'walk' || category === 'event') return [category];
  const isDense = area.kind === 'world' || (area.kind === 'viewport' && area.isDense);
  return category || (isDense && !textSearch) ? ['place'] : ['place', 'walk', 'event'];
}

/** Each kind is paged by its own key, and the cursor holds all three. */
async function findPage(
  database: Database,
  plan: SearchPlan,
  cursor: SearchCursor,
  limit: number,
): Promise<Omit<SearchResponse, 'city'>> {
  async function findResults(kind: ItemKind, count: number): Promise<SearchResult[]> {
    if (!listKinds(plan).includes(kind)) return [];
    return FIND_RESULTS[kind](database, plan, { after: cursor.lastKeys[kind], limit: count });
  }

  // One result beyond the page shows whether another page follows.
  const resultCount = limit + 1;
  const place = await findResults('place', resultCount);
  const otherCount = plan.distanceOrigin
    ? resultCount
    : countOtherKindSlots(resultCount, place.length);
  const [walk, event] = await Promise.all([
    findResults('walk', otherCount),
    findResults('event', otherCount),
  ]);
  const results = plan.distanceOrigin
    ? mergeByScore({ place, walk, event })
    : interleaveKinds({ place, walk, event }, cursor.offset);
  const pageResults = results.slice(0, limit);
  const lastKeys = { ...cursor.lastKeys };
  for (const { item, score } of pageResults) lastKeys[item.kind] = [score, item.id];
  const nextCursor = { ...cursor, offset: cursor.offset + limit, lastKeys };
  return {
    items: await attachPhotos(database, pageResults),
    nextCursor: results.length > limit ? encodeCursor(nextCursor) : null,
  };
}

export async function searchItems(database: Database, query: SearchQuery): Promise<SearchResponse> {
  const cursor = readCursor(query);
  if (query.sort === 'distance' && !cursor.position) {
    throw createInvalidInputError('sort: distance requires lat and lng');
  }
  const { area, city } = await resolveArea(database, query, cursor.position);
  const words = splitSearchWords(query.q ?? '');
  const interpretation = words.length > 0 ? await interpretText(database, words, area) : undefined;
  const plan: SearchPlan = {
    area: interpretation?.area ?? area,
    textSearch: interpretation?.textSearch,
    category: query.category,
    amenities: query.amenities ?? [],
    distanceOrigin: query.sort === 'distance' ? cursor.position : undefined,
    language: query.lang,
    startedAt: new Date(cursor.startedAt),
  };
  const hasOnlySymbols = Boolean(query.q) && words.length === 0;
  const page = hasOnlySymbols
    ? { items: [], nextCursor: null }
    : await findPage(database, plan, cursor, query.limit);
  const resultCity = interpretation?.namedCity ?? city;
  return { ...page, city: resultCity ? createCitySummary(resultCity, query.lang) : null };
}
