import { findCityIdsInBox, findCityIdsNear } from '../cityLookup';
import { type CityMention, findCityMention, findMatchesInCity } from './cityMention';
import { findNameMatches, type PlaceMatch } from './nameMatches';
import { FAMOUS_SCOPES, PROMINENT_SCOPES, WORLD_SCOPES } from '../scopes';
import type { SearchArea, TextSearch } from '../searchPlan';
import { createSearchText, isTagQuery, type SearchText } from './searchText';
import type { CitySummaryRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';

const MAX_SEARCHED_CITY_COUNT = 100;

type Interpretation = {
  area: SearchArea;
  textSearch?: TextSearch;
  /** The city that the text names. It replaces the area of the request. */
  namedCity?: CitySummaryRow;
};

async function findCityIds(database: Database, area: SearchArea): Promise<string[]> {
  switch (area.kind) {
    case 'city':
      return [area.cityId];
    case 'nearby':
      return findCityIdsNear(database, area.position, MAX_SEARCHED_CITY_COUNT);
    case 'viewport':
      return findCityIdsInBox(database, area.box, MAX_SEARCHED_CITY_COUNT);
    case 'world':
      return [];
  }
}

function getWorldScopes(area: SearchArea, text: SearchText, cityIds: string[]): string[] {
  if (area.kind === 'world') return WORLD_SCOPES;
  if (area.kind === 'viewport') return cityIds.length < MAX_SEARCHED_CITY_COUNT ? [] : WORLD_SCOPES;
  return isTagQuery(text) ? [] : PROMINENT_SCOPES;
}

/** Returns undefined if the words beside the city's name match nothing in that city. */
async function searchMentionedCity(
  database: Database,
  mention: CityMention,
  phrase: string,
): Promise<Interpretation | undefined> {
  const { city, otherWords } = mention;
  const area: SearchArea = { kind: 'city', cityId: city.id };
  if (otherWords.length === 0) return { area, namedCity: city };
  const { text, places } = await findMatchesInCity(database, mention);
  if (places.length === 0) return undefined;
  // The whole query stays the phrase, so that `Museo di Roma` ranks that museum first.
  const textSearch = {
    text: { ...text, phrase },
    cityIds: [city.id],
    worldScopes: [],
    needsWholeName: false,
  };
  return { area, namedCity: city, textSearch };
}

/** `Pizzeria Napoli` in Berlin means the pizzeria, but `Naples` means the city anywhere. */
function isCityMeant(mention: CityMention, cityIds: string[], exactMatch?: PlaceMatch): boolean {
  const { city, otherWords } = mention;
  if (!exactMatch) return true;
  if (city.place_count === 0) return false;
  const isMainName = otherWords.length === 0 && city.is_primary;
  return isMainName || cityIds[0] === city.id || !cityIds.includes(exactMatch.city_id);
}

/**
 * Decides what `words` mean in `area`: a city, something in a named city, or a name or kind of
 * place, as typed or with typos corrected. Filters and paging do not affect the decision.
 */
export async function interpretText(
  database: Database,
  words: string[],
  area: SearchArea,
): Promise<Interpretation> {
  const typedText = createSearchText(words);
  const canNameCity = area.kind !== 'viewport' && !isTagQuery(typedText);
  const cityIds = await findCityIds(database, area);
  const worldScopes = getWorldScopes(area, typedText, cityIds);
  const [{ text, places, cities }, mention] = await Promise.all([
    findNameMatches(database, typedText, { cityIds, worldScopes }),
    canNameCity ? findCityMention(database, words) : undefined,
  ]);
  const exactMatch = text === typedText ? places.at(0) : undefined;

  if (mention && isCityMeant(mention, cityIds, exactMatch)) {
    const interpretation = await searchMentionedCity(database, mention, text.phrase);
    if (interpretation) return interpretation;
  }

  const hasLocalMatch = places.some((place) => cityIds.includes(place.city_id));
  // An unfinished or misspelt city name.
  const [city] = cities;
  const hasPlaceMatch = hasLocalMatch || exactMatch !== undefined;
  if (canNameCity && city?.place_count > 0 && !hasPlaceMatch) {
    return { area: { kind: 'city', cityId: city.id }, namedCity: city };
  }

  const needsWholeName = hasLocalMatch && worldScopes === PROMINENT_SCOPES;
  return {
    area,
    textSearch: {
      text,
      cityIds,
      worldScopes: needsWholeName ? FAMOUS_SCOPES : worldScopes,
      needsWholeName,
    },
  };
}
