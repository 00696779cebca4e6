import { refreshRecord, WALK_SOURCE } from '@/api/recordSources';
import { RequestError } from '@/api/requestError';
import { createCollection, deleteCollection } from '@/database/collectionRepository';
import { deleteDownload, markDownloadStarted, readDownload } from '@/database/downloadRepository';
import { claimFreeStory, readStoryAccess } from '@/database/freeStoryRepository';
import { deletePlannedWalk, savePlannedWalk } from '@/database/plannedWalkRepository';
import { removeSavedItem, savePlace } from '@/database/savedItemWrites';
import { createWalkProgress } from '@/database/walkProgressRepository';
import { FAVOURITES_ID } from '@/domain/collections';
import { resolveDownload } from '@/domain/downloads';
import { setLanguage } from '@/i18n/formatMessage';
import { createDownloadRun } from '@/store/downloadStore';

import { runDownload } from './runDownload';
import { CAFE, COLOSSEUM, FORUM, ROME_WALK } from '../../../dev/fakes/app/fixedRecords';
import { createServicesWithFavourites, ROME_PLAN } from '../../../dev/testing/app/planFixtures';

const WALK = { kind: 'walk', id: ROME_WALK.id };
const PLAN = { kind: 'walk', id: ROME_PLAN.walk.id };
const FAVOURITES = { kind: 'collection', id: FAVOURITES_ID };

/** A phone with one favourite, one saved plan, and the published walk in its cache. */
async function createPhone(phoneState) {
  const services = await createServicesWithFavourites([COLOSSEUM], phoneState);
  await savePlannedWalk(services.database, ROME_PLAN);
  await refreshRecord(services, WALK_SOURCE, ROME_WALK.id);
  return services;
}

/** Resolves to the outcome, with the number of requests that the run sent to each method. */
async function downloadTarget(services, target) {
  services.guideApi.requestLog = [];
  await markDownloadStarted(services.database, target);
  const outcome = await runDownload(services, target, createDownloadRun(target.id));
  const requestCounts = {};
  for (const method of services.guideApi.requestLog) {
    requestCounts[method] = (requestCounts[method] ?? 0) + 1;
  }
  return { ...outcome, requestCounts };
}

async function readStatus({ database }, target) {
  return resolveDownload(await readDownload(database, target)).status;
}

function listPhotos({ database }) {
  return database.getRows('SELECT url FROM downloaded_photos');
}

test('a walk requests its legs, photos, stories and the places that are not cached', async () => {
  const { requestCounts } = await downloadTarget(await createPhone({ isPremium: true }), WALK);
  expect(requestCounts).toEqual({ getRoute: 3, getPlace: 3, downloadPhoto: 3, getStory: 4 });
});

test('a place that was cached days ago is refreshed', async () => {
  const services = await createPhone();
  jest.setSystemTime(new Date('2027-01-20'));
  expect((await downloadTarget(services, FAVOURITES)).requestCounts.getPlace).toBe(1);
});

test('a walk in progress also takes the legs of the stops that it started with', async () => {
  const services = await createPhone();
  await createWalkProgress(services.database, { ...ROME_WALK, stops: [CAFE, FORUM] });
  expect((await downloadTarget(services, WALK)).requestCounts.getRoute).toBe(4);
});

test('the free story is neither requested nor spent', async () => {
  const services = await createPhone();
  expect((await downloadTarget(services, WALK)).requestCounts.getStory).toBeUndefined();
  expect(await readStoryAccess(services.database, COLOSSEUM)).toBe('freeOffer');
});

test('a free story that was claimed is included', async () => {
  const services = await createPhone();
  await claimFreeStory(services.database, FORUM);
  expect((await downloadTarget(services, WALK)).requestCounts.getStory).toBe(1);
});

test('after a change of language only the texts are requested again', async () => {
  const services = await createPhone({ isPremium: true });
  await downloadTarget(services, WALK);
  setLanguage('ar');
  expect(await readStatus(services, WALK)).toBe('outdated');
  expect((await downloadTarget(services, WALK)).requestCounts).toEqual({
    getWalk: 1,
    getPlace: 4,
    getStory: 4,
  });
});

describe('failures', () => {
  test.each(['server', 'rateLimited', 'network'])(
    'after a %s failure only the failed story is requested',
    async (kind) => {
      const services = await createPhone({ isPremium: true });
      jest.spyOn(services.guideApi, 'getStory').mockRejectedValueOnce(new RequestError(kind));
      await downloadTarget(services, FAVOURITES);
      expect(await readStatus(services, FAVOURITES)).toBe('paused');
      expect(await downloadTarget(services, FAVOURITES)).toEqual({
        isCompleted: true,
        requestCounts: { getStory: 1 },
      });
    },
  );

  test('a server error for one item does not hold back the others', async () => {
    const services = await createPhone({ isPremium: true });
    jest.spyOn(services.guideApi, 'getRoute').mockRejectedValueOnce(new RequestError('server'));
    expect((await downloadTarget(services, WALK)).requestCounts.getStory).toBe(4);
  });

  test('offline, no request follows the first four', async () => {
    const services = await createPhone();
    services.guideApi.isOffline = true;
    await downloadTarget(services, WALK);
    expect(services.guideApi.requestLog).toHaveLength(4);
  });

  test('a photo that the server no longer has does not block completion', async () => {
    const services = await createPhone();
    jest.spyOn(services.guideApi, 'downloadPhoto').mockRejectedValue(new RequestError('notFound'));
    await downloadTarget(services, WALK);
    expect(await readStatus(services, WALK)).toBe('complete');
  });
});

describe('removal', () => {
  test('keeps what another download shares', async () => {
    const services = await createPhone();
    await downloadTarget(services, WALK);
    await downloadTarget(services, FAVOURITES);
    await deleteDownload(services.database, WALK.id);
    expect(await readStatus(services, FAVOURITES)).toBe('complete');
  });

  test('deletes the photos that no other download has', async () => {
    const services = await createPhone();
    await downloadTarget(services, WALK);
    await deleteDownload(services.database, WALK.id);
    expect(await listPhotos(services)).toEqual([]);
  });

  test('an update deletes the photos of a place that left the collection', async () => {
    const services = await createPhone();
    await downloadTarget(services, FAVOURITES);
    await removeSavedItem(services.database, {
      collectionId: FAVOURITES_ID,
      placeId: COLOSSEUM.id,
    });
    await downloadTarget(services, FAVOURITES);
    expect(await listPhotos(services)).toEqual([]);
  });

  test('deleting a plan deletes its download', async () => {
    const services = await createPhone();
    await downloadTarget(services, PLAN);
    await deletePlannedWalk(services.database, PLAN.id);
    expect(await readDownload(services.database, PLAN)).toBeNull();
  });

  test('deleting a collection deletes its downloaded photos', async () => {
    const services = await createPhone();
    await createCollection(services.database, { id: 'ruins', name: 'Ruins' });
    await savePlace(services.database, { collectionId: 'ruins', place: COLOSSEUM });
    await downloadTarget(services, { kind: 'collection', id: 'ruins' });
    await deleteCollection(services.database, 'ruins');
    expect(await listPhotos(services)).toEqual([]);
  });
});
