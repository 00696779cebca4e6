import type { Position } from '@contract/common';

import { isCandidate, NAME_AND_FACILITY_KEYS, NAME_KEYS } from './elementFilter';
import {
  createFacilityFinder,
  type FacilityFinder,
  type LocatedFacility,
  readPublicFacility,
} from './facilities';
import { createNodePositions } from './nodePositions';
import { scanOutlines } from './outlines';
import { visitNodes } from './pbf/nodes';
import { decodeBlocks, filterBlocks, type PbfFile } from './pbf/pbfFile';
import type { PrimitiveBlock, Tags } from './pbf/primitiveBlock';
import { visitShapes } from './pbf/shapes';

export type OsmElement = {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags: Tags;
  /** Undefined when the extract has none of the element's nodes. */
  position?: Position;
};

type Extract = {
  /** The elements that may become places or name cities, one block at a time. */
  candidateBlocks: AsyncIterable<OsmElement[]>;
  findNearbyFacilities: FacilityFinder;
};

function listCandidates(
  block: PrimitiveBlock,
  positionByElementId: Map<string, Position>,
): OsmElement[] {
  const elements: OsmElement[] = [];
  visitNodes(block, NAME_KEYS, (id, lat, lng, tags) => {
    if (isCandidate(tags)) elements.push({ type: 'node', id, tags, position: { lat, lng } });
  });
  for (const type of ['way', 'relation'] as const) {
    visitShapes(block, { type, requiredKeys: NAME_KEYS }, ({ id }, tags) => {
      if (!isCandidate(tags)) return;
      elements.push({ type, id, tags, position: positionByElementId.get(type[0] + id) });
    });
  }
  return elements;
}

/** Resolves the positions in `file`, then streams its candidates: memory holds geometry but no tags. */
export async function readExtract(file: PbfFile): Promise<Extract> {
  const { outlines, outlineBlobs, nodeBlobs } = await scanOutlines(file);
  const nodePositions = createNodePositions(outlines.flatMap(({ nodeIds }) => nodeIds));
  const facilities: LocatedFacility[] = [];
  const candidateNodeBlobs = await filterBlocks({ ...file, dataBlobs: nodeBlobs }, (block) => {
    let hasCandidate = false;
    visitNodes(block, NAME_AND_FACILITY_KEYS, (id, lat, lng, tags) => {
      nodePositions.setPosition(id, lat, lng);
      const facility = tags && readPublicFacility(tags);
      if (facility) facilities.push({ lat, lng, facility });
      hasCandidate ||= isCandidate(tags);
    });
    return hasCandidate;
  });

  const positionByElementId = new Map<string, Position>();
  for (const { elementId, facility, nodeIds, isLine } of outlines) {
    const position = nodePositions.locateShape(nodeIds, isLine);
    if (!position) continue;
    positionByElementId.set(elementId, position);
    if (facility) facilities.push({ ...position, facility });
  }
  const dataBlobs = [...new Set([...candidateNodeBlobs, ...outlineBlobs])].sort(
    (first, second) => first.offset - second.offset,
  );
  return {
    candidateBlocks: decodeBlocks({ ...file, dataBlobs }, (block) =>
      listCandidates(block, positionByElementId),
    ),
    findNearbyFacilities: createFacilityFinder(facilities),
  };
}
