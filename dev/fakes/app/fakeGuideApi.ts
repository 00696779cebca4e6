import { encode as encodePolyline } from '@mapbox/polyline';

import type { GuideApi } from '@/api/guideApi';
import { RequestError } from '@/api/requestError';
import type { CitySummary } from '@contract/cities';
import { calculateDistanceMeters } from '@contract/distance';
import type { CityEvent } from '@contract/events';
import type { Place } from '@contract/places';
import { POLYLINE_PRECISION } from '@contract/protocol';
import type { Route, RouteRequest } from '@contract/routes';
import type { SearchQuery, SearchResponse } from '@contract/search';
import { createStoryId, type Story, type StoryRequest } from '@contract/stories';
import type { DayPlan, PlanRequest, Walk } from '@contract/walks';

import * as fixed from './fixedRecords';
import {
  createEventItem,
  createPlaceItem,
  createWalkItem,
  matchesQuery,
  matchesText,
} from './searchItems';

type Records = { cities: CitySummary[]; places: Place[]; walks: Walk[]; events: CityEvent[] };

/** A test changes `records` and `isOffline`, and reads the calls made from `requestLog`. */
export type FakeGuideApi = GuideApi & {
  records: Records;
  isOffline: boolean;
  latencyMs: number;
  requestLog: (keyof GuideApi)[];
};

function findById<Value extends { id: string }>(values: Value[], id: string): Value {
  const value = values.find((candidate) => candidate.id === id);
  if (!value) throw new RequestError('notFound');
  return value;
}

function findCity({ cities }: Records, { cityId, lat, lng }: SearchQuery): CitySummary | null {
  if (cityId) return findById(cities, cityId);
  if (lat === undefined || lng === undefined) return null;
  return cities.find((city) => calculateDistanceMeters(city, { lat, lng }) < 50_000) ?? null;
}

function searchRecords(records: Records, query: SearchQuery): SearchResponse {
  const city = findCity(records, query);
  const items = [
    ...records.places.map(createPlaceItem),
    ...records.walks.map(createWalkItem),
    ...records.events.map(createEventItem),
  ].filter(
    (item) =>
      (city ? item.cityId === city.id : query.lat === undefined) && matchesQuery(item, query),
  );
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + query.limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    city,
  };
}

function composeStory({ places }: Records, { placeId, lang }: StoryRequest): Story {
  const { name, sources } = findById(places, placeId);
  const paragraphs = [1, 2, 3].map((number) => `${name} story, part ${number}.`);
  return {
    id: createStoryId(placeId, lang),
    placeId,
    lang,
    paragraphs,
    generatedAt: new Date().toISOString(),
    sources,
  };
}

function createStraightRoute({ from, to }: RouteRequest): Route {
  const distanceMeters = Math.round(calculateDistanceMeters(from, to));
  const totals = { distanceMeters, durationSeconds: Math.round(distanceMeters / 1.25) };
  return {
    ...totals,
    polyline: encodePolyline(
      [from, to].map(({ lat, lng }) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
    steps: [
      { maneuver: 'depart', streetName: 'Via Sacra', ...totals },
      { maneuver: 'arrive', streetName: null, distanceMeters: 0, durationSeconds: 0 },
    ],
  };
}

/** Visits the places in the requested order, one each hour. */
function createHourlyPlan(
  { places }: Records,
  { placeIds, startsAt, stepFree }: PlanRequest,
): DayPlan {
  function addMinutes(minutes: number): string {
    return new Date(Date.parse(startsAt) + minutes * 60_000).toISOString();
  }
  const stops = placeIds.map((id) => findById(places, id));
  return {
    walk: {
      ...fixed.ROME_WALK,
      id: `plan-${Date.parse(startsAt)}`,
      title: 'A day in Rome',
      stopPlaceIds: placeIds,
      stops,
      isStepFree: stepFree,
    },
    visits: stops.map(({ id, hours }, index) => ({
      placeId: id,
      arrivesAt: addMinutes(index * 60),
      departsAt: addMinutes(index * 60 + 50),
      walkMinutes: index === 0 ? 0 : 10,
      walkMeters: index === 0 ? 0 : 750,
      waitMinutes: 0,
      hasKnownHours: hours !== null,
    })),
    skipped: [],
  };
}

export function createFakeGuideApi(): FakeGuideApi {
  const records: Records = {
    cities: [fixed.ROME, fixed.CAIRO, fixed.OSLO],
    places: [
      fixed.COLOSSEUM,
      fixed.PANTHEON,
      fixed.TREVI,
      fixed.FORUM,
      fixed.CAFE,
      fixed.EGYPTIAN_MUSEUM,
    ],
    walks: [fixed.ROME_WALK],
    events: [fixed.CONCERT],
  };
  let abortController = new AbortController();

  async function handleRequest<Body>(
    method: keyof GuideApi,
    createBody: () => Body,
  ): Promise<Body> {
    guideApi.requestLog.push(method);
    const { signal } = abortController;
    if (guideApi.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, guideApi.latencyMs));
    }
    if (guideApi.isOffline || signal.aborted) throw new RequestError('network');
    return createBody();
  }

  const guideApi: FakeGuideApi = {
    records,
    isOffline: false,
    latencyMs: 0,
    requestLog: [],
    searchItems: (query) => handleRequest('searchItems', () => searchRecords(records, query)),
    getSuggestions: ({ q }) =>
      handleRequest('getSuggestions', () => ({
        cities: records.cities.filter((city) => matchesText(city, q)),
        places: records.places.filter((place) => matchesText(place, q)),
        namedCityId:
          records.cities.find(({ name }) => name.toLowerCase() === q.toLowerCase())?.id ?? null,
      })),
    getPlace: (id) =>
      handleRequest(
        'getPlace',
        () =>
          records.places.find(({ formerIds }) => formerIds.includes(id)) ??
          findById(records.places, id),
      ),
    getCity: (id) =>
      handleRequest('getCity', () => ({
        ...findById(records.cities, id),
        sections: [
          { kind: 'history', title: 'History', paragraphs: ['The city grew on a river.'] },
        ],
        topSights: records.places.filter(({ cityId }) => cityId === id).map(createPlaceItem),
        sources: fixed.COLOSSEUM.sources,
      })),
    getWalk: (id) => handleRequest('getWalk', () => findById(records.walks, id)),
    getEvent: (id) => handleRequest('getEvent', () => findById(records.events, id)),
    getStory: (request) => handleRequest('getStory', () => composeStory(records, request)),
    getRoute: (request) => handleRequest('getRoute', () => createStraightRoute(request)),
    planDay: (request) => handleRequest('planDay', () => createHourlyPlan(records, request)),
    askQuestion: () =>
      handleRequest('askQuestion', () => ({
        text: 'Try the café on the corner.',
        placeRefs: [fixed.CAFE.id],
        places: [fixed.CAFE],
      })),
    scanImage: () =>
      handleRequest('scanImage', () => ({
        kind: 'plaque',
        extractedText: 'M AGRIPPA FECIT',
        explanation: 'The inscription names the first builder.',
        linkedPlaceId: fixed.PANTHEON.id,
        linkedEventId: null,
        linkedName: fixed.PANTHEON.name,
      })),
    sendReport: () => handleRequest('sendReport', () => undefined),
    sendTelemetry: () => handleRequest('sendTelemetry', () => undefined),
    resolvePhotoUrl: (photoUrl) => `https://api.example.com${photoUrl}`,
    downloadPhoto: () => handleRequest('downloadPhoto', () => new Uint8Array([1, 2, 3])),
    cancelRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
  return guideApi;
}
