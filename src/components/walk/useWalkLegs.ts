import { useQueries } from '@tanstack/react-query';

import { LEG_SOURCE, listLegIds } from '@/api/legSource';
import { loadRecord } from '@/api/recordSources';
import { useServices } from '@/services/servicesContext';
import type { Place } from '@contract/places';
import type { Route } from '@contract/routes';
import type { Walk } from '@contract/walks';

export type WalkLeg = {
  from: Place;
  to: Place;
  /** Undefined while loading; null if there is no route or the request failed. */
  route: Route | null | undefined;
  hasFailed: boolean;
  retry: () => void;
};

/** Loads and caches every leg of `walk`. Leg `n` leads from stop `n` to stop `n + 1`. */
export function useWalkLegs(walk: Walk): WalkLeg[] {
  const services = useServices();
  const results = useQueries({
    queries: listLegIds(walk).map((legId) => ({
      queryKey: ['leg', legId],
      queryFn: () => loadRecord(services, LEG_SOURCE, legId),
    })),
  });
  return results.map(({ data, isError, refetch }, legIndex) => ({
    from: walk.stops[legIndex],
    to: walk.stops[legIndex + 1],
    route: isError ? null : data?.route,
    hasFailed: isError,
    retry: () => void refetch(),
  }));
}
