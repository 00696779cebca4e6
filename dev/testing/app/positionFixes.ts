import type { PositionFix } from '@/domain/arrival';
import type { Position } from '@contract/common';
import { convertToRadians, EARTH_RADIUS_METERS } from '@contract/distance';

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * convertToRadians(1);

type FixOptions = { northMeters?: number; eastMeters?: number; accuracyMeters?: number | null };

/** Returns a fix at the given offset from `origin`. */
export function createFix(
  origin: Position,
  { northMeters = 0, eastMeters = 0, accuracyMeters = 5 }: FixOptions = {},
): PositionFix {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / (METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat))),
    accuracyMeters,
  };
}
