import type { Position } from '@contract/common';
import { convertToRadians, EARTH_RADIUS_METERS } from '@contract/distance';

import type { TestNode, TestWay } from './pbfWriter';

/** Metres east and north of an origin. */
type Offset = [number, number];

export type Street = { offsets: Offset[]; tags: Record<string, string> };

const ROME_ORIGIN: Position = { lat: 41.89, lng: 12.47 };
const METERS_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_METERS;
const BLOCK_METERS = 100;

export function getOffsetPosition([east, north]: Offset, origin = ROME_ORIGIN): Position {
  return {
    lat: origin.lat + north / METERS_PER_DEGREE,
    lng: origin.lng + east / METERS_PER_DEGREE / Math.cos(convertToRadians(origin.lat)),
  };
}

/** Returns a square of 100 m blocks. `Row 200` runs east, 200 m north of the origin. */
export function createStreetGrid(sideMeters: number): Street[] {
  const lines = Array.from(
    { length: sideMeters / BLOCK_METERS + 1 },
    (_, index) => index * BLOCK_METERS,
  );
  return lines.flatMap((line): Street[] => [
    {
      offsets: lines.map((east) => [east, line]),
      tags: { highway: 'residential', name: `Row ${line}` },
    },
    {
      offsets: lines.map((north) => [line, north]),
      tags: { highway: 'residential', name: `Column ${line}` },
    },
  ]);
}

/** Streets meet where they share an offset. */
export function createStreetExtract(
  streets: Street[],
  { origin = ROME_ORIGIN, firstId = 1 } = {},
): { nodes: TestNode[]; ways: TestWay[] } {
  const nodeByOffset = new Map<string, TestNode>();
  const getNodeId = (offset: Offset): number => {
    const node = nodeByOffset.get(String(offset)) ?? {
      id: firstId + nodeByOffset.size,
      ...getOffsetPosition(offset, origin),
    };
    nodeByOffset.set(String(offset), node);
    return node.id;
  };
  const ways = streets.map(({ offsets, tags }, index) => ({
    id: firstId + index,
    nodeIds: offsets.map(getNodeId),
    tags,
  }));
  return { nodes: [...nodeByOffset.values()], ways };
}
