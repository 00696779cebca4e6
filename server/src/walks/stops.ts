import type { PlaceCategory } from '@contract/places';

import type { PlaceRow } from '../places/placeTables';

const DEFAULT_VISIT_MINUTES: Record<PlaceCategory, number> = {
  landmark: 20,
  restaurant: 60,
  cafe: 25,
  market: 40,
  experience: 45,
};

export function getVisitMinutes(place: PlaceRow): number {
  return place.visit_minutes ?? DEFAULT_VISIT_MINUTES[place.category];
}

export function isStepFree(place: PlaceRow): boolean {
  return place.amenities.includes('stepFree');
}
