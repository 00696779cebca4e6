import { sql } from 'kysely';

export const MIN_FAMOUS_PROMINENCE = 700;
export const MIN_NOTABLE_PROMINENCE = 400;

/** The lower bound of each tier. Most places are below 400, so the tiers are narrower there. */
const FAMOUS_TIER_BOUNDS = [900, MIN_FAMOUS_PROMINENCE];
const TIER_BOUNDS = [...FAMOUS_TIER_BOUNDS, MIN_NOTABLE_PROMINENCE, 280, 240, 200, 160, 120, 80, 0];

/**
 * A world scope also indexes each prefix of up to this length, as in `tier700:col*`, because a
 * prefix scan for so few letters would read a large part of the scope.
 */
export const MAX_INDEXED_PREFIX_LENGTH = 3;

/**
 * A scope is the part of the text index that a query reads. Each place is in two: its city, named
 * by the city ID, and the worldwide tier of its prominence. These are the tiers, highest first.
 */
export const WORLD_SCOPES = TIER_BOUNDS.map((bound) => `tier${bound}`);
export const FAMOUS_SCOPES = WORLD_SCOPES.slice(0, FAMOUS_TIER_BOUNDS.length);
export const PROMINENT_SCOPES = WORLD_SCOPES.slice(0, FAMOUS_TIER_BOUNDS.length + 1);

/** The predicates of the two spatial indexes of `search_places`, the more prominent first. */
export const SPATIAL_TIERS = [
  { condition: sql<boolean>`prominence >= 400`, maxProminence: 1000 },
  { condition: sql<boolean>`prominence < 400`, maxProminence: 400 },
];

export function getWorldScope(prominence: number): string {
  return WORLD_SCOPES[TIER_BOUNDS.findIndex((bound) => prominence >= bound)];
}
