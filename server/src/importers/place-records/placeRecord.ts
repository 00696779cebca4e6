import type { Amenity, Position, Source } from '@contract/common';
import type { PlaceCategory } from '@contract/places';

import type { Localized, PlaceText } from '../../places/placeTables';
import { SOURCE_KINDS, type SourceKind } from '../../sourceKinds';

/** Less text than this is a label, not material for a story. */
export const MIN_STORY_SOURCE_LENGTH = 100;

/** What one source says about one place. Records of the same place merge into one `places` row. */
export type PlaceRecord = {
  sourceKind: SourceKind;
  /** Stable within `sourceKind`. It becomes the place ID when no other record matches. */
  id: string;
  source: Source;
  /** The page or file that holds the record, such as `wikivoyage:en:Rome`. */
  origin?: string;
  position?: Position;
  cityId?: string;
  category?: PlaceCategory;
  placeType?: string;
  localName?: string;
  names?: Localized<string>;
  alternateNames?: string[];
  wikidataId?: string;
  /** In the form `en:Colosseum`. */
  wikipediaTitles?: string[];
  imageName?: string;
  address?: string;
  website?: string;
  phone?: string;
  cuisines?: string[];
  diets?: string[];
  openingHours?: string;
  /** The source says that there is a fee, but gives no price. */
  hasUnpricedFee?: boolean;
  /** On site. An empty array overrides other sources; undefined leaves the field to them. */
  amenities?: Amenity[];
  nearbyAmenities?: Amenity[];
  visitMinutes?: number;
  prominence?: number;
  texts?: Localized<PlaceText>;
  storySource?: Localized<string>;
};

/** A retired record has left its origin. It is kept so that its ID still resolves. */
export type StoredRecord = PlaceRecord & { isRetired: boolean; matchKeys: string[] };

export type CompleteRecord = StoredRecord & { position: Position; category: PlaceCategory };

export function getRecordKey({ sourceKind, id }: Pick<PlaceRecord, 'sourceKind' | 'id'>): string {
  return `${sourceKind}:${id}`;
}

export function getMainName({ localName, names }: PlaceRecord): string | undefined {
  return localName ?? names?.en ?? names?.ar;
}

/** A complete record can be a place by itself. Any other record can only add to a place. */
export function isCompleteRecord(record: StoredRecord): record is CompleteRecord {
  return Boolean(record.position && record.category && getMainName(record));
}

export function isEatery({ category }: Pick<PlaceRecord, 'category'>): boolean {
  return category === 'restaurant' || category === 'cafe';
}

/** Compares by code unit, so that the order is the same in every locale. */
function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** A total order: by source kind, and within one kind the more prominent record first. */
export function comparePrecedence(first: PlaceRecord, second: PlaceRecord): number {
  return (
    SOURCE_KINDS.indexOf(first.sourceKind) - SOURCE_KINDS.indexOf(second.sourceKind) ||
    (second.prominence ?? 0) - (first.prominence ?? 0) ||
    compareStrings(first.id, second.id)
  );
}
