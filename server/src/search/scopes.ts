/**
 * A scope is the part of the text index that a query reads. Each place is in two: its city, named
 * by the city ID, and one of three worldwide prominence tiers.
 */
export const PROMINENT_SCOPES = ['famous', 'notable'];
export const WORLD_SCOPES = [...PROMINENT_SCOPES, 'ordinary'];

const MIN_FAMOUS_PROMINENCE = 700;

/** Also divides the two spatial indexes of `search_places`. */
export const MIN_NOTABLE_PROMINENCE = 400;

export function getWorldScope(prominence: number): string {
  if (prominence >= MIN_FAMOUS_PROMINENCE) return 'famous';
  return prominence >= MIN_NOTABLE_PROMINENCE ? 'notable' : 'ordinary';
}
