import type { GuideFile } from './guideFile';
import type { Database } from '../../database/database';
import { findPlaceRows } from '../../places/placeRepository';
import type { RoutePlanner } from '../../routing/routePlanner';
import { saveWalk } from '../../walks/saveWalk';
import { findWalkRow, unlistOtherWalks } from '../../walks/walkRepository';
import { countSkipped, type ImportSummary } from '../importSummary';

async function assertValidWalk(database: Database, guide: GuideFile, index: number): Promise<void> {
  const { id, stops } = guide.walks[index];
  const storedWalk = await findWalkRow(database, id);
  if (
    storedWalk?.is_listed &&
    (storedWalk.city_id !== guide.city || storedWalk.origin !== 'guide')
  ) {
    const message = `${id} is a ${storedWalk.origin} walk in city ${storedWalk.city_id}`;
    throw guide.createError(['walks', index, 'id'], message);
  }
  const placeById = await findPlaceRows(database, stops);
  const stopIndex = stops.findIndex((placeId) => !placeById.has(placeId));
  if (stopIndex !== -1) {
    const message = `no place has the ID ${stops[stopIndex]}`;
    throw guide.createError(['walks', index, 'stops', stopIndex], message);
  }
}

/** Returns the walks of the city's other guide: the model-written one, or the operator's. */
async function findOtherGuideWalkIds(database: Database, guide: GuideFile): Promise<string[]> {
  const row = await database
    .selectFrom('guide_walks')
    .select('walk_ids')
    .where('city_id', '=', guide.city)
    .where('source_kind', '<>', guide.sourceKind)
    .executeTakeFirst();
  return row?.walk_ids ?? [];
}

export async function saveGuideWalks(
  { database, routePlanner }: { database: Database; routePlanner: RoutePlanner },
  guide: GuideFile,
  summary: ImportSummary,
): Promise<void> {
  const owner = { cityId: guide.city, origin: 'guide' } as const;
  const otherGuideWalkIds = await findOtherGuideWalkIds(database, guide);
  for (const [index, { stops, ...walk }] of guide.walks.entries()) {
    await assertValidWalk(database, guide, index);
    if (guide.modelWritten && otherGuideWalkIds.includes(walk.id)) {
      countSkipped(summary, 'a guide that is not model-written has a walk with the same ID');
      continue;
    }
    const outcome = await saveWalk(database, routePlanner, {
      ...walk,
      ...owner,
      stopPlaceIds: stops,
    });
    summary[`${outcome}Count`] += 1;
  }

  const walkIds = guide.walks.map(({ id }) => id);
  const keptIds = [...walkIds, ...otherGuideWalkIds];
  summary.removedCount += await unlistOtherWalks(database, { ...owner, keptIds });
  await database
    .insertInto('guide_walks')
    .values({ city_id: guide.city, source_kind: guide.sourceKind, walk_ids: walkIds })
    .onConflict((conflict) =>
      conflict.columns(['city_id', 'source_kind']).doUpdateSet({ walk_ids: walkIds }),
    )
    .execute();
}
