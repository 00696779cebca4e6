import type { Position } from '@contract/common';

export type NodePositions = {
  /** Stores the position of a node, if `id` is one of the expected IDs. */
  setPosition: (id: number, lat: number, lng: number) => void;
  /** Returns the position that stands for a shape. Nodes outside the extract are ignored. */
  locateShape: (nodeIds: number[], isLine: boolean) => Position | undefined;
};

function findIndex(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) low = middle + 1;
    else high = middle;
  }
  return sortedIds[low] === id ? low : -1;
}

/** Returns the middle of the range of `degrees`, rounded to OpenStreetMap's seven decimals. */
function calculateMidrange(degrees: number[]): number {
  const minimum = degrees.reduce((first, second) => Math.min(first, second));
  const maximum = degrees.reduce((first, second) => Math.max(first, second));
  const crossesAntimeridian = maximum - minimum > 180;
  return crossesAntimeridian ? degrees[0] : Math.round((minimum + maximum) * 5e6) / 1e7;
}

/** Holds the positions of `expectedIds` in typed arrays, at 24 bytes a node. */
export function createNodePositions(expectedIds: number[]): NodePositions {
  const sortedIds = new Float64Array(expectedIds).sort();
  const lats = new Float64Array(sortedIds.length).fill(NaN);
  const lngs = new Float64Array(sortedIds.length);
  return {
    setPosition(id, lat, lng) {
      const index = findIndex(sortedIds, id);
      if (index === -1) return;
      lats[index] = lat;
      lngs[index] = lng;
    },
    locateShape(nodeIds, isLine) {
      const indexes = nodeIds
        .map((id) => findIndex(sortedIds, id))
        .filter((index) => !Number.isNaN(lats[index]));
      if (indexes.length === 0) return undefined;
      // The center of a curved line can lie far from the line, so a line takes its middle nodes.
      const middle = (indexes.length - 1) / 2;
      const usedIndexes = isLine
        ? [indexes[Math.floor(middle)], indexes[Math.ceil(middle)]]
        : indexes;
      return {
        lat: calculateMidrange(usedIndexes.map((index) => lats[index])),
        lng: calculateMidrange(usedIndexes.map((index) => lngs[index])),
      };
    },
  };
}
