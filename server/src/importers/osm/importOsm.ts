import { basename } from 'node:path';

import type { Position } from '@contract/common';

import { isCityLabel, saveCityLabels } from './cityLabels';
import { readExtract } from './extractReader';
import { convertElement } from './osmRecord';
import { indexPbfFile, type PbfFile } from './pbf/pbfFile';
import type { Tags } from './pbf/primitiveBlock';
import { findPlaceKind } from './placeKinds';
import { createRemovalTracker } from './removedRecords';
import type { Database } from '../../database/database';
import {
  countSkipped,
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../importSummary';
import { splitIntoBatches } from '../place-records/batches';
import type { PlaceRecord } from '../place-records/placeRecord';
import { runImport } from '../place-records/runImport';
import { retirePlaceRecords, savePlaceRecords } from '../place-records/savePlaceRecords';

type ImportDependencies = { database: Database; onProgress?: ProgressListener };

async function importExtract(
  { database, onProgress }: ImportDependencies,
  file: PbfFile,
  summary: ImportSummary,
): Promise<void> {
  const fileName = basename(file.filePath);
  onProgress?.(`${fileName}: reading positions`);
  const { candidateBlocks, findNearbyFacilities } = await readExtract(file);
  const removalTracker = createRemovalTracker(database, file);
  const cityLabels: { tags: Tags; position: Position }[] = [];

  async function* readRecords(): AsyncGenerator<PlaceRecord> {
    for await (const elements of candidateBlocks) {
      for (const element of elements) {
        const { tags, position } = element;
        if (position && isCityLabel(tags)) cityLabels.push({ tags, position });
        const kind = findPlaceKind(tags);
        if (!kind) continue;
        const result = convertElement(element, kind, findNearbyFacilities);
        if ('skipReason' in result) countSkipped(summary, result.skipReason);
        else yield { ...result, origin: removalTracker.origin };
      }
    }
  }

  let recordCount = 0;
  for await (const records of splitIntoBatches(readRecords())) {
    await removalTracker.addRecords(records);
    await savePlaceRecords(database, records, summary);
    recordCount += records.length;
    onProgress?.(`${fileName}: ${recordCount} places read`);
  }
  await retirePlaceRecords(database, await removalTracker.findRemovedRecords(), summary);
  await saveCityLabels(database, cityLabels);
}

/** Imports the places of `.osm.pbf` extracts in one transaction. */
export async function importOsm(
  { database, onProgress }: ImportDependencies,
  filePaths: string[],
): Promise<ImportSummary> {
  const files: PbfFile[] = [];
  for (const filePath of filePaths) files.push(await indexPbfFile(filePath));
  return runImport(database, async (transaction) => {
    const summary = createImportSummary();
    for (const file of files)
      await importExtract({ database: transaction, onProgress }, file, summary);
    return summary;
  });
}
