import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { BoundingBox } from '@contract/search';

type Tagged = { id: number; tags?: Record<string, string> };
export type TestNode = Tagged & { lat: number; lng: number };
export type TestWay = Tagged & { nodeIds: number[] };
type TestRelation = Tagged & { wayIds: number[] };

export type TestExtract = {
  headerBox?: BoundingBox;
  nodes?: TestNode[];
  ways?: TestWay[];
  /** Every member is a way with the role `outer`. */
  relations?: TestRelation[];
};

type StringIndexer = (text: string) => number;

const ELEMENTS_PER_BLOCK = 8000;
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: (message: Pbf) => void): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

// The field numbers below are those of OpenStreetMap's fileformat.proto and osmformat.proto.
function encodeBlob(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeaderBlock(box?: BoundingBox): Uint8Array {
  return encodeMessage((header) => {
    if (box) {
      const [west, south, east, north] = box.map((degrees) => Math.round(degrees * 1e9));
      const encodedBox = encodeMessage((message) =>
        [west, east, north, south].forEach((edge, index) =>
          message.writeSVarintField(index + 1, edge),
        ),
      );
      header.writeBytesField(1, encodedBox);
    }
    header.writeStringField(4, 'OsmSchema-V0.6');
    header.writeStringField(4, 'DenseNodes');
  });
}

function writeNodes(group: Pbf, nodes: TestNode[], indexString: StringIndexer): void {
  const denseNodes = encodeMessage((message) => {
    message.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    message.writePackedSVarint(8, encodeDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    message.writePackedSVarint(9, encodeDeltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
    message.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexString), 0]),
    );
  });
  group.writeBytesField(2, denseNodes);
}

function writeIdAndTags(message: Pbf, { id, tags = {} }: Tagged, indexString: StringIndexer): void {
  message.writeVarintField(1, id);
  message.writePackedVarint(2, Object.keys(tags).map(indexString));
  message.writePackedVarint(3, Object.values(tags).map(indexString));
}

function writeWays(group: Pbf, ways: TestWay[], indexString: StringIndexer): void {
  for (const way of ways) {
    const encodedWay = encodeMessage((message) => {
      writeIdAndTags(message, way, indexString);
      message.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    });
    group.writeBytesField(3, encodedWay);
  }
}

function writeRelations(group: Pbf, relations: TestRelation[], indexString: StringIndexer): void {
  for (const { wayIds, ...relation } of relations) {
    const encodedRelation = encodeMessage((message) => {
      writeIdAndTags(message, relation, indexString);
      message.writePackedVarint(8, Array(wayIds.length).fill(indexString('outer')));
      message.writePackedSVarint(9, encodeDeltas(wayIds));
      message.writePackedVarint(10, Array(wayIds.length).fill(WAY_MEMBER_TYPE));
    });
    group.writeBytesField(4, encodedRelation);
  }
}

function* encodeDataBlobs<Element extends Tagged>(
  elements: Element[],
  writeGroup: (group: Pbf, elements: Element[], indexString: StringIndexer) => void,
): Generator<Buffer> {
  const sortedElements = elements.toSorted((first, second) => first.id - second.id);
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    const indexByString = new Map([['', 0]]);
    const indexString: StringIndexer = (text) => {
      const index = indexByString.get(text) ?? indexByString.size;
      indexByString.set(text, index);
      return index;
    };
    const group = encodeMessage((message) =>
      writeGroup(message, sortedElements.slice(start, start + ELEMENTS_PER_BLOCK), indexString),
    );
    const stringTable = encodeMessage((message) => {
      for (const text of indexByString.keys()) message.writeBytesField(1, Buffer.from(text));
    });
    const block = encodeMessage((message) => {
      message.writeBytesField(1, stringTable);
      message.writeBytesField(2, group);
    });
    yield encodeBlob('OSMData', block);
  }
}

/** Writes an `.osm.pbf` file, sorted by type and ID. */
export function writePbfFile(
  filePath: string,
  { headerBox, nodes = [], ways = [], relations = [] }: TestExtract,
): void {
  const blobs = [
    encodeBlob('OSMHeader', encodeHeaderBlock(headerBox)),
    ...encodeDataBlobs(nodes, writeNodes),
    ...encodeDataBlobs(ways, writeWays),
    ...encodeDataBlobs(relations, writeRelations),
  ];
  writeFileSync(filePath, Buffer.concat(blobs));
}
