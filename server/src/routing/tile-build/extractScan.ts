import { visitNodes } from '../../importers/osm/pbf/nodes';
import { decodeBlocks, type PbfFile } from '../../importers/osm/pbf/pbfFile';
import type { PrimitiveBlock } from '../../importers/osm/pbf/primitiveBlock';
import { listMemberIds, listWayNodeIds, visitShapes } from '../../importers/osm/pbf/shapes';

/** The area of an extract, as its node count in each grid cell. Header boxes are unreliable. */
export type Coverage = Record<string, number>;

type ExtractScan = {
  coverage: Coverage;
  /** The outlines of pedestrian areas that refer to nodes outside the extract. */
  incompleteWayIds: Set<number>;
};

const CELLS_PER_DEGREE = 100;
const MIN_COVERED_NODE_SHARE = 0.99;
const HIGHWAY_KEYS = new Set(['highway']);

function getCellIndex(lat: number, lng: number): number {
  const rowIndex = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  return rowIndex * 360 * CELLS_PER_DEGREE + Math.floor((lng + 180) * CELLS_PER_DEGREE);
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

async function visitBlocks(file: PbfFile, visit: (block: PrimitiveBlock) => void): Promise<void> {
  for await (const block of decodeBlocks(file, (decodedBlock) => decodedBlock)) visit(block);
}

export async function hasStreets(file: PbfFile): Promise<boolean> {
  const streetCounts = decodeBlocks(file, (block) => {
    let streetCount = 0;
    visitShapes(block, { type: 'way', requiredKeys: HIGHWAY_KEYS }, (_way, tags) => {
      if (tags) streetCount++;
    });
    return streetCount;
  });
  for await (const streetCount of streetCounts) if (streetCount > 0) return true;
  return false;
}

/** Returns the node IDs of each way that outlines a pedestrian area or a part of one. */
async function readAreaOutlines(file: PbfFile): Promise<Map<number, number[]>> {
  const memberWayIds = new Set<number>();
  await visitBlocks(file, (block) =>
    visitShapes(block, { type: 'relation', requiredKeys: HIGHWAY_KEYS }, (relation, tags) => {
      if (tags?.highway !== 'pedestrian') return;
      for (const wayId of listMemberIds(relation, 'way')) memberWayIds.add(wayId);
    }),
  );
  const nodeIdsByWayId = new Map<number, number[]>();
  await visitBlocks(file, (block) =>
    visitShapes(block, { type: 'way', requiredKeys: HIGHWAY_KEYS }, (way, tags) => {
      if (tags?.area === 'yes' || memberWayIds.has(way.id)) {
        nodeIdsByWayId.set(way.id, listWayNodeIds(way));
      }
    }),
  );
  return nodeIdsByWayId;
}

export async function scanExtract(file: PbfFile): Promise<ExtractScan> {
  const nodeIdsByWayId = await readAreaOutlines(file);
  const missingNodeIds = new Set([...nodeIdsByWayId.values()].flat());
  const coverage: Coverage = {};
  await visitBlocks(file, (block) =>
    visitNodes(block, new Set(), (id, lat, lng) => {
      missingNodeIds.delete(id);
      const cellIndex = getCellIndex(lat, lng);
      coverage[cellIndex] = (coverage[cellIndex] ?? 0) + 1;
    }),
  );
  const incompleteWayIds = [...nodeIdsByWayId]
    .filter(([, nodeIds]) => nodeIds.some((nodeId) => missingNodeIds.has(nodeId)))
    .map(([wayId]) => wayId);
  return { coverage, incompleteWayIds: new Set(incompleteWayIds) };
}
