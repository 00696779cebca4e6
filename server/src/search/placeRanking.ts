import { type RawBuilder, sql } from 'kysely';

import type { Position } from '@contract/common';

import { getAmenityMask } from './amenityMask';
import { getBoxAround, isInBox, selectDistance } from './geography';
import { SPATIAL_TIERS } from './scopes';
import { isInArea, NEARBY_RADIUS_METERS, type SearchPlan, type TextSearch } from './searchPlan';
import { isAfterKey, type PageRequest } from './searchResults';
import { matchesText, selectRelevance, selectScopes } from './textMatches';

/** A query for the `id` and `score` of at most one page of `search_places` rows. */
type Ranking = RawBuilder<unknown>;
type Condition = RawBuilder<boolean>;

const LOCATION = sql`location`;
const NEARBY_RING_RADII = [300, 1200, 6000, NEARBY_RADIUS_METERS];
const WORLD_RING_RADII = [...NEARBY_RING_RADII, 500_000, 21_000_000];

/** Exceeds the range of relevance, so that each scope ranks wholly below the one before it. */
const SCOPE_SCORE_STEP = 100_000;

/** Near a position, a place of prominence 1000 ranks as if it were this much closer. */
const MAX_DISTANCE_CREDIT_METERS = 5000;
const DISTANCE_CREDIT_EXPONENT = 4;

function calculateDistanceCredit(prominence: number): number {
  return MAX_DISTANCE_CREDIT_METERS * (prominence / 1000) ** DISTANCE_CREDIT_EXPONENT;
}

const DISTANCE_CREDIT = sql`${sql.lit(MAX_DISTANCE_CREDIT_METERS)}
  * (prominence / 1000::float8) ^ ${sql.lit(DISTANCE_CREDIT_EXPONENT)}`;

function listFilters({ category, amenities }: SearchPlan): Condition[] {
  const categories = category === 'landmark' ? ['landmark', 'experience'] : [category];
  const mask = getAmenityMask(amenities);
  return [
    category ? sql`category = any(${categories})` : sql`true`,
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
  const radii = area.kind === 'nearby' ? NEARBY_RING_RADII : WORLD_RING_RADII;
  const filters = listFilters(plan).concat(area.kind === 'nearby' ? [] : isInArea(area, LOCATION));
  const tierRankings = SPATIAL_TIERS.map(({ condition, maxProminence }) => {
    const maxCredit = distanceOrigin ? 0 : calculateDistanceCredit(maxProminence);
    const rings = radii.map((radius, index) => {
      const isInRing = sql<boolean>`${isInBox(LOCATION, getBoxAround(origin, radius + maxCredit))}
        and width_bucket(-${score}, ${sql.lit(`{${radii}}`)}::float8[]) = ${sql.lit(index)}`;
      return selectBest(score, [condition, ...filters, isInRing], page);
    });
    return concatenateRankings(rings, page);
  });
  return mergeRankings(tierRankings, page);
}

function rankByProminence(plan: SearchPlan, page: PageRequest): Ranking {
  const { area } = plan;
  const conditions = [...listFilters(plan), isInArea(area, LOCATION)];
  if (area.kind !== 'viewport' || area.isDense)
    return selectBest(sql`prominence`, conditions, page);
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
    const best = selectBest(score, [matchesText(text), ...listFilters(plan), condition], page);
    return sql`select best.* from ${selectScopes(text, scopes)}, lateral ${best} best`;
  }

  // `coalesce` makes the area a filter, so that the text index alone drives the scan.
  const isLocal = sql<boolean>`coalesce(city_id = any(${cityIds}) and ${isInArea(area, LOCATION)}, false)`;
  const isElsewhere = sql<boolean>`not ${isLocal}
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
  if (!distanceOrigin) return rankByProminence(plan, page);
  if (area.kind !== 'city') return rankAround(distanceOrigin, plan, page);
  const conditions = [...listFilters(plan), isInArea(area, LOCATION)];
  return selectBest(sql`-${selectDistance(LOCATION, distanceOrigin)}`, conditions, page);
}
