import type { Amenity } from '@contract/common';

import { cleanText } from './names';
import type { Tags } from './pbf/primitiveBlock';
import { readFirstValue, readWebUrl } from './references';
import type { PlaceRecord } from '../place-records/placeRecord';

type Details = Pick<
  PlaceRecord,
  'address' | 'website' | 'phone' | 'openingHours' | 'cuisines' | 'diets' | 'amenities'
>;

const DIETS = ['vegetarian', 'vegan', 'halal', 'kosher', 'gluten_free'];

function omitEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function readAddress(tags: Tags): string | undefined {
  const street = tags['addr:street'] ?? tags['addr:place'] ?? tags['contact:street'];
  const houseNumber = tags['addr:housenumber'] ?? tags['contact:housenumber'] ?? '';
  return cleanText(street ? `${street} ${houseNumber}` : tags['addr:full']);
}

function readPhone(tags: Tags): string | undefined {
  return [tags.phone, tags['contact:phone'], tags['contact:mobile']]
    .map((value) => readFirstValue(value?.replace(',', ';')))
    .find((phone) => phone && /^[+(\d][\d ()+./-]{3,}$/.test(phone));
}

function readFood(tags: Tags): Pick<Details, 'cuisines' | 'diets'> {
  const values = (tags.cuisine?.toLowerCase().split(/[;,]/) ?? []).flatMap(
    (value) => cleanText(value.replaceAll('_', ' '))?.replaceAll(' ', '_') ?? [],
  );
  const hasDiet = (diet: string): boolean =>
    values.includes(diet) || ['yes', 'only'].includes(tags[`diet:${diet}`] ?? '');
  return {
    cuisines: omitEmpty([...new Set(values)].filter((value) => !DIETS.includes(value))),
    diets: omitEmpty(DIETS.filter(hasDiet)),
  };
}

/** Returns undefined when the tags say nothing about amenities, which leaves them to other sources. */
function readAmenities(tags: Tags): Amenity[] | undefined {
  const amenities: Amenity[] = [];
  if (tags.parking && tags.parking !== 'no') amenities.push('parking');
  if (
    tags.toilets === 'yes' ||
    tags.toilets === 'customers' ||
    tags['toilets:wheelchair'] === 'yes'
  ) {
    amenities.push('restroom');
  }
  if (tags.wheelchair === 'yes') amenities.push('stepFree');
  return tags.wheelchair || tags.toilets || tags.parking ? amenities : omitEmpty(amenities);
}

export function readDetails(tags: Tags): Details {
  return {
    address: readAddress(tags),
    website:
      readWebUrl(tags.website) ?? readWebUrl(tags['contact:website']) ?? readWebUrl(tags.url),
    phone: readPhone(tags),
    openingHours: cleanText(tags.opening_hours),
    amenities: readAmenities(tags),
    ...readFood(tags),
  };
}
