import type Pbf from 'pbf';

import {
  decodeDeltas,
  decodeTags,
  GROUP_FIELDS,
  type PrimitiveBlock,
  type Tags,
  visitElements,
} from './primitiveBlock';

/** A way or a relation. Its members stay encoded until `listMemberIds` is called. */
export type Shape = {
  id: number;
  keys: number[];
  values: number[];
  wayNodeIds?: Uint8Array;
  memberIds?: Uint8Array;
  memberTypes?: number[];
};

// Field numbers of the Way and Relation messages in OpenStreetMap's osmformat.proto.
const FIELDS = { id: 1, keys: 2, values: 3, wayNodeIds: 8, memberIds: 9, memberTypes: 10 };
const MEMBER_TYPES = { node: 0, way: 1 };

function readSharedField(field: number, shape: Shape, reader: Pbf): void {
  if (field === FIELDS.id) shape.id = reader.readVarint(true);
  if (field === FIELDS.keys) reader.readPackedVarint(shape.keys);
  if (field === FIELDS.values) reader.readPackedVarint(shape.values);
}

function readWayField(field: number, way: Shape, reader: Pbf): void {
  if (field === FIELDS.wayNodeIds) way.wayNodeIds = reader.readBytes();
  else readSharedField(field, way, reader);
}

function readRelationField(field: number, relation: Shape, reader: Pbf): void {
  if (field === FIELDS.memberIds) relation.memberIds = reader.readBytes();
  else if (field === FIELDS.memberTypes) relation.memberTypes = reader.readPackedVarint();
  else readSharedField(field, relation, reader);
}

/** Visits the ways or relations of `block`. Only one with one of `requiredKeys` comes with its tags. */
export function visitShapes(
  block: PrimitiveBlock,
  { type, requiredKeys }: { type: 'way' | 'relation'; requiredKeys: ReadonlySet<string> },
  visitShape: (shape: Shape, tags: Tags | undefined) => void,
): void {
  const readField = type === 'way' ? readWayField : readRelationField;
  visitElements(block, GROUP_FIELDS[type], (reader) => {
    const shape = reader.readMessage(readField, { id: 0, keys: [], values: [] });
    visitShape(shape, decodeTags(block, shape, requiredKeys));
  });
}

export function listWayNodeIds(way: Shape): number[] {
  return decodeDeltas(way.wayNodeIds);
}

export function listMemberIds(relation: Shape, type: keyof typeof MEMBER_TYPES): number[] {
  return decodeDeltas(relation.memberIds).filter(
    (_, index) => relation.memberTypes?.[index] === MEMBER_TYPES[type],
  );
}
