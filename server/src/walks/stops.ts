import type { PlaceCategory } from '@contract/places';

import type { PlaceRow } from '../places/placeTables';

const DEFAULT_VISIT_MINUTES: Record<PlaceCategory, number> = {
  landmark: 20,
  restaurant: 60,
  cafe: 25,
  market: 40,
  experience: 45,
};

// prettier-ignore
const VISIT_MINUTES_BY_TYPE = new Map(Object.entries({
  theme_park: 240, water_park: 180, zoo: 120, aquarium: 90, museum: 75, palace: 60, castle: 60,
  beach: 60, archaeological_site: 45, fort: 45, park: 40, garden: 30, gallery: 30, fast_food: 25,
  theatre: 15, stadium: 15, square: 15, viewpoint: 15, monument: 15, memorial: 15, ice_cream: 15,
  fountain: 10, bridge: 10, artwork: 5, statue: 5,
}));

/** Returns the duration that a source gave, or else a typical one for the kind of place. */
export function getVisitMinutes(place: PlaceRow): number {
  return (
    place.visit_minutes ??
    VISIT_MINUTES_BY_TYPE.get(place.place_type) ??
    DEFAULT_VISIT_MINUTES[place.category]
  );
}

export function isStepFree(place: PlaceRow): boolean {
  return place.amenities.includes('stepFree');
}
