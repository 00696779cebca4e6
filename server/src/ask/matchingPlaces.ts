import { type RawBuilder, sql } from 'kysely';

import type { Position } from '@contract/common';
import { getOpenState, type OpenState } from '@contract/openState';

import { ANY_SIGHT } from './placeTopics';
import type { PlaceFilter, QuestionIntent } from './questionIntent';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { resolveDayHours } from '../opening-hours/dayHours';
import { convertToLocalTime } from '../opening-hours/localTime';
import { resolveSchedule } from '../opening-hours/schedule';
import type { PlaceRow } from '../places/placeTables';
import { getAmenityMask } from '../search/amenityMask';
import { getBoxAround, isInBox, selectDistance } from '../search/geography';

const MAX_FILTER_COUNT = 4;
const MAX_MATCH_COUNT = 8;

/** Opening hours are evaluated outside the database, so a query reads more rows than are kept. */
const ROW_LIMIT = 16;
const OPEN_NOW_ROW_LIMIT = 60;

/** Nothing farther from the origin counts as near it. */
export const MAX_DISTANCE_METERS = 40_000;

export type PlaceSearch = { cityId: string; intent: QuestionIntent; origin?: Position; now: Date };

/** Searching near a position ignores city borders. */
async function findNearestCityIds(database: Database, { lat, lng }: Position): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from cities where place_count > 0
    order by point(lng, lat) <-> point(${lng}, ${lat}) limit 2 ${PREPARED}
  `.execute(database);
  return rows.map(({ id }) => id);
}

function formatTextQuery(cityIds: string[], { topics }: PlaceFilter): string {
  function formatAlternatives(terms: string[]): string {
    return `(${cityIds.flatMap((id) => terms.map((term) => `'${id}:${term}'`)).join(' | ')})`;
  }
  const excludedTerms = topics.flatMap((topic) => topic.excludedTerms ?? []);
  return [
    ...topics.map(({ terms }) => formatAlternatives(terms)),
    ...excludedTerms.map((term) => `!${formatAlternatives([term])}`),
  ].join(' & ');
}

/** Lower is better. Among sights in general, a famous one is worth a longer walk. */
function selectRank(filter: PlaceFilter, origin?: Position): RawBuilder<number> {
  if (!origin) return sql`-prominence`;
  const distance = selectDistance(sql`location`, origin);
  if (!filter.topics.includes(ANY_SIGHT)) return distance;
  return sql`(${distance} + 200) / (prominence + 50) ^ 2`;
}

async function findRankedRows(
  database: Database,
  { cityId, intent, origin }: PlaceSearch,
  filter: PlaceFilter,
): Promise<PlaceRow[]> {
  const nearestCityIds = origin ? await findNearestCityIds(database, origin) : [];
  const textQuery = formatTextQuery([...new Set([cityId, ...nearestCityIds])], filter);
  const amenityMask = getAmenityMask(intent.amenities);
  const isInRange = origin
    ? isInBox(sql`location`, getBoxAround(origin, MAX_DISTANCE_METERS))
    : sql`true`;
  const { rows } = await sql<PlaceRow>`
    select places.* from places join (
      select id, ${selectRank(filter, origin)} as rank from search_places
      where terms @@ ${textQuery}::tsquery and ${isInRange}
        and amenity_mask & ${amenityMask} = ${amenityMask}
      order by rank, id limit ${sql.lit(intent.asksOpenNow ? OPEN_NOW_ROW_LIMIT : ROW_LIMIT)}
    ) best using (id)
    order by rank, id ${PREPARED}
  `.execute(database);
  return rows;
}

function isClosedOnNamedDays(row: PlaceRow, { intent: { dayOffsets }, now }: PlaceSearch): boolean {
  if (dayOffsets.length === 0) return false;
  const { epochDay: today } = convertToLocalTime(now, row.time_zone);
  return dayOffsets
    .map((offset) => resolveDayHours(row, today + offset))
    .every(({ ranges, isUnknown }) => ranges.length === 0 && !isUnknown);
}

/** Someone who looks around a position is about to go, so closed places move to the end. */
function applyOpeningHours(rows: PlaceRow[], search: PlaceSearch): PlaceRow[] {
  const { intent, origin, now } = search;
  if (!intent.asksOpenNow && (!origin || intent.isAboutLater)) {
    return rows.filter((row) => !isClosedOnNamedDays(row, search));
  }
  const statuses = rows.map((row) => getOpenState(resolveSchedule(row, now), now).status);
  function filterByStatus(...acceptedStatuses: OpenState['status'][]): PlaceRow[] {
    return rows.filter((_, index) => acceptedStatuses.includes(statuses[index]));
  }
  return intent.asksOpenNow
    ? [...filterByStatus('open'), ...filterByStatus('unknown')]
    : [...filterByStatus('open', 'unknown'), ...filterByStatus('closed')];
}

/** Returns the best places for each of `filters`, in the order of `filters`. */
export async function findMatchingPlaces(
  database: Database,
  search: PlaceSearch,
  filters: PlaceFilter[],
): Promise<PlaceRow[]> {
  const rowLists = await Promise.all(
    filters.slice(0, MAX_FILTER_COUNT).map(async (filter) => {
      const usesOrigin = filter.prefersNearest || search.intent.asksNearby;
      const filterSearch = usesOrigin ? search : { ...search, origin: undefined };
      return applyOpeningHours(await findRankedRows(database, filterSearch, filter), filterSearch);
    }),
  );
  const nonEmptyLists = rowLists.filter((rows) => rows.length > 0);
  const countPerList = Math.ceil(MAX_MATCH_COUNT / nonEmptyLists.length);
  return nonEmptyLists.flatMap((rows) => rows.slice(0, countPerList));
}
