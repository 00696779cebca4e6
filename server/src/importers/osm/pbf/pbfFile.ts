import { type FileHandle, open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import Pbf from 'pbf';

import { parseBlock, type PrimitiveBlock } from './primitiveBlock';

export type BlobLocation = { offset: number; length: number };

export type PbfFile = {
  filePath: string;
  /** The encoded bounding box of the header, in hexadecimal. It may differ from the data's extent. */
  headerBox?: string;
  dataBlobs: BlobLocation[];
};

// Field numbers and size limits from OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };
const HEADER_BLOCK_FIELDS = { box: 1, requiredFeature: 4 };
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const LENGTH_PREFIX_BYTES = 4;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** Blocks are inflated on other threads while the caller decodes an earlier one. */
const READ_AHEAD_BYTES = 1024 * 1024;
const INFLATE_OPTIONS = { maxOutputLength: MAX_BLOB_BYTES, chunkSize: 256 * 1024 };

const inflateAsync = promisify(inflate);

function createFormatError(filePath: string, cause: unknown): Error {
  const { message } = cause as Error;
  return new Error(`${filePath}: not a valid .osm.pbf file: ${message}`, { cause });
}

async function readBytes(handle: FileHandle, { offset, length }: BlobLocation): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new Error('the file is truncated');
  return buffer;
}

export async function readBlock(handle: FileHandle, location: BlobLocation): Promise<Uint8Array> {
  const { raw, zlibData } = new Pbf(await readBytes(handle, location)).readFields(
    (field, blob: { raw?: Uint8Array; zlibData?: Uint8Array }, reader) => {
      if (field === BLOB_FIELDS.raw) blob.raw = reader.readBytes();
      if (field === BLOB_FIELDS.zlibData) blob.zlibData = reader.readBytes();
    },
    {},
  );
  if (zlibData) return inflateAsync(zlibData, INFLATE_OPTIONS);
  if (!raw) throw new Error('blocks must be uncompressed or compressed with zlib');
  return raw;
}

async function readBlobHeader(
  handle: FileHandle,
  offset: number,
): Promise<BlobLocation & { type: string }> {
  const length = (await readBytes(handle, { offset, length: LENGTH_PREFIX_BYTES })).readUInt32BE();
  if (length === 0 || length > MAX_BLOB_HEADER_BYTES)
    throw new Error(`no block starts at byte ${offset}`);
  const header = new Pbf(await readBytes(handle, { offset: offset + LENGTH_PREFIX_BYTES, length }));
  const blob = { type: '', offset: offset + LENGTH_PREFIX_BYTES + length, length: 0 };
  header.readFields((field) => {
    if (field === BLOB_HEADER_FIELDS.type) blob.type = header.readString();
    if (field === BLOB_HEADER_FIELDS.dataSize) blob.length = header.readVarint();
  }, undefined);
  if (blob.length > MAX_BLOB_BYTES) throw new Error(`a block exceeds ${MAX_BLOB_BYTES} bytes`);
  return blob;
}

function parseHeaderBlock(block: Uint8Array): Pick<PbfFile, 'headerBox'> {
  return new Pbf(block).readFields((field, header: Pick<PbfFile, 'headerBox'>, reader) => {
    if (field === HEADER_BLOCK_FIELDS.box) {
      header.headerBox = Buffer.from(reader.readBytes()).toString('hex');
    } else if (field === HEADER_BLOCK_FIELDS.requiredFeature) {
      const feature = reader.readString();
      if (!SUPPORTED_FEATURES.includes(feature)) throw new Error(`${feature} is not supported`);
    }
  }, {});
}

/** Locates the blocks of an `.osm.pbf` file. Throws for a truncated file or another format. */
export async function indexPbfFile(filePath: string): Promise<PbfFile> {
  const handle = await open(filePath);
  try {
    const { size } = await handle.stat();
    const headerBlob = await readBlobHeader(handle, 0);
    if (headerBlob.type !== 'OSMHeader') throw new Error('the header block is missing');
    const dataBlobs: BlobLocation[] = [];
    let offset = headerBlob.offset + headerBlob.length;
    while (offset < size) {
      const blob = await readBlobHeader(handle, offset);
      if (blob.type === 'OSMData') dataBlobs.push(blob);
      offset = blob.offset + blob.length;
    }
    if (offset > size) throw new Error('the file is truncated');
    return { filePath, dataBlobs, ...parseHeaderBlock(await readBlock(handle, headerBlob)) };
  } catch (cause) {
    throw createFormatError(filePath, cause);
  } finally {
    await handle.close();
  }
}

/** Yields the result of `decodeBlock` for each of the file's `dataBlobs`, in order. */
export async function* decodeBlocks<Result>(
  { filePath, dataBlobs }: PbfFile,
  decodeBlock: (block: PrimitiveBlock, location: BlobLocation) => Result,
): AsyncGenerator<Result> {
  const handle = await open(filePath);
  const pendingReads: Promise<Uint8Array>[] = [];
  let nextIndex = 0;
  try {
    for (const location of dataBlobs) {
      while (dataBlobs[nextIndex]?.offset < location.offset + READ_AHEAD_BYTES) {
        const read = readBlock(handle, dataBlobs[nextIndex++]);
        // A failure is thrown when this read is awaited, and must not count as unhandled until then.
        read.catch(() => {});
        pendingReads.push(read);
      }
      const [block] = pendingReads.splice(0, 1);
      yield decodeBlock(parseBlock(await block), location);
    }
  } catch (cause) {
    throw createFormatError(filePath, cause);
  } finally {
    await handle.close();
  }
}

/** Returns the locations of the blocks for which `testBlock` is true. */
export async function filterBlocks(
  file: PbfFile,
  testBlock: (block: PrimitiveBlock, location: BlobLocation) => boolean,
): Promise<BlobLocation[]> {
  const locations: BlobLocation[] = [];
  const results = decodeBlocks(file, (block, location) => testBlock(block, location) && location);
  for await (const location of results) if (location) locations.push(location);
  return locations;
}
