import { isCityLabel } from './cityLabels';
import type { Tags } from './pbf/primitiveBlock';
import { findPlaceKind } from './placeKinds';

/** The tags of an element with none of these keys are never decoded. */
export const NAME_KEYS = new Set(['name', 'name:en', 'name:ar']);

/** Parking and toilets count without a name. */
export const NAME_AND_FACILITY_KEYS = new Set([...NAME_KEYS, 'amenity']);

/** Whether an element may become a place or name a city. */
export function isCandidate(tags: Tags | undefined): tags is Tags {
  if (!tags || !(tags.name ?? tags['name:en'] ?? tags['name:ar'])) return false;
  return findPlaceKind(tags) !== undefined || isCityLabel(tags);
}
