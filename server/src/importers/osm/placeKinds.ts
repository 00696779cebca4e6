import type { PlaceCategory } from '@contract/places';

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
  { key: 'amenity', values: 'bar', category: 'cafe', baseProminence: 50 },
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

/** An object can be a place only if it has one of these keys. */
export const PLACE_KEYS = [...new Set(KIND_RULES.map(({ key }) => key))];

const CLOSURE_KEYS = ['disused', 'abandoned', 'demolished', 'razed', 'closed', 'proposed'];

function isNotable(tags: Tags): boolean {
  return Boolean(
    tags.wikipedia ||
    tags.tourism === 'attraction' ||
    (tags.wikidata && (tags.leisure || tags.place || tags['name:en'])),
  );
}

export function findPlaceKind(tags: Tags): PlaceKind | undefined {
  for (const { key, values, category, baseProminence, requiresNotability } of KIND_MATCHERS) {
    const placeType = tags[key];
    if (placeType && values.has(placeType) && (!requiresNotability || isNotable(tags))) {
      return { category, placeType, baseProminence };
    }
  }
  // An `attraction` tag marks one ride or enclosure inside a theme park or zoo.
  if (tags.tourism === 'attraction' && (!tags.attraction || tags.wikidata)) return ATTRACTION;
  return tags.historic && tags.wikipedia && !tags.highway && !tags.tourism
    ? HISTORIC_SITE
    : undefined;
}

/** Returns why a place with these tags cannot be visited, if so. */
export function findClosureReason(tags: Tags): string | undefined {
  const isSight = Boolean(tags.historic || tags.tourism === 'attraction');
  // Ruins are abandoned by nature, and a well-known building is seen from outside.
  if (!isSight && CLOSURE_KEYS.some((key) => tags[key] === 'yes')) return 'disused';
  const isPrivate = tags.access === 'private' || tags.access === 'no' || tags.access === 'members';
  return isPrivate && !(isSight && tags.wikidata) ? 'private' : undefined;
}
