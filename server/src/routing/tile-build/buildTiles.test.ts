import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { buildTiles } from './buildTiles';
import { writePbfFile } from '../../../../dev/testing/server/pbfWriter';
import {
  createScratchDirectory,
  writeScratchFile,
} from '../../../../dev/testing/server/scratchFiles';
import {
  createStreetExtract,
  createStreetGrid,
  getOffsetPosition,
} from '../../../../dev/testing/server/streetExtract';
import { getRoutingDirectory } from '../tileSets';
import { createValhallaRoutePlanner } from '../valhallaRoutePlanner';

const ROME = { origin: { lat: 41.89, lng: 12.47 }, firstId: 1 };
const CAIRO = { origin: { lat: 30.04, lng: 31.23 }, firstId: 1000 };

let dataDirectory;
let routePlanner;

beforeEach(() => {
  dataDirectory = createScratchDirectory();
  routePlanner = createValhallaRoutePlanner(dataDirectory);
});

/** Every file has the same name, which must not decide what an extract replaces. */
function writeExtract(extract) {
  const filePath = join(createScratchDirectory(), 'city.osm.pbf');
  writePbfFile(filePath, extract);
  return filePath;
}

function writeCity(city, streets = createStreetGrid(500)) {
  return writeExtract(createStreetExtract(streets, city));
}

function findRoute({ origin }) {
  const to = getOffsetPosition([300, 0], origin);
  return routePlanner.findRoute({ from: origin, to, stepFree: false });
}

test('a running planner uses the first tiles once they are built', async () => {
  expect(await findRoute(ROME)).toBeNull();
  await buildTiles({ dataDirectory }, [writeCity(ROME)]);
  expect(await findRoute(ROME)).not.toBeNull();
});

test('adding a city keeps an earlier one, even if its file is gone', async () => {
  const romePath = writeCity(ROME);
  await buildTiles({ dataDirectory }, [romePath]);
  rmSync(romePath);

  const summary = await buildTiles({ dataDirectory }, [writeCity(CAIRO)]);

  expect(summary).toMatchObject({ addedCount: 1, unchangedCount: 1 });
  expect([await findRoute(ROME), await findRoute(CAIRO)]).not.toContain(null);
});

test('a newer extract of an area replaces its streets in a running planner', async () => {
  await buildTiles({ dataDirectory }, [writeCity(ROME)]);
  await findRoute(ROME);
  const remainingStreets = createStreetGrid(500).filter(({ tags }) => tags.name !== 'Row 0');

  await buildTiles({ dataDirectory }, [writeCity(ROME, remainingStreets)]);

  expect((await findRoute(ROME)).distanceMeters).toBeCloseTo(500, -1);
});

test('an extract of one district keeps the rest of the city', async () => {
  const filePaths = [
    writeCity(ROME, createStreetGrid(2000)),
    writeCity({ ...ROME, firstId: 1000 }),
  ];
  expect(await buildTiles({ dataDirectory }, filePaths)).toMatchObject({
    addedCount: 2,
    updatedCount: 0,
  });
});

test('routes from one extract into an adjacent one', async () => {
  const { nodes, ways } = createStreetExtract(createStreetGrid(2000), ROME);
  const halves = [
    nodes.filter(({ lng }) => lng <= getOffsetPosition([1000, 0]).lng),
    nodes.filter(({ lng }) => lng >= getOffsetPosition([1000, 0]).lng),
  ].map((halfNodes, index) => ({
    nodes: halfNodes,
    ways: ways.flatMap(({ id, tags, nodeIds }) => {
      const halfNodeIds = nodeIds.filter((nodeId) => halfNodes.some((node) => node.id === nodeId));
      return halfNodeIds.length > 1 ? [{ id: id + index * 1000, tags, nodeIds: halfNodeIds }] : [];
    }),
  }));

  await buildTiles({ dataDirectory }, halves.map(writeExtract));

  const query = { from: ROME.origin, to: getOffsetPosition([2000, 0]), stepFree: false };
  expect(await routePlanner.findRoute(query)).not.toBeNull();
});

test('a street in two overlapping extracts comes from the newer one', async () => {
  const city = createStreetExtract(createStreetGrid(2000), ROME);
  const closedStreet = { ...city.ways[0], tags: { highway: 'residential', foot: 'no' } };
  const streetNodes = city.nodes.filter(({ id }) => closedStreet.nodeIds.includes(id));

  await buildTiles(
    { dataDirectory },
    [city, { nodes: streetNodes, ways: [closedStreet] }].map(writeExtract),
  );

  expect((await findRoute(ROME)).distanceMeters).toBeCloseTo(500, -1);
});

test('replacesAll drops the earlier cities', async () => {
  await buildTiles({ dataDirectory }, [writeCity(ROME)]);
  await buildTiles({ dataDirectory, replacesAll: true }, [writeCity(CAIRO)]);
  expect(await findRoute(ROME)).toBeNull();
});

test('keeps only the current and the previous tile set', async () => {
  for (const city of [ROME, CAIRO, ROME]) await buildTiles({ dataDirectory }, [writeCity(city)]);
  expect(readdirSync(getRoutingDirectory(dataDirectory))).toEqual(['2', '3']);
});

test('a build that fails midway leaves the current tiles alone', async () => {
  await buildTiles({ dataDirectory }, [writeCity(ROME)]);
  const onProgress = (message) => {
    if (message === 'Building tiles') throw new Error('interrupted');
  };

  await expect(buildTiles({ dataDirectory, onProgress }, [writeCity(CAIRO)])).rejects.toThrow(
    'interrupted',
  );

  expect(readdirSync(getRoutingDirectory(dataDirectory))).toEqual(['1']);
});

test('of two concurrent builds, one fails rather than drop the city of the other', async () => {
  const results = await Promise.allSettled(
    [ROME, CAIRO].map((city) => buildTiles({ dataDirectory }, [writeCity(city)])),
  );
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('builds an extract whose pedestrian area lacks a node', async () => {
  // prettier-ignore
  const offsets = [[0, 0], [0, -100], [-100, -100], [-100, 0], [0, 0]];
  const square = { offsets, tags: { highway: 'pedestrian', area: 'yes' } };
  const { nodes, ways } = createStreetExtract([...createStreetGrid(500), square], ROME);

  await buildTiles({ dataDirectory }, [writeExtract({ nodes: nodes.slice(0, -1), ways })]);

  expect(await findRoute(ROME)).not.toBeNull();
});

test('names a file that is not a PBF', async () => {
  const filePath = writeScratchFile('page.osm.pbf', '<html>Not found</html>');
  await expect(buildTiles({ dataDirectory }, [filePath])).rejects.toThrow(
    /page\.osm\.pbf: not a valid/,
  );
});

test('refuses an extract without streets', async () => {
  const filePath = writeExtract({ nodes: [{ id: 1, ...ROME.origin }] });
  await expect(buildTiles({ dataDirectory }, [filePath])).rejects.toThrow('holds no streets');
});
