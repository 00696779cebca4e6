import type { PlaceCategory } from '@contract/places';

export const LISTING_TYPES = ['see', 'do', 'buy', 'eat', 'drink'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

type PlaceKind = { category: PlaceCategory; placeType: string };
type KindRule = [namePattern: RegExp, category: PlaceCategory, placeType: string];

const SIGHT_RULES: KindRule[] = [
  [/\bmus(eum|ée|eo|eu)|\bgallery\b/i, 'landmark', 'museum'],
  [
    /\b(temple|shrine|church|cath[eé]drale?|basilica|chapel|mosque|synagogue|abbey|monastery)\b|-(ji|dera)\b/i,
    'landmark',
    'place_of_worship',
  ],
  [/\b(castle|palace|citadel|fort|fortress)\b/i, 'landmark', 'castle'],
  [/\b(market|bazaar|souk|souq)\b/i, 'market', 'marketplace'],
  [/\bzoo\b/i, 'experience', 'zoo'],
  [/\baquarium\b/i, 'experience', 'aquarium'],
  [/\b(gardens?|jardins?)\b/i, 'experience', 'garden'],
  [/\bpark\b/i, 'experience', 'park'],
  [/\b(viewpoint|lookout)\b/i, 'experience', 'viewpoint'],
  [/\b(theatre|theater|op[eé]ra)\b/i, 'experience', 'theatre'],
];
const CAFE_RULE: KindRule = [/\b(caff?[eéè]|coffee|tea ?(house|room)|bakery)/i, 'cafe', 'cafe'];

/** The first rule whose pattern matches the listing's names applies. */
const KIND_RULES: Record<ListingType, KindRule[]> = {
  see: SIGHT_RULES,
  do: SIGHT_RULES.filter(([, category]) => category !== 'landmark'),
  buy: SIGHT_RULES.filter(([, category]) => category === 'market'),
  eat: [CAFE_RULE],
  drink: [CAFE_RULE, [/\b(pub|restaurant)\b/i, 'restaurant', 'pub']],
};

const DEFAULT_KINDS: Record<ListingType, PlaceKind> = {
  see: { category: 'landmark', placeType: 'attraction' },
  do: { category: 'experience', placeType: 'attraction' },
  buy: { category: 'market', placeType: 'shop' },
  eat: { category: 'restaurant', placeType: 'restaurant' },
  drink: { category: 'restaurant', placeType: 'bar' },
};

export function classifyListing(type: ListingType, names: string[]): PlaceKind {
  const rule = KIND_RULES[type].find(([namePattern]) => namePattern.test(names.join(' ')));
  return rule ? { category: rule[1], placeType: rule[2] } : DEFAULT_KINDS[type];
}
