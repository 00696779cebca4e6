import type { Amenity } from '@contract/common';

/** Stored in `search_places.amenity_mask`. */
const AMENITY_BITS: Record<Amenity, number> = { parking: 1, restroom: 2, stepFree: 4 };

export function getAmenityMask(amenities: Amenity[]): number {
  return amenities.reduce((mask, amenity) => mask | AMENITY_BITS[amenity], 0);
}
