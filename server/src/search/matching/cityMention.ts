import { findCitiesByName, type NamedCityRow } from '../cityLookup';
import { findNameMatches, type NameMatches } from './nameMatches';
import { createSearchText } from './searchText';
import { createCitySummary } from '../../cities/cityPresenter';
import type { CitySummaryRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import { splitSearchWords } from '../../text/foldText';

const MAX_CITY_NAME_WORD_COUNT = 4;

export type CityMention = { city: NamedCityRow; otherWords: string[] };

function isCountryName(words: string[], city: CitySummaryRow): boolean {
  return (['en', 'ar'] as const).some((language) => {
    const { countryName } = createCitySummary(city, language);
    return splitSearchWords(countryName).join() === words.join();
  });
}

/** Finds the best city whose name is all of `words`, or their start or end if it has places. */
export async function findCityMention(
  database: Database,
  words: string[],
): Promise<CityMention | undefined> {
  const otherWordsByName = new Map<string, string[]>();
  for (let count = 1; count <= MAX_CITY_NAME_WORD_COUNT; count += 1) {
    otherWordsByName.set(words.slice(0, count).join(''), words.slice(count));
    otherWordsByName.set(words.slice(-count).join(''), words.slice(0, -count));
  }
  const cities = await findCitiesByName(database, [...otherWordsByName.keys()]);
  return cities
    .map((city) => {
      const otherWords = otherWordsByName.get(city.matched_name) ?? [];
      return { city, otherWords: isCountryName(otherWords, city) ? [] : otherWords };
    })
    .find(({ city, otherWords }) => city.place_count > 0 || otherWords.length === 0);
}

export function findMatchesInCity(
  database: Database,
  { city, otherWords }: CityMention,
): Promise<NameMatches> {
  return findNameMatches(database, createSearchText(otherWords), {
    cityIds: [city.id],
    worldScopes: [],
  });
}
