import type Pbf from 'pbf';

import {
  decodeDeltas,
  decodeTags,
  GROUP_FIELDS,
  type PrimitiveBlock,
  type Tags,
  visitElements,
} from './primitiveBlock';

/** Takes plain arguments, because an extract has too many nodes to allocate an object for each. */
type NodeVisitor = (id: number, lat: number, lng: number, tags: Tags | undefined) => void;

type EncodedNode = { id: number; lat: number; lng: number; keys: number[]; values: number[] };

/** `tagIndexes` alternates keys and values, with a 0 after the tags of each node. */
type DenseNodes = { ids: number[]; lats: number[]; lngs: number[]; tagIndexes: number[] };

// Field numbers of the Node and DenseNodes messages in OpenStreetMap's osmformat.proto.
const FIELDS = { id: 1, keys: 2, values: 3, lat: 8, lng: 9, denseTags: 10 };
const NANODEGREES_PER_DEGREE = 1e9;

function readNodeField(field: number, node: EncodedNode, reader: Pbf): void {
  if (field === FIELDS.id) node.id = reader.readSVarint();
  if (field === FIELDS.keys) reader.readPackedVarint(node.keys);
  if (field === FIELDS.values) reader.readPackedVarint(node.values);
  if (field === FIELDS.lat) node.lat = reader.readSVarint();
  if (field === FIELDS.lng) node.lng = reader.readSVarint();
}

function readDenseNodesField(field: number, nodes: DenseNodes, reader: Pbf): void {
  if (field === FIELDS.id) nodes.ids = decodeDeltas(reader.readBytes());
  if (field === FIELDS.lat) nodes.lats = decodeDeltas(reader.readBytes());
  if (field === FIELDS.lng) nodes.lngs = decodeDeltas(reader.readBytes());
  if (field === FIELDS.denseTags) reader.readPackedVarint(nodes.tagIndexes);
}

/** Visits every node of `block`. Only a node with one of `requiredKeys` comes with its tags. */
export function visitNodes(
  block: PrimitiveBlock,
  requiredKeys: ReadonlySet<string>,
  visitNode: NodeVisitor,
): void {
  const { granularity, latOffset, lngOffset } = block;
  const visitEncodedNode: NodeVisitor = (id, encodedLat, encodedLng, tags) => {
    const lat = (latOffset + granularity * encodedLat) / NANODEGREES_PER_DEGREE;
    const lng = (lngOffset + granularity * encodedLng) / NANODEGREES_PER_DEGREE;
    // Some writers mark an unknown location with out-of-range coordinates.
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) visitNode(id, lat, lng, tags);
  };

  visitElements(block, GROUP_FIELDS.node, (reader) => {
    const node = reader.readMessage(readNodeField, { id: 0, lat: 0, lng: 0, keys: [], values: [] });
    visitEncodedNode(node.id, node.lat, node.lng, decodeTags(block, node, requiredKeys));
  });

  visitElements(block, GROUP_FIELDS.denseNodes, (reader) => {
    const emptyNodes: DenseNodes = { ids: [], lats: [], lngs: [], tagIndexes: [] };
    const { ids, lats, lngs, tagIndexes } = reader.readMessage(readDenseNodesField, emptyNodes);
    let cursor = 0;
    const readTags = (): Tags | undefined => {
      const keys: number[] = [];
      const values: number[] = [];
      while (tagIndexes[cursor]) {
        keys.push(tagIndexes[cursor++]);
        values.push(tagIndexes[cursor++]);
      }
      return decodeTags(block, { keys, values }, requiredKeys);
    };
    for (let index = 0; index < ids.length; index++, cursor++) {
      const tags = tagIndexes[cursor] ? readTags() : undefined;
      visitEncodedNode(ids[index], lats[index], lngs[index], tags);
    }
  });
}
