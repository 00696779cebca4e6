import { sql } from 'kysely';

/**
 * A scope is the part of the text index that a query reads. Each place is in two: its city, named
 * by the city ID, and one of three worldwide prominence tiers.
 */
export const FAMOUS_SCOPES = ['famous'];
export const PROMINENT_SCOPES = [...FAMOUS_SCOPES, 'notable'];
export const WORLD_SCOPES = [...PROMINENT_SCOPES, 'ordinary'];

export const MIN_FAMOUS_PROMINENCE = 700;

export const MIN_NOTABLE_PROMINENCE = 400;

/** The predicates of the two spatial indexes of `search_places`, the more prominent first. */
export const SPATIAL_TIERS = [
  { condition: sql<boolean>`prominence >= 400`, maxProminence: 1000 },
  { condition: sql<boolean>`prominence < 400`, maxProminence: 400 },
];

export function getWorldScope(prominence: number): string {
  if (prominence >= MIN_FAMOUS_PROMINENCE) return 'famous';
  return prominence >= MIN_NOTABLE_PROMINENCE ? 'notable' : 'ordinary';
}
