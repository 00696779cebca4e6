import { listPlaceNames } from '../../places/placePresenter';
import type { PlaceRow } from '../../places/placeTables';
import { listSpellings, splitSearchWords } from '../../text/foldText';
import { getAmenityMask } from '../amenityMask';
import { getWorldScope, MAX_INDEXED_PREFIX_LENGTH } from '../scopes';

export const INDEXED_PLACE_COLUMNS = [
  'id',
  'city_id',
  'category',
  'place_type',
  'lat',
  'lng',
  'local_name',
  'name_en',
  'name_ar',
  'alternate_names',
  'cuisines',
  'diets',
  'amenities',
  'prominence',
] as const;

type IndexedPlace = Pick<PlaceRow, (typeof INDEXED_PLACE_COLUMNS)[number]>;

/** A `search_places` row in PostgreSQL's input formats. */
type PlaceEntry = Pick<PlaceRow, 'id' | 'city_id' | 'category' | 'prominence'> & {
  amenity_mask: number;
  location: string;
  names: string;
  terms: string;
};

/** A tag such as `#museum` or `#pizza` says what a place is, whatever its name. */
function listTags({ category, place_type, cuisines, diets }: IndexedPlace): string[] {
  const words = splitSearchWords([category, place_type, ...cuisines, ...diets].join(' '));
  return words.map((word) => `#${word}`);
}

function listShortPrefixes(word: string): string[] {
  const letters = [...word].slice(0, MAX_INDEXED_PREFIX_LENGTH);
  return letters.map((_, index) => `${letters.slice(0, index + 1).join('')}*`);
}

function formatTerms(place: IndexedPlace, nameWords: string[]): string {
  const words = [...nameWords, ...listTags(place)];
  const worldScope = getWorldScope(place.prominence);
  const lexemes = new Set([
    ...words.map((word) => `'${place.city_id}:${word}'`),
    ...[...words, ...nameWords.flatMap(listShortPrefixes)].map((word) => `'${worldScope}:${word}'`),
  ]);
  return [...lexemes].join(' ');
}

export function createPlaceEntry(place: IndexedPlace): PlaceEntry {
  const spellings = [...new Set(listPlaceNames(place).flatMap(listSpellings))];
  const nameWords = spellings.flatMap((name) => name.split(' '));
  return {
    id: place.id,
    city_id: place.city_id,
    category: place.category,
    prominence: place.prominence,
    amenity_mask: getAmenityMask(place.amenities),
    location: `(${place.lng},${place.lat})`,
    names: `| ${spellings.join(' | ')} |`,
    terms: formatTerms(place, nameWords),
  };
}
