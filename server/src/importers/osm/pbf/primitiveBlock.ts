import Pbf from 'pbf';

export type Tags = Partial<Record<string, string>>;

/** A block of about 8,000 elements. Its groups and strings are decoded only on demand. */
export type PrimitiveBlock = {
  groups: Uint8Array[];
  getString: (index: number) => string;
  /** Nanodegrees per unit of a coordinate. */
  granularity: number;
  latOffset: number;
  lngOffset: number;
};

// Field numbers from OpenStreetMap's osmformat.proto.
const BLOCK_FIELDS = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
export const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };

function createStringReader(stringTable: Uint8Array): PrimitiveBlock['getString'] {
  const reader = new Pbf(stringTable);
  const offsets: number[] = [];
  reader.readFields(() => offsets.push(reader.pos), undefined);
  const strings = new Array<string | undefined>(offsets.length);
  const readString = (index: number): string => {
    if (!(index in offsets)) throw new Error(`string index ${index} is out of range`);
    reader.pos = offsets[index];
    return reader.readString();
  };
  return (index) => (strings[index] ??= readString(index));
}

export function parseBlock(bytes: Uint8Array): PrimitiveBlock {
  const reader = new Pbf(bytes);
  let stringTable: Uint8Array = new Uint8Array();
  let readString: PrimitiveBlock['getString'] | undefined;
  const block: PrimitiveBlock = {
    groups: [],
    getString: (index) => (readString ??= createStringReader(stringTable))(index),
    granularity: 100,
    latOffset: 0,
    lngOffset: 0,
  };
  return reader.readFields((field) => {
    if (field === BLOCK_FIELDS.stringTable) stringTable = reader.readBytes();
    if (field === BLOCK_FIELDS.group) block.groups.push(reader.readBytes());
    if (field === BLOCK_FIELDS.granularity) block.granularity = reader.readVarint();
    if (field === BLOCK_FIELDS.latOffset) block.latOffset = reader.readVarint(true);
    if (field === BLOCK_FIELDS.lngOffset) block.lngOffset = reader.readVarint(true);
  }, block);
}

/** Returns the groups that hold elements of the type `groupField`. A group never mixes types. */
export function listGroups({ groups }: PrimitiveBlock, groupField: number): Uint8Array[] {
  // The first byte of a message is its first field's number, followed by three bits of wire type.
  return groups.filter((group) => group[0] >> 3 === groupField);
}

/** Calls `readElement` with a reader that is at the start of each element of the type `groupField`. */
export function visitElements(
  block: PrimitiveBlock,
  groupField: number,
  readElement: (reader: Pbf) => void,
): void {
  for (const group of listGroups(block, groupField)) {
    const reader = new Pbf(group);
    reader.readFields(() => readElement(reader), undefined);
  }
}

/** Decodes a packed field in which each value is the difference from the one before. */
export function decodeDeltas(packedValues: Uint8Array | undefined): number[] {
  const values: number[] = [];
  if (!packedValues) return values;
  const reader = new Pbf(packedValues);
  let value = 0;
  while (reader.pos < reader.length) values.push((value += reader.readSVarint()));
  return values;
}

/** Returns the tags, or undefined when none of their keys is among `requiredKeys`. */
export function decodeTags(
  { getString }: PrimitiveBlock,
  { keys, values }: { keys: number[]; values: number[] },
  requiredKeys: ReadonlySet<string>,
): Tags | undefined {
  if (!keys.some((key) => requiredKeys.has(getString(key)))) return undefined;
  const tags: Tags = Object.create(null);
  keys.forEach((key, index) => (tags[getString(key)] = getString(values[index])));
  return tags;
}
