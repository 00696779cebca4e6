import { listTagOverrides, type TagOverride } from './tagOverrides';
import { visitNodes } from '../../importers/osm/pbf/nodes';
import { decodeBlocks, type PbfFile } from '../../importers/osm/pbf/pbfFile';
import type { PrimitiveBlock } from '../../importers/osm/pbf/primitiveBlock';
import { listMemberIds, listWayNodeIds, visitShapes } from '../../importers/osm/pbf/shapes';

type StreetScan = {
  streetWayIds: number[];
  tagOverridesByWayId: Map<number, TagOverride[]>;
  /** The outlines of pedestrian areas that refer to nodes outside the extract. */
  incompleteWayIds: number[];
};

const HIGHWAY_KEYS = new Set(['highway']);

export async function visitBlocks(
  file: PbfFile,
  visit: (block: PrimitiveBlock) => void,
): Promise<void> {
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

export async function scanStreets(file: PbfFile): Promise<StreetScan> {
  const memberWayIds = await readPedestrianAreaMemberIds(file);
  const areaOutlines: { wayId: number; nodeIds: number[] }[] = [];
  const tagOverridesByWayId = new Map<number, TagOverride[]>();
  const streetWayIds: number[] = [];
  await visitBlocks(file, (block) =>
    visitShapes(block, { type: 'way', requiredKeys: HIGHWAY_KEYS }, (way, tags) => {
      if (tags || memberWayIds.has(way.id)) streetWayIds.push(way.id);
      const tagOverrides = tags ? listTagOverrides(tags) : [];
      if (tagOverrides.length > 0) tagOverridesByWayId.set(way.id, tagOverrides);
      if (tags?.area === 'yes' || memberWayIds.has(way.id)) {
        areaOutlines.push({ wayId: way.id, nodeIds: listWayNodeIds(way) });
      }
    }),
  );

  const missingNodeIds = new Set(areaOutlines.flatMap(({ nodeIds }) => nodeIds));
  await visitBlocks(file, (block) =>
    visitNodes(block, new Set(), (id) => missingNodeIds.delete(id)),
  );
  const incompleteWayIds = areaOutlines
    .filter(({ nodeIds }) => nodeIds.some((nodeId) => missingNodeIds.has(nodeId)))
    .map(({ wayId }) => wayId);
  return { streetWayIds, tagOverridesByWayId, incompleteWayIds };
}
