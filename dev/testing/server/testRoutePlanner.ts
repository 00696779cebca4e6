import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { writePbfFile } from './pbfWriter';
import { createStreetExtract, createStreetGrid, type Street } from './streetExtract';
import type { RoutePlanner } from '../../../server/src/routing/routePlanner';
import { buildTiles } from '../../../server/src/routing/tile-build/buildTiles';
import { createValhallaRoutePlanner } from '../../../server/src/routing/valhallaRoutePlanner';

/** Returns real Valhalla on tiles of `streets`, which are deleted after the calling test file. */
export async function createTestRoutePlanner(
  streets: Street[] = createStreetGrid(2000),
): Promise<RoutePlanner> {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'rawi-test-'));
  afterAll(() => rmSync(dataDirectory, { recursive: true }));
  const filePath = join(dataDirectory, 'streets.osm.pbf');
  writePbfFile(filePath, createStreetExtract(streets));
  await buildTiles({ dataDirectory }, [filePath]);
  return createValhallaRoutePlanner(dataDirectory);
}
