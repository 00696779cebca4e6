import type { PlaceCategory } from '@contract/places';

import { countTranslatedNames } from './names';
import type { Tags } from './pbf/primitiveBlock';

export type PlaceKind = { category: PlaceCategory; placeType: string; baseProminence: number };

type KindRule = {
  key: string;
  /** Separated by spaces. */
  values: string;
  category: PlaceCategory;
  baseProminence: number;
  /** Most objects with these tags are of no interest to a traveller. */
  requiresNotability?: boolean;
};

/** The first matching rule applies. */
// prettier-ignore
const KIND_RULES: KindRule[] = [
  { key: 'amenity', values: 'restaurant food_court', category: 'restaurant', baseProminence: 100 },
  { key: 'amenity', values: 'fast_food pub biergarten', category: 'restaurant', baseProminence: 60 },
  { key: 'amenity', values: 'cafe ice_cream', category: 'cafe', baseProminence: 100 },
  { key: 'amenity', values: 'bar', category: 'restaurant', baseProminence: 60, requiresNotability: true },
  { key: 'amenity', values: 'marketplace', category: 'market', baseProminence: 220 },
  { key: 'tourism', values: 'museum', category: 'landmark', baseProminence: 260 },
  { key: 'tourism', values: 'zoo aquarium theme_park', category: 'experience', baseProminence: 260 },
  { key: 'leisure', values: 'water_park', category: 'experience', baseProminence: 220 },
  { key: 'amenity', values: 'place_of_worship monastery', category: 'landmark', baseProminence: 140 },
  { key: 'historic', values: 'castle palace fort archaeological_site monument city_gate', category: 'landmark', baseProminence: 190 },
  { key: 'amenity', values: 'theatre arts_centre planetarium', category: 'experience', baseProminence: 140 },
  { key: 'amenity', values: 'fountain', category: 'landmark', baseProminence: 110 },
  { key: 'historic', values: 'ruins aqueduct church mosque temple monastery manor tower ship citywalls', category: 'landmark', baseProminence: 140 },
  { key: 'leisure', values: 'park garden nature_reserve stadium marina', category: 'experience', baseProminence: 130, requiresNotability: true },
  { key: 'place', values: 'square', category: 'landmark', baseProminence: 130, requiresNotability: true },
  { key: 'man_made', values: 'tower communications_tower lighthouse obelisk windmill', category: 'landmark', baseProminence: 160, requiresNotability: true },
  { key: 'man_made', values: 'bridge', category: 'landmark', baseProminence: 70, requiresNotability: true },
  { key: 'tourism', values: 'viewpoint', category: 'experience', baseProminence: 170 },
  { key: 'tourism', values: 'gallery', category: 'experience', baseProminence: 100 },
  { key: 'natural', values: 'beach', category: 'experience', baseProminence: 150 },
  { key: 'amenity', values: 'casino library townhall', category: 'landmark', baseProminence: 70, requiresNotability: true },
  { key: 'historic', values: 'memorial statue tomb building house', category: 'landmark', baseProminence: 90, requiresNotability: true },
  { key: 'tourism', values: 'artwork', category: 'landmark', baseProminence: 70, requiresNotability: true },
  { key: 'building', values: 'cathedral church mosque temple synagogue palace castle triumphal_arch', category: 'landmark', baseProminence: 140, requiresNotability: true },
];

const KIND_MATCHERS = KIND_RULES.map((rule) => ({
  ...rule,
  values: new Set(rule.values.split(' ')),
}));

const ATTRACTION: PlaceKind = {
  category: 'landmark',
  placeType: 'attraction',
  baseProminence: 130,
};
const HISTORIC_SITE: PlaceKind = {
  category: 'landmark',
  placeType: 'historic',
  baseProminence: 90,
};

const KNOWN_BUILDING: PlaceKind = {
  category: 'landmark',
  placeType: 'building',
  baseProminence: 40,
};

/** A building with no other tag of interest is a sight if it has this many translated names. */
const MIN_BUILDING_NAME_COUNT = 5;
const BUILDING_USE_KEYS = ['amenity', 'office', 'shop', 'leisure'];
const LODGING_VALUES = ['hotel', 'hostel', 'guest_house', 'apartment', 'motel'];
const TYPE_BY_RELIGION = new Map([
  ['christian', 'church'],
  ['muslim', 'mosque'],
  ['jewish', 'synagogue'],
  ['buddhist', 'temple'],
  ['hindu', 'temple'],
  ['shinto', 'shrine'],
]);
const ABSENCE_KEYS = ['demolished', 'razed', 'proposed'];
const CLOSURE_KEYS = ['disused', 'abandoned', 'closed'];

/** Even minor statues have a Wikidata ID, so an ID alone suffices only for a park or a square. */
function isNotable(tags: Tags): boolean {
  if (LODGING_VALUES.includes(tags.tourism ?? '') || tags.stars || tags.rooms) return false;
  if (tags.wikipedia || tags.tourism === 'attraction') return true;
  return Boolean(tags.wikidata && (tags.leisure || tags.place || tags['name:en']));
}

function isKnownBuilding(tags: Tags): boolean {
  return (
    Boolean(tags.building && tags.wikidata) &&
    !BUILDING_USE_KEYS.some((key) => tags[key]) &&
    countTranslatedNames(tags) >= MIN_BUILDING_NAME_COUNT
  );
}

/** Search matches the words of a type, and people search for a mosque, not a place of worship. */
function refinePlaceType(placeType: string, { religion = '' }: Tags): string {
  return placeType === 'place_of_worship'
    ? (TYPE_BY_RELIGION.get(religion) ?? placeType)
    : placeType;
}

export function findPlaceKind(tags: Tags): PlaceKind | undefined {
  for (const { key, values, category, baseProminence, requiresNotability } of KIND_MATCHERS) {
    const placeType = tags[key];
    if (placeType && values.has(placeType) && (!requiresNotability || isNotable(tags))) {
      return { category, placeType: refinePlaceType(placeType, tags), baseProminence };
    }
  }
  // An `attraction` tag marks one ride or enclosure inside a theme park or zoo.
  if (tags.tourism === 'attraction' && (!tags.attraction || tags.wikidata)) return ATTRACTION;
  // A street or a scattered group of sites has no one position to visit.
  if (tags.tourism || tags.highway || tags.type === 'site') return undefined;
  if (tags.historic && tags.wikipedia) return HISTORIC_SITE;
  return isKnownBuilding(tags) ? KNOWN_BUILDING : undefined;
}

/** Returns why a place with these tags cannot be visited, if so. */
export function findClosureReason(
  tags: Tags,
  { category, placeType }: PlaceKind,
): string | undefined {
  if (ABSENCE_KEYS.some((key) => tags[key] === 'yes')) return 'demolished or not yet built';
  // A documented building or ruin is worth seeing from outside.
  if (category === 'landmark' && placeType !== 'museum' && tags.wikidata) return undefined;
  if (CLOSURE_KEYS.some((key) => tags[key] === 'yes')) return 'disused';
  return ['private', 'no', 'members'].includes(tags.access ?? '') ? 'private' : undefined;
}
