import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { overlapsArea } from './coverage';
import { copyExtract } from './extractCopy';
import type { StoredExtract } from './storedExtracts';
import { scanStreets } from './streetScan';
import { indexPbfFile } from '../../importers/osm/pbf/pbfFile';

/**
 * Copies `extracts`, which are ordered oldest first, into `outputDirectory` with the corrections
 * that Valhalla needs. Returns the paths of the copies.
 */
export async function writeBuilderInputs(
  tileSetDirectory: string,
  extracts: StoredExtract[],
  outputDirectory: string,
): Promise<string[]> {
  await mkdir(outputDirectory);
  const writtenWayIds = new Set<number>();
  for (const extract of extracts.toReversed()) {
    const file = await indexPbfFile(join(tileSetDirectory, extract.fileName));
    const { streetWayIds, tagOverridesByWayId, incompleteWayIds } = await scanStreets(file);
    if (streetWayIds.length === 0)
      throw new Error(`${extract.sourceName}: the extract holds no streets`);
    const duplicateWayIds = streetWayIds.filter((wayId) => writtenWayIds.has(wayId));

    await copyExtract(file, join(outputDirectory, extract.fileName), {
      // An incomplete pedestrian area hangs the builder, and routes fail on a duplicate street.
      omittedWayIds: new Set([...incompleteWayIds, ...duplicateWayIds]),
      tagOverridesByWayId,
    });

    if (
      extracts.some((other) => other !== extract && overlapsArea(other.coverage, extract.coverage))
    ) {
      for (const wayId of streetWayIds) writtenWayIds.add(wayId);
    }
  }
  return extracts.map(({ fileName }) => join(outputDirectory, fileName));
}
