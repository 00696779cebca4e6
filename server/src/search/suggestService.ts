import type { SuggestQuery, SuggestResponse } from '@contract/search';

import { findCityIdsNear } from './cityLookup';
import { MIN_MAJOR_POPULATION } from './entries/cityEntries';
import { getPosition } from './geography';
import { findCityMention, findMatchesInCity } from './matching/cityMention';
import {
  type CityMatch,
  findNameMatches,
  MAX_PLACE_COUNT,
  type NameMatches,
  type PlaceMatch,
} from './matching/nameMatches';
import { createSearchText, isTagQuery, type SearchText } from './matching/searchText';
import { MIN_FAMOUS_PROMINENCE, PROMINENT_SCOPES, WORLD_SCOPES } from './scopes';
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

function getWorldScopes(text: SearchText, cityIds: string[]): string[] {
  if (cityIds.length === 0) return WORLD_SCOPES;
  return isTagQuery(text) ? [] : PROMINENT_SCOPES;
}

/** Namesakes in one country look the same in a list. */
function hasEarlierNamesake(city: CityMatch, cities: CityMatch[]): boolean {
  return cities
    .slice(0, cities.indexOf(city))
    .some(({ name, country_code }) => name === city.name && country_code === city.country_code);
}

/** Beside matching places, a city without any is listed only if it is large or fully named. */
function filterCities({ text, cities, places }: NameMatches): CityMatch[] {
  return cities.filter((city) => {
    if (city.place_count > 0) return true;
    if (hasEarlierNamesake(city, cities)) return false;
    if (places.length === 0) return true;
    return !isTagQuery(text) && (city.is_whole_name || city.population >= MIN_MAJOR_POPULATION);
  });
}

/** `Trevi` is a town, but whoever types it most likely means the fountain. */
function findNamedCityId({ text, cities, places }: NameMatches, cityIds: string[]): string | null {
  const [city] = cities;
  if (!city?.is_whole_name || isTagQuery(text)) return null;
  const minProminence = city.population >= MIN_MAJOR_POPULATION ? MIN_FAMOUS_PROMINENCE : 0;
  const mayMeanPlace = places.some(
    (place) => place.prominence >= minProminence || cityIds.includes(place.city_id),
  );
  return city.place_count > 0 || !mayMeanPlace ? city.id : null;
}

/** Reads `colosseum rome` as `colosseum` in Rome. */
async function findPlacesInMentionedCity(
  database: Database,
  words: string[],
): Promise<PlaceMatch[]> {
  const mention = words.length > 1 ? await findCityMention(database, words) : undefined;
  return mention?.otherWords.length ? (await findMatchesInCity(database, mention)).places : [];
}

/** `gardne` starts the name of a sight in another city, but may be a typo of a local garden. */
async function addLocalCorrections(
  database: Database,
  { text, places }: NameMatches,
  cityIds: string[],
): Promise<PlaceMatch[]> {
  const lacksLocalMatch =
    cityIds.length > 0 && places.every((place) => !cityIds.includes(place.city_id));
  if (!lacksLocalMatch || places.length === MAX_PLACE_COUNT) return places;
  const localMatches = await findNameMatches(database, text, { cityIds, worldScopes: [] });
  return [...places, ...localMatches.places].slice(0, MAX_PLACE_COUNT);
}

/** Suggests cities, then local places followed by sights elsewhere. */
export async function findSuggestions(
  database: Database,
  query: SuggestQuery,
): Promise<SuggestResponse> {
  const words = splitSearchWords(query.q);
  if (words.length === 0) return { cities: [], places: [], namedCityId: null };
  const text = createSearchText(words);
  const cityIds = await findLocalCityIds(database, query);
  const worldScopes = getWorldScopes(text, cityIds);
  const matches = await findNameMatches(database, text, { cityIds, worldScopes });
  const places =
    matches.places.length > 0
      ? await addLocalCorrections(database, matches, cityIds)
      : await findPlacesInMentionedCity(database, words);
  return {
    cities: filterCities(matches).map((city) => createCitySummary(city, query.lang)),
    places: places.map((place) =>
      createPlaceSummary(place, getCityName(place.city, query.lang), query.lang),
    ),
    namedCityId: findNamedCityId(matches, cityIds),
  };
}
