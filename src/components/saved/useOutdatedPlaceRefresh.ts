import { useQuery, useQueryClient } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';

import { PLACE_SOURCE, refreshRecord } from '@/api/recordSources';
import { isNotFoundError } from '@/api/requestError';
import { listOutdatedPlaceIds } from '@/database/savedItemRepository';
import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import type { Services } from '@/services/services';
import { useServices } from '@/services/servicesContext';

const MAX_RECORD_AGE_DAYS = 3;
const MAX_REFRESH_COUNT = 50;

/** Stops at the first failed request, except that a place the server has dropped is skipped. */
async function refreshPlaces(
  services: Services,
  placeIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const placeId of placeIds) {
    if (signal.aborted) return;
    try {
      await refreshRecord(services, PLACE_SOURCE, placeId);
    } catch (error) {
      if (!isNotFoundError(error)) return;
    }
  }
}

/** While mounted, refreshes the collection's records that are old or in the other language. */
export function useOutdatedPlaceRefresh(collectionId: string): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['outdatedPlaceRefresh', collectionId],
    async queryFn({ signal }) {
      const placeIds = await listOutdatedPlaceIds(services.database, {
        collectionId,
        storedBefore: subDays(new Date(), MAX_RECORD_AGE_DAYS),
        limit: MAX_REFRESH_COUNT,
      });
      await refreshPlaces(services, placeIds, signal);
      if (placeIds.length > 0) await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      return placeIds;
    },
    staleTime: 0,
  });
}
