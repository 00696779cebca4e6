import type { QueryClient } from '@tanstack/react-query';

import { compactDatabase, wipeDatabase } from '@/database/wipeDatabase';
import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import { restorePreferences } from '@/providers/restorePreferences';
import type { Services } from '@/services/services';
import { closeStory } from '@/services/storyPlayer';
import { updateLocation } from '@/store/locationStore';
import { resetStores } from '@/store/resettableStore';

/** Returns the stores and the query cache to their state after a launch. */
async function resetMemory(services: Services, queryClient: QueryClient): Promise<void> {
  resetStores();
  // This reloads the app if the device's language, which now applies, has the other direction.
  await restorePreferences(services);
  await queryClient.resetQueries({ queryKey: LOCAL_QUERY_KEY });
  // Server queries are removed, because a reset would request and cache their records again.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== LOCAL_QUERY_KEY[0] });
  queryClient.getMutationCache().clear();
  void updateLocation(services.location, await services.location.getPermission());
}

/** Deletes all personal data. The entitlement, a telemetry opt-out and an empty Favourites remain. */
export async function clearAllData(services: Services, queryClient: QueryClient): Promise<void> {
  const { database, guideApi, imageCache, installIdStore, speech, walkTracking } = services;
  await walkTracking.stopTracking();
  closeStory(speech);
  // A response that arrived after the wipe would be stored.
  guideApi.cancelRequests();
  await wipeDatabase(database);
  try {
    await Promise.all([
      compactDatabase(database),
      imageCache.clearImages(),
      installIdStore.rotateInstallId(),
    ]);
  } finally {
    await resetMemory(services, queryClient);
  }
}
