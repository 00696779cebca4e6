import { randomUUID } from 'node:crypto';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { type Coverage, readCoverage } from './coverage';
import { indexPbfFile, type PbfFile } from '../../importers/osm/pbf/pbfFile';

/** Valhalla cannot add to existing tiles, so a tile set keeps its extracts for the next build. */
export type StoredExtract = ManifestEntry & { coverage: Coverage };

type ManifestEntry = { sourceName: string; fileName: string };

const MANIFEST_FILE_NAME = 'extracts.json';

/** Coverage is measured anew, so that all extracts of a build are compared on one grid. */
export async function readStoredExtracts(tileSetDirectory: string): Promise<StoredExtract[]> {
  const manifestPath = join(tileSetDirectory, MANIFEST_FILE_NAME);
  const entries: ManifestEntry[] = JSON.parse(await readFile(manifestPath, 'utf8'));
  const extracts: StoredExtract[] = [];
  for (const entry of entries) {
    const file = await indexPbfFile(join(tileSetDirectory, entry.fileName));
    extracts.push({ ...entry, coverage: await readCoverage(file) });
  }
  return extracts;
}

export function writeManifest(tileSetDirectory: string, extracts: StoredExtract[]): Promise<void> {
  const entries = extracts.map(({ sourceName, fileName }) => ({ sourceName, fileName }));
  return writeFile(join(tileSetDirectory, MANIFEST_FILE_NAME), JSON.stringify(entries));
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
