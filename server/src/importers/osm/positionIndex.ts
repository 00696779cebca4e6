import KDBush from 'kdbush';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { getBoxAround } from '../../search/geography';

/** Returns the indexed positions within `radiusMeters` of `center`. */
export type PositionIndex = (center: Position, radiusMeters: number) => Position[];

export function createPositionIndex(positions: Position[]): PositionIndex {
  const tree = new KDBush(positions.length);
  for (const { lat, lng } of positions) tree.add(lng, lat);
  tree.finish();
  return (center, radiusMeters) =>
    tree
      .range(...getBoxAround(center, radiusMeters))
      .map((index) => positions[index])
      .filter((position) => calculateDistanceMeters(center, position) <= radiusMeters);
}
