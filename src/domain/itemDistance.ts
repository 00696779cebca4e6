import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

/** An event may have no position. */
export type OptionalPosition = { lat: number | null; lng: number | null };

export function calculateItemDistance(
  origin: Position,
  { lat, lng }: OptionalPosition,
): number | null {
  return lat === null || lng === null ? null : calculateDistanceMeters(origin, { lat, lng });
}

/** Returns `items` nearest first; those with no position come last. */
export function sortByDistance<Item extends OptionalPosition>(
  items: Item[],
  origin: Position,
): Item[] {
  return items
    .map((item) => ({ item, meters: calculateItemDistance(origin, item) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ item }) => item);
}
