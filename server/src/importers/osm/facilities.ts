import type { Position } from '@contract/common';

import type { Tags } from './pbf/primitiveBlock';
import { createPositionIndex } from './positionIndex';

export type Facility = 'parking' | 'restroom';
export type LocatedFacility = Position & { facility: Facility };
export type FacilityFinder = (position: Position) => Facility[];

const NEARBY_RADII: { facility: Facility; radiusMeters: number }[] = [
  { facility: 'parking', radiusMeters: 150 },
  { facility: 'restroom', radiusMeters: 75 },
];

const PUBLIC_ACCESS_VALUES = [undefined, 'yes', 'public', 'permissive'];

export function readPublicFacility({ amenity, access }: Tags): Facility | undefined {
  if (!PUBLIC_ACCESS_VALUES.includes(access)) return undefined;
  if (amenity === 'toilets') return 'restroom';
  return amenity === 'parking' ? 'parking' : undefined;
}

export function createFacilityFinder(facilities: LocatedFacility[]): FacilityFinder {
  const searches = NEARBY_RADII.map(({ facility, radiusMeters }) => ({
    facility,
    radiusMeters,
    findNear: createPositionIndex(facilities.filter((located) => located.facility === facility)),
  }));
  return (position) =>
    searches
      .filter(({ findNear, radiusMeters }) => findNear(position, radiusMeters).length > 0)
      .map(({ facility }) => facility);
}
