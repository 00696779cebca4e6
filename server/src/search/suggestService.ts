import type { SuggestQuery, SuggestResponse } from '@contract/search';

import { MIN_MAJOR_POPULATION } from './cityEntries';
import { findCityIdsNear } from './cityLookup';
import { getPosition } from './geography';
import { findNameMatches, type NameMatches } from './nameMatches';
import { MIN_FAMOUS_PROMINENCE, PROMINENT_SCOPES, WORLD_SCOPES } from './scopes';
import { createSearchText, isTagQuery } from './searchText';
import { createCitySummary, getCityName } from '../cities/cityPresenter';
import type { Database } from '../database/database';
import { createPlaceSummary } from '../places/placePresenter';
import { splitSearchWords } from '../text/foldText';

const MAX_NEARBY_CITY_COUNT = 3;

async function findLocalCityIds(database: Database, query: SuggestQuery): Promise<string[]> {
  if (query.cityId) return [query.cityId];
  const position = getPosition(query);
  return position ? findCityIdsNear(database, position, MAX_NEARBY_CITY_COUNT) : [];
}

/** `Trevi` is a town, but whoever types it most likely means the fountain. */
function findNamedCityId({ text, cities: [city], places }: NameMatches): string | null {
  if (!city?.is_whole_name || isTagQuery(text)) return null;
  const minProminence = city.population >= MIN_MAJOR_POPULATION ? MIN_FAMOUS_PROMINENCE : 0;
  const mayMeanPlace = places.some(({ prominence }) => prominence >= minProminence);
  return city.place_count > 0 || !mayMeanPlace ? city.id : null;
}

/** Suggests cities, then local places followed by prominent places elsewhere. */
export async function findSuggestions(
  database: Database,
  query: SuggestQuery,
): Promise<SuggestResponse> {
  const words = splitSearchWords(query.q);
  if (words.length === 0) return { cities: [], places: [], namedCityId: null };
  const cityIds = await findLocalCityIds(database, query);
  const matches = await findNameMatches(database, createSearchText(words), {
    cityIds,
    worldScopes: cityIds.length > 0 ? PROMINENT_SCOPES : WORLD_SCOPES,
  });
  return {
    cities: matches.cities.map((city) => createCitySummary(city, query.lang)),
    places: matches.places.map((place) =>
      createPlaceSummary(place, getCityName(place.city, query.lang), query.lang),
    ),
    namedCityId: findNamedCityId(matches),
  };
}
