import { isCandidate, NAME_AND_FACILITY_KEYS as requiredKeys } from './elementFilter';
import { type Facility, readPublicFacility } from './facilities';
import { type BlobLocation, filterBlocks, type PbfFile } from './pbf/pbfFile';
import { GROUP_FIELDS, listGroups, type PrimitiveBlock, type Tags } from './pbf/primitiveBlock';
import { listMemberIds, listWayNodeIds, visitShapes } from './pbf/shapes';

/** The nodes of a way or relation whose position is needed. */
type Outline = {
  /** The type's initial and the ID, such as `w518071791`. */
  elementId: string;
  facility?: Facility;
  nodeIds: number[];
  isLine: boolean;
};

type OutlineScan = {
  outlines: Outline[];
  /** The blobs that hold the ways and relations of `outlines`. */
  outlineBlobs: BlobLocation[];
  nodeBlobs: BlobLocation[];
};

/** Other relations, such as routes and collections, have no single position. */
const AREA_RELATION_TYPES = ['multipolygon', 'boundary', 'site', 'building', 'square'];

function createOutline(elementId: string, tags: Tags): Outline | undefined {
  const facility = readPublicFacility(tags);
  return facility || isCandidate(tags)
    ? { elementId, facility, nodeIds: [], isLine: false }
    : undefined;
}

function readRelationOutlines(
  block: PrimitiveBlock,
  parentsByWayId: Map<number, Outline[]>,
): Outline[] {
  const outlines: Outline[] = [];
  visitShapes(block, { type: 'relation', requiredKeys }, (relation, tags) => {
    if (!tags?.type || !AREA_RELATION_TYPES.includes(tags.type)) return;
    const outline = createOutline(`r${relation.id}`, tags);
    if (!outline) return;
    outline.nodeIds = listMemberIds(relation, 'node');
    for (const wayId of listMemberIds(relation, 'way')) {
      parentsByWayId.set(wayId, [...(parentsByWayId.get(wayId) ?? []), outline]);
    }
    outlines.push(outline);
  });
  return outlines;
}

/** Also adds the nodes of each way to the outlines of its parent relations. */
function readWayOutlines(block: PrimitiveBlock, parentsByWayId: Map<number, Outline[]>): Outline[] {
  const outlines: Outline[] = [];
  visitShapes(block, { type: 'way', requiredKeys }, (way, tags) => {
    const outline = tags && createOutline(`w${way.id}`, tags);
    const parents = parentsByWayId.get(way.id);
    if (!outline && !parents) return;
    const nodeIds = listWayNodeIds(way);
    for (const parent of parents ?? []) parent.nodeIds.push(...nodeIds);
    if (outline) outlines.push({ ...outline, nodeIds, isLine: nodeIds[0] !== nodeIds.at(-1) });
  });
  return outlines;
}

function hasGroup(block: PrimitiveBlock, groupField: number): boolean {
  return listGroups(block, groupField).length > 0;
}

/** Reads the relations of `file` and then its ways, because a file lists members before their parents. */
export async function scanOutlines(file: PbfFile): Promise<OutlineScan> {
  const outlineLists: Outline[][] = [];
  const parentsByWayId = new Map<number, Outline[]>();
  const nodeBlobs: BlobLocation[] = [];
  const wayBlobs: BlobLocation[] = [];
  const addOutlines = (outlines: Outline[]): boolean => {
    outlineLists.push(outlines);
    return outlines.length > 0;
  };

  const relationOutlineBlobs = await filterBlocks(file, (block, location) => {
    if (hasGroup(block, GROUP_FIELDS.denseNodes) || hasGroup(block, GROUP_FIELDS.node)) {
      nodeBlobs.push(location);
    }
    if (hasGroup(block, GROUP_FIELDS.way)) wayBlobs.push(location);
    return addOutlines(readRelationOutlines(block, parentsByWayId));
  });
  const wayOutlineBlobs = await filterBlocks({ ...file, dataBlobs: wayBlobs }, (block) =>
    addOutlines(readWayOutlines(block, parentsByWayId)),
  );
  const outlineBlobs = [...wayOutlineBlobs, ...relationOutlineBlobs];
  return { outlines: outlineLists.flat(), outlineBlobs, nodeBlobs };
}
