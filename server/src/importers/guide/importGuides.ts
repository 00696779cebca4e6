import { saveGuideCityPage } from './guideCityPage';
import { type GuideFile, readGuideFile } from './guideFile';
import { saveGuidePlaces } from './guidePlaces';
import { saveGuideWalks } from './guideWalks';
import { findCityRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import type { RoutePlanner } from '../../routing/routePlanner';
import { createImportSummary, type ImportSummary } from '../importSummary';
import { runImport } from '../place-records/runImport';

export type GuideSummaries = { places: ImportSummary; walks: ImportSummary };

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
  return guides;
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
      if (!(await findCityRow(transaction, guide.city))) {
        throw guide.createError(['city'], `the gazetteer has no city with the ID ${guide.city}`);
      }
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
