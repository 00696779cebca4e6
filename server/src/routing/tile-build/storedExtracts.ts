import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { copyExtract } from './extractCopy';
import { type Coverage, scanExtract } from './extractScan';
import type { PbfFile } from '../../importers/osm/pbf/pbfFile';

/** Valhalla cannot add to existing tiles, so a tile set keeps its extracts for the next build. */
export type StoredExtract = { sourceName: string; fileName: string; coverage: Coverage };

const MANIFEST_FILE_NAME = 'extracts.json';

export async function readManifest(tileSetDirectory: string): Promise<StoredExtract[]> {
  return JSON.parse(await readFile(join(tileSetDirectory, MANIFEST_FILE_NAME), 'utf8'));
}

export function writeManifest(tileSetDirectory: string, extracts: StoredExtract[]): Promise<void> {
  return writeFile(join(tileSetDirectory, MANIFEST_FILE_NAME), JSON.stringify(extracts));
}

export async function storeExtract(
  tileSetDirectory: string,
  file: PbfFile,
): Promise<StoredExtract> {
  const { coverage, streetCount, escalatorWayIds, incompleteWayIds } = await scanExtract(file);
  if (streetCount === 0) throw new Error(`${file.filePath}: the extract holds no streets`);
  const fileName = `${randomUUID()}.osm.pbf`;
  await copyExtract(file, join(tileSetDirectory, fileName), {
    // Valhalla's builder hangs on a pedestrian area whose outline lacks a node.
    omittedWayIds: incompleteWayIds,
    // Valhalla keeps wheelchairs off steps, but not off escalators.
    inaccessibleWayIds: escalatorWayIds,
  });
  return { sourceName: basename(file.filePath), fileName, coverage };
}
