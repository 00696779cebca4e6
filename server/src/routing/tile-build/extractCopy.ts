import { open, writeFile } from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { OVERRIDE_STRINGS, type TagOverride } from './tagOverrides';
import { type PbfFile, readBlock } from '../../importers/osm/pbf/pbfFile';
import { GROUP_FIELDS } from '../../importers/osm/pbf/primitiveBlock';

type WayEdits = {
  omittedWayIds: Set<number>;
  /** Appended to the way's tags. Of two values for one key, Valhalla reads the last. */
  tagOverridesByWayId: Map<number, TagOverride[]>;
};

// Field numbers from OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { rawSize: 2, zlibData: 3 };
const BLOCK_FIELDS = { stringTable: 1, group: 2 };
const WAY_FIELDS = { id: 1, keys: 2, values: 3 };
const REQUIRED_FEATURE_FIELD = 4;
const STRING_FIELD = 1;

function encodeBlob(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = new Pbf();
  blob.writeVarintField(BLOB_FIELDS.rawSize, block.length);
  blob.writeBytesField(BLOB_FIELDS.zlibData, deflateSync(block, { level: constants.Z_BEST_SPEED }));
  const header = new Pbf();
  header.writeStringField(BLOB_HEADER_FIELDS.type, type);
  header.writeVarintField(BLOB_HEADER_FIELDS.dataSize, blob.pos);
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.pos);
  return Buffer.concat([headerLength, header.finish(), blob.finish()]);
}

/** Copies `message`, passing each value of `field` through `mapValue`, which may drop it. */
function mapField(
  message: Uint8Array,
  field: number,
  mapValue: (value: Uint8Array) => Uint8Array | undefined,
): Buffer {
  const reader = new Pbf(message);
  const chunks: Uint8Array[] = [];
  while (reader.pos < reader.length) {
    const startOffset = reader.pos;
    const tag = reader.readVarint();
    if (tag >> 3 === field) {
      const writer = new Pbf();
      const value = mapValue(reader.readBytes());
      if (value) writer.writeBytesField(field, value);
      chunks.push(writer.finish());
    } else {
      reader.skip(tag);
      chunks.push(message.subarray(startOffset, reader.pos));
    }
  }
  return Buffer.concat(chunks);
}

function appendPackedValues(message: Uint8Array, field: number, values: number[]): Buffer {
  const writer = new Pbf();
  for (const value of values) writer.writeVarint(value);
  return mapField(message, field, (packed) => Buffer.concat([packed, writer.finish()]));
}

function readWayId(encodedWay: Uint8Array): number {
  let wayId = 0;
  new Pbf(encodedWay).readFields((field, _result, reader) => {
    if (field === WAY_FIELDS.id) wayId = reader.readVarint(true);
  }, undefined);
  return wayId;
}

function editBlock(block: Uint8Array, { omittedWayIds, tagOverridesByWayId }: WayEdits): Buffer {
  let stringCount = 0;
  const blockWithTagStrings = mapField(block, BLOCK_FIELDS.stringTable, (stringTable) => {
    new Pbf(stringTable).readFields(() => stringCount++, undefined);
    const writer = new Pbf();
    for (const text of OVERRIDE_STRINGS) writer.writeStringField(STRING_FIELD, text);
    return Buffer.concat([stringTable, writer.finish()]);
  });
  const getStringIndex = (text: string): number => stringCount + OVERRIDE_STRINGS.indexOf(text);
  return mapField(blockWithTagStrings, BLOCK_FIELDS.group, (group) =>
    mapField(group, GROUP_FIELDS.way, (way) => {
      const wayId = readWayId(way);
      if (omittedWayIds.has(wayId)) return undefined;
      const overrides = tagOverridesByWayId.get(wayId);
      if (!overrides) return way;
      const keyIndexes = overrides.map(({ key }) => getStringIndex(key));
      const valueIndexes = overrides.map(({ value }) => getStringIndex(value));
      const wayWithKeys = appendPackedValues(way, WAY_FIELDS.keys, keyIndexes);
      return appendPackedValues(wayWithKeys, WAY_FIELDS.values, valueIndexes);
    }),
  );
}

async function* encodeEditedFile(file: PbfFile, edits: WayEdits): AsyncGenerator<Buffer> {
  const headerBlock = new Pbf();
  headerBlock.writeStringField(REQUIRED_FEATURE_FIELD, 'OsmSchema-V0.6');
  headerBlock.writeStringField(REQUIRED_FEATURE_FIELD, 'DenseNodes');
  yield encodeBlob('OSMHeader', headerBlock.finish());

  const handle = await open(file.filePath);
  try {
    for (const location of file.dataBlobs) {
      yield encodeBlob('OSMData', editBlock(await readBlock(handle, location), edits));
    }
  } finally {
    await handle.close();
  }
}

export function copyExtract(file: PbfFile, outputPath: string, edits: WayEdits): Promise<void> {
  return writeFile(outputPath, encodeEditedFile(file, edits));
}
