import { listPlaceNames } from '../../places/placePresenter';
import type { PlaceRow } from '../../places/placeTables';
import { listSpellings, splitSearchWords } from '../../text/foldText';
import { getAmenityMask } from '../amenityMask';
import { getWorldScope } from '../scopes';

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

export function createPlaceEntry(place: IndexedPlace): PlaceEntry {
  const spellings = [...new Set(listPlaceNames(place).flatMap(listSpellings))];
  const words = new Set([...spellings.flatMap((name) => name.split(' ')), ...listTags(place)]);
  const scopes = [place.city_id, getWorldScope(place.prominence)];
  return {
    id: place.id,
    city_id: place.city_id,
    category: place.category,
    prominence: place.prominence,
    amenity_mask: getAmenityMask(place.amenities),
    location: `(${place.lng},${place.lat})`,
    names: `| ${spellings.join(' | ')} |`,
    terms: scopes.flatMap((scope) => [...words].map((word) => `'${scope}:${word}'`)).join(' '),
  };
}
