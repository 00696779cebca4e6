import { type RawBuilder, sql } from 'kysely';

import type { Position } from '@contract/common';

import { getAmenityMask } from '../amenityMask';
import { getBoxAround, isInBox, selectDistance } from '../geography';
import { SPATIAL_TIERS } from '../scopes';
import { isInArea, NEARBY_RADIUS_METERS, type SearchPlan, type TextSearch } from '../searchPlan';
import { excludeFromIndexes, isAfterKey, type PageRequest } from './searchResults';
import { MATCHES_TEXT, selectRelevance, selectScopes } from '../matching/textMatches';

/** A query for the `id` and `score` of at most one page of `search_places` rows. */
type Ranking = RawBuilder<unknown>;
type Condition = RawBuilder<boolean>;

const LOCATION = sql`location`;
const RING_RADII_METERS = [200, 600, 2000, 6000];

/** Exceeds the range of relevance, so that each scope ranks wholly below the one before it. */
const SCOPE_SCORE_STEP = 100_000;

/**
 * Near a position, a sight ranks as if it were closer by a credit that grows with the square of its
 * prominence above this: 300 m at 400, and 14.7 km at 1000.
 */
const MIN_CREDITED_PROMINENCE = 300;
const CREDIT_FACTOR = 0.03;

function calculateDistanceCredit(prominence: number): number {
  return CREDIT_FACTOR * (prominence - MIN_CREDITED_PROMINENCE) ** 2;
}

const DISTANCE_CREDIT = sql`${sql.lit(CREDIT_FACTOR)}
  * greatest(0, prominence - ${sql.lit(MIN_CREDITED_PROMINENCE)}) ^ 2`;

function listFilters({ category, amenities }: SearchPlan): Condition[] {
  const categories = category === 'landmark' ? ['landmark', 'experience'] : [category];
  const mask = getAmenityMask(amenities);
  return [
    category ? sql`category = any(${categories})` : sql`true`,
    // `>=` equals `=` here, but the planner expects it to keep enough rows for an ordered index scan.
    mask ? sql`(amenity_mask & ${mask}) >= ${mask}` : sql`true`,
  ];
}

function selectBest(
  score: RawBuilder<number>,
  conditions: Condition[],
  page: PageRequest,
): Ranking {
  return sql`(
    select id, ${score} as score from search_places
    where ${sql.join([...conditions, isAfterKey(score, page)], sql` and `)}
    order by score desc, id desc limit ${page.limit}
  )`;
}

/** PostgreSQL runs a later ranking only if the earlier ones leave the page unfilled. */
function concatenateRankings(rankings: Ranking[], page: PageRequest): Ranking {
  return sql`(${sql.join(rankings, sql` union all `)} limit ${page.limit})`;
}

function mergeRankings(rankings: Ranking[], page: PageRequest): Ranking {
  return sql`(
    ${sql.join(rankings, sql` union all `)} order by score desc, id desc limit ${page.limit}
  )`;
}

/** Reads widening rings around `origin`, so that the work follows the page and not the city. */
function rankAround(origin: Position, plan: SearchPlan, page: PageRequest): Ranking {
  const { area, distanceOrigin } = plan;
  const credit = distanceOrigin ? sql`0` : DISTANCE_CREDIT;
  const score = sql<number>`(${credit} - ${selectDistance(LOCATION, origin)})`;
  const isNearby = area.kind === 'nearby';
  const areaCondition = isInArea(area, LOCATION);
  const filters = listFilters(plan).concat(isNearby ? [] : excludeFromIndexes(areaCondition));
  const radii = [...RING_RADII_METERS, isNearby ? NEARBY_RADIUS_METERS : Infinity];
  const ringIndex = sql`width_bucket(-${score}, ${sql.lit(`{${radii}}`)}::float8[])`;
  const tierRankings = SPATIAL_TIERS.map(({ condition, maxProminence }) => {
    const maxCredit = distanceOrigin ? 0 : calculateDistanceCredit(maxProminence);
    const rings = radii.map((radius, index) => {
      const bounds =
        radius === Infinity
          ? areaCondition
          : isInBox(LOCATION, getBoxAround(origin, radius + maxCredit));
      const isInRing = sql<boolean>`${bounds} and ${ringIndex} = ${sql.lit(index)}`;
      return selectBest(score, [condition, ...filters, isInRing], page);
    });
    return concatenateRankings(rings, page);
  });
  return mergeRankings(tierRankings, page);
}

function rankByProminence(plan: SearchPlan, page: PageRequest): Ranking {
  const { area } = plan;
  const conditions = [...listFilters(plan), isInArea(area, LOCATION)];
  if (area.kind !== 'viewport' || area.isDense) {
    return selectBest(sql`prominence`, conditions, page);
  }
  // The cast keeps the planner on the spatial indexes and off the worldwide prominence index.
  const rankings = SPATIAL_TIERS.map(({ condition }) =>
    selectBest(sql`prominence::float8`, [condition, ...conditions], page),
  );
  return concatenateRankings(rankings, page);
}

function rankTextMatches(textSearch: TextSearch, plan: SearchPlan, page: PageRequest): Ranking {
  const { text, cityIds, worldScopes, needsWholeName } = textSearch;
  const { area, distanceOrigin } = plan;

  function rankScopes(scopes: string[], score: RawBuilder<number>, condition: Condition): Ranking {
    const best = selectBest(score, [MATCHES_TEXT, ...listFilters(plan), condition], page);
    return sql`select best.* from ${selectScopes(text, scopes)}, lateral ${best} best`;
  }

  const isLocal = excludeFromIndexes(
    sql`city_id = any(${cityIds}) and ${isInArea(area, LOCATION)}`,
  );
  const isElsewhere = sql<boolean>`not ${isLocal}
    and ${area.kind === 'viewport' ? excludeFromIndexes(isInArea(area, LOCATION)) : sql`true`}
    and strpos(names, ${needsWholeName ? `| ${text.phrase} |` : ''}) > 0`;
  if (distanceOrigin) {
    const score = sql<number>`-${selectDistance(LOCATION, distanceOrigin)}`;
    return mergeRankings(
      [rankScopes(cityIds, score, isLocal), rankScopes(worldScopes, score, isElsewhere)],
      page,
    );
  }
  const relevance = selectRelevance(text);
  const worldScore = sql<number>`${relevance} - scope_number::int * ${sql.lit(SCOPE_SCORE_STEP)}`;
  return concatenateRankings(
    [
      mergeRankings([rankScopes(cityIds, relevance, isLocal)], page),
      rankScopes(worldScopes, worldScore, isElsewhere),
    ],
    page,
  );
}

export function rankPlaces(plan: SearchPlan, page: PageRequest): Ranking {
  const { area, textSearch, distanceOrigin } = plan;
  if (textSearch) return rankTextMatches(textSearch, plan, page);
  if (area.kind === 'nearby') return rankAround(area.position, plan, page);
  return distanceOrigin ? rankAround(distanceOrigin, plan, page) : rankByProminence(plan, page);
}
