import Pbf from 'pbf';

import {
  decodeTags,
  GROUP_FIELDS,
  type PrimitiveBlock,
  type Tags,
  visitElements,
} from './primitiveBlock';

/** Takes plain arguments, because an extract has too many nodes to allocate an object for each. */
type NodeVisitor = (id: number, lat: number, lng: number, tags: Tags | undefined) => void;

type EncodedNode = { id: number; lat: number; lng: number; keys: number[]; values: number[] };

/**
 * A reader for each packed field. IDs and coordinates are differences from the previous node.
 * `tagIndexes` alternates keys and values, with a 0 after the tags of each node.
 */
type DenseNodes = Partial<Record<'ids' | 'lats' | 'lngs' | 'tagIndexes', Pbf>>;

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
  if (field === FIELDS.id) nodes.ids = new Pbf(reader.readBytes());
  if (field === FIELDS.lat) nodes.lats = new Pbf(reader.readBytes());
  if (field === FIELDS.lng) nodes.lngs = new Pbf(reader.readBytes());
  if (field === FIELDS.denseTags) nodes.tagIndexes = new Pbf(reader.readBytes());
}

function readDenseTags(
  block: PrimitiveBlock,
  tagIndexes: Pbf,
  requiredKeys: ReadonlySet<string>,
): Tags | undefined {
  const keys: number[] = [];
  const values: number[] = [];
  while (tagIndexes.pos < tagIndexes.length) {
    const key = tagIndexes.readVarint();
    if (key === 0) break;
    keys.push(key);
    values.push(tagIndexes.readVarint());
  }
  return keys.length > 0 ? decodeTags(block, { keys, values }, requiredKeys) : undefined;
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
    const { ids, lats, lngs, tagIndexes } = reader.readMessage<DenseNodes>(readDenseNodesField, {});
    if (!ids || !lats || !lngs) return;
    let id = 0;
    let lat = 0;
    let lng = 0;
    while (ids.pos < ids.length) {
      id += ids.readSVarint();
      lat += lats.readSVarint();
      lng += lngs.readSVarint();
      visitEncodedNode(id, lat, lng, tagIndexes && readDenseTags(block, tagIndexes, requiredKeys));
    }
  });
}
