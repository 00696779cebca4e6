import { addMonths } from 'date-fns/addMonths';

import type { PlaceCategory } from '@contract/places';

import { MIN_GENERATED_STOP_COUNT, selectStops } from './stopSelection';
import { describeWalk, WALK_THEMES, type WalkTheme } from './walkThemes';
import { requireCityRow } from '../../cities/cityRepository';
import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import {
  countSkipped,
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../../importers/importSummary';
import { runImport } from '../../importers/place-records/runImport';
import { resolveSchedule } from '../../opening-hours/schedule';
import type { PlaceRow } from '../../places/placeTables';
import type { RoutePlanner } from '../../routing/routePlanner';
import { saveWalk } from '../saveWalk';
import { unlistOtherWalks } from '../walkRepository';

type GenerationDependencies = {
  database: Database;
  routePlanner: RoutePlanner;
  onProgress?: ProgressListener;
};

const CANDIDATE_COUNT = 80;

async function listCities(database: Database, cityId?: string): Promise<CityRow[]> {
  if (cityId !== undefined) return [await requireCityRow(database, cityId, '--city')];
  return database
    .selectFrom('cities')
    .selectAll()
    .where(({ eb, or, selectFrom }) =>
      or([eb('place_count', '>', 0), eb('id', 'in', selectFrom('walks').select('city_id'))]),
    )
    .orderBy('id')
    .execute();
}

/** A walk outlasts the season, so a place that closes for the winter can still be a stop. */
function isClosedAllYear(place: PlaceRow): boolean {
  return [0, 3, 6, 9].every(
    (monthCount) => resolveSchedule(place, addMonths(new Date(), monthCount)).hours?.length === 0,
  );
}

/** Returns the city's most prominent places for `theme`, best first. */
async function findCandidates(
  database: Database,
  cityId: string,
  theme: WalkTheme,
): Promise<PlaceRow[]> {
  let query = database
    .selectFrom('places')
    .selectAll()
    .where('city_id', '=', cityId)
    .where('is_listed', '=', true)
    .where('category', 'in', Object.keys(theme.maxStopCounts) as PlaceCategory[])
    .where('prominence', '>=', theme.minProminence)
    .orderBy('prominence', 'desc')
    .orderBy('id')
    .limit(CANDIDATE_COUNT);
  if (theme.placeTypes) query = query.where('place_type', 'in', theme.placeTypes);
  return (await query.execute()).filter((place) => !isClosedAllYear(place));
}

async function generateCityWalks(
  { database, routePlanner, onProgress }: GenerationDependencies,
  city: CityRow,
  summary: ImportSummary,
): Promise<void> {
  const keptIds: string[] = [];
  for (const theme of WALK_THEMES) {
    const candidates = await findCandidates(database, city.id, theme);
    const stops = await selectStops(routePlanner, theme, candidates);
    if (!stops) {
      const hasEnoughPlaces = candidates.length >= MIN_GENERATED_STOP_COUNT;
      countSkipped(
        summary,
        hasEnoughPlaces ? 'no route of 1 to 5 km joins the places' : 'too few places',
      );
      continue;
    }
    const walk = {
      id: `walk-${city.id}-${theme.name}`,
      cityId: city.id,
      stopPlaceIds: stops.map(({ id }) => id),
      ...describeWalk(theme, city, stops),
    };
    const outcome = await saveWalk(database, routePlanner, { ...walk, origin: 'generated' });
    summary[`${outcome}Count`]++;
    keptIds.push(walk.id);
    onProgress?.(`${walk.id}: ${walk.title.en}, ${stops.length} stops`);
  }
  summary.removedCount += await unlistOtherWalks(database, {
    cityId: city.id,
    origin: 'generated',
    keptIds,
  });
}

/** Generates a walk for each theme in the city `cityId`, or in every city that has places. */
export function generateWalks(
  dependencies: GenerationDependencies,
  cityId?: string,
): Promise<ImportSummary> {
  return runImport(dependencies.database, async (database) => {
    const summary = createImportSummary();
    for (const city of await listCities(database, cityId)) {
      await generateCityWalks({ ...dependencies, database }, city, summary);
    }
    return summary;
  });
}
