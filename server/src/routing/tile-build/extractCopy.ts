import { copyFile, open, writeFile } from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { type PbfFile, readBlock } from '../../importers/osm/pbf/pbfFile';

// Field numbers from OpenStreetMap's fileformat.proto and osmformat.proto.
const FIELDS = {
  blobType: 1,
  blobSize: 3,
  rawSize: 2,
  zlibData: 3,
  requiredFeature: 4,
  group: 2,
  way: 3,
  wayId: 1,
};

function encodeBlob(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = new Pbf();
  blob.writeVarintField(FIELDS.rawSize, block.length);
  blob.writeBytesField(FIELDS.zlibData, deflateSync(block, { level: constants.Z_BEST_SPEED }));
  const header = new Pbf();
  header.writeStringField(FIELDS.blobType, type);
  header.writeVarintField(FIELDS.blobSize, blob.pos);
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

function readWayId(encodedWay: Uint8Array): number {
  return new Pbf(encodedWay).readFields(
    (field, way, reader) => {
      if (field === FIELDS.wayId) way.id = reader.readVarint(true);
    },
    { id: 0 },
  ).id;
}

async function* encodeWithoutWays(file: PbfFile, wayIds: Set<number>): AsyncGenerator<Buffer> {
  const headerBlock = new Pbf();
  headerBlock.writeStringField(FIELDS.requiredFeature, 'OsmSchema-V0.6');
  headerBlock.writeStringField(FIELDS.requiredFeature, 'DenseNodes');
  yield encodeBlob('OSMHeader', headerBlock.finish());

  const handle = await open(file.filePath);
  try {
    for (const location of file.dataBlobs) {
      const block = mapField(await readBlock(handle, location), FIELDS.group, (group) =>
        mapField(group, FIELDS.way, (way) => (wayIds.has(readWayId(way)) ? undefined : way)),
      );
      yield encodeBlob('OSMData', block);
    }
  } finally {
    await handle.close();
  }
}

export function copyExtract(
  file: PbfFile,
  { outputPath, omittedWayIds }: { outputPath: string; omittedWayIds: Set<number> },
): Promise<void> {
  return omittedWayIds.size === 0
    ? copyFile(file.filePath, outputPath)
    : writeFile(outputPath, encodeWithoutWays(file, omittedWayIds));
}
