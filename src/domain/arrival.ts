import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import type { WalkProgress } from './walkProgress';

export type PositionFix = Position & { accuracyMeters: number | null };

const ARRIVAL_RADIUS_METERS = 30;
const MAX_ACCURACY_METERS = 40;

/**
 * Returns the indexes of the stops at which an arrival counts: the next stop, and the first until
 * the walk is under way. A stop that was reached is never returned again, even after Previous.
 */
export function listExpectedStopIndexes({
  walk,
  currentIndex,
  reachedIndex,
}: WalkProgress): number[] {
  if (currentIndex === 0 && reachedIndex === null) return [0, 1];
  const nextIndex = Math.max(currentIndex, reachedIndex ?? 0) + 1;
  return nextIndex < walk.stops.length ? [nextIndex] : [];
}

/**
 * Returns whether an accurate `fix` is at `stop` or at `routeEnd`, where the route meets the stop.
 * The centre of a large site can be hundreds of metres from any path.
 */
export function isAtStop(fix: PositionFix, stop: Position, routeEnd: Position = stop): boolean {
  if (fix.accuracyMeters === null || fix.accuracyMeters > MAX_ACCURACY_METERS) return false;
  return [stop, routeEnd].some(
    (target) => calculateDistanceMeters(fix, target) <= ARRIVAL_RADIUS_METERS,
  );
}
