import { open, writeFile } from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { type PbfFile, readBlock } from '../../importers/osm/pbf/pbfFile';
import { GROUP_FIELDS } from '../../importers/osm/pbf/primitiveBlock';

type WayEdits = {
  omittedWayIds: Set<number>;
  /** These ways gain the tag `wheelchair=no`. */
  inaccessibleWayIds: Set<number>;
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

function appendPackedValue(message: Uint8Array, field: number, value: number): Buffer {
  const writer = new Pbf();
  writer.writeVarint(value);
  return mapField(message, field, (values) => Buffer.concat([values, writer.finish()]));
}

function readWayId(encodedWay: Uint8Array): number {
  let wayId = 0;
  new Pbf(encodedWay).readFields((field, _result, reader) => {
    if (field === WAY_FIELDS.id) wayId = reader.readVarint(true);
  }, undefined);
  return wayId;
}

function editBlock(block: Uint8Array, { omittedWayIds, inaccessibleWayIds }: WayEdits): Buffer {
  let stringCount = 0;
  const blockWithTagStrings = mapField(block, BLOCK_FIELDS.stringTable, (stringTable) => {
    new Pbf(stringTable).readFields(() => stringCount++, undefined);
    const writer = new Pbf();
    writer.writeStringField(STRING_FIELD, 'wheelchair');
    writer.writeStringField(STRING_FIELD, 'no');
    return Buffer.concat([stringTable, writer.finish()]);
  });
  return mapField(blockWithTagStrings, BLOCK_FIELDS.group, (group) =>
    mapField(group, GROUP_FIELDS.way, (way) => {
      const wayId = readWayId(way);
      if (omittedWayIds.has(wayId)) return undefined;
      if (!inaccessibleWayIds.has(wayId)) return way;
      const wayWithKey = appendPackedValue(way, WAY_FIELDS.keys, stringCount);
      return appendPackedValue(wayWithKey, WAY_FIELDS.values, stringCount + 1);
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
