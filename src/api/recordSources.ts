import { readCachedRecord, type RecordKey, writeCachedRecord } from '@/database/recordCache';
import { isStoryFresh } from '@/domain/storyExpiry';
import { getLanguage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { reportWriteFailure } from '@/store/writeFailure';
import type { City } from '@contract/cities';
import type { CityEvent } from '@contract/events';
import type { Place } from '@contract/places';
import type { Story } from '@contract/stories';
import type { Walk } from '@contract/walks';

import type { GuideApi } from './guideApi';

/** A kind of server record that is kept in SQLite for offline reading. */
export type RecordSource<Value> = {
  kind: RecordKey['kind'];
  fetchValue: (guideApi: GuideApi, id: string) => Promise<Value>;
  /** Whether a cached value needs no refresh. Without it, every value is refreshed. */
  isFresh?: (value: Value) => boolean;
};

export const PLACE_SOURCE: RecordSource<Place> = {
  kind: 'place',
  fetchValue: (guideApi, id) => guideApi.getPlace(id, getLanguage()),
};

export const CITY_SOURCE: RecordSource<City> = {
  kind: 'city',
  fetchValue: (guideApi, id) => guideApi.getCity(id, getLanguage()),
};

export const WALK_SOURCE: RecordSource<Walk> = {
  kind: 'walk',
  fetchValue: (guideApi, id) => guideApi.getWalk(id, getLanguage()),
};

export const EVENT_SOURCE: RecordSource<CityEvent> = {
  kind: 'event',
  fetchValue: (guideApi, id) => guideApi.getEvent(id, getLanguage()),
};

/** A story is keyed by the ID of its place. */
export const STORY_SOURCE: RecordSource<Story> = {
  kind: 'story',
  fetchValue: (guideApi, placeId) => guideApi.getStory({ placeId, lang: getLanguage() }),
  isFresh: isStoryFresh,
};

type RecordServices = Pick<Services, 'guideApi' | 'database'>;

export type CachedValue<Value> = { value: Value; needsRefresh: boolean };

/** Returns the cached value, in the other language if that is all there is. */
export async function readRecord<Value>(
  { database }: RecordServices,
  source: RecordSource<Value>,
  id: string,
): Promise<CachedValue<Value> | null> {
  const language = getLanguage();
  const record = await readCachedRecord<Value>(database, { kind: source.kind, id, language });
  if (!record) return null;
  return {
    value: record.value,
    needsRefresh: record.language !== language || !source.isFresh?.(record.value),
  };
}

/** Fetches and caches a value. A failed write is reported, and the value is still returned. */
export async function refreshRecord<Value>(
  { guideApi, database }: RecordServices,
  source: RecordSource<Value>,
  id: string,
): Promise<Value> {
  const key = { kind: source.kind, id, language: getLanguage() };
  const value = await source.fetchValue(guideApi, id);
  await database
    .runTransaction((transaction) => writeCachedRecord(transaction, key, value))
    .catch(reportWriteFailure);
  return value;
}

/** Returns the cached value at once and refreshes it behind; waits for the server only if there is none. */
export async function loadRecord<Value>(
  services: RecordServices,
  source: RecordSource<Value>,
  id: string,
): Promise<Value> {
  const cached = await readRecord(services, source, id);
  if (!cached) return refreshRecord(services, source, id);
  // A failed refresh leaves the cached value in use.
  if (cached.needsRefresh) refreshRecord(services, source, id).catch(() => undefined);
  return cached.value;
}
