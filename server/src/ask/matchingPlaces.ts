import { type RawBuilder, sql } from 'kysely';

import type { Position } from '@contract/common';
import { getOpenState, type OpenState } from '@contract/openState';

import { ANY_SIGHT } from './placeTopics';
import type { PlaceFilter, QuestionIntent } from './questionIntent';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { resolveSchedule } from '../opening-hours/schedule';
import type { PlaceRow } from '../places/placeTables';
import { getAmenityMask } from '../search/amenityMask';
import { getBoxAround, isInBox, selectDistance } from '../search/geography';

const MAX_FILTER_COUNT = 3;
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
  return topics
    .map(({ terms }) => cityIds.flatMap((id) => terms.map((term) => `'${id}:${term}'`)))
    .map((lexemes) => `(${lexemes.join(' | ')})`)
    .join(' & ');
}

/** Lower is better. Among sights in general, a famous one is worth a longer walk. */
function selectRank(filter: PlaceFilter, origin?: Position): RawBuilder<number> {
  if (!origin) return sql`-prominence`;
  const distance = selectDistance(sql`location`, origin);
  if (!filter.topics.includes(ANY_SIGHT)) return distance;
  return sql`(${distance} + 200) / (prominence + 50) ^ 2`;
}

async function findFilterMatches(
  database: Database,
  search: PlaceSearch,
  filter: PlaceFilter,
  count: number,
): Promise<PlaceRow[]> {
  const { intent, now } = search;
  const origin = filter.prefersNearest || intent.asksNearby ? search.origin : undefined;
  const nearestCityIds = origin ? await findNearestCityIds(database, origin) : [];
  const textQuery = formatTextQuery([...new Set([search.cityId, ...nearestCityIds])], filter);
  const amenityMask = getAmenityMask(intent.amenities);
  const isInRange = origin
    ? isInBox(sql`location`, getBoxAround(origin, MAX_DISTANCE_METERS))
    : sql`true`;

  async function findRows(limit: number): Promise<PlaceRow[]> {
    const { rows } = await sql<PlaceRow>`
      select places.* from places join (
        select id, ${selectRank(filter, origin)} as rank from search_places
        where terms @@ ${textQuery}::tsquery and ${isInRange}
          and amenity_mask & ${amenityMask} = ${amenityMask}
        order by rank, id limit ${sql.lit(limit)}
      ) best using (id)
      order by rank, id ${PREPARED}
    `.execute(database);
    return rows;
  }
  function filterByStatus(rows: PlaceRow[], ...statuses: OpenState['status'][]): PlaceRow[] {
    return rows.filter((row) =>
      statuses.includes(getOpenState(resolveSchedule(row, now), now).status),
    );
  }

  if (intent.asksOpenNow) {
    const rows = await findRows(OPEN_NOW_ROW_LIMIT);
    return [...filterByStatus(rows, 'open'), ...filterByStatus(rows, 'unknown')].slice(0, count);
  }
  const rows = await findRows(ROW_LIMIT);
  if (!origin || intent.isAboutLater) return rows.slice(0, count);
  const closedRows = filterByStatus(rows, 'closed');
  return [...rows.filter((row) => !closedRows.includes(row)), ...closedRows].slice(0, count);
}

/** Returns the best places for each of `filters`, in the order of `filters`. */
export async function findMatchingPlaces(
  database: Database,
  search: PlaceSearch,
  filters: PlaceFilter[],
): Promise<PlaceRow[]> {
  const usedFilters = filters.slice(0, MAX_FILTER_COUNT);
  const count = Math.ceil(MAX_MATCH_COUNT / usedFilters.length);
  const rowLists = await Promise.all(
    usedFilters.map((filter) => findFilterMatches(database, search, filter, count)),
  );
  return rowLists.flat();
}
