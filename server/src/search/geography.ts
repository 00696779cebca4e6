import { type RawBuilder, sql } from 'kysely';

import type { Position } from '@contract/common';
import { convertToRadians, EARTH_RADIUS_METERS } from '@contract/distance';
import type { BoundingBox } from '@contract/search';

const METERS_PER_DEGREE = convertToRadians(EARTH_RADIUS_METERS);

export function getPosition({ lat, lng }: Partial<Position>): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}

/** Returns a box that contains every position within `radiusMeters` of `box`. */
export function expandBox(
  [west, south, east, north]: BoundingBox,
  radiusMeters: number,
): BoundingBox {
  const latitudeMargin = radiusMeters / METERS_PER_DEGREE;
  const newSouth = Math.max(-90, south - latitudeMargin);
  const newNorth = Math.min(90, north + latitudeMargin);
  const longitudeMargin =
    latitudeMargin / Math.cos(convertToRadians(Math.max(-newSouth, newNorth)));
  const width = west <= east ? east - west : east - west + 360;
  if (width + 2 * longitudeMargin >= 360) return [-180, newSouth, 180, newNorth];
  return [
    wrapLongitude(west - longitudeMargin),
    newSouth,
    wrapLongitude(east + longitudeMargin),
    newNorth,
  ];
}

export function getBoxAround({ lat, lng }: Position, radiusMeters: number): BoundingBox {
  return expandBox([lng, lat, lng, lat], radiusMeters);
}

/** Returns PostgreSQL `box` literals: two where `box` crosses the antimeridian. */
function formatBoxes([west, south, east, north]: BoundingBox): string[] {
  if (west <= east) return [`(${west},${south}),(${east},${north})`];
  return [`(${west},${south}),(180,${north})`, `(-180,${south}),(${east},${north})`];
}

/** Returns the condition that the `point` expression `location` is in `box`. */
export function isInBox(location: RawBuilder<unknown>, box: BoundingBox): RawBuilder<boolean> {
  const conditions = formatBoxes(box).map((literal) => sql`${location} <@ ${literal}::box`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Returns the haversine distance in meters from `position` to the `point` expression `location`. */
export function selectDistance(
  location: RawBuilder<unknown>,
  { lat, lng }: Position,
): RawBuilder<number> {
  return sql`(${sql.lit(2 * EARTH_RADIUS_METERS)} * asin(sqrt(least(1,
    sin(radians((${location})[1] - ${lat}) / 2) ^ 2 +
    sin(radians((${location})[0] - ${lng}) / 2) ^ 2 *
      cos(radians((${location})[1])) * ${Math.cos(convertToRadians(lat))}
  ))))`;
}
