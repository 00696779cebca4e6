import { visitBlocks } from './streetScan';
import { visitNodes } from '../../importers/osm/pbf/nodes';
import type { PbfFile } from '../../importers/osm/pbf/pbfFile';

/** The area of an extract, as its node count in each grid cell. Header boxes are unreliable. */
export type Coverage = Record<string, number>;

const CELLS_PER_DEGREE = 200;
const MIN_COVERED_NODE_SHARE = 0.99;

function getCellIndex(lat: number, lng: number): number {
  const rowIndex = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  return rowIndex * 360 * CELLS_PER_DEGREE + Math.floor((lng + 180) * CELLS_PER_DEGREE);
}

export async function readCoverage(file: PbfFile): Promise<Coverage> {
  const coverage: Coverage = {};
  await visitBlocks(file, (block) =>
    visitNodes(block, new Set(), (_id, lat, lng) => {
      const cellIndex = getCellIndex(lat, lng);
      coverage[cellIndex] = (coverage[cellIndex] ?? 0) + 1;
    }),
  );
  return coverage;
}

/** Returns whether `newer` has data, at a comparable density, wherever `older` has. */
export function coversArea(newer: Coverage, older: Coverage): boolean {
  let nodeCount = 0;
  let coveredNodeCount = 0;
  for (const [cellIndex, cellNodeCount] of Object.entries(older)) {
    nodeCount += cellNodeCount;
    if ((newer[cellIndex] ?? 0) >= cellNodeCount / 2) coveredNodeCount += cellNodeCount;
  }
  return coveredNodeCount >= MIN_COVERED_NODE_SHARE * nodeCount;
}

export function overlapsArea(first: Coverage, second: Coverage): boolean {
  return Object.keys(first).some((cellIndex) => cellIndex in second);
}
