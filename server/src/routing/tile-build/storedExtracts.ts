import { randomUUID } from 'node:crypto';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { type Coverage, readCoverage } from './coverage';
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
  const coverage = await readCoverage(file);
  const fileName = `${randomUUID()}.osm.pbf`;
  await copyFile(file.filePath, join(tileSetDirectory, fileName));
  return { sourceName: basename(file.filePath), fileName, coverage };
}
