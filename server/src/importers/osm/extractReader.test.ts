import { join } from 'node:path';

import { assert, asyncProperty, integer, option, record, string, uniqueArray } from 'fast-check';
import { expect, test } from 'vitest';

import { readExtract } from './extractReader';
import { indexPbfFile } from './pbf/pbfFile';
import { type TestExtract, writePbfFile } from '../../../../dev/testing/server/pbfWriter';
import { createScratchDirectory } from '../../../../dev/testing/server/scratchFiles';

async function readCandidates(extract: TestExtract) {
  const filePath = join(createScratchDirectory(), 'extract.osm.pbf');
  writePbfFile(filePath, extract);
  const { candidateBlocks } = await readExtract(await indexPbfFile(filePath));
  const candidates = [];
  for await (const elements of candidateBlocks) candidates.push(...elements);
  return candidates;
}

test('reads back the ID, position and tags of any node', async () => {
  const nodeArbitrary = record({
    id: integer({ min: 1, max: 2 ** 40 }),
    lat: integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7),
    lng: integer({ min: -18e8, max: 18e8 }).map((units) => units / 1e7),
    tags: option(
      string({ unit: 'grapheme', minLength: 1 }).map((name) => ({ amenity: 'cafe', name })),
      { nil: undefined },
    ),
  });
  await assert(
    asyncProperty(uniqueArray(nodeArbitrary, { selector: ({ id }) => id }), async (nodes) => {
      const expectedElements = nodes
        .filter(({ tags }) => tags)
        .sort((first, second) => first.id - second.id)
        .map(({ id, tags, lat, lng }) => ({ type: 'node', id, tags, position: { lat, lng } }));
      expect(await readCandidates({ nodes })).toEqual(expectedElements);
    }),
    { seed: 20270108, numRuns: 50 },
  );
});

test('positions a way whose nodes are in different blocks', async () => {
  const nodes = Array.from({ length: 20_000 }, (_, index) => ({
    id: index + 1,
    lat: 0,
    lng: (index + 1) / 1e6,
  }));
  const ways = [{ id: 1, nodeIds: [2, 20_000], tags: { amenity: 'marketplace', name: 'Arcade' } }];
  expect(await readCandidates({ nodes, ways })).toMatchObject([
    { position: { lat: 0, lng: 0.010001 } },
  ]);
});
