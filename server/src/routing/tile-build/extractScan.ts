import { visitNodes } from '../../importers/osm/pbf/nodes';
import { decodeBlocks, type PbfFile } from '../../importers/osm/pbf/pbfFile';
import type { PrimitiveBlock } from '../../importers/osm/pbf/primitiveBlock';
import { listMemberIds, listWayNodeIds, visitShapes } from '../../importers/osm/pbf/shapes';

/** The area of an extract, as its node count in each grid cell. Header boxes are unreliable. */
export type Coverage = Record<string, number>;

type ExtractScan = {
  coverage: Coverage;
  streetCount: number;
  escalatorWayIds: Set<number>;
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

async function readPedestrianAreaMemberIds(file: PbfFile): Promise<Set<number>> {
  const wayIds = new Set<number>();
  await visitBlocks(file, (block) =>
    visitShapes(block, { type: 'relation', requiredKeys: HIGHWAY_KEYS }, (relation, tags) => {
      if (tags?.highway !== 'pedestrian') return;
      for (const wayId of listMemberIds(relation, 'way')) wayIds.add(wayId);
    }),
  );
  return wayIds;
}

export async function scanExtract(file: PbfFile): Promise<ExtractScan> {
  const memberWayIds = await readPedestrianAreaMemberIds(file);
  const areaOutlines: { wayId: number; nodeIds: number[] }[] = [];
  const escalatorWayIds = new Set<number>();
  let streetCount = 0;
  await visitBlocks(file, (block) =>
    visitShapes(block, { type: 'way', requiredKeys: HIGHWAY_KEYS }, (way, tags) => {
      if (tags) streetCount++;
      if (tags?.highway === 'steps' && tags.conveying) escalatorWayIds.add(way.id);
      if (tags?.area === 'yes' || memberWayIds.has(way.id)) {
        areaOutlines.push({ wayId: way.id, nodeIds: listWayNodeIds(way) });
      }
    }),
  );

  const missingNodeIds = new Set(areaOutlines.flatMap(({ nodeIds }) => nodeIds));
  const coverage: Coverage = {};
  await visitBlocks(file, (block) =>
    visitNodes(block, new Set(), (id, lat, lng) => {
      missingNodeIds.delete(id);
      const cellIndex = getCellIndex(lat, lng);
      coverage[cellIndex] = (coverage[cellIndex] ?? 0) + 1;
    }),
  );
  const incompleteWayIds = areaOutlines
    .filter(({ nodeIds }) => nodeIds.some((nodeId) => missingNodeIds.has(nodeId)))
    .map(({ wayId }) => wayId);
  return { coverage, streetCount, escalatorWayIds, incompleteWayIds: new Set(incompleteWayIds) };
}
