import type { CitySummary } from '@contract/cities';
import type { SuggestResponse } from '@contract/search';

/**
 * Returns the city that a submitted text names. Many words are also towns, such as Bar and Nice,
 * so a city with no content counts only when no place matches.
 */
export function findIntendedCity({
  cities,
  places,
  namedCityId,
}: SuggestResponse): CitySummary | undefined {
  return cities.find(
    ({ id, placeCount }) => id === namedCityId && (placeCount > 0 || places.length === 0),
  );
}
