import type { CityRow } from '../../cities/cityTables';
import { splitSearchWords } from '../../text/foldText';
import { hasArabicLetter } from '../../text/localizedText';
import type { SearchTables } from '../searchTables';

type CityEntry = SearchTables['search_city_names'];

export const MIN_MAJOR_POPULATION = 50_000;
const WEIGHT_PER_POPULATION_DIGIT = 50;
const DISTRICT_PENALTY = 150;
const ALTERNATE_NAME_PENALTY = 60;

/** Exceeds every other term, so that a city with places outranks all cities without. */
const CONTENT_BONUS = 1000;

const LATIN_OR_ARABIC_NAME = /^[a-z\d\u0621-\u064a]+$/;

/** GeoNames romanizes other scripts by machine, in lowercase: Lomé is also `rome`, from Japanese. */
const MACHINE_ROMANIZED_NAME = /^[a-z ]+$/;

function calculateWeight(city: CityRow): number {
  return (
    Math.round(WEIGHT_PER_POPULATION_DIGIT * Math.log10(city.population + 1)) +
    (city.place_count > 0 ? CONTENT_BONUS : 0) -
    (city.feature_code === 'PPLX' ? DISTRICT_PENALTY : 0)
  );
}

function joinSearchWords(name: string): string {
  return splitSearchWords(name).join('');
}

/** A major city, which is large or has places, is found by all its names; a town by its main ones. */
export function createCityEntries(city: CityRow): CityEntry[] {
  const isMajor = city.place_count > 0 || city.population >= MIN_MAJOR_POPULATION;
  const alternateNames = isMajor ? city.alternate_names : [];
  const mainNames = [city.name, city.name_ar ?? '', ...alternateNames.filter(hasArabicLetter)].map(
    joinSearchWords,
  );
  const otherNames = alternateNames
    .filter((name) => !MACHINE_ROMANIZED_NAME.test(name))
    .map(joinSearchWords)
    .filter((name) => city.place_count > 0 || LATIN_OR_ARABIC_NAME.test(name));
  const weight = calculateWeight(city);
  return [...new Set([...mainNames, ...otherNames])].filter(Boolean).map((name) => {
    const isMainName = mainNames.includes(name);
    return {
      city_id: city.id,
      name,
      weight: isMainName ? weight : weight - ALTERNATE_NAME_PENALTY,
      is_primary: isMajor && isMainName,
    };
  });
}
