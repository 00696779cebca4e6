import { getStoryAccess, type StoryAccess, type StoryRights } from '@/domain/storyAccess';
import type { Place } from '@contract/places';

import { readIsPremium } from './entitlementRepository';
import type { LocalDatabase } from './localDatabase';
import type { SqlExecutor } from './sqlConnection';

export async function readStoryRights(executor: SqlExecutor): Promise<StoryRights> {
  return {
    isPremium: await readIsPremium(executor),
    freeStories: await executor.getRows(
      'SELECT city_id AS cityId, place_id AS placeId FROM free_stories',
    ),
  };
}

export async function readStoryAccess(executor: SqlExecutor, place: Place): Promise<StoryAccess> {
  return getStoryAccess(place, await readStoryRights(executor));
}

/** Spends the city's free story on `place` if it is on offer. Returns whether `place` is unlocked. */
export function claimFreeStory(database: LocalDatabase, place: Place): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const access = await readStoryAccess(transaction, place);
    if (access === 'freeOffer') {
      await transaction.runStatement('INSERT INTO free_stories (city_id, place_id) VALUES (?, ?)', [
        place.cityId,
        place.id,
      ]);
    }
    return access !== 'locked';
  });
}
