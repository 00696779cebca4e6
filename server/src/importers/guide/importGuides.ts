import { calculateDistanceMeters } from '@contract/distance';

import { saveGuideCityPage } from './guideCityPage';
import { type GuideFile, readGuideFile } from './guideFile';
import { saveGuidePlaces } from './guidePlaces';
import { saveGuideWalks } from './guideWalks';
import { findCityRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import type { RoutePlanner } from '../../routing/routePlanner';
import { getPosition } from '../../search/geography';
import { createImportSummary, type ImportSummary } from '../importSummary';
import { runImport } from '../place-records/runImport';

export type GuideSummaries = { places: ImportSummary; walks: ImportSummary };

/** Allows for day trips, and rejects swapped coordinates and the ID of a namesake city. */
const MAX_CITY_DISTANCE_KILOMETERS = 200;

async function assertValidCity(database: Database, guide: GuideFile): Promise<void> {
  const city = await findCityRow(database, guide.city);
  if (!city)
    throw guide.createError(['city'], `the gazetteer has no city with the ID ${guide.city}`);
  guide.places.forEach((place, index) => {
    const kilometers = Math.round(calculateDistanceMeters(city, getPosition(place) ?? city) / 1000);
    if (kilometers <= MAX_CITY_DISTANCE_KILOMETERS) return;
    throw guide.createError(
      ['places', index, 'lat'],
      `lat and lng must be within ${MAX_CITY_DISTANCE_KILOMETERS} km of ${city.name}, received ${kilometers} km`,
    );
  });
}

async function readGuideFiles(filePaths: string[]): Promise<GuideFile[]> {
  const guides: GuideFile[] = [];
  for (const filePath of new Set(filePaths)) {
    const guide = await readGuideFile(filePath);
    const earlierGuide = guides.find(
      ({ city, sourceKind }) => city === guide.city && sourceKind === guide.sourceKind,
    );
    if (earlierGuide) {
      throw guide.createError(
        ['city'],
        `${earlierGuide.filePath} is also a guide for ${guide.city}`,
      );
    }
    guides.push(guide);
  }
  // A model-written guide comes first, so that the operator's can correct its places.
  return guides.sort((first, second) => Number(second.modelWritten) - Number(first.modelWritten));
}

/** Imports guide files in one transaction. Each replaces the previous guide of its city. */
export async function importGuides(
  { database, routePlanner }: { database: Database; routePlanner: RoutePlanner },
  filePaths: string[],
): Promise<GuideSummaries> {
  const guides = await readGuideFiles(filePaths);
  return runImport(database, async (transaction) => {
    const summaries = { places: createImportSummary(), walks: createImportSummary() };
    for (const guide of guides) {
      await assertValidCity(transaction, guide);
      await saveGuideCityPage(transaction, guide);
      await saveGuidePlaces(transaction, guide, summaries.places);
    }
    // A walk may stop at a place from another of the files.
    for (const guide of guides) {
      await saveGuideWalks({ database: transaction, routePlanner }, guide, summaries.walks);
    }
    return summaries;
  });
}
