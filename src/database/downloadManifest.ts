import { listLegIds } from '@/api/legSource';
import type { DownloadItem, DownloadTarget } from '@/domain/downloads';
import { isPlannedWalkId } from '@/domain/plannedWalk';
import { getStoryAccess } from '@/domain/storyAccess';
import { getLanguage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';
import type { Walk } from '@contract/walks';

import { readStoryRights } from './freeStoryRepository';
import { readLocalizedPlan } from './localizedPlan';
import { readCachedRecord } from './recordCache';
import { SAVED_RECORD_JOIN } from './savedRecordJoin';
import type { SqlExecutor } from './sqlConnection';
import { readWalkProgress } from './walkProgressRepository';

type DownloadManifest = {
  /** In download order. Stories come last, because they are the slowest and the first to be rate-limited. */
  requiredItems: DownloadItem[];
  /** Pinned but never requested, so that a story that the user unlocks and opens later is kept. */
  lockedStories: DownloadItem[];
};

const PLACE_FIELDS = ['id', 'formerIds', 'cityId', 'storyId', 'cardPhotos'] as const;

type PlaceFields = Pick<Place, (typeof PLACE_FIELDS)[number]>;

/** Reads a planned walk, or the cached copy of a published one. */
export async function readStoredWalk(executor: SqlExecutor, id: string): Promise<Walk | undefined> {
  if (isPlannedWalkId(id)) return (await readLocalizedPlan(executor, id))?.walk;
  const record = await readCachedRecord<Walk>(executor, {
    kind: 'walk',
    id,
    language: getLanguage(),
  });
  return record?.value;
}

/** A walk in progress keeps the stops that it started with, so its snapshot counts too. */
async function listWalkVersions(executor: SqlExecutor, walkId: string): Promise<Walk[]> {
  const progress = await readWalkProgress(executor, walkId);
  const snapshot = progress?.state === 'inProgress' ? progress.walk : undefined;
  return [await readStoredWalk(executor, walkId), snapshot].filter((walk) => walk !== undefined);
}

/** SQLite extracts the fields, so no whole record is parsed here. */
async function listCollectionPlaces(
  executor: SqlExecutor,
  collectionId: string,
): Promise<PlaceFields[]> {
  const fields = PLACE_FIELDS.map((field) => `'${field}', record.json -> '$.${field}'`).join(', ');
  const rows = await executor.getRows<{ json: string }>(
    `SELECT json_object(${fields}) AS json FROM saved_items AS item ${SAVED_RECORD_JOIN}
     WHERE item.collection_id = ? ORDER BY item.position`,
    [getLanguage(), collectionId],
  );
  return rows.map(({ json }) => JSON.parse(json));
}

function createItems(kind: DownloadItem['kind'], ids: string[]): DownloadItem[] {
  return [...new Set(ids)].map((id) => ({ kind, id }));
}

function getId({ id }: { id: string }): string {
  return id;
}

/** Lists what `target` needs offline, given the records and the entitlement that are stored now. */
export async function readDownloadManifest(
  executor: SqlExecutor,
  target: DownloadTarget,
): Promise<DownloadManifest> {
  const isWalk = target.kind === 'walk';
  const walks = isWalk ? await listWalkVersions(executor, target.id) : [];
  const places = isWalk
    ? walks.flatMap(({ stops }) => stops)
    : await listCollectionPlaces(executor, target.id);
  const photoUrls = [...walks, ...places].flatMap(({ cardPhotos }) => cardPhotos);

  const rights = await readStoryRights(executor);
  const storyPlaces = places.filter(({ storyId }) => storyId !== null);
  const unlockedPlaces = storyPlaces.filter(
    (place) => getStoryAccess(place, rights) === 'unlocked',
  );
  const lockedPlaces = storyPlaces.filter((place) => getStoryAccess(place, rights) !== 'unlocked');

  return {
    requiredItems: [
      ...createItems('walk', isWalk && !isPlannedWalkId(target.id) ? [target.id] : []),
      ...createItems('route', walks.flatMap(listLegIds)),
      ...createItems('place', places.map(getId)),
      ...createItems('photo', photoUrls),
      ...createItems('story', unlockedPlaces.map(getId)),
    ],
    lockedStories: createItems('story', lockedPlaces.map(getId)),
  };
}
