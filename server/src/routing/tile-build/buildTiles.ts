import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { writeBuilderInputs } from './builderInputs';
import { coversArea } from './coverage';
import {
  readStoredExtracts,
  type StoredExtract,
  storeExtract,
  writeManifest,
} from './storedExtracts';
import { runValhallaTool } from './valhallaTools';
import {
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../../importers/importSummary';
import { indexPbfFile, type PbfFile } from '../../importers/osm/pbf/pbfFile';
import { findCurrentTileSet, getRoutingDirectory, type TileSet } from '../tileSets';

type BuildOptions = {
  dataDirectory: string;
  /** Drops the extracts of earlier builds. */
  replacesAll?: boolean;
  onProgress?: ProgressListener;
};

/** Fills `outputDirectory` with `files` and the earlier extracts whose area they do not cover. */
async function collectExtracts(
  outputDirectory: string,
  files: PbfFile[],
  previousTileSet: TileSet | undefined,
  { replacesAll, onProgress }: BuildOptions,
): Promise<{ extracts: StoredExtract[]; summary: ImportSummary }> {
  const summary = createImportSummary();
  const previousExtracts = previousTileSet
    ? await readStoredExtracts(previousTileSet.directory)
    : [];
  let extracts = replacesAll ? [] : previousExtracts;
  summary.removedCount = previousExtracts.length - extracts.length;

  for (const file of files) {
    const extract = await storeExtract(outputDirectory, file);
    const replacedExtracts = extracts.filter(({ coverage }) =>
      coversArea(extract.coverage, coverage),
    );
    extracts = [...extracts.filter((other) => !replacedExtracts.includes(other)), extract];
    const replacedNames = replacedExtracts.map(({ sourceName }) => sourceName).join(', ');
    summary[replacedNames ? 'updatedCount' : 'addedCount']++;
    onProgress?.(
      `${extract.sourceName}: ${replacedNames ? `replaces ${replacedNames}` : 'new area'}`,
    );
  }

  for (const extract of extracts) {
    if (!previousTileSet || !previousExtracts.includes(extract)) continue;
    const sourcePath = join(previousTileSet.directory, extract.fileName);
    await copyFile(sourcePath, join(outputDirectory, extract.fileName), constants.COPYFILE_FICLONE);
    summary.unchangedCount++;
    onProgress?.(`${extract.sourceName}: kept from the previous build`);
  }
  return { extracts, summary };
}

async function runBuilders(
  tileSetDirectory: string,
  extracts: StoredExtract[],
  onProgress?: ProgressListener,
): Promise<void> {
  onProgress?.('Reading streets and country borders');
  const inputDirectory = resolve(tileSetDirectory, 'inputs');
  const inputPaths = await writeBuilderInputs(tileSetDirectory, extracts, inputDirectory);
  const extractPaths = extracts.map(({ fileName }) => resolve(tileSetDirectory, fileName));
  await runValhallaTool('valhalla_build_admins', tileSetDirectory, extractPaths);
  onProgress?.('Building tiles');
  await runValhallaTool('valhalla_build_tiles', tileSetDirectory, inputPaths);
  await rm(inputDirectory, { recursive: true });
}

/** Keeps the tile set before `version`, which a running request may still be reading. */
async function removeOutdatedBuilds(routingDirectory: string, version: number): Promise<void> {
  const keptNames = [String(version), String(version - 1)];
  for (const name of await readdir(routingDirectory)) {
    if (parseInt(name, 10) <= version && !keptNames.includes(name)) {
      await rm(join(routingDirectory, name), { recursive: true, force: true });
    }
  }
}

/** Builds tiles from `filePaths` and the earlier extracts, and makes them current on success. */
export async function buildTiles(
  options: BuildOptions,
  filePaths: string[],
): Promise<ImportSummary> {
  const { dataDirectory, onProgress } = options;
  const files: PbfFile[] = [];
  for (const filePath of filePaths) files.push(await indexPbfFile(filePath));

  const previousTileSet = findCurrentTileSet(dataDirectory);
  const version = (previousTileSet?.version ?? 0) + 1;
  const routingDirectory = getRoutingDirectory(dataDirectory);
  const outputDirectory = join(routingDirectory, `${version}.partial-${randomUUID()}`);
  await mkdir(outputDirectory, { recursive: true });
  try {
    const { extracts, summary } = await collectExtracts(
      outputDirectory,
      files,
      previousTileSet,
      options,
    );
    await writeManifest(outputDirectory, extracts);
    await runBuilders(outputDirectory, extracts, onProgress);

    if (findCurrentTileSet(dataDirectory)?.version !== previousTileSet?.version) {
      throw new Error(`Another build changed ${routingDirectory} meanwhile: run this one again`);
    }
    await rename(outputDirectory, join(routingDirectory, String(version)));
    await removeOutdatedBuilds(routingDirectory, version);
    return summary;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
