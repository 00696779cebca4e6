import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';
import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import type { Route } from '@contract/routes';

export type Directions =
  | { status: 'loading' | 'noPosition' }
  | { status: 'tooFar' | 'noRoute'; origin: Position }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'found'; origin: Position; route: Route };

/** Requests the route from `origin`. It is never stored, because it reveals the user's position. */
export function useDirections(
  origin: Position | null,
  { lat, lng }: Position,
  stepFree: boolean,
): Directions {
  const { guideApi } = useServices();
  const isLocating = useLocationStore(
    (location) => location.permission === null || location.isLocating,
  );
  const to = { lat, lng };
  const isInRange = origin !== null && calculateDistanceMeters(origin, to) <= MAX_ROUTE_METERS;
  const {
    data: route,
    error,
    refetch,
  } = useQuery({
    queryKey: ['directions', origin, to, stepFree],
    queryFn: isInRange
      ? () => guideApi.getRoute({ from: origin, to, mode: 'walking', stepFree })
      : skipToken,
  });

  if (!origin) return { status: isLocating ? 'loading' : 'noPosition' };
  if (!isInRange) return { status: 'tooFar', origin };
  if (route) return { status: 'found', origin, route };
  if (error) return { status: 'failed', error, retry: () => void refetch() };
  return route === null ? { status: 'noRoute', origin } : { status: 'loading' };
}
